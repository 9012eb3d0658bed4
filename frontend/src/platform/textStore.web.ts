import { delMany, get, promisifyRequest, set, type UseStore } from 'idb-keyval'
import type { TextStore } from '../data/host'

const NAME = 'advocate-diary'

let opened: Promise<IDBDatabase> | undefined

/** After a failure, the next use opens the database again. */
function forget(): void {
    opened = undefined
}

function open(): Promise<IDBDatabase> {
    // Without this, a browser that is short of space may evict the diary and its waiting edits.
    void navigator.storage?.persist?.()
    const request = indexedDB.open(NAME)
    request.onupgradeneeded = () => request.result.createObjectStore(NAME)
    const opening = promisifyRequest(request)
    opening.then((database) => database.addEventListener('close', forget), forget)
    return opening
}

// idb-keyval's own store leaves durability to the browser, which may answer before the disk has the write.
const durable: UseStore = async (mode, work) => {
    opened ??= open()
    return work((await opened).transaction(NAME, mode, { durability: 'strict' }).objectStore(NAME))
}

export const textStore: TextStore = {
    get: (key) => get<string>(key, durable),
    set: (key, value) => set(key, value, durable),
    remove: async (keys) => (keys.length > 0 ? delMany(keys, durable) : undefined),
    keys: (prefix) =>
        durable('readonly', (store) =>
            promisifyRequest(store.getAllKeys(IDBKeyRange.bound(prefix, `${prefix}\uffff`)) as IDBRequest<string[]>),
        ),
}
