import { Refusal } from '@advocate-diary/domain/refusal'
import { type FeedPage, SYNC_LIMITS } from '@advocate-diary/domain/wire'
import { type Edit, unsentOf } from '../edits/editQueue'
import type { HeldDiary } from '../heldDiary'
import { readyToPassOn } from '../recovery/earlierDiaries'
import { lacksRight, makeServerWhole } from '../recovery/putBack'
import type { Api } from './api'
import { loadAfresh } from './loadAfresh'
import { pull } from './pull'
import { push } from './push'

/** What a diary needs of the signed-in account. */
export interface AccountLink {
    refresh(): Promise<void>
    invitations(): number
}

/** What keeps a diary in step with the backend. */
export interface Syncing {
    /** Resolves once a round that began after this call has ended. A failed round keeps every edit for the next. */
    run(): Promise<void>
    /** Runs a round, unless the backend will tell of any change and nothing waits to be sent. */
    poll(): void
    /** Whether to keep a request open between rounds, which the backend answers when it has news. */
    listen(on: boolean): void
}

/** Runs rounds of sending and fetching, one at a time across all tabs. */
export class SyncLoop implements Syncing {
    private running: Promise<void> | undefined
    private again = false
    private listening = false
    private openRequest: AbortController | undefined
    /** The reply to the open request, which saves the next round a trip. */
    private heard: { cursor: string; page: FeedPage } | undefined
    private readonly held: HeldDiary
    private readonly api: Api
    private readonly account: AccountLink

    constructor(held: HeldDiary, api: Api, account: AccountLink) {
        this.held = held
        this.api = api
        this.account = account
    }

    run(): Promise<void> {
        this.again = true
        this.running ??= this.rounds()
        return this.running
    }

    poll(): void {
        const waiting = this.held.earlier.length > 0 || unsentOf(this.held.queue.edits).length > 0
        if (!this.openRequest || waiting || !this.held.state.get().reachable) void this.run()
    }

    listen(on: boolean): void {
        this.listening = on
        this.openRequest?.abort()
        this.openRequest = undefined
    }

    private async rounds(): Promise<void> {
        const { held } = this
        held.state.patch({ syncing: true })
        do {
            this.again = false
            const reachable = await held.holding('sync', () => this.round()).then(() => true, lacksRight)
            held.state.patch({ reachable })
        } while (this.again && held.open)
        this.running = undefined
        held.state.patch({ syncing: false, progress: null })
        if (held.state.get().reachable) void this.awaitNews()
    }

    /** Where the request fails or cannot be held, nothing follows until the next poll. */
    private async awaitNews(): Promise<void> {
        const { stored, open } = this.held
        const cursor = stored.place?.nextCursor
        if (!this.listening || this.openRequest || !open || !cursor || stored.outdated) return
        const request = new AbortController()
        this.openRequest = request
        const reply = await this.api
            .feed({ cursor, wait: SYNC_LIMITS.wait }, request.signal)
            .catch((error: Error) => error)
        if (this.openRequest !== request) return
        this.openRequest = undefined
        // A round that is under way asks again when it ends.
        if (this.running) return
        if (reply instanceof Error) return (reply as Refusal).status === 410 ? this.run() : undefined
        if (reply.pollAfter) return
        if (cursor !== stored.place?.nextCursor) return this.awaitNews()
        this.heard = { cursor, page: reply }
        await this.run()
    }

    private async round(): Promise<void> {
        const { held } = this
        if (!held.open) return
        try {
            await held.readWhole()
            const { edits } = held.queue
            await this.exchange().catch((error: unknown) => this.recover(error, edits))
        } finally {
            this.heard = undefined
            // The backend may be restored before the next round, so its word counts only once the feed bears it out.
            held.queue.forgetAcknowledged(held.stored.place)
        }
    }

    private async exchange(): Promise<void> {
        const { held, api } = this
        if (!held.open) return
        const before = held.state.get()
        const earlier = await readyToPassOn(held, api)
        if (held.stored.outdated || earlier.length > 0) {
            const cursor = await makeServerWhole(held, api)
            // A load can take minutes, and a date given meanwhile should not wait for it.
            if (cursor && earlier.length === 0) await this.send(cursor)
            await loadAfresh(held, earlier, api)
        }
        const cursor = held.stored.place?.nextCursor as string
        const heard = this.heard?.cursor === cursor && held.queue.edits.length === 0 ? this.heard.page : undefined
        let failure = await this.send(cursor)
        const first = heard ?? (await api.feed({ cursor }))
        await pull(held, api, first, async () => {
            await this.retire()
            failure = (await this.send(cursor)) ?? failure
        })
        await this.retire()
        const after = held.state.get()
        if (after.version !== before.version || after.edits !== before.edits) held.host.tabs.tell()
        if ((first.invitations ?? 0) !== this.account.invitations()) await this.account.refresh()
        if (failure) throw failure
    }

    /** A backend that cannot take edits may still have news, so its failure is returned and not thrown. */
    private async send(cursor: string): Promise<Refusal | undefined> {
        try {
            await push(this.held, this.api, cursor)
            return undefined
        } catch (error) {
            if (!(error instanceof Refusal) || error.status < 429) throw error
            return error
        }
    }

    /** Lets go of the edits that the stored rows now show. */
    private async retire(): Promise<void> {
        const { held } = this
        if (!held.stored.behind) await held.holding('queue', () => held.queue.retire(held.stored.placeOnDisk))
    }

    /** The cursor no longer fits: a backup was restored, or the user's place in the firm changed or is gone. */
    private async recover(error: unknown, editsBefore: readonly Edit[]): Promise<void> {
        if (!(error instanceof Refusal) || (error.status !== 410 && !lacksRight(error))) throw error
        const { held } = this
        held.stored.outdated = true
        held.queue.forgetAcknowledged()
        await this.account.refresh()
        if (error.status !== 410) throw error
        // A write under an unknown cursor is tried, so this round's edits may have been refused for want of lost rows.
        if (error.code === 'unknown_cursor')
            await held.holding('queue', () => held.queue.forgetRefusalsSince(editsBefore))
        await this.exchange()
    }
}
