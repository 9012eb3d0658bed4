import type { Client } from '@advocate-diary/domain/model'
import { router } from 'expo-router'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDiaryValue } from '@/src/data/hooks/useDiary'
import { EmptyLine } from '../kit/EmptyLine'
import { joinFacts } from '../kit/facts'
import { Group } from '../kit/Group'
import { GroupList } from '../kit/GroupList'
import { IconButton } from '../kit/IconButton'
import { Page } from '../kit/Page'
import { Row } from '../kit/Row'
import { SearchBox } from '../kit/SearchBox'
import { useCanEdit } from '../sync/useCanEdit'
import { ClientPanel } from './ClientPanel'
import { useClientSearch } from './useClientSearch'
import { useSpacedPhone } from './useSpacedPhone'

export function ClientsScreen(): ReactNode {
    const { t } = useTranslation()
    const spaced = useSpacedPhone()
    const feeModule = useDiaryValue((_, diary) => diary.settings.feeModule)
    const disabled = !useCanEdit()
    const { text, setText, searched, found } = useClientSearch()
    const [adding, setAdding] = useState(false)
    const add = (): void => setAdding(true)
    const close = (): void => setAdding(false)
    const row = ({ id, name, phone, email }: Client): ReactNode => (
        <Row
            label={name}
            detail={joinFacts(spaced(phone), email)}
            mark="chevron"
            onPress={() => router.push(`/clients/${id}`)}
        />
    )
    const none = searched ? t('clients.noMatch', { text: searched }) : t('clients.none')
    return (
        <Page
            fill
            title={t('clients.title')}
            back="/cases"
            right={<IconButton icon="plus" name={t('clients.new')} disabled={disabled} onPress={add} />}
            top={
                <>
                    <SearchBox label={t('clients.find')} value={text} onChangeText={setText} />
                    {feeModule && (
                        <Group>
                            <Row
                                icon="money"
                                label={t('clients.outstanding')}
                                mark="chevron"
                                onPress={() => router.push('/clients/outstanding')}
                            />
                        </Group>
                    )}
                </>
            }
        >
            <GroupList
                items={found}
                row={row}
                empty={<EmptyLine message={none} action={{ label: t('clients.add'), disabled, onPress: add }} />}
            />
            {adding && <ClientPanel searched={searched} onSaved={close} onClose={close} />}
        </Page>
    )
}
