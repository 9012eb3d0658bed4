import type { Case } from '@advocate-diary/domain/model'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Linking } from 'react-native'
import { useDiaryValue } from '@/src/data/hooks/useDiary'
import { useSpacedPhone } from '../../clients/useSpacedPhone'
import { Group } from '../../kit/Group'
import { notify } from '../../kit/notify'
import { Row } from '../../kit/Row'

function CallRow({ phone }: { phone: string }): ReactNode {
    const { t } = useTranslation()
    const shown = useSpacedPhone()(phone) ?? phone
    const call = (): Promise<unknown> =>
        Linking.openURL(`tel:${phone.replace(/[^\d+]/g, '')}`).catch(() =>
            notify(t('cases.cannotCall'), { tone: 'error' }),
        )
    return <Row icon="phone" tone="accent" label={shown} name={t('cases.call', { phone: shown })} onPress={call} />
}

export function ClientSection({ matter }: { matter: Case }): ReactNode {
    const { t } = useTranslation()
    const own = useDiaryValue((_, diary) => (matter.clientId ? diary.rows.get('clients', matter.clientId) : undefined))
    const client = own ?? matter.clientCard
    const side = matter.clientSide && t(`cases.side.${matter.clientSide}`)
    if (!client && !side) return null
    return (
        <Group heading={t('clients.client')}>
            <Row icon="user" label={client?.name ?? t('cases.noClient')} value={side} />
            {!!client?.phone && <CallRow phone={client.phone} />}
            {!!client?.email && <Row icon="envelope-o" label={client.email} />}
            {!!own?.address && <Row icon="map-marker" label={own.address} />}
        </Group>
    )
}

export function OpposingSection({ matter }: { matter: Case }): ReactNode {
    const { t } = useTranslation()
    const { opposingParty: party, opposingLawyerName: lawyer, opposingLawyerPhone: phone } = matter
    if (!party && !lawyer && !phone) return null
    return (
        <Group heading={t('cases.otherSide')}>
            {!!party && <Row icon="user" label={party} detail={t('cases.field.opposingParty')} />}
            {!!lawyer && <Row icon="briefcase" label={lawyer} detail={t('cases.field.opposingLawyerName')} />}
            {!!phone && <CallRow phone={phone} />}
        </Group>
    )
}
