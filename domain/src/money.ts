// From ISO 4217. `decimals` lists the currencies that do not have two.
import currencies from './data/currencies.json'
import { LIMITS } from './limits'
import { plainText } from './text/labelKey'

export type TypedAmount = { amountMinor: number } | { problem: AmountProblem; mark?: string }

type AmountProblem = 'unreadable' | 'ambiguous' | 'tooLarge' | 'otherCurrency' | 'unknownMark'

/** Words and signs, the figures, and more words and signs. A point after a letter belongs to that word. */
const AMOUNT = /^((?:\p{L}\.?|[\p{Sc}\s])*)([.,]?\d(?:[\d.,'’\s]*\d)?)([\p{L}\p{Sc}\s.]*)$/u
const MARK = /[\p{L}\p{Sc}]+/gu
const RUPEES = ['INR', 'LKR', 'MUR', 'NPR', 'PKR', 'SCR']
/** Each with its count of zeros. */
const UNITS = [
    [/^(k|thousand)$/, 3],
    [/^la(kh|c)s?$/, 5],
    [/^cr(ores?)?$/, 7],
] as const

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

/** The ways to write the currency, without points: its code, its sign there and, for a rupee, its name. */
function marksOf(currency: string, countryCode: string): string[] {
    const sign = plainText(formatMoney(0, currency, countryCode)).replace(/[\d\s.]/g, '')
    return [currency.toLowerCase(), sign, ...(RUPEES.includes(currency) ? ['rs', 're', 'rupee', 'rupees'] : [])]
}

function isCurrency(mark: string): boolean {
    return /\p{Sc}/u.test(mark) || Object.values(currencies.byCountry).includes(mark.toUpperCase())
}

/** The figures times ten to the power of `zeros`. A mark that could be either decimal or grouping is not guessed at. */
function readFigures(figures: string, zeros: number, countryCode: string): TypedAmount {
    const point = new Intl.NumberFormat(`en-${countryCode}`).format(0.5).charAt(1)
    const [whole = '', fraction = '', ...rest] = figures.split(point)
    const grouped = /^(\d*|[1-9]\d{0,2}(\D\d{2,3})*\D\d{3})$/.test(whole)
    if (rest.length > 0 || !grouped || !/^\d*$/.test(fraction) || fraction.length > zeros)
        return { problem: 'ambiguous' }
    const amountMinor = Number(whole.replace(/\D/g, '') + fraction.padEnd(zeros, '0'))
    return amountMinor > LIMITS.amountMinor ? { problem: 'tooLarge' } : { amountMinor }
}

/** Reads `1.15`, `1,50,000`, `Rs. 50,000/-`, `5000 rupees`, `50k` or `1.5 lakh`. */
export function readTypedAmount(text: string, currency: string, countryCode: string): TypedAmount {
    if (text.length > LIMITS.label) return { problem: 'tooLarge' }
    const [, before, figures, after = ''] = AMOUNT.exec(plainText(text).replace(/\/[-=]|\bonly\b/g, ' ')) ?? []
    if (!figures) return { problem: 'unreadable' }
    const [unit = '', ...following] = after.match(MARK) ?? []
    const zeros = UNITS.find(([name]) => name.test(unit))?.[1] ?? 0
    const own = marksOf(currency, countryCode)
    const mark = [...(before?.match(MARK) ?? []), zeros ? '' : unit, ...following].find(
        (one) => one && !own.includes(one),
    )
    if (mark)
        return isCurrency(mark)
            ? { problem: 'otherCurrency', mark: mark.toUpperCase() }
            : { problem: 'unknownMark', mark }
    return readFigures(figures, decimalsOf(currency) + zeros, countryCode)
}
