import type { ListKind } from '@advocate-diary/domain/model'
import type { Diary } from '../diary'
import type { TextStore } from '../host'
import { readJson } from '../storage/stores'
import { Watched } from '../watched'

type Recent = Partial<Record<ListKind, readonly string[]>>

const KEY = 'recentChoices'
const MOST_KEPT = 5

/** One user's latest choices on this device. They are stored with that user's diary, so signing out clears them. */
class RecentChoices {
    readonly ids = new Watched<Recent>({})
    private readonly store: TextStore
    private readonly loaded: Promise<void>

    constructor(diary: Diary) {
        this.store = diary.store
        // A store that fails costs only the order of Find, so the form carries on.
        this.loaded = readJson<Recent>(this.store, KEY).then(
            (stored) => this.ids.patch(stored ?? {}),
            () => undefined,
        )
    }

    async note(kind: ListKind, id: string): Promise<void> {
        await this.loaded
        this.ids.patch({ [kind]: [...new Set([id, ...(this.ids.get()[kind] ?? [])])].slice(0, MOST_KEPT) })
        await this.store.set(KEY, JSON.stringify(this.ids.get())).catch(() => undefined)
    }
}

const kept = new WeakMap<Diary, RecentChoices>()

export function recentChoicesOf(diary: Diary): RecentChoices {
    const choices = kept.get(diary) ?? new RecentChoices(diary)
    kept.set(diary, choices)
    return choices
}
