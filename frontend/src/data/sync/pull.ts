import { LIMITS } from '@advocate-diary/domain/limits'
import type { FeedPage } from '@advocate-diary/domain/wire'
import type { HeldDiary } from '../heldDiary'
import { sparingRefused } from '../recovery/ownRows'
import type { SortedRows } from '../storage/currentRows'
import type { Place } from '../storage/storedCopy'
import type { Api } from './api'

/** History is taken in this many rows at a time, so that screens redraw a few times and not once a page. */
const HISTORY_ROWS = 10 * LIMITS.feedPage
/** On a weak signal a batch takes minutes, and the app may be closed meanwhile. */
const LONGEST_UNSTORED_MS = 5_000

/** A first sync is whole only with the changes that were made while it ran. */
export function placeOf({ nextCursor, phase, position, epoch, hasMore }: FeedPage, before?: Place): Place {
    const loading = phase === 'live' && hasMore && before?.phase !== 'live'
    return { nextCursor, phase: loading ? 'history' : phase, position, epoch }
}

/** The feed's pages from this one on. The next one is on its way while the caller stores this one. */
export async function* pagesFrom(
    api: Api,
    first: FeedPage,
    until: (page: FeedPage) => boolean,
): AsyncGenerator<FeedPage> {
    for (let page: FeedPage | undefined = first; page; ) {
        const coming: Promise<FeedPage> | undefined =
            page.hasMore && !until(page) ? api.feed({ cursor: page.nextCursor }) : undefined
        // A failure surfaces at the next await; this keeps it from being reported as unhandled meanwhile.
        coming?.catch(() => undefined)
        yield page
        page = await coming
    }
}

/** Counts a phase's rows into the progress that screens show. */
export function progressMeter({ state }: HeldDiary): (page: FeedPage) => void {
    let received = 0
    return ({ changes, remaining = 0 }) => {
        received += changes.length
        if (received > 0) state.patch({ progress: received / (received + remaining) })
    }
}

function partOf({ remaining }: FeedPage): keyof SortedRows {
    return remaining === undefined ? 'current' : 'history'
}

/** Follows the feed to its end. `between` runs after each stored batch of history, so that edits need not wait. */
export async function pull(held: HeldDiary, api: Api, first: FeedPage, between: () => Promise<void>): Promise<void> {
    const count = progressMeter(held)
    let unstored: FeedPage[] = []
    let since = held.host.now()
    const store = async (): Promise<void> => {
        const last = unstored.at(-1)
        const changes = unstored.flatMap((page) => sparingRefused(page.changes, [held]))
        unstored = []
        if (last) await held.take(changes, placeOf(last, held.stored.place), partOf(last))
        since = held.host.now()
    }
    // Each batch makes the copy apply its waiting edits again, so a batch has at least as many rows as they do.
    const isEnough = (page: FeedPage): boolean =>
        held.host.now() - since > LONGEST_UNSTORED_MS ||
        unstored.length * LIMITS.feedPage >=
            Math.max(partOf(page) === 'history' ? HISTORY_ROWS : 0, held.copy.editedCount)
    try {
        for await (const page of pagesFrom(api, first, () => !held.open)) {
            if (unstored[0] && partOf(unstored[0]) !== partOf(page)) await store()
            if (partOf(page) === 'history') count(page)
            unstored.push(page)
            if (page.hasMore && !isEnough(page)) continue
            if (!page.hasMore) await held.clock.hear(page.serverTime)
            await store()
            if (page.phase === 'history') await between()
        }
    } finally {
        // What arrived before the connection dropped is kept, or a weak signal would never finish the history.
        await store()
    }
    held.state.patch({ progress: null })
}
