import { Redirect } from 'expo-router'
import { type ReactNode, useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { size } from '@/src/constants/metrics'
import { session } from '@/src/data/device'
import { useSessionState } from '@/src/data/hooks/useDiary'
import { ActionButton } from '../kit/ActionButton'
import { AppText } from '../kit/AppText'
import { Banner } from '../kit/Banner'
import { Group } from '../kit/Group'
import { Page } from '../kit/Page'
import { TextField } from '../kit/TextField'
import { clearTraces } from '../reminders/clearTraces'
import { reportFailure, useSave } from '../sync/useSave'
import { Unstarted } from './Unstarted'

export function SignInScreen(): ReactNode {
    const { t } = useTranslation()
    const { started, account, signedOutElsewhere } = useSessionState()
    const { save, errors, busy } = useSave()
    const [email, setEmail] = useState('')
    const [sentTo, setSentTo] = useState<string>()
    const [code, setCode] = useState('')
    useEffect(() => {
        if (signedOutElsewhere) clearTraces().catch(reportFailure)
    }, [signedOutElsewhere])
    if (!started) return <Unstarted />
    if (account) return <Redirect href="/" />
    const address = email.trim()
    const sent = sentTo === address
    const sendCode = async (): Promise<void> => {
        if (!(await save(() => session.requestCode(address), sent ? t('account.sentAgain') : undefined))) return
        setSentTo(address)
        setCode('')
    }
    const signIn = (): void => void save(() => session.signIn(address, code.replace(/\s/g, '')))
    return (
        <Page title={t('account.signInTitle')} maxWidth={size.dialog}>
            <AppText tone="secondary" centred>
                {t('account.signInLead')}
            </AppText>
            {signedOutElsewhere && <Banner message={t('account.signedOutElsewhere')} />}
            <Group padded>
                <TextField
                    label={t('account.email')}
                    value={email}
                    onChangeText={setEmail}
                    onSubmitEditing={sendCode}
                    error={errors.email}
                    inputMode="email"
                    autoComplete="email"
                    autoCapitalize="none"
                    autoCorrect={false}
                    autoFocus
                />
                {sent && (
                    <TextField
                        label={t('account.code')}
                        value={code}
                        onChangeText={setCode}
                        onSubmitEditing={signIn}
                        error={errors.code}
                        hint={t('account.codeSent', { email: address })}
                        inputMode="numeric"
                        autoComplete="one-time-code"
                        autoFocus
                    />
                )}
                <ActionButton
                    label={t(sent ? 'account.signIn' : 'account.sendCode')}
                    busy={busy}
                    onPress={sent ? signIn : sendCode}
                />
                {sent && <ActionButton kind="text" label={t('account.sendAgain')} disabled={busy} onPress={sendCode} />}
            </Group>
        </Page>
    )
}
