import { formatMoney, readTypedAmount } from '@advocate-diary/domain/money'
import { invalid } from '@advocate-diary/domain/refusal'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDiary } from '@/src/data/hooks/useDiary'

interface Amount {
    field: { value: string; onChangeText(text: string): void; hint?: string; inputMode: 'decimal' }
    touched: boolean
    /** In minor units. Throws a refusal at `amountMinor` if the text is not an amount. */
    read(): number
}

/** A typed amount of money, spelled out under its field. */
export function useAmount(stored: number | undefined, currency: string): Amount {
    const { t } = useTranslation()
    const { countryCode } = useDiary().firm
    const [typed, setTyped] = useState<string>()
    const value = typed ?? (stored === undefined ? '' : formatMoney(stored, currency, countryCode, 'decimal'))
    const result = readTypedAmount(value, currency, countryCode)
    const hint = 'amountMinor' in result ? formatMoney(result.amountMinor, currency, countryCode) : undefined
    return {
        field: { value, onChangeText: setTyped, hint, inputMode: 'decimal' },
        touched: typed !== undefined,
        read(): number {
            if ('amountMinor' in result) return result.amountMinor
            const example = formatMoney(1_234_550, currency, countryCode, 'decimal')
            throw invalid('amountMinor', t(`fees.${result.problem}`, { example, currency, mark: result.mark }))
        },
    }
}
