import { shelvedBy } from '../lists/shelves'
import type { Entries, NewCase, NewClient } from '../operations/imports/entries'
import { importCases } from '../operations/imports/importCases'
import { datesMark, isUnedited } from '../operations/imports/undoImport'
import type { Actor, Reader } from '../operations/operation'
import { settle } from '../operations/settle'
import { type UndoStep, undoStepsOf } from '../operations/undo'
import type { Target } from './plan/fields'

/** What undoes one batch of an import. */
export interface Receipt {
    added: NewCase[]
    clients: NewClient[]
    /** What existing clients gained. */
    contacts: NewClient[]
    changed: { id: string; mark: string; steps: UndoStep[] }[]
    listSteps: UndoStep[]
}

// A receipt holds no stamps, so any that is later than all others will do.
const LATEST = '9999-01-01T00:00:00.000Z'

/** Worked out before the batch is saved, so that no saved batch is ever without one. */
export function receiptFor(batch: Entries, today: string, rows: Reader, actor: Omit<Actor, 'now'>): Receipt {
    const settled = settle(importCases, { ...batch, added: [], today, updatedAt: LATEST }, rows, {
        ...actor,
        now: LATEST,
    })
    const byCase = shelvedBy(settled.rows, ({ entity, row }) =>
        'caseId' in row ? row.caseId : entity === 'cases' ? row.id : entity,
    )
    return {
        added: batch.added,
        clients: batch.clients.filter(({ id }) => !rows.get('clients', id)),
        contacts: batch.clients.filter(({ id }) => rows.get('clients', id)),
        changed: batch.known.map(({ id }) => ({
            id,
            mark: datesMark(id, settled.after),
            steps: undoStepsOf(byCase.get(id) ?? []),
        })),
        listSteps: undoStepsOf(byCase.get('listItems') ?? []),
    }
}

/** The part of a receipt that can still be undone, and how many cases are `kept` because they have been edited. */
export function stillUndoable(
    { listSteps: _, ...receipt }: Receipt,
    rows: Reader,
): Omit<Receipt, 'listSteps'> & { kept: number } {
    const isLive = ({ id }: { id: string }): boolean => rows.get('cases', id)?.deletedAt === null
    const added = receipt.added.filter((entry) => isUnedited(entry, rows))
    const changed = receipt.changed.filter((change) => isLive(change) && change.mark === datesMark(change.id, rows))
    const live = [...receipt.added, ...receipt.changed].filter(isLive)
    return { ...receipt, added, changed, kept: live.length - added.length - changed.length }
}

/** Once the cases are undone: the steps that put the lists back, but for the labels that remaining cases use. */
export function listStepsOf(receipts: readonly Receipt[], rows: Target['rows']): UndoStep[] {
    const steps = receipts.flatMap(({ listSteps }) => listSteps).filter(({ id }) => rows.get('listItems', id))
    const touched = new Set(steps.map(({ id }) => id))
    const moved = new Set(steps.flatMap(({ id, before }) => ('complexId' in before ? id : [])))
    const used = new Set<string | null | undefined>(
        rows.listOf('court').flatMap(({ id, undone }) => (undone || touched.has(id) ? [] : id)),
    )
    for (const { id, deletedAt, courtId, caseTypeId, stageId } of rows.all('cases')) {
        if (deletedAt) continue
        used.add(courtId).add(caseTypeId).add(stageId)
        for (const hearing of rows.hearingsOf(id)) if (!hearing.hidden) used.add(hearing.purposeId).add(hearing.courtId)
    }
    for (const id of used) {
        const item = rows.get('listItems', id ?? '')
        if (item) used.add(item.mergedIntoId).add(moved.has(item.id) ? null : item.complexId)
    }
    return steps.filter(({ id, before }) => !(before.archived && used.has(id)))
}
