import type { TextStore } from '../host'
import { readJson } from '../storage/stores'
import type { Edit } from './editQueue'

interface Reading {
    serverTime: number
    deviceTime: number
}

const KEY = 'clock'

/** The backend's time as this device last heard it, which keeps a wrong clock from winning or losing edits. */
export class EditClock {
    private reading: Reading | undefined
    private readonly store: TextStore
    private readonly deviceTime: () => number

    constructor(store: TextStore, deviceTime: () => number) {
        this.store = store
        this.deviceTime = deviceTime
    }

    /** When the last sync ended, by the device's own clock. */
    get heardAt(): number | undefined {
        return this.reading?.deviceTime
    }

    /** The backend's time at the last sync. */
    get heard(): number {
        return this.reading?.serverTime ?? 0
    }

    async load(): Promise<void> {
        this.reading = (await readJson<Reading>(this.store, KEY)) ?? this.reading
    }

    async hear(serverTime: string): Promise<void> {
        this.reading = { serverTime: Date.parse(serverTime), deviceTime: this.deviceTime() }
        await this.store.set(KEY, JSON.stringify(this.reading)).catch(() => undefined)
    }

    now(): number {
        return this.deviceTime() + (this.reading ? this.reading.serverTime - this.reading.deviceTime : 0)
    }

    /** Later than every stamp that this device has seen or made: the backend's are never past its own time. */
    stamp(queued: readonly Edit[]): string {
        const heard = new Date(this.heard).toISOString()
        const newest = queued.reduce(
            (latest, { input }) => (input.updatedAt > latest ? input.updatedAt : latest),
            heard,
        )
        return new Date(Math.max(this.now(), Date.parse(newest) + 1)).toISOString()
    }
}
