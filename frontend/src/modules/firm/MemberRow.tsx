import type { Member } from '@advocate-diary/domain/model'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import type { Diary } from '@/src/data/diary'
import { useDiary, useRows } from '@/src/data/hooks/useDiary'
import { ActionButton } from '../kit/ActionButton'
import { agreesTo } from '../kit/ask'
import { joinFacts } from '../kit/facts'
import { Row } from '../kit/Row'
import { useSave } from '../sync/useSave'
import { ownsFirm } from './members'
import { sendInvitation } from './sendInvitation'
import { casesToCopy } from './sharedCases'

function hasCasesToCopy(diary: Diary, { status, userId }: Member): boolean {
    return status === 'removed' && userId !== null && casesToCopy(diary, userId).length > 0
}

/** A member or an invitation, with what the user may do about them. */
export function MemberRow({ member }: { member: Member }): ReactNode {
    const { t } = useTranslation()
    const diary = useDiary()
    const { save, busy } = useSave()
    const canCopy = useRows(['cases'], hasCasesToCopy, member)
    const { id, userId, displayName: name, email, role, status, unmailed } = member
    const managed = ownsFirm(diary) && role !== 'owner' && status !== 'removed'
    const remove = async (): Promise<void> => {
        const question = { title: t('firm.removeTitle', { name }), message: t(`firm.removeMessage.${status}`) }
        if (!(await agreesTo(t('firm.remove'), question))) return
        await save(
            () => diary.api.call('DELETE', `/members/${id}`).then(() => diary.sync()),
            t('firm.removed', { name }),
        )
    }
    const button = (label: string, onPress: () => void): ReactNode => (
        <ActionButton kind="text" label={label} name={`${label} ${name}`} disabled={busy} onPress={onPress} />
    )
    const copy = (): void => router.push(`/settings/copy-cases/${userId}`)
    return (
        <>
            <Row
                label={name}
                detail={joinFacts(email !== name && email, t(`firm.standing.${status === 'active' ? role : status}`))}
                trailing={managed ? button(t('firm.remove'), remove) : canCopy && button(t('firm.copyCases'), copy)}
            />
            {managed && unmailed && (
                <Row
                    icon="exclamation-triangle"
                    tone="warning"
                    label={t('firm.unmailed')}
                    trailing={button(t('firm.resend'), () => save(() => sendInvitation(diary, email)))}
                />
            )}
        </>
    )
}
