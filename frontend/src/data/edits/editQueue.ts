import type { Operation, Stamped } from '@advocate-diary/domain/operations/operation'
import { OPERATIONS } from '@advocate-diary/domain/operations/table'
import { Refusal } from '@advocate-diary/domain/refusal'
import type { TextStore } from '../host'
import { WAITING } from '../storage/keys'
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
    /** The feed number that covers it. Never stored: after a restart the edit is sent again, and changes nothing. */
    acknowledged?: { position: number }
    /** It is urgent, and has been applied once ahead of earlier edits that still wait. */
    sentAhead?: boolean
    /** How often the backend has failed on it. */
    failures?: number
    refusal?: Pick<Refusal, 'status' | 'code' | 'message' | 'fields'>
}

const REVISION = 'revision'
const BY_NAME = new Map(OPERATIONS.map((operation) => [operation.name, operation]))

function unreadable(): Refusal {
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

/** Whether the backend's rows show the edit, as they stand at this place in the feed. */
export function isPassed({ acknowledged }: Edit, place: { position: number } | undefined): boolean {
    return acknowledged !== undefined && place !== undefined && acknowledged.position <= place.position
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
        const same = (edit: Edit, at: number): boolean => edit === this.edits[at]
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

    /** Takes the edits as the backend answered them, unless they were changed or discarded meanwhile. */
    async noteAnswers(answered: readonly Edit[]): Promise<void> {
        const byId = new Map(answered.map((edit) => [edit.id, edit]))
        const refused: Edit[] = []
        this.change((edit) => {
            const answer = byId.get(edit.id)
            if (answer?.input.updatedAt !== edit.input.updatedAt) return edit
            if (answer.refusal && answer.refusal !== edit.refusal) refused.push(answer)
            return answer
        })
        // If the store refuses, a restart only sends the edit once more.
        for (const edit of refused) await this.rewrite(edit).catch(() => undefined)
    }

    async remove(ids: readonly string[]): Promise<void> {
        await this.store.remove(ids.map((id) => WAITING + id))
        const gone = new Set(ids)
        this.edits = this.edits.filter(({ id }) => !gone.has(id))
    }

    /** Lets go of the edits that the stored cursor has passed. */
    async retire(place: { position: number } | undefined): Promise<void> {
        const done = this.edits.filter((edit) => isPassed(edit, place))
        if (done.length > 0) await this.remove(done.map(({ id }) => id))
    }

    /** Has each acknowledged edit sent again, unless this place has passed it. */
    forgetAcknowledged(place?: { position: number }): void {
        this.change((edit) =>
            !edit.acknowledged || isPassed(edit, place) ? edit : { ...edit, acknowledged: undefined },
        )
    }

    /** Has each refused edit sent again, unless it was refused already in that earlier list. */
    async forgetRefusalsSince(earlier: readonly Edit[]): Promise<void> {
        const standing = new Set(earlier.flatMap(({ id, refusal }) => (refusal ? id : [])))
        for (const { refusal, ...edit } of this.edits) if (refusal && !standing.has(edit.id)) await this.rewrite(edit)
    }

    private change(changed: (edit: Edit) => Edit): void {
        const edits = this.edits.map(changed)
        if (edits.some((edit, at) => edit !== this.edits[at])) this.edits = edits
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
    const whole =
        edit?.input?.updatedAt && Array.isArray(edit.subjects) ? { ...edit, acknowledged: undefined } : undefined
    if (whole && BY_NAME.has(whole.name)) return whole
    const { status, code, message } = unreadable()
    const input = { updatedAt: new Date(0).toISOString() }
    const blank = { id: key.slice(key.lastIndexOf('/') + 1), order: 0, name: '', input, subjects: [] }
    return { ...(whole ?? blank), refusal: { status, code, message } }
}

function inOrder(edits: Edit[]): Edit[] {
    return edits.sort((a, b) => a.order - b.order || (a.id < b.id ? -1 : 1))
}
