import { useLocalSearchParams } from 'expo-router'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDiaryValue } from '@/src/data/hooks/useDiary'
import { AppText } from '../kit/AppText'
import { Banner } from '../kit/Banner'
import { EmptyLine } from '../kit/EmptyLine'
import { Group } from '../kit/Group'
import { Page } from '../kit/Page'
import { Row } from '../kit/Row'
import { Spinner } from '../kit/Spinner'
import { useBack } from '../kit/useBack'
import { useCanEdit } from '../sync/useCanEdit'
import { CallRow } from './CallRow'
import { ClientCases } from './ClientCases'
import { ClientPanel } from './ClientPanel'

function MissingClient(): ReactNode {
    const { t } = useTranslation()
    const loading = useDiaryValue((state) => state.loading !== null)
    return (
        <Page title={t('clients.client')} back="/clients">
            {loading ? <Spinner /> : <EmptyLine message={t('clients.notFound')} />}
        </Page>
    )
}

export function ClientScreen(): ReactNode {
    const { t } = useTranslation()
    const { id } = useLocalSearchParams<{ id: string }>()
    const client = useDiaryValue((_, diary) => diary.rows.get('clients', id))
    const canEdit = useCanEdit()
    const goBack = useBack('/clients')
    const [editing, setEditing] = useState(false)
    if (!client) return <MissingClient />
    const close = (): void => setEditing(false)
    const leave = (): void => {
        close()
        goBack()
    }
    return (
        <Page
            title={client.name}
            back="/clients"
            action={{ label: t('clients.edit'), disabled: !canEdit, onPress: () => setEditing(true) }}
        >
            {!!client.deletedAt && <Banner tone="warning" message={t('clients.isDeleted')} />}
            {!!(client.phone || client.email || client.address) && (
                <Group>
                    {!!client.phone && <CallRow phone={client.phone} />}
                    {!!client.email && <Row icon="envelope-o" label={client.email} />}
                    {!!client.address && <Row icon="map-marker" label={client.address} />}
                </Group>
            )}
            <ClientCases clientId={id} />
            {!!client.notes && (
                <Group padded heading={t('clients.notes')}>
                    <AppText selectable>{client.notes}</AppText>
                </Group>
            )}
            {editing && <ClientPanel client={client} onSaved={close} onClose={close} onDeleted={leave} />}
        </Page>
    )
}
