// From ISO 4217. `decimals` lists the currencies that do not have two.
import currencies from './data/currencies.json'
import { LIMITS } from './limits'
import { plainText } from './text/labelKey'

export type TypedAmount = { amountMinor: number } | { problem: 'unreadable' | 'ambiguous' | 'tooLarge' }

export function currencyOf(countryCode: string): string {
    return (currencies.byCountry as Record<string, string>)[countryCode] ?? 'USD'
}

export function decimalsOf(currency: string): number {
    return (currencies.decimals as Record<string, number>)[currency] ?? 2
}

/** With the country's own digit grouping, and decimals only where the amount has them: ₹1,50,000. */
export function formatMoney(
    amountMinor: number,
    currency: string,
    countryCode: string,
    style: 'currency' | 'decimal' = 'currency',
): string {
    const scale = 10 ** decimalsOf(currency)
    const digits = amountMinor % scale === 0 ? 0 : decimalsOf(currency)
    const options = { style, currency, minimumFractionDigits: digits, maximumFractionDigits: digits }
    return new Intl.NumberFormat(`en-${countryCode}`, options).format(amountMinor / scale)
}

/** Reads `1.15`, `1,50,000` or `Rs. 50,000/-`. A mark that could be either decimal or grouping is not guessed at. */
export function readTypedAmount(text: string, currency: string, countryCode: string): TypedAmount {
    const bare = plainText(text)
        .trim()
        .replace(/^(\p{L}{1,3}\.?\p{Sc}?|\p{Sc})\s*/u, '')
        .replace(/\s*(\/-|\p{Sc})$/u, '')
    if (bare.length > 40) return { problem: 'tooLarge' }
    if (!/^[\d.,'’\s]+$/.test(bare) || !/\d/.test(bare)) return { problem: 'unreadable' }
    const point = new Intl.NumberFormat(`en-${countryCode}`).format(0.5).charAt(1)
    const [whole = '', fraction = '', ...rest] = bare.split(point)
    const decimals = decimalsOf(currency)
    const grouped = /^(\d*|[1-9]\d{0,2}(\D\d{2,3})*\D\d{3})$/.test(whole)
    if (rest.length > 0 || !grouped || !/^\d*$/.test(fraction) || fraction.length > decimals)
        return { problem: 'ambiguous' }
    const amountMinor = Number(whole.replace(/\D/g, '') + fraction.padEnd(decimals, '0'))
    return amountMinor > LIMITS.amountMinor ? { problem: 'tooLarge' } : { amountMinor }
}
