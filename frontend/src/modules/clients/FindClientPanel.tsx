import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ActionButton } from '../kit/ActionButton'
import { Panel } from '../kit/Panel'
import { SearchedChoices } from '../kit/SearchedChoices'
import { ClientPanel } from './ClientPanel'
import { useClientSearch } from './useClientSearch'
import { useSpacedPhone } from './useSpacedPhone'

type Props = { value: string | null; onChoose: (id: string) => void; onClose: () => void }

export function FindClientPanel({ value, onChoose, onClose }: Props): ReactNode {
    const { t } = useTranslation()
    const spaced = useSpacedPhone()
    const { text, setText, searched, found } = useClientSearch()
    const [adding, setAdding] = useState(false)
    const add = (): void => setAdding(true)
    return (
        <Panel
            fill
            title={t('clients.client')}
            onClose={onClose}
            footer={
                <ActionButton
                    icon="plus"
                    kind={found.length > 0 ? 'plain' : 'accent'}
                    label={t('clients.new')}
                    onPress={add}
                />
            }
        >
            <SearchedChoices
                label={t('clients.find')}
                text={text}
                onChangeText={setText}
                items={found}
                describe={({ name, phone, email }) => ({ label: name, detail: spaced(phone) ?? email })}
                value={value}
                empty={searched ? t('clients.noMatch', { text: searched }) : t('clients.none')}
                onChoose={onChoose}
                onSubmitUnmatched={add}
            />
            {adding && <ClientPanel searched={searched} onSaved={onChoose} onClose={() => setAdding(false)} />}
        </Panel>
    )
}
