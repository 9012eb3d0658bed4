import { itemOf } from '../../lists/keeper'
import type { ListItem } from '../../model'
import { numberKey } from '../../search/caseNumbers'
import { labelKey, wordsOf } from '../../text/labelKey'
import type { CaseRow } from '../caseRow'
import { VERSUS } from '../cells/words'
import { type Labels, NO_COURT } from './labels'

const NO_NUMBER = 'No number'
/** Also what stands for a number that is still to be given: `Fresh`, `OS ___/27`. */
const UNNUMBERED = /^\P{Nd}*([ _]\/ ?\d+)?$/u
const IN_MANY_TITLES = new Set(['state', 'of', 'the', 'and', 'ors', 'others', 'anr'])

/** A row, with the id of its court. */
export type PlacedRow = CaseRow & { courtId: string }

/** A row or a case. */
type Named = Pick<CaseRow, 'caseNumber' | 'cnr' | 'title'>

/** Why two of one number are one case, the surest first. */
export const PROOFS = ['courtAndTitle', 'court', 'title'] as const

export function numberOf({ caseNumber, cnr }: Named): string {
    return caseNumber ?? cnr ?? NO_NUMBER
}

function titleOf(named: Named): string {
    return named.title === numberOf(named) || named.title === named.cnr ? '' : (named.title ?? '')
}

/** Equal for two spellings of a number. A case without one is known by its title. */
export function keyOf(named: Named): string {
    return UNNUMBERED.test(numberOf(named))
        ? `?${labelKey(named.title ?? numberOf(named))}`
        : numberKey(numberOf(named))
}

function partyWords(named: Named): string[] {
    return [...new Set(wordsOf(titleOf(named).replace(VERSUS, ' ')))]
}

/** Two rows of one number and court label, but with no party in common, are cases in two towns. */
export function partiesDiffer(a: Named, b: Named): boolean {
    const [first = [], second = []] = [a, b].map((each) => partyWords(each).filter((word) => !IN_MANY_TITLES.has(word)))
    return first.length > 0 && second.length > 0 && !first.some((word) => second.includes(word))
}

/** Whether most words of the shorter title are in the other. */
export function titlesAgree(a: Named, b: Named): boolean {
    const [first = [], second = []] = [a, b].map(partyWords)
    return first.filter((word) => second.includes(word)).length > Math.min(first.length, second.length) / 2
}

export function isNoCourt(court: ListItem | undefined): boolean {
    return court?.label.toLowerCase() === NO_COURT.toLowerCase()
}

/** What shows two of one number to be one case, if anything does. Where a court is in doubt, the titles must agree. */
export function proofOf(
    a: Named & { courtId: string },
    b: typeof a,
    labels: Labels,
): (typeof PROOFS)[number] | undefined {
    if (a.cnr && b.cnr) return undefined
    const [court, other] = [itemOf(labels, a.courtId), itemOf(labels, b.courtId)]
    const unknown = isNoCourt(court) || isNoCourt(other)
    if (!unknown && court !== other) {
        // A spreadsheet's town and a CNR's establishment may be one complex under two names.
        const inDoubt =
            !court?.complexId ||
            !other?.complexId ||
            labels.hasAliases(court.complexId) !== labels.hasAliases(other.complexId)
        if (!inDoubt || labelKey(court?.label ?? '') !== labelKey(other?.label ?? '')) return undefined
    }
    const agree = titlesAgree(a, b) || (court === other && titleOf(a) === titleOf(b))
    if (court === other && (agree || !unknown)) return agree ? 'courtAndTitle' : 'court'
    return agree || (!unknown && !(titleOf(a) && titleOf(b))) ? 'title' : undefined
}
