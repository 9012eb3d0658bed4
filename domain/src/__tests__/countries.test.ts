import { expect, test } from 'vitest'
import { defaultTimeZone, isCountry } from '../countries'
import { COUNTRY_NAMES } from '../countryNames'
import { dateIn } from '../dates/days'
import { readTypedPhone } from '../phones'

test('every named country has a working time zone', () => {
    for (const code of Object.keys(COUNTRY_NAMES)) {
        expect(isCountry(code)).toBe(true)
        expect(dateIn(defaultTimeZone(code), Date.UTC(2027, 2, 10))).toMatch(/^2027-03-(09|10)$/)
    }
    expect(defaultTimeZone('IN')).toBe('Asia/Kolkata')
    expect(['ZZ', 'in', 'constructor'].some(isCountry)).toBe(false)
})

test.each([
    '98765 43210',
    '098765 43210',
    '+91 98765-43210',
    '(+91) 9876543210',
    '919876543210',
    '९८७६५ ४३२१०',
    '\u202a+91 98765 43210\u202c',
])('in India, %s is one number', (text) => expect(readTypedPhone(text, 'IN')).toBe('+919876543210'))

test('a foreign number keeps its country', () => expect(readTypedPhone('+44 20 7946 0958', 'IN')).toBe('+442079460958'))

test.each(['', '98765', 'none', '9876543210 / 9876543211'])('%j is not a phone number', (text) =>
    expect(readTypedPhone(text, 'IN')).toBeNull(),
)
