import { plainText } from '../text/labelKey'
import { addDays, addMonths } from './days'

const NAMED_DAYS = ['yesterday', 'today', 'tomorrow']
const COUNTS = 'one two three four five six seven eight nine ten eleven twelve'.split(' ')
const PERIOD = new RegExp(
    `^(?:(?:in|within|after) |\\+ ?)?(\\d{1,3}|${COUNTS.join('|')}) ?(d|days?|w|wks?|weeks?|m|mos?|mths?|months?)\\.?$`,
)

/** Reads `tomorrow`, and periods such as `+21`, `6w` or `two months`. Each needs the day that it counts from. */
export function readRelativeDate(
    text: string,
    { today, periodsFrom }: { today?: string; periodsFrom?: string },
): string | undefined {
    const plain = plainText(text).trim().replace(/\s+/g, ' ')
    if (today && NAMED_DAYS.includes(plain)) return addDays(today, NAMED_DAYS.indexOf(plain) - 1)
    const [, number, unit] = PERIOD.exec(/^\+ ?\d+$/.test(plain) ? `${plain}d` : plain) ?? []
    if (!periodsFrom || !number || !unit) return undefined
    const count = COUNTS.indexOf(number) + 1 || Number(number)
    if (unit.startsWith('m')) return addMonths(periodsFrom, count)
    return addDays(periodsFrom, unit.startsWith('w') ? count * 7 : count)
}
