import type { AnyRow } from '../../model'
import { CASE_PARTS, RECORDS } from '../../records/table'
import { defineOperation, force, type Reader, update, type Write } from '../operation'
import { sameValue } from '../settle'
import { intactIn, type UndoStep, undo, undoStepsShape } from '../undo'
import type { NewCase, NewClient } from './entries'
import { entryShapes } from './entryShapes'
import { newCaseWrites } from './newCase'

const LATEST_HEARINGS = 10

/** A case's status and latest hearings as text, by which to tell whether they have changed since. */
export function datesMark(caseId: string, rows: Reader): string {
    const hearings = rows.hearingsOf(caseId).filter(({ hidden }) => !hidden)
    const marks = hearings.map(({ date, state, imported, time, itemNumber, outcome }) =>
        [date, state, imported, time, itemNumber, outcome?.length].join(),
    )
    return [...marks.sort().slice(-LATEST_HEARINGS), rows.get('cases', caseId)?.status].join(';')
}

/** Whether the case, and all that hangs on it, is as the import made it. */
export function isUnedited(entry: NewCase, rows: Reader): boolean {
    const writes = newCaseWrites(entry, '')
    const parts = CASE_PARTS.flatMap((part): readonly AnyRow[] =>
        rows.partsOf(part, entry.id).filter((row) => !isUnmade(part, row)),
    )
    return (
        parts.length < writes.length &&
        writes.every(({ entity, id, fields: { outcomeAt: _, ...fields } }) => holds(rows.get(entity, id), fields))
    )
}

function holds(row: object | undefined, fields: object): boolean {
    const values = row as Record<string, unknown> | undefined
    return Object.entries(fields).every(([name, value]) => value === undefined || sameValue(value, values?.[name]))
}

function isUnmade(part: (typeof CASE_PARTS)[number], row: AnyRow): boolean {
    const unmade = RECORDS[part].unmade ?? {}
    return Object.keys(unmade).length > 0 && holds(row, unmade)
}

function putBack(step: UndoStep, rows: Reader): Write[] {
    const row = rows.get(step.entity, step.id)
    return row ? [update(step.entity, step.id, intactIn(row, step))] : []
}

function withoutContact({ id, phone, email }: NewClient, rows: Reader): Write[] {
    const client = rows.get('clients', id)
    if (!client) return []
    return [
        update('clients', id, {
            phone: phone === client.phone ? null : undefined,
            email: email === client.email ? null : undefined,
        }),
    ]
}

export const undoImport = defineOperation({
    name: 'undoImport',
    summary: 'Undo an import: remove the unedited cases and clients that it made, and revert its other changes',
    method: 'POST',
    path: '/cases/import/undo',
    input(s) {
        const { added, clients } = entryShapes(s)
        const change = s.z.object({ id: s.id, mark: s.z.string().max(1_000), steps: undoStepsShape(s) })
        return s.z.object({
            added,
            clients,
            contacts: clients,
            changed: s.many(change).default([]),
            updatedAt: s.updatedAt,
        })
    },
    reads({ added, clients, contacts, changed, updatedAt }) {
        const reads = undo.reads({ steps: changed.flatMap(({ steps }) => steps), actionAt: updatedAt, updatedAt })
        const idsOf = (...entries: { id: string }[][]): string[] => entries.flat().map(({ id }) => id)
        return {
            ...reads,
            cases: [...(reads.cases ?? []), ...idsOf(added, changed)],
            clients: [...(reads.clients ?? []), ...idsOf(clients, contacts)],
            casesOfClients: idsOf(clients),
        }
    },
    apply({ added, clients, contacts, changed }, rows, actor) {
        const { now } = actor
        const steps = changed.flatMap((change) => (change.mark === datesMark(change.id, rows) ? change.steps : []))
        const writes = [
            ...added.flatMap((entry) =>
                isUnedited(entry, rows)
                    ? force('cases', entry.id, { deletedAt: now, undoneAt: now, clientId: null })
                    : [],
            ),
            ...steps.flatMap((step) => putBack(step, rows)),
            ...contacts.flatMap((contact) => withoutContact(contact, rows)),
        ]
        const unlinked = new Set(writes.flatMap(({ id, fields }) => (fields.clientId === null ? id : [])))
        const spare = clients.filter(
            ({ id, name, phone = null, email = null }) =>
                holds(rows.get('clients', id), { name, phone, email, address: null, notes: '', deletedAt: null }) &&
                rows.casesOfClient(id).every((matter) => unlinked.has(matter.id)),
        )
        return [...writes, ...spare.map(({ id }) => update('clients', id, { deletedAt: now }))]
    },
})
