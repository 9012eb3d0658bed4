import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useDiaryValue } from '@/src/data/hooks/useDiary'
import { FieldButton } from '../kit/FieldButton'
import { IconButton } from '../kit/IconButton'
import { FindClientPanel } from './FindClientPanel'
import { useSpacedPhone } from './useSpacedPhone'

type Props = { value: string | null; onChange: (id: string | null) => void; error?: string }

/** Finds one of the user's clients, or adds one, without leaving the form. */
export function ClientField({ value, onChange, error }: Props): ReactNode {
    const { t } = useTranslation()
    const spaced = useSpacedPhone()
    const client = useDiaryValue((_, diary) => (value ? diary.rows.get('clients', value) : undefined))
    const [finding, setFinding] = useState(false)
    const choose = (id: string): void => {
        setFinding(false)
        onChange(id)
    }
    const clear = !!value && (
        <IconButton icon="times-circle" tone="secondary" name={t('clients.clear')} onPress={() => onChange(null)} />
    )
    return (
        <View>
            <FieldButton
                label={t('clients.client')}
                value={client?.name}
                hint={spaced(client?.phone) ?? client?.email ?? undefined}
                placeholder={t('clients.findOrAdd')}
                icon="search"
                error={error}
                trailing={clear}
                onPress={() => setFinding(true)}
            />
            {finding && <FindClientPanel value={value} onChoose={choose} onClose={() => setFinding(false)} />}
        </View>
    )
}
