import fc from 'fast-check'
import { expect, test } from 'vitest'
import { currencyOf, formatMoney, readTypedAmount } from '../money'

const read = (text, country = 'IN') => readTypedAmount(text, currencyOf(country), country)

test.each([
    ['1.15', 115],
    ['50,000', 5_000_000],
    ['1,50,000', 15_000_000],
    ['3,00,00,000', 3_000_000_000],
    ['Rs. 50,000/-', 5_000_000],
    ['₹ ५००', 50_000],
    ['.5', 50],
    ['Rs.500', 50_000],
    ['5000 Rs', 500_000],
    ['Rupees 500 only', 50_000],
    ['INR 500', 50_000],
    ['1.5 lakh', 15_000_000],
    ['Rs 2.125 lacs', 21_250_000],
    ['1.2 Cr.', 1_200_000_000],
    ['50k', 5_000_000],
])('%s is %d paise', (text, amountMinor) => {
    expect(read(text)).toEqual({ amountMinor })
})

test('a mark that could mean two things is refused', () => {
    for (const text of ['1,15', '1.150', '1.2.3', '0,500']) expect(read(text)).toEqual({ problem: 'ambiguous' })
    for (const text of ['', '-5', '5o0', '1 lakh 50', 'abc']) expect(read(text)).toEqual({ problem: 'unreadable' })
    expect(read('9'.repeat(30))).toEqual({ problem: 'tooLarge' })
})

test.each([
    ['$500', 'otherCurrency', '$'],
    ['USD 500', 'otherCurrency', 'USD'],
    ['5k €', 'otherCurrency', '€'],
    ['l500', 'unknownMark', 'l'],
    ['50o', 'unknownMark', 'o'],
    ['5 lakh crore', 'unknownMark', 'crore'],
])('%s is refused in India, with the cause', (text, problem, mark) => {
    expect(read(text)).toEqual({ problem, mark })
})

test('each country has its own marks and minor unit', () => {
    expect(formatMoney(15_000_000, 'INR', 'IN')).toBe('₹1,50,000')
    expect(read('1.234,5', 'DE')).toEqual({ amountMinor: 123_450 })
    expect(read('$500', 'US')).toEqual({ amountMinor: 50_000 })
    expect(read('1,500', 'JP')).toEqual({ amountMinor: 1_500 })
    expect(read('1.250', 'KW')).toEqual({ amountMinor: 1_250 })
})

test('an amount reads back as it is shown, and no text gives a broken number', () => {
    const country = fc.constantFrom('IN', 'US', 'DE', 'CH', 'JP', 'KW', 'ZA', 'FR')
    const property = fc.property(
        fc.integer({ min: 0, max: 1e13 }),
        country,
        fc.oneof(fc.string(), fc.string({ unit: fc.constantFrom(...'0123456789९.,'), maxLength: 50, size: 'max' })),
        (amountMinor, code, noise) => {
            expect(read(formatMoney(amountMinor, currencyOf(code), code, 'decimal'), code)).toEqual({ amountMinor })
            expect(Number.isSafeInteger(read(noise, code).amountMinor ?? 0)).toBe(true)
        },
    )
    fc.assert(property, { seed: 5, numRuns: 500 })
})
