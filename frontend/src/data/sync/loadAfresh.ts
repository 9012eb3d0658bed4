import { Refusal } from '@advocate-diary/domain/refusal'
import type { FeedPage, RowChange } from '@advocate-diary/domain/wire'
import type { HeldDiary } from '../heldDiary'
import { passOn } from '../recovery/earlierDiaries'
import { sparingRefused, stopgapsFor } from '../recovery/ownRows'
import { KNOWN_FIELDS } from '../rows/knownRows'
import { readJson, removeAll } from '../storage/stores'
import type { Api } from './api'
import { pagesFrom, placeOf, progressMeter } from './pull'

const ARRIVED = 'arrived/'

interface Arrived {
    /** What the load was to replace. Its pages are no use once any of that has moved on. */
    replacing: string
    page: FeedPage
}

/** The pages of a load that was cut off, so that it goes on where it stopped. */
async function arrivedPages({ store }: HeldDiary, replacing: string): Promise<FeedPage[]> {
    const pages: FeedPage[] = []
    for (;;) {
        const arrived = await readJson<Arrived>(store, ARRIVED + (pages.at(-1)?.nextCursor ?? ''))
        if (arrived?.replacing !== replacing) return pages
        pages.push(arrived.page)
    }
}

/** Fetches the pages of current rows, storing each as it arrives. */
async function currentPages(held: HeldDiary, api: Api, replacing: string): Promise<FeedPage[]> {
    const pages = await arrivedPages(held, replacing)
    const count = progressMeter(held)
    pages.forEach(count)
    const isLast = ({ phase }: FeedPage): boolean => phase !== 'current'
    for await (const page of pagesFrom(api, await api.feed({ cursor: pages.at(-1)?.nextCursor }), isLast)) {
        const key = ARRIVED + (pages.at(-1)?.nextCursor ?? '')
        pages.push(page)
        count(page)
        if (!isLast(page)) await held.store.set(key, JSON.stringify({ replacing, page })).catch(() => undefined)
    }
    return pages
}

/**
 * Fetches the current rows and swaps them in at once. The user's other rows, here and in the earlier diaries, stay as
 * stopgaps until the history has arrived. The server must have all of them by now.
 */
export async function loadAfresh(held: HeldDiary, earlier: readonly HeldDiary[], api: Api): Promise<void> {
    const old = [held, ...earlier]
    const cursors = old.map(({ recovery, stored }) => recovery.progress?.receipt ?? stored.place?.nextCursor)
    const pages = await currentPages(held, api, [KNOWN_FIELDS, ...cursors].join()).catch(async (error: Refusal) => {
        if (error.status === 410) await removeAll(held.store, ARRIVED)
        throw error
    })
    const last = pages.at(-1) as FeedPage
    const rows = pages.flatMap(({ changes }) => sparingRefused(changes, old) as RowChange[])
    await removeAll(held.store, ARRIVED)
    if (rows.some(({ entity, row }) => entity === 'firms' && row.id !== held.owner.firmId)) {
        throw new Refusal(410, 'scope_changed', 'This account has moved to another firm.')
    }
    await held.clock.hear(last.serverTime)
    await held.holding('cache', () => held.stored.replace(rows, stopgapsFor(rows, old, held.owner), placeOf(last)))
    // Format 1 kept a copy of each edit that it had sent.
    await removeAll(held.store, 'sent/')
    for (const each of earlier) await passOn(each, held)
    held.state.patch({ progress: null })
}
