import type { Exported } from '@advocate-diary/domain/exportFiles'
import {
    DEFAULT_SETTINGS,
    type Entity,
    type Fields,
    type Firm,
    type Member,
    type Rows,
} from '@advocate-diary/domain/model'
import type { Operation, Stamped } from '@advocate-diary/domain/operations/operation'
import type { SettledRow } from '@advocate-diary/domain/operations/settle'
import { undo, undoStepsOf } from '@advocate-diary/domain/operations/undo'
import { witness } from '@advocate-diary/domain/operations/witness'
import { planExpired, Refusal, removedFromFirm } from '@advocate-diary/domain/refusal'
import { entitlementOf } from '@advocate-diary/domain/subscription'
import type { Entitlement } from '@advocate-diary/domain/wire'
import { type Edit, operationOf } from './edits/editQueue'
import { retryEdit } from './edits/retryEdit'
import type { DiaryState, HeldDiary } from './heldDiary'
import { Holidays } from './holidays'
import type { TextStore } from './host'
import { exportedFrom } from './recovery/ownRows'
import type { DiaryRows } from './rows/tables'
import type { Api } from './sync/api'
import type { Syncing } from './sync/syncLoop'
import type { Watched } from './watched'

export interface Saved {
    /** Puts back what the edit changed in cases, hearings and lists. */
    undo(): Promise<void>
}

interface Membership {
    firm: Firm
    member: Member
    /** The server no longer knows of it. */
    lost?: boolean
}

/** The input rules, which bring zod and so load after the first screen. */
export function loadShapes(): Promise<typeof import('@advocate-diary/domain/operations/shapes')> {
    return import('@advocate-diary/domain/operations/shapes')
}

const inputShapes = new Map<Operation, ReturnType<Operation['input']>>()

function subjectsOf(rows: readonly SettledRow[], input: Edit['input']): string[] {
    const ids = rows.map(({ row }) => ('caseId' in row ? row.caseId : row.id))
    return [...new Set(typeof input.id === 'string' ? [...ids, input.id] : ids)]
}

const NOT_STORED = 'not_stored'

function diaryLost(): Refusal {
    return new Refusal(403, 'lost', 'This diary is read-only until it is back on the server.')
}

function storeRefused(): never {
    throw new Refusal(507, NOT_STORED, 'This device could not store the change. Free some space and save again.')
}

/** One user's diary in one firm: what screens read, and the only way in which they write. */
export class Diary {
    readonly userId: string
    readonly rows: DiaryRows
    readonly state: Pick<Watched<DiaryState>, 'get' | 'subscribe'>
    /** For the few actions that need a connection, such as messages and invitations. */
    readonly api: Api
    readonly holidays: Holidays
    /** For what a screen keeps on this device, such as a draft. Signing out clears it. */
    readonly store: TextStore
    readonly syncing: Syncing
    private readonly membership: Membership
    private readonly held: HeldDiary
    private judged: { firm: Firm; heard: number; entitlement: Entitlement } | undefined

    constructor(held: HeldDiary, api: Api, membership: Membership, syncing: Syncing) {
        this.userId = held.owner.userId
        this.api = api
        this.membership = membership
        this.held = held
        this.syncing = syncing
        this.store = this.held.store
        this.holidays = new Holidays(this.store, api, membership.firm.countryCode)
        this.rows = this.held.copy.tables
        this.state = this.held.state
    }

    get firm(): Firm {
        return this.rows.get('firms', this.membership.firm.id) ?? this.membership.firm
    }

    get member(): Member {
        return this.rows.get('members', this.membership.member.id) ?? this.membership.member
    }

    get settings(): Fields<'settings'> {
        return this.rows.get('settings', this.userId) ?? DEFAULT_SETTINGS
    }

    /** A row as the backend has it, without the waiting edits. */
    syncedRow<E extends Entity>(entity: E, id: string): Rows[E] | undefined {
        return this.held.copy.backendRow(entity, id)
    }

    /** As of the last sync, so that neither a wrong clock nor a day without signal stops anyone recording. */
    get entitlement(): Entitlement {
        const { firm } = this
        const { heard } = this.held.clock
        // Every row on screen asks at every change, and finding the date in a time zone is slow.
        if (this.judged?.firm !== firm || this.judged.heard !== heard) {
            this.judged = { firm, heard, entitlement: entitlementOf(firm, heard) }
        }
        return this.judged.entitlement
    }

