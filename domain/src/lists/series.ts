import { LIMITS } from '../limits'
import type { ListDraft } from '../model'
import { invalid } from '../refusal'
import { labelKey } from '../text/labelKey'
import { HIGHEST_ROMAN, romanOf } from '../text/terms'

export interface CourtSeries {
    name: string
    from: number
    to: number
    place?: string
    numerals: 'arabic' | 'roman'
}

const HIGHEST_ARABIC = 999

function checkRange({ from, to, numerals }: CourtSeries): void {
    const highest = numerals === 'roman' ? HIGHEST_ROMAN : HIGHEST_ARABIC
    for (const [field, value, lowest] of [
        ['from', from, 1],
        ['to', to, from],
    ] as const) {
        if (!Number.isInteger(value) || value < lowest || value > highest) {
            throw invalid(field, `Give a whole number from ${lowest} to ${highest}.`)
        }
    }
}

/** "IV Additional District Judge, Pune" or "Additional District Judge 4, Pune". Bad input throws a Refusal. */
export function courtSeries(series: CourtSeries): ListDraft[] {
    const name = series.name.trim()
    if (!labelKey(name)) throw invalid('name', 'A name needs a letter or a digit.')
    checkRange(series)
    const place = series.place?.trim() ? `, ${series.place.trim()}` : ''
    return Array.from({ length: series.to - series.from + 1 }, (_, step) => {
        const number = series.from + step
        const label = series.numerals === 'roman' ? `${romanOf(number)} ${name}${place}` : `${name} ${number}${place}`
        if (label.length > LIMITS.label)
            throw invalid('name', `Keep each label to ${LIMITS.label} characters or fewer.`)
        return { label }
    })
}
