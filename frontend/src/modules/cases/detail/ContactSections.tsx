import type { Case } from '@advocate-diary/domain/model'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useDiaryValue } from '@/src/data/hooks/useDiary'
import { CallRow } from '../../clients/CallRow'
import { Group } from '../../kit/Group'
import { Row } from '../../kit/Row'

export function ClientSection({ matter }: { matter: Case }): ReactNode {
    const { t } = useTranslation()
    const own = useDiaryValue((_, diary) => (matter.clientId ? diary.rows.get('clients', matter.clientId) : undefined))
    const client = own ?? matter.clientCard
    const side = matter.clientSide && t(`cases.side.${matter.clientSide}`)
    if (!client && !side) return null
    return (
        <Group heading={t('clients.client')}>
            <Row
                icon="user"
                label={client?.name ?? t('cases.noClient')}
                value={side}
                mark={own && 'chevron'}
                onPress={own && (() => router.push(`/clients/${own.id}`))}
            />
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
