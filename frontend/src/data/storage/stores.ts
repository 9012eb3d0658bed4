import type { TextStore } from '../host'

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
    return parsed<T>(await store.get(key))
}

export function parsed<T>(text: string | undefined): T | undefined {
    try {
        return text === undefined ? undefined : (JSON.parse(text) as T)
    } catch {
        return undefined
    }
}

export async function removeAll(store: TextStore, prefix: string): Promise<void> {
    await store.remove(await store.keys(prefix))
}
