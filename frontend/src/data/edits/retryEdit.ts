import type { Replica } from '../replica'
import { type Edit, isUrgent, overlaps } from './editQueue'

/** The input under a new stamp. An undo follows its action, where that is stamped anew too. */
function restamped(input: Edit['input'], updatedAt: string, since: string): Edit['input'] {
    const follows = typeof input.actionAt === 'string' && input.actionAt >= since
    return { ...input, updatedAt, ...(follows && { actionAt: updatedAt }) }
}

/** Queues a refused edit again with a new input. Later edits on its cases take new stamps, or they would lose to it. */
export async function retryEdit({ queue, host }: Replica, refused: Edit, input: Edit['input']): Promise<void> {
    const subjects = new Set(refused.subjects)
    const later = queue.edits.filter(
        (one) => one.order > refused.order && overlaps(one, subjects) && (!one.acknowledged || isUrgent(one)),
    )
    // The last is stored first, so that a crash leaves their stamps in order.
    for (const [at, { acknowledged: _, ...one }] of [...later.entries()].reverse()) {
        const updatedAt = new Date(Date.parse(input.updatedAt) + at + 1).toISOString()
        // An urgent edit may have gone ahead, and under its old key the backend would not apply it again.
        const id = isUrgent(one) ? host.newId() : one.id
        await queue.rewrite({ ...one, id, input: restamped(one.input, updatedAt, refused.input.updatedAt) })
        if (id !== one.id) await queue.remove([one.id])
    }
    const { refusal: _, ...edit } = refused
    // The user has now been told of a hearing's new date, and still wants this outcome.
    await queue.rewrite({ ...edit, input: { ...input, heardOn: undefined } })
}
