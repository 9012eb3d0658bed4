import AsyncStorage from '@react-native-async-storage/async-storage'
import { Directory, File, Paths } from 'expo-file-system'
import { Platform } from 'react-native'
import type { TextStore } from '../data/host'
import { withSecondCopy } from '../data/storage/secondCopy'
import { inSmallValues } from '../data/storage/smallValues'

/** iOS keeps a refused value in memory, and stores it with the next write. Taking it back changes that memory too. */
async function setOrLeaveAlone(key: string, value: string): Promise<void> {
    const before = await AsyncStorage.getItem(key)
    try {
        await AsyncStorage.setItem(key, value)
    } catch (error) {
        await (before === null ? AsyncStorage.removeItem(key) : AsyncStorage.setItem(key, before)).catch(
            () => undefined,
        )
        throw error
    }
}

const asyncStorage = inSmallValues({
    get: async (key) => (await AsyncStorage.getItem(key)) ?? undefined,
    set: setOrLeaveAlone,
    remove: async (keys) => (keys.length > 0 ? AsyncStorage.multiRemove(keys) : undefined),
    keys: async (prefix) => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix)),
})

const folder = (): Directory => new Directory(Paths.document, 'unsent')
const fileOf = (key: string): File => new File(folder(), key.replaceAll('/', '_'))

const files: TextStore = {
    get: (key) => fileOf(key).text(),
    async set(key, value) {
        const file = fileOf(key)
        file.create({ overwrite: true, intermediates: true })
        try {
            file.write(value)
        } catch (error) {
            file.delete()
            throw error
        }
    },
    async remove(keys) {
        for (const file of keys.map(fileOf)) if (file.exists) file.delete()
    },
    async keys(prefix) {
        const names = folder().exists
            ? folder()
                  .list()
                  .map(({ name }) => name)
            : []
        return names.map((name) => name.replaceAll('_', '/')).filter((key) => key.startsWith(prefix))
    },
}

// Android's AsyncStorage deletes its database when opening it fails once.
export const textStore = Platform.OS === 'android' ? withSecondCopy(asyncStorage, files) : asyncStorage
