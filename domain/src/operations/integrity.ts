import type { AnyRow, Entity, Hearing, ListKind } from '../model'
import { LIST_LINKS } from '../records/table'
import { unknownId } from '../refusal'
import type { Draft } from './draft'
import { checkLists } from './lists/checks'
import { named, type Reader } from './operation'

// What holds after every operation, whichever wrote the rows. Only the values that changed are checked.

const LINKED_PARTS = ['hearings', 'clashes', 'reports'] as const

function valueIn(row: AnyRow | undefined, field: string): string | null | undefined {
    return (row as Record<string, string | null> | undefined)?.[field]
}

/** An item that the case's stored rows name needs no loading to be carried to another of them. */
function isNamedInCase(stored: Reader, caseId: string, kind: ListKind, id: string): boolean {
    const names = (entity: Entity, row: AnyRow | undefined): boolean =>
        LIST_LINKS[entity].some(([field, list]) => list === kind && valueIn(row, field) === id)
    return (
        names('cases', stored.get('cases', caseId)) ||
        LINKED_PARTS.some((part) => stored.partsOf(part, caseId).some((row) => names(part, row)))
    )
}

function checkListLinks(draft: Draft, entity: 'cases' | (typeof LINKED_PARTS)[number]): void {
    for (const { before, row } of draft.rowsOf(entity)) {
        for (const [field, kind] of LIST_LINKS[entity]) {
            const id = valueIn(row, field)
            if (!id || id === valueIn(before, field) || draft.get('listItems', id)?.kind === kind) continue
            if (!isNamedInCase(draft.base, 'caseId' in row ? row.caseId : row.id, kind, id)) throw unknownId(field)
        }
    }
}

function checkHearing(draft: Draft, before: Hearing | undefined, row: Hearing): void {
    for (const field of ['nextHearingId', 'joinedToId'] as const) {
        const id = row[field]
        if (id && id !== before?.[field] && draft.get('hearings', id)?.caseId !== row.caseId) throw unknownId(field)
    }
}

export function checkIntegrity(draft: Draft): void {
    const { actor } = draft
    for (const entity of ['cases', ...LINKED_PARTS] as const) checkListLinks(draft, entity)
    for (const { before, row } of draft.rowsOf('cases')) {
        if (row.clientId && row.clientId !== before?.clientId) named(draft, 'clients', row.clientId, actor, 'clientId')
    }
    for (const { before, row } of draft.rowsOf('hearings')) checkHearing(draft, before, row)
    checkLists(draft)
}
