import type { AxiosAdapter } from 'axios'

/** Text by key. Each `set` is atomic; nothing larger is. */
export interface TextStore {
    get(key: string): Promise<string | undefined>
    set(key: string, value: string): Promise<void>
    remove(keys: string[]): Promise<void>
    keys(prefix: string): Promise<string[]>
}

export interface TokenStore {
    read(): Promise<string | null>
    write(token: string | null): Promise<void>
}

/** Other tabs of one browser share the store. A phone has none. */
export interface Tabs {
    exclusively<T>(name: string, work: () => Promise<T>): Promise<T>
    tell(): void
    listen(onTold: () => void): () => void
}

/** All that the data layer needs from the device it runs on. */
export interface Host {
    apiUrl: string
    /** Whether that address must not be called. */
    apiIsRefused?: boolean
    store: TextStore
    tokens: TokenStore
    tabs: Tabs
    now(): number
    newId(): string
    /** Runs `work` once the screen has drawn. */
    defer(work: () => void): void
    /** Replaces the network, in tests. */
    adapter?: AxiosAdapter
}

/** For a device that is alone with its store: work under one name still runs one piece at a time. */
export function loneTab(): Tabs {
    const tails = new Map<string, Promise<unknown>>()
    return {
        exclusively(name, work) {
            const result = (tails.get(name) ?? Promise.resolve()).then(work)
            tails.set(
                name,
                result.catch(() => undefined),
            )
            return result
        },
        tell: () => undefined,
        listen: () => () => undefined,
    }
}

/** The part of a store under `prefix`. Once `isOpen` is false it refuses writes, so a sign-out leaves nothing. */
export function storeWithin(store: TextStore, prefix: string, isOpen: () => boolean): TextStore {
    const closed = (): Promise<never> => Promise.reject(new Error('This diary is closed.'))
    return {
        get: (key) => store.get(prefix + key),
        set: (key, value) => (isOpen() ? store.set(prefix + key, value) : closed()),
        remove: (keys) => (isOpen() ? store.remove(keys.map((key) => prefix + key)) : closed()),
        keys: async (start) => (await store.keys(prefix + start)).map((key) => key.slice(prefix.length)),
    }
}

/** A stored record, or undefined if it is missing or unreadable. */
export async function readJson<T>(store: TextStore, key: string): Promise<T | undefined> {
    const text = await store.get(key)
    try {
        return text === undefined ? undefined : (JSON.parse(text) as T)
    } catch {
        return undefined
    }
}
