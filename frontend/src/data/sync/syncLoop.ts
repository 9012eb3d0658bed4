import { Refusal } from '@advocate-diary/domain/refusal'
import type { Replica } from '../replica'
import type { Place } from '../storage/cache'
import type { Api } from './api'
import { loadAfresh, pull } from './pull'
import { push } from './push'

/** Runs rounds of sending and fetching, one at a time across all tabs. */
export class SyncLoop {
    private running: Promise<void> | undefined
    private again = false
    private readonly replica: Replica
    private readonly api: Api
    private readonly refreshAccount: () => Promise<void>

    constructor(replica: Replica, api: Api, refreshAccount: () => Promise<void>) {
        this.replica = replica
        this.api = api
        this.refreshAccount = refreshAccount
    }

    /** Resolves once a round that began after this call has ended. A failed round keeps every edit for the next. */
    run(): Promise<void> {
        this.again = true
        this.running ??= this.rounds()
        return this.running
    }

    private async rounds(): Promise<void> {
        const { replica } = this
        replica.state.patch({ syncing: true })
        do {
            this.again = false
            const reachable = await replica
                .holding('sync', () => this.round().catch((error: unknown) => this.recover(error)))
                .then(
                    () => true,
                    () => false,
                )
            replica.state.patch({ reachable })
        } while (this.again && replica.open)
        this.running = undefined
        replica.state.patch({ syncing: false, progress: null })
    }

    private async round(): Promise<void> {
        const { replica } = this
        if (!replica.open) return
        await replica.readCurrent()
        await replica.readHistory()
        const { place, storedPlace } = replica.cache
        // A fresh load drops old cases until its history arrives, so a date given to one goes to the backend first.
        if (!place && storedPlace) await this.send(storedPlace)
        await this.exchange()
    }

    private async exchange(): Promise<void> {
        const { replica, api } = this
        if (!replica.open) return
        const before = replica.state.get()
        if (!replica.cache.place) await loadAfresh(replica, api)
        const { place } = replica.cache
        if (!place) return
        let failure = await this.send(place)
        await pull(replica, api, place, async () => {
            await this.retire()
            failure = (await this.send(place)) ?? failure
        })
        await this.retire()
        const after = replica.state.get()
        if (after.version !== before.version || after.edits !== before.edits) replica.host.tabs.tell()
        if (failure) throw failure
    }

    /** A backend that cannot take an edit may still have news, so its failure is returned and not thrown. */
    private async send(place: Place): Promise<Refusal | undefined> {
        try {
            await push(this.replica, this.api, place)
            return undefined
        } catch (error) {
            if (!(error instanceof Refusal) || error.status < 429) throw error
            return error
        }
    }

    /** Lets go of the edits that the stored rows now show. */
    private async retire(): Promise<void> {
        const { replica } = this
        const stored = replica.cache.storedPlace
        if (!stored) return
        await replica.holding('queue', () => replica.queue.retire(stored.position, stored.epoch, replica.clock.now()))
    }

    /** A 410 says that the cursor no longer fits: a backup was restored, or the user's place in the firm changed. */
    private async recover(error: unknown): Promise<void> {
        if (!(error instanceof Refusal) || error.status !== 410) throw error
        const { replica } = this
        const { place } = replica.cache
        if (error.code === 'scope_changed' && place) {
            const theirs = replica.copy.tables.all('cases').filter(({ ownerId }) => ownerId !== replica.owner.userId)
            const removals = theirs.map(({ id }) => ({ entity: 'cases' as const, id }))
            await replica.holding('cache', () => replica.cache.append(removals, place, 'current'))
        }
        // A database that was put back by hand keeps its epoch, and has lost edits all the same.
        if (error.code === 'new_epoch') await replica.holding('queue', () => replica.queue.requeueEarlierEpochs())
        await this.refreshAccount()
        replica.cache.place = undefined
        await this.exchange()
    }
}
