import { itemOf } from '../../lists/keeper'
import { shelve } from '../../lists/shelves'
import type { Case, ListItem } from '../../model'
import { numberKey } from '../../search/caseNumbers'
import { labelKey, wordsOf } from '../../text/labelKey'
import type { CaseRow } from '../caseRow'
import { VERSUS } from '../cells/words'
import { type Labels, NO_COURT } from './labels'

export const NO_NUMBER = 'No number'

/** A row, with the id of its court. */
export type PlacedRow = CaseRow & { courtId: string }

/** One case, of the diary or new to it, with the file's rows for it. */
export interface Match extends Pick<Case, 'caseNumber' | 'cnr' | 'courtId'> {
    title: string | null
    matter?: Case
    rows: PlacedRow[]
}

/** A case without a number is known by its title. */
function keyOf({ caseNumber, title }: Pick<Match, 'caseNumber' | 'title'>): string {
    return caseNumber === NO_NUMBER ? `?${labelKey(title ?? '')}` : numberKey(caseNumber)
}

export function numberOf(row: CaseRow): string {
    return row.caseNumber ?? row.cnr ?? NO_NUMBER
}

/** Whether most words of the shorter title are in the other. */
function titlesAgree(a: string | null, b: string | null): boolean {
    if (!a || !b) return false
    const [first = [], second = []] = [a, b].map((title) => [...new Set(wordsOf(title.replace(VERSUS, ' ')))])
    return first.filter((word) => second.includes(word)).length > Math.min(first.length, second.length) / 2
}

export function isNoCourt(court: ListItem | undefined): boolean {
    return court?.label.toLowerCase() === NO_COURT.toLowerCase()
}

/** Finds the case that each row of a file is: among the user's own, deleted ones too, and then among earlier rows. */
export class Matches {
    /** Those that the file has a row for. */
    readonly inFile = new Set<Match>()
    private readonly byCnr = new Map<string, Match>()
    private readonly byNumber = new Map<string, Match[]>()
    private readonly byOtherNumber = new Map<string, Match[]>()
    private readonly labels: Labels

    constructor(own: readonly Case[], labels: Labels) {
        this.labels = labels
        for (const matter of [...own.filter((each) => !each.deletedAt), ...own.filter((each) => each.deletedAt)]) {
            const { caseNumber, cnr, courtId, title } = matter
            const match = { caseNumber, cnr, courtId, title: title === caseNumber ? null : title, matter, rows: [] }
            this.file(match)
            for (const number of matter.otherNumbers) shelve(this.byOtherNumber, numberKey(number), match)
        }
    }

    /** 0 where the diary has a case of this number and title, 1 for the number alone, and otherwise 2. */
    distanceOf(row: CaseRow): number {
        const same = this.byNumber.get(keyOf({ ...row, caseNumber: numberOf(row) }))
        return same ? Number(!same.some(({ title }) => titlesAgree(title, row.title))) : 2
    }

    add(row: PlacedRow): void {
        const fresh: Match = {
            caseNumber: numberOf(row),
            cnr: row.cnr,
            courtId: row.courtId,
            title: row.title,
            rows: [],
        }
        const match = this.byCnr.get(row.cnr ?? '') ?? this.byNumberAndCourt(fresh) ?? this.file(fresh)
        match.cnr ??= row.cnr
        if (row.cnr) this.byCnr.set(row.cnr, match)
        match.rows.push(row)
        this.inFile.add(match)
    }

    /** For a new case: a case of the diary that has or had its number, and that the file says nothing else of. */
    twinOf(fresh: Match): Match | undefined {
        const key = keyOf(fresh)
        return [...(this.byNumber.get(key) ?? []), ...(this.byOtherNumber.get(key) ?? [])].find(
            ({ matter, rows, cnr }) => matter?.deletedAt === null && rows.length === 0 && !(cnr && fresh.cnr),
        )
    }

    private file(match: Match): Match {
        if (match.cnr && !this.byCnr.has(match.cnr)) this.byCnr.set(match.cnr, match)
        shelve(this.byNumber, keyOf(match), match)
        return match
    }

    /** Where a court or its complex is unknown, the number proves little, so the titles must agree too. */
    private byNumberAndCourt(row: Match): Match | undefined {
        const court = itemOf(this.labels, row.courtId)
        const weighed = (this.byNumber.get(keyOf(row)) ?? []).flatMap((match) => {
            if (match.cnr && row.cnr) return []
            const other = itemOf(this.labels, match.courtId)
            const unknown = isNoCourt(court) || isNoCourt(other)
            const sameCourt = court === other && !unknown
            const sameLabel = labelKey(court?.label ?? '') === labelKey(other?.label ?? '')
            const sameTitle = titlesAgree(match.title, row.title) || (sameLabel && !(match.title && row.title))
            // A spreadsheet's town and the court's own establishment may be one complex under two names.
            const mayBeOnePlace = !(court?.complexId && other?.complexId) || (match.matter && (match.cnr ?? row.cnr))
            if (!sameCourt && !(sameTitle && (unknown || (sameLabel && mayBeOnePlace)))) return []
            return { match, rank: [court !== other, !sameTitle, !!match.matter?.deletedAt, match.cnr].join() }
        })
        return weighed.sort((a, b) => Number(a.rank > b.rank) - Number(a.rank < b.rank))[0]?.match
    }
}
