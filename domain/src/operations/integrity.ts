import { LIMITS } from '../limits'
import { itemOf } from '../lists/keeper'
import { CASE_LIST_FIELDS, type Case, type Hearing, type ListItem, type ListKind } from '../model'
import { invalid, unknownId } from '../refusal'
import { labelKey } from '../text/labelKey'
import type { Draft } from './draft'
import { type Actor, named, type Reader } from './operation'

// What holds after every operation, whichever wrote the rows. Only the values that changed are checked.

/** Refuses an id that is not an item of this list. */
export function checkListLink(rows: Reader, kind: ListKind, id: string | null | undefined, field: string): void {
    if (id && rows.get('listItems', id)?.kind !== kind) throw unknownId(field)
}

function checkCase(draft: Draft, before: Case | undefined, row: Case, actor: Actor): void {
    for (const [kind, field] of Object.entries(CASE_LIST_FIELDS)) {
        if (row[field] !== before?.[field]) checkListLink(draft, kind as ListKind, row[field], field)
    }
    if (row.clientId && row.clientId !== before?.clientId) named(draft, 'clients', row.clientId, actor, 'clientId')
}

function checkHearing(draft: Draft, before: Hearing | undefined, row: Hearing, matter: Case | undefined): void {
    for (const kind of ['court', 'stage'] as const) {
        const field = CASE_LIST_FIELDS[kind]
        if (row[field] !== before?.[field] && row[field] !== matter?.[field]) {
            checkListLink(draft, kind, row[field], field)
        }
    }
    const carried = draft.hearingsOf(row.caseId).some((other) => other !== row && other.purposeId === row.purposeId)
    if (row.purposeId !== before?.purposeId && !(carried && !before)) {
        checkListLink(draft, 'purpose', row.purposeId, 'purposeId')
    }
    if (row.nextHearingId && row.nextHearingId !== before?.nextHearingId) {
        if (draft.get('hearings', row.nextHearingId)?.caseId !== row.caseId) throw unknownId('nextHearingId')
    }
}

function checkMerge(draft: Draft, row: ListItem): void {
    checkListLink(draft, row.kind, row.mergedIntoId, 'mergedIntoId')
    if (itemOf(draft, row.id)?.mergedIntoId) {
        throw invalid('mergedIntoId', 'These two have since been merged the other way.')
    }
}

function checkLabels(draft: Draft, kind: ListKind, claims: readonly ListItem[]): void {
    const items = draft.listOf(kind).filter((item) => !item.mergedIntoId)
    if (items.length > LIMITS.listItems) {
        throw invalid('label', `A list holds at most ${LIMITS.listItems.toLocaleString('en')} items.`, 'list_full')
    }
    const claimed = new Map(claims.map((item) => [labelKey(item.label), item.id]))
    const rival = items.find((item) => (claimed.get(labelKey(item.label)) ?? item.id) !== item.id)
    if (rival) throw invalid('label', `The list already has “${rival.label}”.`, 'label_taken')
}

function checkLists(draft: Draft): void {
    const claims: ListItem[] = []
    for (const { before, row } of draft.rowsOf('listItems')) {
        if (row.mergedIntoId) {
            if (row.mergedIntoId !== before?.mergedIntoId) checkMerge(draft, row)
        } else if (row.label !== before?.label || before.mergedIntoId) {
            claims.push(row)
        }
    }
    for (const kind of new Set(claims.map((item) => item.kind))) {
        checkLabels(
            draft,
            kind,
            claims.filter((item) => item.kind === kind),
        )
    }
}

export function checkIntegrity(draft: Draft, actor: Actor): void {
    const earlierCases = new Map(draft.rowsOf('cases').map(({ before, row }) => [row.id, before]))
    for (const { before, row } of draft.rowsOf('cases')) checkCase(draft, before, row, actor)
    for (const { before, row } of draft.rowsOf('hearings')) {
        checkHearing(draft, before, row, earlierCases.get(row.caseId) ?? draft.get('cases', row.caseId))
    }
    checkLists(draft)
}
