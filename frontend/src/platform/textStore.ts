import AsyncStorage from '@react-native-async-storage/async-storage'
import { inSmallValues } from '../data/storage/smallValues'

export const textStore = inSmallValues({
    get: async (key) => (await AsyncStorage.getItem(key)) ?? undefined,
    set: (key, value) => AsyncStorage.setItem(key, value),
    remove: async (keys) => (keys.length > 0 ? AsyncStorage.multiRemove(keys) : undefined),
    keys: async (prefix) => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix)),
})
