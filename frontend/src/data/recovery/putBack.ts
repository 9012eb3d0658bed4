import { Refusal } from '@advocate-diary/domain/refusal'
import { type Change, type PutBackResult, SYNC_LIMITS } from '@advocate-diary/domain/wire'
import type { HeldDiary } from '../heldDiary'
import type { Api } from '../sync/api'
import { batchOf } from '../sync/batch'
import { changesToPutBack, isColleagues, rowKey } from './ownRows'
import type { PutBackProgress, ServerLacks } from './recoveryNotes'

/** With the limit on a batch's length, this keeps its rows within the backend's limit. */
const GROUPS_AT_ONCE = SYNC_LIMITS.putBack / 4

const NO_RIGHT: readonly string[] = ['no_firm', 'expired', 'removed'] satisfies ServerLacks[]

/** Whether the server answered, but the user may not write for now. */
export function lacksRight(error: unknown): error is Refusal {
    return error instanceof Refusal && NO_RIGHT.includes(error.code)
}

/** Once a copy no longer follows the feed, nothing would tell it of an unsharing. */
export function dropColleaguesRows(held: HeldDiary): Promise<void> {
    const drop = (): Promise<void> => held.stored.strikeOut(({ entity, row }) => isColleagues(entity, row, held.copy))
    return held.holding('cache', drop).catch(() => undefined)
}

async function noteProgress(held: HeldDiary, progress: PutBackProgress, refused?: string[]): Promise<void> {
    await held.holding('cache', () => held.recovery.noteProgress(progress, refused))
}

async function sendRest(held: HeldDiary, api: Api, progress: PutBackProgress): Promise<string | undefined> {
    const groups = changesToPutBack(held)
    const total = groups.length
    let sent = progress.total === total ? progress.sent : 0
    let { receipt } = progress
    do {
        held.state.patch({ progress: sent / (total || 1) })
        const batch = batchOf(groups.slice(sent, sent + GROUPS_AT_ONCE))
        const changes = batch.flat()
        const result: PutBackResult = await api.write('/sync/put-back', { changes }, receipt)
        const refused = result.refused.map(({ index }) => rowKey(changes[index] as Change))
        if (sent > 0) refused.push(...held.recovery.refused)
        sent += batch.length
        receipt = result.cursor
        await noteProgress(held, { sent, total, receipt, stoppedBy: sent < total ? 'unsent' : undefined }, refused)
    } while (sent < total)
    held.state.patch({ progress: null })
    return receipt
}

async function checkThenSend(held: HeldDiary, api: Api): Promise<string | undefined> {
    let { progress } = held.recovery
    const cursor = progress?.receipt ?? held.stored.place?.nextCursor
    if (!cursor) return undefined
    try {
        await api.feed({ cursor, limit: 1 })
    } catch (error) {
        if (!(error instanceof Refusal) || error.status !== 410) throw error
        await dropColleaguesRows(held)
        const nothingLost = error.code === 'scope_changed'
        if (nothingLost && !progress?.stoppedBy) return undefined
        progress = { sent: 0, stoppedBy: progress?.stoppedBy ?? 'unsent' }
        await noteProgress(held, progress)
    }
    return progress?.stoppedBy ? sendRest(held, api, progress) : cursor
}

/**
 * Resolves once the server has all of the user's rows in this copy, by putting them back if its cursor is from a
 * history that the server has lost. Gives a cursor under which edits can be sent, unless the user's firm has changed.
 */
export async function makeServerWhole(held: HeldDiary, api: Api): Promise<string | undefined> {
    try {
        return await checkThenSend(held, api)
    } catch (error) {
        const progress = held.recovery.progress ?? { sent: 0 }
        if (lacksRight(error)) await noteProgress(held, { ...progress, stoppedBy: error.code as ServerLacks })
        throw error
    }
}
