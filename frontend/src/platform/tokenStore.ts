import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store'
import type { TokenStore } from '../data/host'

const KEY = 'token'
// The background sync runs while the phone is locked.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }

export const tokenStore: TokenStore = {
    read: () => getItemAsync(KEY, OPTIONS),
    write: (token) => (token === null ? deleteItemAsync(KEY, OPTIONS) : setItemAsync(KEY, token, OPTIONS)),
}
