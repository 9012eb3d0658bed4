import { LIMITS } from '@advocate-diary/domain/limits'
import { ENTITIES } from '@advocate-diary/domain/records/table'
import { Refusal } from '@advocate-diary/domain/refusal'
import type { Change, FeedPage } from '@advocate-diary/domain/wire'
import type { Replica } from '../replica'
import { known } from '../rows/knownRows'
import type { Place } from '../storage/cache'
import type { Api } from './api'

/** History is taken in this many pages at a time, so that screens redraw a few times and not once a page. */
const HISTORY_PAGES = 10

function placeOf({ nextCursor, phase, position, epoch }: FeedPage): Place {
    return { nextCursor, phase, position, epoch }
}

/** The feed's pages from a cursor on. The next one is on its way while the caller stores this one. */
async function* pagesFrom(
    api: Api,
    cursor: string | undefined,
    until: (page: FeedPage) => boolean,
): AsyncGenerator<FeedPage> {
    const ask = async (from: string | undefined): Promise<FeedPage> => {
        const params = { cursor: from, limit: LIMITS.feedPage, entities: ENTITIES.join() }
        const page = await api.call<FeedPage>('GET', '/sync', { params })
        return { ...page, changes: known(page.changes) }
    }
    for (let coming: Promise<FeedPage> | undefined = ask(cursor); coming; ) {
        const page: FeedPage = await coming
        coming = page.hasMore && !until(page) ? ask(page.nextCursor) : undefined
        // A failure surfaces at the next await; this keeps it from being reported as unhandled meanwhile.
        coming?.catch(() => undefined)
        yield page
    }
}

/** Counts a phase's rows into the progress that screens show. */
function progressMeter(replica: Replica): (page: FeedPage) => void {
    let received = 0
    let total = 0
    return ({ changes, remaining }) => {
        received += changes.length
        if (remaining !== undefined) total = received + remaining
        if (total > 0) replica.state.patch({ progress: Math.min(1, received / total) })
    }
}

/** Fetches the current rows and swaps them in at once, so an old copy serves until the new one is whole. */
export async function loadAfresh(replica: Replica, api: Api): Promise<void> {
    const changes: Change[] = []
    const count = progressMeter(replica)
    for await (const page of pagesFrom(api, undefined, ({ phase }) => phase !== 'current')) {
        changes.push(...page.changes)
        count(page)
        if (page.phase === 'current') continue
        if (changes.some((one) => one.entity === 'firms' && 'row' in one && one.row.id !== replica.owner.firmId)) {
            throw new Refusal(410, 'scope_changed', 'This account has moved to another firm.')
        }
        await replica.holding('queue', () => replica.queue.requeueEarlierEpochs(page.epoch))
        await replica.clock.hear(page.serverTime)
        await replica.holding('cache', () => replica.cache.replace(changes, placeOf(page)))
    }
    replica.state.patch({ progress: null })
}

/** Follows the feed to its end. `between` runs after each stored batch of history, so that edits need not wait. */
export async function pull(replica: Replica, api: Api, from: Place, between: () => Promise<void>): Promise<void> {
    const count = progressMeter(replica)

    let unstored: FeedPage[] = []
    const store = async (tier: 'current' | 'history'): Promise<void> => {
        const last = unstored.at(-1)
        const changes = unstored.flatMap((page) => page.changes)
        unstored = []
        if (last) await replica.holding('cache', () => replica.cache.append(changes, placeOf(last), tier))
    }
    try {
        for await (const page of pagesFrom(api, from.nextCursor, () => !replica.open)) {
            const tier = page.remaining === undefined ? 'current' : 'history'
            if (tier === 'history') count(page)
            else await store('history')
            unstored.push(page)
            if (tier === 'history' && page.phase === 'history' && unstored.length < HISTORY_PAGES) continue
            if (!page.hasMore) await replica.clock.hear(page.serverTime)
            await store(tier)
            if (page.phase === 'history') await between()
        }
    } finally {
        // What arrived before the connection dropped is kept, or a weak signal would never finish the history.
        await store('history')
    }
    replica.state.patch({ progress: null })
}
