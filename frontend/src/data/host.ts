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
