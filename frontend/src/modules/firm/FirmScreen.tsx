import type { Member } from '@advocate-diary/domain/model'
import { renameMember } from '@advocate-diary/domain/operations/members/renameMember'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDiary, useRows } from '@/src/data/hooks/useDiary'
import { ActionButton } from '../kit/ActionButton'
import { agreesTo } from '../kit/ask'
import { joinFacts } from '../kit/facts'
import { Group } from '../kit/Group'
import { OneFieldPanel } from '../kit/OneFieldPanel'
import { Page } from '../kit/Page'
import { Row } from '../kit/Row'
import { useCanEdit } from '../sync/useCanEdit'
import { useSave } from '../sync/useSave'
import { Invitations } from './Invitations'
import { membersOf } from './members'

export function FirmScreen(): ReactNode {
    const { t } = useTranslation()
    const diary = useDiary()
    const canEdit = useCanEdit()
    const { save, errors, setErrors, busy } = useSave()
    const members = useRows(['members'], membersOf)
    const [open, setOpen] = useState<'invite' | 'name' | null>(null)
    const { firm, member: self } = diary
    const owner = self.role === 'owner' && self.status === 'active'
    const close = (): void => {
        setOpen(null)
        setErrors({})
    }
    const online = async (method: string, path: string, data?: object): Promise<void> => {
        await diary.api.call(method, path, { data })
        await diary.sync()
    }
    const remove = async ({ id, displayName: name, status }: Member): Promise<void> => {
        const question = { title: t('firm.removeTitle', { name }), message: t(`firm.removeMessage.${status}`) }
        if (!(await agreesTo(t('firm.remove'), question))) return
        await save(() => online('DELETE', `/members/${id}`), t('firm.removed', { name }))
    }
    const invite = async (email: string): Promise<void> => {
        if (await save(() => online('POST', '/invitations', { email }), t('firm.invitationMade'))) close()
    }

    const rename = async (displayName: string): Promise<void> => {
        const write = async (): Promise<void> => void (await diary.perform(renameMember, { id: self.id, displayName }))
        if (await save(write, t('firm.saved'))) close()
    }

    const row = (member: Member): ReactNode => {
        const { id, displayName, email, role, status } = member
        const removable = owner && role !== 'owner' && status !== 'removed'
        const action = removable && (
            <ActionButton
                kind="text"
                label={t('firm.remove')}
                name={`${t('firm.remove')} ${displayName}`}
                disabled={busy}
                onPress={() => remove(member)}
            />
        )
        return (
            <Row
                key={id}
                label={displayName}
                detail={joinFacts(
                    email !== displayName && email,
                    t(`firm.standing.${status === 'active' ? role : status}`),
                )}
                trailing={action}
            />
        )
    }
    return (
        <Page title={t('firm.title')} subtitle={firm.name} back="/settings">
            <Invitations />
            <Group heading={t('firm.members')} footnote={t(owner ? 'firm.sharingNote' : 'firm.ownerManages')}>
                {members.map(row)}
                {owner && (
                    <Row
                        icon="plus"
                        tone="accent"
                        label={t('firm.invite')}
                        disabled={!canEdit}
                        onPress={() => setOpen('invite')}
                    />
                )}
            </Group>
            <Group>
                <Row
                    label={t('firm.yourName')}
                    value={self.displayName}
                    mark="chevron"
                    disabled={!canEdit}
                    onPress={() => setOpen('name')}
                />
            </Group>
            {open === 'invite' && (
                <OneFieldPanel
                    title={t('firm.invite')}
                    action={t('firm.sendInvitation')}
                    busy={busy}
                    field={{
                        label: t('account.email'),
                        hint: t('firm.inviteHint'),
                        error: errors.email,
                        inputMode: 'email',
                        autoCapitalize: 'none',
                    }}
                    onSubmit={invite}
                    onClose={close}
                />
            )}
            {open === 'name' && (
                <OneFieldPanel
                    title={t('firm.yourName')}
                    action={t('firm.save')}
                    busy={busy}
                    field={{
                        label: t('firm.yourName'),
                        value: self.displayName,
                        error: errors.displayName,
                        autoCapitalize: 'words',
                    }}
                    onSubmit={rename}
                    onClose={close}
                />
            )}
        </Page>
    )
}
