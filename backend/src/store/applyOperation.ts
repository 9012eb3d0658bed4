import type { Operation, Reads, Stamped } from '@advocate-diary/domain/operations/operation'
import { asReceived } from '@advocate-diary/domain/operations/precedence'
import { settle } from '@advocate-diary/domain/operations/settle'
import { bringNamedLabels } from '../firms/bringLabels'
import type { Commit, Exemptions } from './commitRequest'
import { type LoadedRows, loadReads } from './loadedRows'

export function exemptionsOf(operation: Operation, input: Stamped): Exemptions {
    return { whenExpired: operation.whenExpired?.(input), whenRemoved: operation.whenRemoved?.(input) }
}

async function loadFor(commit: Commit, reads: Reads): Promise<LoadedRows> {
    const loaded = await loadReads(commit.scope, reads)
    const missing = (reads.listItems ?? []).flatMap((id) => (id && !loaded.get('listItems', id) ? id : []))
    return !commit.repeat && (await bringNamedLabels(commit, missing)) ? loadReads(commit.scope, reads) : loaded
}

/** Gives the reply. `stamped` says whether the call itself had an `updatedAt`. */
export async function applyOperation(
    commit: Commit,
    operation: Operation,
    given: Stamped,
    stamped: boolean,
): Promise<unknown> {
    const { ledger, actor, repeat } = commit
    const input = asReceived(given, stamped, actor.now)
    const loaded = await loadFor(commit, operation.reads(input))
    if (repeat) return operation.reply?.(input, loaded, actor) ?? {}
    const { rows, after } = settle(operation, input, loaded, actor)
    await ledger.store(rows)
    return operation.reply?.(input, after, actor) ?? {}
}
