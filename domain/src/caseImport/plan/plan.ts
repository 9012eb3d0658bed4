import { LIMITS } from '../../limits'
import { standingItems } from '../../lists/choices'
import { shelvedBy } from '../../lists/shelves'
import type { Case } from '../../model'
import type { Entries, NewCase, NewLabel } from '../../operations/imports/entries'
import { invalid } from '../../refusal'
import type { CaseRow } from '../caseRow'
import { Clients } from './clients'
import { type Comparison, compare } from './comparison'
import { commonestFirst, complexFinder } from './complexes'
import { fieldsOf, type PlanChoices, type Planning, type Target } from './fields'
import { numberOf, type PlacedRow } from './identity'
import { type AlikeLabel, Labels, NO_COURT } from './labels'
import { Matches } from './matches'
import { distinctRows } from './repeats'

/** What importing does with one case of the file. */
export interface PlannedCase {
    row: CaseRow
    standing: 'new' | 'changed' | 'unchanged'
    /** The diary's case, which may be a deleted one. */
    matter?: Case
    comparison?: Comparison
    /** A case of this number in another court. The row is new until the user says that it is that case. */
    twin?: Case
}

export interface Plan {
    /** In the file's order. */
    cases: PlannedCase[]
    alike: AlikeLabel[]
    /** The labels that the lists gain. */
    newLabels: NewLabel[]
    entries: Entries
}

/** Gives each row its court. Those that name a case of the diary go first, so that its court is put into their complex. */
function* placeRows(
    cases: readonly CaseRow[],
    fromCourt: boolean,
    matches: Matches,
    { rows, labels }: Planning,
): Generator<void, PlacedRow[]> {
    const complexOf = complexFinder(cases, fromCourt, rows, labels)
    for (const kind of ['caseType', 'stage', 'purpose'] as const) {
        for (const label of commonestFirst(cases.map((row) => row[kind]))) yield void labels.idOf(kind, label)
    }
    const turns: { row: CaseRow; complexId?: string; turn: number }[] = []
    for (const row of cases) {
        const complexId = row.court ? complexOf(row) : undefined
        yield void turns.push({ row, complexId, turn: complexId ? matches.distanceOf(row) : 3 })
    }
    const placed: PlacedRow[] = []
    for (const { row, complexId } of turns.sort((a, b) => a.turn - b.turn)) {
        yield void placed.push({ ...row, courtId: labels.idOf('court', row.court ?? NO_COURT, complexId) })
    }
    return placed
}

function newCase(row: PlacedRow, planning: Planning): NewCase {
    const { newId, labels, visibility } = planning
    const caseNumber = numberOf(row)
    const hasHearing = row.dates.nextDate ?? row.dates.lastDate
    return {
        id: newId(),
        hearingId: newId(),
        ...row.dates,
        purposeId: row.purpose && hasHearing ? labels.idOf('purpose', row.purpose) : undefined,
        fields: { title: caseNumber, ...fieldsOf(row, planning), caseNumber, courtId: row.courtId, visibility },
    }
}

function tooManyLabels(): never {
    const most = LIMITS.listItems.toLocaleString('en')
    throw invalid('file', `This would take a list past its ${most} items. Check what each column holds.`, 'list_full')
}

/** Works out what importing these rows would do, and changes nothing. It yields often, so that the caller can paint. */
export function* planImport(
    cases: readonly CaseRow[],
    fromCourt: boolean,
    target: Target,
    choices: PlanChoices,
): Generator<void, Plan> {
    const { rows, userId, today, newId } = target
    for (const list of ['court', 'place', 'caseType', 'stage', 'purpose'] as const) {
        if (new Set(cases.map((row) => row[list])).size > 2 * LIMITS.listItems) tooManyLabels()
    }
    const labels = new Labels(rows, choices.apart ?? new Set(), newId)
    const clients = new Clients(
        rows.all('clients').filter((each) => each.ownerId === userId && !each.deletedAt),
        newId,
    )
    const planning = { ...target, choices, labels, clients }
    const isUndone = ({ deletedAt, undoneAt }: Case): boolean => deletedAt !== null && deletedAt === undoneAt
    const matches = new Matches(rows.all('cases').filter((each) => each.ownerId === userId && !isUndone(each)))
    const distinct = yield* distinctRows(yield* placeRows(cases, fromCourt, matches, planning), labels, today)

    const planned: PlannedCase[] = []
    const added: NewCase[] = []
    for (const match of yield* matches.match(distinct, labels, today)) {
        const { row } = match
        const twin = match.matter ? undefined : matches.twinOf(row)
        if (choices.twins?.[row.line]) matches.claim(match, twin)
        const { matter } = match
        const comparison = matter && !matter.deletedAt ? compare(matter, row, planning) : undefined
        if (!matter) added.push(newCase(row, planning))
        const standing = matter ? (comparison?.entry ? 'changed' : 'unchanged') : 'new'
        yield void planned.push({ row, standing, matter, comparison, twin })
    }

    const known = planned.flatMap(({ comparison }) => comparison?.entry ?? [])
    const used = labels.entriesFor([
        ...[...added, ...known].flatMap(({ purposeId, fields }) => [
            purposeId,
            fields.courtId,
            fields.caseTypeId,
            fields.stageId,
        ]),
        ...known.map(({ courtId }) => courtId),
    ])
    const newLabels = used.filter(({ id, mergedIntoId }) => !mergedIntoId && !rows.get('listItems', id))
    for (const [kind, { length }] of shelvedBy(newLabels, (label) => label.kind)) {
        if (standingItems(rows.listOf(kind)).length + length > LIMITS.listItems) tooManyLabels()
    }
    const usedIds = new Set(used.map(({ id }) => id))
    return {
        cases: planned.sort((a, b) => a.row.line - b.row.line),
        alike: labels.alike.filter(({ id }) => usedIds.has(id)),
        newLabels,
        entries: { labels: used, clients: [...clients.entries.values()], added, known },
    }
}
