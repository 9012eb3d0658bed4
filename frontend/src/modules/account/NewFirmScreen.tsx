import { isCountry } from '@advocate-diary/domain/countries'
import { COUNTRY_NAMES } from '@advocate-diary/domain/countryNames'
import { getCalendars, getLocales } from 'expo-localization'
import { Redirect } from 'expo-router'
import { type ReactNode, useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { size } from '@/src/constants/metrics'
import { session } from '@/src/data/device'
import { useSessionState } from '@/src/data/hooks/useDiary'
import { Invitations } from '../firm/Invitations'
import { ActionButton } from '../kit/ActionButton'
import { ChoicePicker } from '../kit/ChoicePicker'
import { Group } from '../kit/Group'
import { Page } from '../kit/Page'
import { TextField } from '../kit/TextField'
import { clearTraces } from '../reminders/clearTraces'
import { reportFailure, useSave } from '../sync/useSave'
import { SignOutRow } from './SignOutRow'
import { Unstarted } from './Unstarted'

const COUNTRIES = Object.entries(COUNTRY_NAMES).map(([id, label]) => ({ id, label }))

/** Many devices in India are set to American English, so there the time zone is the better sign. */
function deviceCountry(): string | null {
    if (/^Asia\/(Kolkata|Calcutta)$/.test(getCalendars()[0].timeZone ?? '')) return 'IN'
    const region = getLocales()[0].regionCode ?? ''
    return isCountry(region) ? region : null
}

export function NewFirmScreen(): ReactNode {
    const { t } = useTranslation()
    const { started, account, diary } = useSessionState()
    const { save, errors, busy } = useSave()
    const [name, setName] = useState('')
    const [typedName, setOwnName] = useState<string>()
    const ownName = typedName ?? diary?.member.displayName ?? ''
    const [country, setCountry] = useState(deviceCountry)
    const [registering, setRegistering] = useState(false)
    // Reminders outlast a lapsed sign-in, and are not for the next person to read.
    const newcomer = Boolean(account) && !diary
    useEffect(() => {
        if (newcomer) clearTraces().catch(reportFailure)
    }, [newcomer])
    if (!started) return <Unstarted />
    if (!account) return <Redirect href="/sign-in" />
    if (account.member?.status === 'active') return <Redirect href={registering ? '/welcome' : '/'} />
    const create = async (): Promise<void> => {
        // The device's zone settles which of a large country's zones the firm is in.
        const timeZone = country === deviceCountry() ? (getCalendars()[0].timeZone ?? undefined) : undefined
        const firm = { name, displayName: ownName.trim() || name, countryCode: country ?? '', timeZone }
        setRegistering(true)
        setRegistering(await save(() => session.createFirm(firm)))
    }
    return (
        <Page title={t('account.firmTitle')} maxWidth={size.dialog} back={diary ? '/' : undefined}>
            <Invitations name={ownName} />
            <Group padded>
                <TextField
                    label={t('account.firmName')}
                    value={name}
                    onChangeText={setName}
                    onSubmitEditing={create}
                    error={errors.name}
                    hint={t('account.firmLead')}
                    autoCapitalize="words"
                />
                <TextField
                    label={t('firm.yourName')}
                    value={ownName}
                    placeholder={name}
                    onChangeText={setOwnName}
                    onSubmitEditing={create}
                    error={errors.displayName}
                    hint={t('account.ownNameHint')}
                    autoCapitalize="words"
                    autoComplete="name"
                />
                <ChoicePicker
                    label={t('account.country')}
                    choices={COUNTRIES}
                    value={country}
                    onChange={setCountry}
                    error={errors.countryCode}
                    hint={t('account.countryHint')}
                />
                <ActionButton label={t('account.createFirm')} busy={busy} onPress={create} />
            </Group>
            <Group footnote={account.user.email}>
                <SignOutRow />
            </Group>
        </Page>
    )
}
