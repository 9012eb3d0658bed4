import type { Change } from '@advocate-diary/domain/wire'
import { EditClock } from './edits/editClock'
import { type Edit, EditQueue, isPassed } from './edits/editQueue'
import type { Host, TextStore } from './host'
import { unconfirmedStopgaps } from './recovery/ownRows'
import { RecoveryNotes, type ServerLacks } from './recovery/recoveryNotes'
import { LocalCopy } from './rows/localCopy'
import type { SortedRows } from './storage/currentRows'
import { storagePrefix } from './storage/keys'
import { type Place, StoredCopy } from './storage/storedCopy'
import { storeWithin } from './storage/stores'
import { Watched } from './watched'

export interface Owner {
    userId: string
    firmId: string
}

export interface DiaryState {
    /** Grows when any row changes. */
    version: number
    /** False on a new device, until the current rows have arrived. */
    usable: boolean
    /** Which rows are still loading, from the store or from the backend. */
    loading: 'current' | 'history' | null
    /** How much has been loaded or put back, from 0 to 1, where it is known. */
    progress: number | null
    /** Saved edits that the backend's rows do not show yet, oldest first. */
    edits: readonly Edit[]
    syncing: boolean
    /** Whether the last try reached the backend. */
    reachable: boolean
    syncedAt: number | undefined
    /** The device has no room for the whole diary. */
    storageFull: boolean
    /** Why the device holds rows that the server may have lost, if it does. */
    serverLacks: ServerLacks | null
    /** The feed's name for the server's latest restore. */
    epoch: string | undefined
}

type Part = 'queue' | 'cache' | 'sync'

/** What one user holds of one firm on this device, in memory and in the store. */
export class HeldDiary {
    open = true
    /** The same person's diaries of a firm that they left, or that the server lost. They pass into this one. */
    earlier: HeldDiary[] = []
    readonly owner: Owner
    readonly host: Host
    readonly store: TextStore
    readonly copy: LocalCopy
    readonly stored: StoredCopy
    readonly queue: EditQueue
    readonly clock: EditClock
    readonly recovery: RecoveryNotes
    readonly state = new Watched<DiaryState>({
        version: 0,
        usable: false,
        loading: 'current',
        progress: null,
        edits: [],
        syncing: false,
        reachable: true,
        syncedAt: undefined,
        storageFull: false,
        serverLacks: null,
        epoch: undefined,
    })

    constructor(host: Host, owner: Owner) {
        const store = storeWithin(host.store, storagePrefix(owner.userId, owner.firmId), () => this.open)
        this.owner = owner
        this.host = host
        this.store = store
        this.copy = new LocalCopy(owner, () => this.editsToShow())
        this.stored = new StoredCopy(store, this.copy, host)
        this.queue = new EditQueue(store, host.newId)
        this.clock = new EditClock(store, host.now)
        this.recovery = new RecoveryNotes(store, this.copy, () => this.stored.place?.nextCursor)
    }

    /** Runs `work` while no other tab or task uses that part of the store, then shows the result. */
    async holding<T>(part: Part, work: () => Promise<T>): Promise<T> {
        // An edit or a sync needs all of a case's hearings.
        if (this.stored.todayOnly) await this.readCurrent()
        return this.locking(part, work)
    }

    /** Reads the queue and the current rows. A start reads `todayOnly`, which leaves bygone hearings for the next read. */
    async readCurrent({ todayOnly = false } = {}): Promise<void> {
        const { stored, clock, recovery, queue } = this
        const read = (): Promise<unknown> =>
            Promise.all([stored.readCurrent(todayOnly), clock.load(), recovery.load(), queue.load()])
        await this.locking('cache', () => this.locking('queue', read))
    }

    async readWhole(): Promise<void> {
        await this.readCurrent()
        await this.readHistory()
    }

    /** Takes in changes from the feed. With the last of a first sync, stopgaps that it did not confirm go. */
    take(changes: readonly Change[], place: Place, part: keyof SortedRows): Promise<void> {
        return this.holding('cache', async () => {
            const whole = place.phase === 'live' && this.stored.place?.phase !== 'live'
            const unconfirmed = whole ? unconfirmedStopgaps(this, changes) : []
            const purged = unconfirmed.filter(({ id }) => this.copy.backendRow('cases', id)?.deletedAt)
            await this.recovery.noteRemovals([...changes, ...purged])
            await this.stored.append([...unconfirmed, ...changes], place, part)
        })
    }

    /** Frees the room that history takes, once it is in memory. False if there is none, or no other copy of it. */
    async makeRoom(): Promise<boolean> {
        await this.readHistory()
        return this.holding('cache', async () => {
            await this.stored.readCurrent()
            if (!this.stored.holdsHistory || this.recovery.serverLacks) return false
            await this.stored.dropHistory().catch(() => undefined)
            return true
        })
    }

    /** Never rejects, as the edits themselves are already stored. */
    async keepEdited(): Promise<void> {
        if (!this.stored.currentOnly) return
        await this.holding('cache', async () => {
            await this.stored.readCurrent()
            await this.stored.keepEdited()
        }).catch(() => undefined)
    }

    publish(fields: Partial<DiaryState> = {}): void {
        const { stored, copy, queue, recovery, earlier } = this
        copy.showEdits()
        const usable = !stored.torn && copy.tables.get('firms', this.owner.firmId) !== undefined
        const whole = stored.place?.phase === 'live' && !stored.todayOnly && stored.unreadHistory().length === 0
        this.state.patch({
            version: copy.tables.version(),
            usable,
            loading: usable ? (whole ? null : 'history') : 'current',
            edits: queue.edits,
            syncedAt: this.clock.heardAt,
            storageFull: stored.behind || stored.currentOnly,
            serverLacks: earlier[0] ? (earlier[0].recovery.serverLacks ?? 'unsent') : recovery.serverLacks,
            epoch: stored.place?.epoch,
            ...fields,
        })
    }

    private locking<T>(part: Part, work: () => Promise<T>): Promise<T> {
        return this.host.tabs.exclusively(`${this.owner.userId}/${part}`, work).finally(() => this.publish())
    }

    private async readHistory(): Promise<void> {
        if (this.stored.unreadHistory().length === 0) return
        await this.holding('cache', async () => {
            await this.stored.readCurrent()
            const keys = this.stored.unreadHistory()
            for (const [index, key] of keys.entries()) {
                if (!this.open) return
                await this.stored.readHistory(key)
                // Screens redraw a few times on the way, not once a segment.
                if (index % 20 === 19) this.publish({ progress: index / keys.length })
            }
            this.state.patch({ progress: null })
        })
    }

    /** An edit that the rows in memory already have would hide later changes if it were shown again. */
    private editsToShow(): readonly Edit[] {
        const { edits } = this.queue
        const waits = (edit: Edit): boolean => !isPassed(edit, this.stored.place)
        return edits.every(waits) ? edits : edits.filter(waits)
    }
}
