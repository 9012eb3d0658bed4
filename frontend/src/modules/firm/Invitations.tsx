import type { Account } from '@advocate-diary/domain/wire'
import { router } from 'expo-router'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { session } from '@/src/data/device'
import { useSessionState } from '@/src/data/hooks/useDiary'
import { ActionButton } from '../kit/ActionButton'
import { AppText } from '../kit/AppText'
import { agreesTo } from '../kit/ask'
import { FormPanel } from '../kit/FormPanel'
import { Group } from '../kit/Group'
import { Row } from '../kit/Row'
import { TextField } from '../kit/TextField'
import { useSave } from '../sync/useSave'

type Invitation = Account['invitations'][number]

type JoinProps = { account: Account; invitation: Invitation; name: string; onClose: () => void }

/** Which of the accounts of what joining does fits this user. */
function standingOf({ member }: Account, { firmId }: Invitation): string {
    if (!member) return 'new'
    if (member.status === 'active') return member.role
    return member.firmId === firmId ? 'returning' : 'removed'
}

function JoinPanel({ account, invitation, name, onClose }: JoinProps): ReactNode {
    const { t } = useTranslation()
    const { save, errors, busy } = useSave()
    const [displayName, setDisplayName] = useState(name)
    const { user, firm, member } = account
    const leave = member?.status === 'active'
    const join = async (): Promise<void> => {
        if (await save(() => session.acceptInvitation(invitation.id, { displayName, leave }))) router.replace('/')
    }
    return (
        <FormPanel
            title={t('firm.joinTitle', { firm: invitation.firmName })}
            dirty={displayName !== name}
            busy={busy}
            submit={{ label: t('firm.joinFirm'), onPress: join }}
            onClose={onClose}
        >
            <AppText>{t(`firm.joinMessage.${standingOf(account, invitation)}`, { firm: firm?.name })}</AppText>
            <TextField
                label={t('firm.yourName')}
                hint={t('firm.nameHint')}
                placeholder={user.email.split('@')[0]}
                value={displayName}
                error={errors.displayName}
                autoFocus={!name}
                autoCapitalize="words"
                autoComplete="name"
                onChangeText={setDisplayName}
                onSubmitEditing={join}
            />
        </FormPanel>
    )
}

/** The invitations that wait for this user. Nobody joins a firm unasked. `name` is one that they have just typed. */
export function Invitations({ name }: { name?: string }): ReactNode {
    const { t } = useTranslation()
    const { account, diary } = useSessionState()
    const { save, busy } = useSave()
    const [joiningId, setJoiningId] = useState<string>()
    if (!account?.invitations.length) return null
    const joining = account.invitations.find(({ id }) => id === joiningId)
    const decline = async ({ id, firmName: firm }: Invitation): Promise<void> => {
        const question = { title: t('firm.declineTitle', { firm }), message: t('firm.declineMessage') }
        if (await agreesTo(t('firm.decline'), question))
            await save(() => session.declineInvitation(id), t('firm.declined'))
    }
    const answers = (invitation: Invitation): ReactNode => (
        <>
            <ActionButton kind="text" label={t('firm.decline')} disabled={busy} onPress={() => decline(invitation)} />
            <ActionButton
                kind="text"
                label={t('firm.join')}
                disabled={busy}
                onPress={() => setJoiningId(invitation.id)}
            />
        </>
    )
    return (
        <>
            <Group>
                {account.invitations.map((invitation) => (
                    <Row
                        key={invitation.id}
                        label={t('firm.invited', { firm: invitation.firmName })}
                        trailing={answers(invitation)}
                    />
                ))}
            </Group>
            {joining && (
                <JoinPanel
                    account={account}
                    invitation={joining}
                    name={name || (diary?.member.displayName ?? '')}
                    onClose={() => setJoiningId(undefined)}
                />
            )}
        </>
    )
}
