import { Platform } from 'react-native'

// As `RNCAsyncStorage.mm` and `ReactDatabaseSupplier.java` behave.

const INLINE_LENGTH = 1024
const values = new Map<string, string>()

export const storage = {
    full: false,
    /** On Android, a database that fails to open once is deleted and made anew. */
    failsToOpen: false,
}

function open() {
    if (Platform.OS === 'android' && storage.failsToOpen) values.clear()
    storage.failsToOpen = false
    return values
}

const AsyncStorage = {
    getItem: async (key) => open().get(key) ?? null,
    async setItem(key, value) {
        // iOS changes its memory first: the manifest for a small value, and for a large one the cache of its file.
        const inMemory = value.length <= INLINE_LENGTH || open().get(key)?.length > INLINE_LENGTH
        if (!storage.full || (Platform.OS === 'ios' && inMemory)) open().set(key, value)
        if (storage.full) throw new Error('Failed to write manifest file.')
    },
    async multiRemove(keys) {
        const removed = keys.filter((key) => open().delete(key))
        if (storage.full && Platform.OS === 'ios' && removed.length > 0)
            throw new Error('Failed to write manifest file.')
    },
    removeItem: (key) => AsyncStorage.multiRemove([key]),
    getAllKeys: async () => [...open().keys()],
    async clear() {
        values.clear()
        storage.full = false
    },
}

export default AsyncStorage
