import { shelve, shelvedBy } from '../../lists/shelves'
import type { Case } from '../../model'
import { numberKey, numberParts } from '../../search/caseNumbers'
import type { CaseRow } from '../caseRow'
import { keyOf, type PlacedRow, PROOFS, partiesDiffer, proofOf, titlesAgree } from './identity'
import type { Labels } from './labels'
import { oneRow } from './repeats'

/** One case of a file, with the diary's if it has one. */
export interface Match {
    row: PlacedRow
    matter?: Case
}

/** Equal for `12/24`, `O.S. 12/2024` and `Original Suit 12 of 2024`. */
function figuresOf({ caseNumber }: Pick<CaseRow, 'caseNumber'>): string {
    return numberParts(caseNumber ?? '').numbers.join('/')
}

/** Finds a file's cases among the user's own, deleted ones too. */
export class Matches {
    /** The cases that the file has a row for. */
    readonly claimed = new Map<Case, Match>()
    private readonly byCnr: Map<string | null, Case[]>
    private readonly byNumber: Map<string, Case[]>
    private readonly byFigures: Map<string, Case[]>
    private readonly byOtherNumber = new Map<string, Case[]>()

    constructor(own: readonly Case[]) {
        const cases = [...own.filter((each) => !each.deletedAt), ...own.filter((each) => each.deletedAt)]
        this.byCnr = shelvedBy(cases, ({ cnr }) => cnr)
        this.byNumber = shelvedBy(cases, keyOf)
        this.byFigures = shelvedBy(cases, figuresOf)
        this.byFigures.delete('')
        for (const matter of cases) {
            for (const number of matter.otherNumbers) shelve(this.byOtherNumber, numberKey(number), matter)
        }
    }

    /** 0 where the diary has a case of this number and title, 1 for the number alone, and otherwise 2. */
    distanceOf(row: CaseRow): number {
        const same = this.byNumber.get(keyOf(row))
        return same ? Number(!same.some((matter) => titlesAgree(matter, row))) : 2
    }

    /** A case goes to the row with the surest proof. Another row with its number and court repeats that one. */
    *match(rows: readonly PlacedRow[], labels: Labels, today: string): Generator<void, Match[]> {
        const matches = rows.map((row): Match => ({ row }))
        for (const match of matches) this.claim(match, this.byCnr.get(match.row.cnr ?? '')?.[0])
        const open = new Map<Match, Map<string | undefined, Case[]>>()
        for (const match of matches.filter(({ matter }) => !matter)) {
            const numbered = this.byNumber.get(keyOf(match.row))
            if (numbered)
                open.set(
                    match,
                    shelvedBy(numbered, (matter) => proofOf(matter, match.row, labels)),
                )
            yield
        }
        for (const proof of PROOFS) {
            for (const [match, cases] of open)
                this.claim(
                    match,
                    cases.get(proof)?.find((matter) => !this.claimed.has(matter)),
                )
        }
        return matches.filter((match) => {
            const [taken] =
                (!match.matter && (open.get(match)?.get('courtAndTitle') ?? open.get(match)?.get('court'))) || []
            const first = taken && this.claimed.get(taken)
            if (!first || (first.row.cnr && match.row.cnr) || partiesDiffer(first.row, match.row)) return true
            first.row = oneRow([first.row, match.row], today)
            return false
        })
    }

    claim(match: Match, matter: Case | undefined): void {
        if (!matter || match.matter) return
        match.matter = matter
        this.claimed.set(matter, match)
    }

    /** A case of the diary that has or had this row's number, or has its figures and parties, and that the file says nothing else of. */
    twinOf(row: CaseRow): Case | undefined {
        const key = keyOf(row)
        const retyped = this.byFigures.get(figuresOf(row))?.filter((matter) => titlesAgree(matter, row)) ?? []
        return [...(this.byNumber.get(key) ?? []), ...(this.byOtherNumber.get(key) ?? []), ...retyped].find(
            (matter) => !matter.deletedAt && !this.claimed.has(matter) && !(matter.cnr && row.cnr),
        )
    }
}
