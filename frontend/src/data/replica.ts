import { EditClock } from './edits/editClock'
import { type Edit, EditQueue } from './edits/editQueue'
import type { Host, TextStore } from './host'
import { LocalCopy } from './rows/localCopy'
import { Cache } from './storage/cache'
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
    /** Which tier is still loading, from the store or from the backend. */
    loading: 'current' | 'history' | null
    /** How much of that tier has arrived, from 0 to 1, where it is known. */
    progress: number | null
    /** Saved edits that the backend's rows do not show yet, oldest first. */
    edits: readonly Edit[]
    syncing: boolean
    /** Whether the last try reached the backend. */
    reachable: boolean
    syncedAt: number | undefined
    /** The device has no room for the whole diary. */
    storageFull: boolean
}

export function storagePrefix(userId: string, firmId?: string): string {
    return firmId ? `diary/${userId}/${firmId}/` : `diary/${userId}/`
}

/** What one user holds of one firm on this device, in memory and in the store. */
export class Replica {
    open = true
    readonly owner: Owner
    readonly host: Host
    readonly store: TextStore
    readonly copy: LocalCopy
    readonly cache: Cache
    readonly queue: EditQueue
    readonly clock: EditClock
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
    })

    constructor(host: Host, owner: Owner) {
        const store = storeWithin(host.store, storagePrefix(owner.userId, owner.firmId), () => this.open)
        this.owner = owner
        this.host = host
        this.store = store
        this.copy = new LocalCopy(owner)
        this.cache = new Cache(store, this.copy, host)
        this.queue = new EditQueue(store, host.newId)
        this.clock = new EditClock(store, host.now)
    }

    /** Runs `work` while no other tab or task uses that part of the store, then shows the result. */
    async holding<T>(part: 'queue' | 'cache' | 'sync', work: () => Promise<T>): Promise<T> {
        try {
            return await this.host.tabs.exclusively(`${this.owner.userId}/${part}`, work)
        } finally {
            this.publish()
        }
    }

    /** Reads the queue and the current rows: at a start, and when another tab has written. */
    async readCurrent(): Promise<void> {
        await this.holding('cache', async () => {
            await Promise.all([this.cache.readCurrent(), this.clock.load()])
            await this.holding('queue', () => this.queue.load())
        })
    }

    async readHistory(): Promise<void> {
        if (this.cache.unreadHistory().length === 0) return
        await this.holding('cache', async () => {
            await this.cache.readCurrent()
            const keys = this.cache.unreadHistory()
            for (const [index, key] of keys.entries()) {
                if (!this.open) return
                await this.cache.readHistory(key)
                // Screens redraw a few times on the way, not once a segment.
                if (index % 20 === 19) this.publish({ progress: index / keys.length })
            }
            this.state.patch({ progress: null })
        })
    }

    /** Frees the room that history takes, once it is in memory. False if there was none to free. */
    async makeRoom(): Promise<boolean> {
        await this.readHistory()
        return this.holding('cache', async () => {
            await this.cache.readCurrent()
            if (!this.cache.holdsHistory) return false
            await this.cache.dropHistory().catch(() => undefined)
            return true
        })
    }

    /** Never rejects, as the edits themselves are already stored. */
    async keepEdited(): Promise<void> {
        if (!this.cache.isLean) return
        await this.holding('cache', async () => {
            await this.cache.readCurrent()
            await this.cache.keepEdited()
        }).catch(() => undefined)
    }

    publish(fields: Partial<DiaryState> = {}): void {
        const { cache, copy, queue } = this
        copy.show(this.editsToShow())
        const usable = !cache.torn && copy.tables.get('firms', this.owner.firmId) !== undefined
        const whole = cache.place?.phase === 'live' && cache.unreadHistory().length === 0
        this.state.patch({
            version: copy.tables.version(),
            usable,
            loading: usable ? (whole ? null : 'history') : 'current',
            edits: queue.edits,
            syncedAt: this.clock.heardAt,
            storageFull: cache.behind || cache.isLean,
            ...fields,
        })
    }

    /** A store that lags keeps edits that memory's rows already have. Shown again, they would hide later changes. */
    private editsToShow(): readonly Edit[] {
        const { cache, queue } = this
        if (!cache.behind || !cache.place) return queue.edits
        const passed = new Set(queue.passedAt(cache.place.position, cache.place.epoch))
        return queue.edits.filter((edit) => !passed.has(edit))
    }
}
