import { cnrOf } from '../../cnr'
import { LIMITS } from '../../limits'
import { labelKey } from '../../text/labelKey'
import type { RowCells } from './rowCells'
import { bareNumber, isMasked, isUnallocated, VERSUS } from './words'

const NUMBER = '(?<number>[^,;]{0,30}?\\d+ ?(?:/|of) ?\\d{2,4})'
const NUMBER_FIRST = new RegExp(`^${NUMBER}[ ,:;–-]+(?<title>.+)`, 'i')
const NUMBER_LAST = new RegExp(`^(?<title>.+?)(?:[,;] ?| [–-] | \\()${NUMBER}\\)?$`, 'i')
const LETTER = /\p{L}/u
const TYPE_IN_NUMBER = /^(\p{L}[^\p{Nd}]{0,29}?)(?:[\s-]*\bnos?\b\.?)?[\s:/#-]*\p{Nd}+\s*(?:[/-]|of)\s*\p{Nd}{2}/iu
const MADE_A_DATE = /^\d{4}-\d\d-\d\d$|^(\d\d?-)?(Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec)(-\d\d)?$/

/** Parts a cell that holds both the number and the parties: `CS 9/24 Gore v. Naik`, or `Gore v. Naik (CS 9/24)`. */
export function partNumberAndTitle(cells: RowCells): void {
    const [both, other] = [cells.text('caseNumber'), cells.text('title')].filter(Boolean)
    if (!both || other || both.length > LIMITS.title) return
    const parts = [NUMBER_FIRST, NUMBER_LAST].map((pattern) => pattern.exec(both)?.groups)
    const { number, title } = parts.find((groups) => VERSUS.test(groups?.title ?? '')) ?? {}
    if (!number || !title) return
    cells.set('caseNumber', number)
    cells.set('title', title)
}

/** The number, joined to its type and year where those have columns of their own. */
export function caseNumberIn(cells: RowCells): string | null {
    const number = bareNumber(cells.text('caseNumber'))
    if (!number) return null
    if (MADE_A_DATE.test(number)) cells.doubt('caseNumber', 'numberAsDate')
    const year = /\d\D+\d/.test(number) ? '' : bareNumber(cells.text('year'))
    const type = LETTER.test(number.replace(/\b(no|of)\b/gi, '')) ? '' : cells.text('caseType')
    return cells.name('caseNumber', LIMITS.label, `${type} ${number}${year && `/${year}`}`.trim())
}

export function caseTypeIn(cells: RowCells, caseNumber: string | null): string | null {
    const leading = caseNumber?.match(TYPE_IN_NUMBER)?.[1]?.trim() ?? ''
    return cells.name('caseType') ?? (/^(case)?(no)?$/.test(labelKey(leading)) ? null : leading)
}

export function cnrIn(cells: RowCells): string | null {
    const text = cells.text('cnr')
    const cnr = cnrOf(text || cells.text('caseNumber'))
    if (text && !cnr) cells.doubt('cnr', 'notCnr')
    return cnr ?? null
}

export function titleIn(cells: RowCells): string | null {
    const parties = [cells.text('petitioner'), cells.text('respondent')].filter(Boolean)
    return cells.name(
        'title',
        LIMITS.title,
        cells.text('title') || (parties.every(isMasked) ? '' : parties.join(' v. ')),
    )
}

export function courtIn(cells: RowCells): string | null {
    const text = cells.text('court')
    if (isUnallocated(text)) return null
    return cells.name('court', LIMITS.label, /^\d+$/.test(text) ? `Court ${text}` : text)
}
