import type { Db } from './tables'

/** Carries topics between the processes that share a database. */
export interface Relay {
    send(topic: string): Promise<void>
    /** `onConnect` runs at each connection, as topics may have been missed before it. The result stops listening. */
    listen(onTopic: (topic: string) => void, onConnect: () => void): () => Promise<void>
}

/** Wakes the requests that wait for a commit. A topic is a firm's id, or an address that was invited. */
class News {
    relay: Relay | undefined
    /** Grows with any news, so what was read while it stood still needs no second look. */
    count = 0
    private readonly listeners = new Map<string, Set<() => void>>()

    /** The result ends the subscription. */
    subscribe(topic: string, listener: () => void): () => void {
        const ofTopic = this.listeners.get(topic) ?? new Set()
        this.listeners.set(topic, ofTopic.add(listener))
        return () => {
            if (ofTopic.delete(listener) && ofTopic.size === 0) this.listeners.delete(topic)
        }
    }

    /** Never rejects: the commit stands, and a request that misses it hears when its time is up. */
    async publish(topic: string): Promise<void> {
        this.wake(topic)
        await this.relay?.send(topic).catch(() => undefined)
    }

    wake(topic: string): void {
        this.count++
        for (const listener of this.listeners.get(topic) ?? []) listener()
    }

    wakeAll(): void {
        this.count++
        for (const topic of this.listeners.keys()) this.wake(topic)
    }
}

const ofDatabase = new WeakMap<Db, News>()

export function newsOf(db: Db): News {
    const news = ofDatabase.get(db) ?? new News()
    ofDatabase.set(db, news)
    return news
}
