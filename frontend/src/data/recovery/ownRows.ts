import type { Exported } from '@advocate-diary/domain/exportFiles'
import type { AnyRow, Entity } from '@advocate-diary/domain/model'
import { ENTITIES, followsCase, isCasePart, isOwned, perEntity } from '@advocate-diary/domain/records/table'
import type { Change, Removal, RowChange } from '@advocate-diary/domain/wire'
import type { LocalCopy } from '../rows/localCopy'
import { rootOf } from '../storage/currentRows'
import { groupsOfCase } from './largeCases'
import type { RecoveryNotes } from './recoveryNotes'

interface Held {
    copy: LocalCopy
    recovery: RecoveryNotes
}

export function rowKey(change: Change): string {
    return `${change.entity}/${'row' in change ? change.row.id : change.id}`
}

export function isColleagues(entity: Entity, row: AnyRow, { owner }: LocalCopy): boolean {
    return isOwned(entity) && 'ownerId' in row && row.ownerId !== owner.userId
}

/** A complex comes before its courts, and a merged item after the one that it points at. */
function rankOf({ entity, row }: RowChange): number {
    const rank = ENTITIES.indexOf(entity)
    if (entity !== 'listItems') return rank
    return rank + (row.kind === 'complex' ? 0 : 0.5) + (row.mergedIntoId ? 0.25 : 0)
}

/**
 * All that a copy can give back, in the order that the server needs: removals, the firm's rows and the user's own.
 * A case is in one group with its parts, so that they go in one request if they fit.
 */
export function changesToPutBack({ copy, recovery }: Held): Change[][] {
    const rows = copy.backendRows().filter(({ entity, row }) => entity !== 'firms' && !isColleagues(entity, row, copy))
    // Sorted by id too, so that a count says where to go on after a restart.
    rows.sort((a, b) => rankOf(a) - rankOf(b) || (a.row.id < b.row.id ? -1 : 1))
    const alone: Change[] = recovery.removals.filter(({ entity, id }) => !copy.backendRow(entity, id))
    const cases = new Map<string, RowChange[]>()
    for (const change of rows) {
        if (change.entity !== 'cases' && !isCasePart(change.entity)) alone.push(change)
        else if (!cases.get(rootOf(change.row))?.push(change)) cases.set(rootOf(change.row), [change])
    }
    return [...alone.map((change) => [change]), ...[...cases.values()].flatMap(groupsOfCase)]
}

/** The user's rows and the lists' that the server would not take, by `rowKey`. The newest copy of a row gives it. */
function refusedRows(copies: readonly Held[]): Map<string, RowChange> {
    const rows = copies.flatMap(({ copy, recovery }) =>
        recovery.refused.flatMap((key) => {
            const [entity, id] = key.split('/') as [Entity, string]
            const row = copy.backendRow(entity, id)
            return row && entity !== 'members' && !isColleagues(entity, row, copy) ? ({ entity, row } as RowChange) : []
        }),
    )
    rows.sort((a, b) => Date.parse(a.row.updatedAt) - Date.parse(b.row.updatedAt))
    return new Map(rows.map((change) => [rowKey(change), change]))
}

/** The feed's changes, without the server's older forms of the rows that it refused. */
export function sparingRefused(changes: readonly Change[], copies: readonly Held[]): readonly Change[] {
    const refused = refusedRows(copies)
    if (refused.size === 0) return changes
    return changes.filter(
        (change) => !('row' in change) || change.row.updatedAt >= (refused.get(rowKey(change))?.row.updatedAt ?? ''),
    )
}

/** The user's rows in old copies that a fresh load has not brought yet. Numbered 0, they yield to any that it brings. */
export function stopgapsFor(
    loaded: readonly RowChange[],
    old: readonly Held[],
    owner: LocalCopy['owner'],
): RowChange[] {
    const taken = new Set(loaded.map(rowKey))
    const awaited = old.flatMap(({ copy }) =>
        copy.backendRows().filter(({ entity, row }) => followsCase(entity) && !isColleagues(entity, row, copy)),
    )
    return [...refusedRows(old).values(), ...awaited].flatMap((change) => {
        const { entity, row } = change
        const key = rowKey(change)
        if (taken.has(key)) return []
        taken.add(key)
        return { entity, row: { ...row, seq: 0, ownerId: owner.userId, firmId: owner.firmId } } as RowChange
    })
}

/** The stopgaps that a whole load, ending with these changes, has not replaced. Rows that the server refused stay. */
export function unconfirmedStopgaps({ copy, recovery }: Held, last: readonly Change[]): Removal[] {
    const kept = new Set([...recovery.refused, ...last.map(rowKey)])
    return ENTITIES.flatMap((entity) =>
        copy.tables
            .all(entity)
            .filter(({ id, seq }) => seq === 0 && copy.backendRow(entity, id))
            .map(({ id }) => ({ entity, id })),
    ).filter((removal) => !kept.has(rowKey(removal)))
}

/** An export from the device itself, with its waiting edits applied. The last copy that has a row gives it. */
export function exportedFrom(copies: readonly LocalCopy[]): Exported {
    return perEntity((entity) => {
        const rows = copies.flatMap((copy) => copy.tables.all(entity).filter((row) => !isColleagues(entity, row, copy)))
        return [...new Map(rows.map((row) => [row.id, row])).values()]
    }) as Exported
}
