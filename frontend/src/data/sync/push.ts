import { Refusal } from '@advocate-diary/domain/refusal'
import { type EditAnswer, HELD_BACK, type SentEdit, SYNC_LIMITS } from '@advocate-diary/domain/wire'
import { type Edit, isUrgent, overlaps, unsentOf } from '../edits/editQueue'
import type { HeldDiary } from '../heldDiary'
import type { Api } from './api'
import { batchOf } from './batch'

/** An edit on which the backend has failed this often is shown to the user, and still tried. */
const FAILURES_UNTOLD = 3

/** What one edit can earn for a whole request, from the backend or from a proxy before it. */
const SPOILS_BATCH = [400, 413, 422]

interface Outgoing {
    edit: Edit
    /** An urgent edit that overtakes others on its case. It goes again in its turn, so that none of them undoes it. */
    ahead?: boolean
}

function sentForm({ edit: { id, name, input, subjects }, ahead }: Outgoing): SentEdit {
    return ahead ? { id: `${id}-ahead`, name, input } : { id, name, input, subjects }
}

/** Urgent edits first, and the rest as they were made. */
function inSendingOrder(edits: readonly Edit[]): Outgoing[] {
    const first: Outgoing[] = []
    const rest: Outgoing[] = []
    const earlier = new Set<string>()
    for (const edit of unsentOf(edits)) {
        const urgent = isUrgent(edit)
        const ahead = overlaps(edit, earlier)
        if (urgent && !(ahead && edit.sentAhead)) first.push({ edit, ahead })
        if (urgent && !ahead) continue
        rest.push({ edit })
        for (const subject of edit.subjects) earlier.add(subject)
    }
    return [...first, ...rest]
}

function mentions({ input }: Edit, ids: ReadonlySet<string>): boolean {
    return JSON.stringify(input)
        .split('"')
        .some((text) => ids.has(text))
}

/** The answers to the first of these edits, and to at least one. */
async function answersTo(edits: readonly SentEdit[], api: Api, cursor: string): Promise<EditAnswer[]> {
    try {
        const { answers } = await api.write<{ answers: EditAnswer[] }>('/sync/edits', { edits }, cursor)
        if (!answers[0]) throw new Error('The server answered no edit.')
        return answers
    } catch (error) {
        if (!(error instanceof Refusal) || !SPOILS_BATCH.includes(error.status)) throw error
        const { status, code, message } = error
        return edits.length > 1 ? answersTo(edits.slice(0, edits.length / 2), api, cursor) : [{ status, code, message }]
    }
}

/** One pass over the queue. An edit that is refused, or that the backend fails on, holds back only its own cases. */
class Sending {
    /** The subjects of edits that did not go through. */
    private readonly heldBack = new Set<string>()
    /** Those of edits that may yet go through unchanged. */
    private readonly delayed = new Set<string>()
    private expired = false
    private readonly held: HeldDiary

    constructor(held: HeldDiary) {
        this.held = held
    }

    async run(api: Api, cursor: string): Promise<void> {
        let waiting = this.sendable(inSendingOrder(this.held.queue.edits))
        while (waiting.length > 0 && this.held.open) {
            const answers = await answersTo(batchOf(waiting.slice(0, SYNC_LIMITS.edits).map(sentForm)), api, cursor)
            const answered = waiting.slice(0, answers.length)
            await this.held.holding('queue', () =>
                this.held.queue.noteAnswers(answered.map((sent, at) => this.after(sent, answers[at] as EditAnswer))),
            )
            waiting = this.sendable(waiting.slice(answers.length))
        }
    }

    private sendable(waiting: readonly Outgoing[]): Outgoing[] {
        const blocked = new Set(this.heldBack)
        return waiting.filter(({ edit, ahead }) => {
            const refused = edit.refusal && edit.refusal.status < 500
            if (ahead) return !refused
            if (!refused && !overlaps(edit, blocked) && (!this.expired || isUrgent(edit))) return true
            for (const subject of edit.subjects) blocked.add(subject)
            return false
        })
    }

    private after({ edit, ahead }: Outgoing, answer: EditAnswer): Edit {
        if (ahead) return 'position' in answer ? { ...edit, sentAhead: true } : edit
        if ('position' in answer) return { ...edit, refusal: undefined, acknowledged: { position: answer.position } }
        const { status } = answer
        // An edit may be refused only for want of the court or client that a delayed one adds.
        const delayed = [402, 408, 429].includes(status) || status >= 500 || mentions(edit, this.delayed)
        for (const subject of edit.subjects) {
            this.heldBack.add(subject)
            if (delayed) this.delayed.add(subject)
        }
        this.expired ||= status === 402
        if (status < 500) return delayed || status === HELD_BACK ? edit : { ...edit, refusal: answer }
        const failures = (edit.failures ?? 0) + 1
        return edit.refusal ? edit : { ...edit, failures, refusal: failures < FAILURES_UNTOLD ? undefined : answer }
    }
}

/** Sends the waiting edits, many to a request. */
export function push(held: HeldDiary, api: Api, cursor: string): Promise<void> {
    return new Sending(held).run(api, cursor)
}
