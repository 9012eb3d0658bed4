import { addDays, dateIn } from '../../dates/days'
import { readTypedDate } from '../../dates/typed'
import { plainText } from '../../text/labelKey'

export type DateOrder = 'dayFirst' | 'monthFirst'

export interface DateRules {
    order: DateOrder
    /** See `mayBeTurned`. */
    turned?: boolean
    timeZone: string
    /** A date without a year is the first one after this. */
    after: string
}

export interface DateCell {
    date?: string
    doubt?: 'notDate' | 'noSuchDay' | 'noYear' | 'otherOrder' | 'severalDates'
    /** The cell says more than the date. */
    more?: boolean
}

const MONTH = '(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]{0,6}'
const DAY = '\\d\\d?(?:st|nd|rd|th)?'
const GAP = "[\\s,./\\\\'’–-]{1,3}"
const YEAR = '(?:\\d{4}|\\d\\d)(?![\\d:])'
const WHOLE = new RegExp(
    `\\b(?:\\d{4}${GAP}(?:\\d\\d?|${MONTH})${GAP}\\d\\d?(?!\\d)|\\d\\d?${GAP}\\d\\d?${GAP}${YEAR}|${DAY}(?: of)?(?:${GAP})?${MONTH}(?:${GAP})?${YEAR}|${MONTH}${GAP}${DAY}${GAP}${YEAR})|^\\d{6}(?:\\d\\d)?$`,
    'g',
)
const YEARLESS = new RegExp(`^(?:\\d\\d?[./-]\\d\\d?|${DAY}(?:${GAP})?${MONTH}|${MONTH}${GAP}${DAY})\\.?$`)
/** What stands before the date in `5 & 6 April 2027` or `5/6.4.27`. */
const EARLIER_DAY = new RegExp(`(^| )${DAY} ?([&/,–-]|and|to) ?$`)
const NUMERIC = /^(\d\d?)\W{1,3}(\d\d?)(?!\d)/
const DATE_CELL = /^(\d{4})-(\d\d)-(\d\d)$/
const INSTANT = /^\d{4}-\d\d-\d\dt(?!00:00)\d\d:\d\d[\d:.]*z$/
const SAYS_NO_MORE =
    /\b(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*|(?:t|\b)0?0:00[0:.]*(?:z|[+-][\d:]+)?|12:00[0:]* am|[\s,.()-]/g
// A spreadsheet counts days from here. The range is from 1954 to 2091.
const SERIAL = /^[2-6]\d{4}(?:\.\d+)?$/
const SERIAL_START = '1899-12-30'
const COUNTRY_WITH = { dayFirst: 'IN', monthFirst: 'US' }

export function looksLikeDate(text: string): boolean {
    return text.length < 40 && plainText(text).search(WHOLE) >= 0 && !/^\d+$/.test(text)
}

/** The only order in which this cell's date can be read, if there is just one. */
export function orderProvenBy(text: string): DateOrder | undefined {
    const plain = plainText(text)
    const [first = 0, second = 0] =
        NUMERIC.exec(plain.match(WHOLE)?.[0] ?? plain)
            ?.slice(1)
            .map(Number) ?? []
    if (Math.max(first, second) > 31 || first > 12 === second > 12) return undefined
    return first > 12 ? 'dayFirst' : 'monthFirst'
}

/**
 * A spreadsheet that expects the month first makes 4 March of a typed 03/04, and leaves 25/04 as text. The sign is a
 * column whose date cells all fall before the 13th, and whose text dates all after the 12th.
 */
export function mayBeTurned(values: readonly string[]): boolean {
    const cells = values.filter((value) => DATE_CELL.test(value))
    const texts = values.filter((value) => NUMERIC.test(value))
    const early = cells.length > 1 && cells.every((value) => value.slice(-2) <= '12')
    return early && texts.length > 0 && texts.every((value) => orderProvenBy(value) === 'dayFirst')
}

function read(given: string, { order, turned, after }: DateRules): DateCell {
    const text = turned ? given.replace(DATE_CELL, '$2/$3/$1') : given
    const proven = orderProvenBy(text) ?? order
    const { date, problem } = readTypedDate(text, { countryCode: COUNTRY_WITH[proven], after })
    if (!date) return { doubt: problem === 'noSuchDay' ? problem : 'notDate' }
    return { date, doubt: proven === order ? undefined : 'otherOrder' }
}

/** Reads a date as people and spreadsheets write one, with a weekday, a time or a remark beside it. */
export function readDateCell(text: string, rules: DateRules): DateCell {
    const plain = plainText(text)
    if (SERIAL.test(plain)) return { date: addDays(SERIAL_START, Number.parseInt(plain, 10)) }
    if (INSTANT.test(plain) && Date.parse(text) > 0) return { date: dateIn(rules.timeZone, Date.parse(text)) }
    if (YEARLESS.test(plain)) {
        const { date, doubt = 'noYear' } = read(plain, rules)
        return { date, doubt }
    }
    const found = plain.match(WHOLE) ?? []
    const last = found.at(-1)
    if (!last) return { doubt: 'notDate' }
    const cell = { ...read(last, rules), more: plain.replace(last, '').replace(SAYS_NO_MORE, '') !== '' }
    const several = found.length > 1 || EARLIER_DAY.test(plain.slice(0, plain.indexOf(last)))
    return several && cell.date ? { ...cell, doubt: 'severalDates' } : cell
}
