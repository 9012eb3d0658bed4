import type { HeldDiary } from '../heldDiary'
import { type Edit, overlaps } from './editQueue'

/** The input under a new stamp. An undo follows its action, where that is stamped anew too. */
function restamped(input: Edit['input'], updatedAt: string, since: string): Edit['input'] {
    const follows = typeof input.actionAt === 'string' && input.actionAt >= since
    return { ...input, updatedAt, ...(follows && { actionAt: updatedAt }) }
}

/** Queues a refused edit again with a new input. Later edits on its cases take new stamps, or they would lose to it. */
export async function retryEdit({ queue, host }: HeldDiary, refused: Edit, input: Edit['input']): Promise<void> {
    const subjects = new Set(refused.subjects)
    const later = queue.edits.filter((one) => one.order > refused.order && overlaps(one, subjects) && !one.acknowledged)
    // The last is stored first, so that a crash leaves their stamps in order.
    for (const [at, one] of [...later.entries()].reverse()) {
        const updatedAt = new Date(Date.parse(input.updatedAt) + at + 1).toISOString()
        await queue.rewrite({ ...one, input: restamped(one.input, updatedAt, refused.input.updatedAt) })
    }
    const { refusal: _, ...edit } = refused
    // One that the backend fails on is still being sent, and if it got through, its key would pass for this change.
    const id = edit.failures ? host.newId() : edit.id
    await queue.rewrite({ ...edit, id, input: { ...input, seen: input.seen ?? '' } })
    if (id !== edit.id) await queue.remove([edit.id])
}
