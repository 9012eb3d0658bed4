import type { Tabs } from '../data/host'
import { loneTab } from '../data/storage/loneTab'

const channel = new BroadcastChannel('advocate-diary')

export const tabs: Tabs = {
    // Plain HTTP has no Web Locks. The queue is safe without them, and a cache that two tabs tangle is rebuilt.
    exclusively: navigator.locks
        ? <T>(name: string, work: () => Promise<T>) => navigator.locks.request(name, work) as Promise<T>
        : loneTab().exclusively,
    tell: () => channel.postMessage(null),
    listen(onTold) {
        channel.addEventListener('message', onTold)
        return () => channel.removeEventListener('message', onTold)
    },
}