    /** Why nothing can be edited, if so. */
    get readOnly(): 'lost' | 'removed' | 'expired' | null {
        if (this.membership.lost) return 'lost'
        if (this.member.status === 'removed') return 'removed'
        return this.entitlement.state === 'expired' ? 'expired' : null
    }

    newId(): string {
        return this.held.host.newId()
    }

    /** Reads the history, and takes in what another tab has stored. */
    catchUp(): Promise<void> {
        return this.held.readWhole()
    }

    /** Never rejects: see `state` for how it went. */
    sync(): Promise<void> {
        return this.syncing.run()
    }

    /** A write that cannot wait in the queue. It is refused if the server has been restored since the last sync. */
    async writeNow(path: string, data: object): Promise<void> {
        await this.api.write(path, data, this.held.stored.place?.nextCursor).finally(() => this.sync())
    }

    /** All of the user's own rows, for a file: the device's where the server lacks some. */
    async exported(): Promise<Exported> {
        const { held } = this
        if (held.state.get().serverLacks) return exportedFrom([held, ...held.earlier].map(({ copy }) => copy))
        return this.api.call<Exported>('GET', '/export')
    }

    /** Checks an edit, stores it and shows it. Rejects with a `Refusal`, whose `fields` a form can show. */
    async perform<Input extends Stamped, Typed>(operation: Operation<Input, Typed>, typed: Typed): Promise<Saved> {
        const { queue, copy, clock, host } = this.held
        const check = await this.checker(operation)
        const { edit, rows } = await this.editQueue(async () => {
            const checked = check(typed, clock.stamp(queue.edits))
            const { readOnly } = this
            const given = checked as unknown as Input
            if (readOnly === 'lost') throw diaryLost()
            if (readOnly === 'removed' && !operation.whenRemoved?.(given)) throw removedFromFirm()
            if (readOnly && !operation.whenExpired?.(given)) throw planExpired()
            const actor = { ...copy.owner, now: checked.updatedAt }
            const { input, rows: settled } = witness(
                operation as Operation as Operation<Edit['input']>,
                checked,
                copy.tables,
                actor,
            )
            const order = Math.max(clock.now(), (queue.edits.at(-1)?.order ?? 0) + 1)
            const made = { id: host.newId(), order, name: operation.name, input, subjects: subjectsOf(settled, input) }
            await queue.put(made).catch(storeRefused)
            return { edit: made, rows: settled }
        })
        return {
            undo: async () => {
                await this.perform(undo, { steps: undoStepsOf(rows), actionAt: edit.input.updatedAt })
            },
        }
    }

    /** Sends a refused edit again as if it were made now, with `changes` laid over what was typed. */
    async retry(editId: string, changes: Record<string, unknown> = {}): Promise<void> {
        const { queue, clock } = this.held
        const refused = queue.edits.find(({ id }) => id === editId)
        if (!refused) return
        const check = await this.checker(operationOf(refused))
        await this.editQueue(async () => {
            const input = check({ ...refused.input, ...changes }, clock.stamp(queue.edits))
            await retryEdit(this.held, refused, input).catch(storeRefused)
        })
    }

    /** Drops a refused edit. Those held behind it are then sent. */
    async discard(editId: string): Promise<void> {
        await this.editQueue(() => this.held.queue.remove([editId]).catch(storeRefused))
    }

    private async checker(operation: Operation): Promise<(typed: unknown, updatedAt: string) => Edit['input']> {
        const { shapes, parseOrRefuse } = await loadShapes()
        const shape = inputShapes.get(operation) ?? operation.input(shapes)
        inputShapes.set(operation, shape)
        return (typed, updatedAt) => parseOrRefuse(shape, { ...(typed as object), updatedAt }) as Edit['input']
    }

    private async editQueue<T>(work: () => Promise<T>): Promise<T> {
        const attempt = (): Promise<T> => this.held.holding('queue', work)
        // History can be fetched again and an edit cannot, so a full store gives up the history first.
        const result = await attempt().catch(async (error: unknown) => {
            if ((error as Refusal).code === NOT_STORED && (await this.held.makeRoom())) return attempt()
            throw error
        })
        await this.held.keepEdited()
        this.held.host.tabs.tell()
        this.held.host.defer(() => void this.sync())
        return result
    }
}
