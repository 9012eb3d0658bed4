import { DAY_MS } from '@advocate-diary/domain/dates/days'
import type { Operation, Stamped } from '@advocate-diary/domain/operations/operation'
import { OPERATIONS } from '@advocate-diary/domain/operations/table'
import { Refusal } from '@advocate-diary/domain/refusal'
import type { TextStore } from '../host'
import { parsed } from '../storage/stores'

/** One operation that the user has saved. */
export interface Edit {
    /** Also its idempotency key. */
    id: string
    order: number
    name: string
    input: Stamped & Record<string, unknown>
    /** The cases that it touches, or for other rows their own ids. A refused edit holds back later ones on these. */
    subjects: string[]
    acknowledged?: { position: number; epoch: string }
    refusal?: Pick<Refusal, 'status' | 'code' | 'message' | 'fields'>
}

const WAITING = 'queue/'
const SENT = 'sent/'
const REVISION = 'revision'
const KEEP_SENT_MS = 35 * DAY_MS
const BY_NAME = new Map(OPERATIONS.map((operation) => [operation.name, operation]))

export function unreadable(): Refusal {
    return new Refusal(422, 'unreadable', 'This version of the app cannot read this edit. It is kept for an update.')
}

export function operationOf({ name }: Pick<Edit, 'name'>): Operation {
    const operation = BY_NAME.get(name)
    if (!operation) throw unreadable()
    return operation
}

/** Ending a colleague's access must not wait behind anything, nor for a payment. */
export function isUrgent(edit: Edit): boolean {
    return BY_NAME.get(edit.name)?.whenExpired?.(edit.input) ?? false
}

export function overlaps(edit: Edit, subjects: ReadonlySet<string>): boolean {
    return edit.subjects.some((subject) => subjects.has(subject))
}

/** The edits that the backend does not have yet. */
export function unsentOf(edits: readonly Edit[] = []): Edit[] {
    return edits.filter(({ acknowledged }) => !acknowledged)
}

/** The edits that wait behind a refused one, and the refused ones themselves. */
export function stuckEdits(edits: readonly Edit[]): Edit[] {
    const blocked = new Set<string>()
    return edits.filter((edit) => {
        if (edit.acknowledged || !(edit.refusal || overlaps(edit, blocked))) return false
        for (const subject of edit.subjects) blocked.add(subject)
        return true
    })
}

/** The stored edits. Each has a key of its own, so two tabs never overwrite each other's. */
export class EditQueue {
    edits: readonly Edit[] = []
    /** The stored mark as last read. It changes when an edit is rewritten, so until then only new edits are read. */
    private revision: string | undefined
    private readonly store: TextStore
    private readonly newId: () => string

    constructor(store: TextStore, newId: () => string) {
        this.store = store
        this.newId = newId
    }

    async load(): Promise<void> {
        const [keys, revision = ''] = await Promise.all([this.store.keys(WAITING), this.store.get(REVISION)])
        const unread = new Set(keys)
        const known = revision === this.revision ? this.edits.filter(({ id }) => unread.delete(WAITING + id)) : []
        const stored = inOrder([...known, ...(await this.read([...unread]))])
        const same = (edit: Edit, at: number): boolean =>
            edit === this.edits[at] || JSON.stringify(edit) === JSON.stringify(this.edits[at])
        if (stored.length !== this.edits.length || !stored.every(same)) this.edits = stored
        this.revision = revision
    }

    /** Rejects, and changes nothing, if the store refuses. */
    async put(edit: Edit): Promise<void> {
        await this.store.set(WAITING + edit.id, JSON.stringify(edit))
        this.keep(edit)
    }

    /** As `put`, for an edit that other tabs may have read already. */
    async rewrite(edit: Edit): Promise<void> {
        this.revision = undefined
        await this.store.set(REVISION, this.newId())
        await this.put(edit)
    }

    /** Notes the backend's answer. If the store refuses, a restart only sends the edit once more. */
    async answer(edit: Edit): Promise<void> {
        await this.rewrite(edit).catch(() => this.keep(edit))
    }

    async remove(ids: readonly string[]): Promise<void> {
        await this.store.remove(ids.map((id) => WAITING + id))
        const gone = new Set(ids)
        this.edits = this.edits.filter(({ id }) => !gone.has(id))
    }

    /** The edits that the backend's rows show, as they stand at this position. */
    passedAt(position: number, epoch: string): Edit[] {
        const unfinished = new Set<string>()
        return this.edits.filter((edit) => {
            const passed = edit.acknowledged?.epoch === epoch && edit.acknowledged.position <= position
            // An edit that overtook an earlier one stays, so that the earlier one does not show over it.
            if (passed && !overlaps(edit, unfinished)) return true
            for (const subject of edit.subjects) unfinished.add(subject)
            return false
        })
    }

    /** Lets go of the edits that the stored cursor has passed, keeping a copy in case a backup is restored. */
    async retire(position: number, epoch: string, now: number): Promise<void> {
        const done = this.passedAt(position, epoch)
        if (done.length === 0) return
        for (const edit of done) {
            await this.store.set(`${SENT}${now}/${epoch}/${edit.id}`, JSON.stringify(edit)).catch(() => undefined)
        }
        await this.remove(done.map(({ id }) => id))
        const keys = await this.store.keys(SENT)
        await this.store.remove(keys.filter((key) => Number(key.split('/')[1]) < now - KEEP_SENT_MS))
    }

    /** After a backup was restored, queues again whatever an epoch other than this one, if any, acknowledged. */
    async requeueEarlierEpochs(epoch?: string): Promise<void> {
        const keys = (await this.store.keys(SENT)).filter((key) => key.split('/')[2] !== epoch)
        const earlier = this.edits.filter(({ acknowledged }) => acknowledged && acknowledged.epoch !== epoch)
        for (const { acknowledged: _, ...edit } of [...(await this.read(keys)), ...earlier]) await this.rewrite(edit)
        await this.store.remove(keys)
    }

    private keep(edit: Edit): void {
        this.edits = inOrder([...this.edits.filter(({ id }) => id !== edit.id), edit])
    }

    private async read(keys: string[]): Promise<Edit[]> {
        const texts = await Promise.all(keys.map((key) => this.store.get(key)))
        return inOrder(keys.flatMap((key, at) => (texts[at] === undefined ? [] : editFrom(key, texts[at]))))
    }
}

/** An edit that is damaged or of an unknown kind reads as refused. Its stored text stays as it is. */
function editFrom(key: string, text: string): Edit {
    const edit = parsed<Edit>(text)
    const whole = edit?.input?.updatedAt && Array.isArray(edit.subjects) ? edit : undefined
    if (whole && BY_NAME.has(whole.name)) return whole
    const { status, code, message } = unreadable()
    const input = { updatedAt: new Date(0).toISOString() }
    const blank = { id: key.slice(key.lastIndexOf('/') + 1), order: 0, name: '', input, subjects: [] }
    return { ...(whole ?? blank), refusal: { status, code, message } }
}

function inOrder(edits: Edit[]): Edit[] {
    return edits.sort((a, b) => a.order - b.order || (a.id < b.id ? -1 : 1))
}
