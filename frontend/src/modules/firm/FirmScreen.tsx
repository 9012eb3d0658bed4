import { renameMember } from '@advocate-diary/domain/operations/members/renameMember'
import { router } from 'expo-router'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { session } from '@/src/data/device'
import { useDiary, useRows } from '@/src/data/hooks/useDiary'
import { agreesTo } from '../kit/ask'
import { Group } from '../kit/Group'
import { OneFieldPanel } from '../kit/OneFieldPanel'
import { Page } from '../kit/Page'
import { Row } from '../kit/Row'
import { useCanEdit } from '../sync/useCanEdit'
import { useSave } from '../sync/useSave'
import { PausedSharing } from './FirmNotices'
import { Invitations } from './Invitations'
import { MemberRow } from './MemberRow'
import { membersOf, ownsFirm } from './members'
import { sendInvitation } from './sendInvitation'

export function FirmScreen(): ReactNode {
    const { t } = useTranslation()
    const diary = useDiary()
    const canEdit = useCanEdit()
    const { save, errors, setErrors, busy } = useSave()
    const members = useRows(['members'], membersOf)
    const [open, setOpen] = useState<'invite' | 'name' | null>(null)
    const { firm, member: self } = diary
    const owner = ownsFirm(diary)
    const close = (): void => {
        setOpen(null)
        setErrors({})
    }
    const invite = async (email: string): Promise<void> => {
        if (await save(() => sendInvitation(diary, email))) close()
    }
    const rename = async (displayName: string): Promise<void> => {
        const write = async (): Promise<void> => void (await diary.perform(renameMember, { id: self.id, displayName }))
        if (await save(write, t('firm.saved'))) close()
    }
    const leave = async (): Promise<void> => {
        const question = { title: t('firm.leaveTitle', { firm: firm.name }), message: t('firm.leaveMessage') }
        if (await agreesTo(t('firm.leave'), question)) await save(() => session.leaveFirm(), t('firm.left'))
    }
    return (
        <Page title={t('firm.title')} subtitle={firm.name} back="/settings">
            <PausedSharing />
            <Invitations />
            <Group heading={t('firm.members')} footnote={t(owner ? 'firm.sharingNote' : 'firm.ownerManages')}>
                {members.map((member) => (
                    <MemberRow key={member.id} member={member} />
                ))}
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
                {self.status === 'removed' && (
                    <Row label={t('sync.newFirm')} mark="chevron" onPress={() => router.push('/new-firm')} />
                )}
                {self.status === 'active' && !owner && (
                    <Row tone="error" label={t('firm.leaveFirm')} disabled={busy} onPress={leave} />
                )}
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
