import { Refusal } from '@advocate-diary/domain/refusal'
import { type Edit, isUrgent, operationOf, overlaps } from '../edits/editQueue'
import type { Replica } from '../replica'
import type { Place } from '../storage/cache'
import { type Api, isPassing } from './api'

/** The edit with the backend's answer. A failure that may pass is thrown instead. */
async function answered(edit: Edit, api: Api, place: Place): Promise<Edit> {
    try {
        const position = await api.send(operationOf(edit), edit.input, edit.id, place.nextCursor)
        return { ...edit, acknowledged: { position, epoch: place.epoch } }
    } catch (error) {
        if (!(error instanceof Refusal) || isPassing(error)) throw error
        const { status, code, message, fields } = error
        return { ...edit, refusal: { status, code, message, fields } }
    }
}

/** Sends the waiting edits in order. A refused one holds back only later edits on the same case. */
export async function push(replica: Replica, api: Api, place: Place): Promise<void> {
    const held = new Set<string>()
    let expired = false
    for (const waiting of replica.queue.edits) {
        if (waiting.acknowledged || !replica.open) continue
        const blocked = expired || overlaps(waiting, held)
        let edit = waiting
        if (!waiting.refusal && (!blocked || isUrgent(waiting))) {
            try {
                const sent = await answered(waiting, api, place)
                // An edit that overtook others may have failed for want of them, so it waits its turn.
                if (sent.acknowledged || !blocked) edit = sent
            } catch (error) {
                if (!(error instanceof Refusal) || error.status !== 402) throw error
                expired = true
            }
        }
        const answer = edit
        if (answer !== waiting) await replica.holding('queue', () => replica.queue.answer(answer))
        if (!answer.acknowledged) for (const subject of answer.subjects) held.add(subject)
    }
}
