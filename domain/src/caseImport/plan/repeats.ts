import { LIMITS } from '../../limits'
import { shelve, shelvedBy } from '../../lists/shelves'
import type { Doubt } from '../caseRow'
import { cutTo } from '../cells/rowCells'
import { keyOf, type PlacedRow, PROOFS, partiesDiffer, proofOf } from './identity'
import type { Labels } from './labels'

/** The row that was heard last comes first. Of equals, the one whose date comes soonest, so that it is not missed. */
function byNews(today: string): (a: PlacedRow, b: PlacedRow) => number {
    const later = (a = '', b = ''): number => Number(a < b) - Number(a > b)
    const coming = ({ dates: { nextDate = '' } }: PlacedRow): string => (nextDate >= today ? nextDate : 'never')
    return (a, b) =>
        later(a.dates.lastDate, b.dates.lastDate) ||
        later(coming(b), coming(a)) ||
        later(a.dates.nextDate, b.dates.nextDate) ||
        a.line - b.line
}

/** One row for a case that the file has several times. The latest gives the dates, and the others fill its blanks. */
export function oneRow(rows: readonly PlacedRow[], today: string): PlacedRow {
    const [lead, ...others] = [...rows].sort(byNews(today)) as [PlacedRow, ...PlacedRow[]]
    if (others.length === 0) return lead
    const filled = [lead, ...others].reverse().flatMap((row) => Object.entries(row).filter(([, value]) => value))
    const notes = new Set([lead.notes])
    const doubts: Doubt[] = rows.flatMap((row) => row.doubts)
    for (const {
        line,
        title,
        dates: { nextDate },
        notes: own,
    } of others) {
        notes.add(own)
        if (title && lead.title && title !== lead.title) notes.add(`Also given as: ${title}`)
        if (nextDate && nextDate >= today && nextDate !== lead.dates.nextDate) notes.add(`Also listed on: ${nextDate}`)
        doubts.push({ line, cause: 'repeated', text: String(lead.line) })
    }
    return {
        ...lead,
        ...Object.fromEntries(filled),
        courtId: ([lead, ...others].find(({ court }) => court) ?? lead).courtId,
        otherNumbers: [...new Set(rows.flatMap((row) => row.otherNumbers))].slice(0, LIMITS.otherNumbers),
        notes: cutTo([...notes].filter(Boolean).join('\n'), LIMITS.notes) || null,
        doubts,
    }
}

/** A file's rows, with those that are one case made one. */
export function* distinctRows(rows: readonly PlacedRow[], labels: Labels, today: string): Generator<void, PlacedRow[]> {
    const byCnr = [...shelvedBy(rows, ({ cnr, line }) => cnr ?? line).values()].map((same) => oneRow(same, today))
    const byNumber = new Map<string, [PlacedRow, ...PlacedRow[]][]>()
    // The rows that say most about which case they are come first.
    const vagueness = (row: PlacedRow): number => 4 * Number(!row.cnr) + 2 * Number(!row.court) + Number(!row.title)
    for (const row of byCnr.sort((a, b) => vagueness(a) - vagueness(b) || a.line - b.line)) {
        const key = keyOf(row)
        const proven = shelvedBy((!row.cnr && byNumber.get(key)) || [], ([first]) => proofOf(first, row, labels))
        const same = PROOFS.flatMap((proof) => proven.get(proof) ?? []).find(([first]) => !partiesDiffer(first, row))
        if (same) same.push(row)
        else shelve(byNumber, key, [row])
        yield
    }
    return [...byNumber.values()].flat().map((same) => oneRow(same, today))
}
