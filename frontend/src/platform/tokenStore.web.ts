import type { TokenStore } from '../data/host'
import { textStore } from './textStore'

const KEY = 'token'

// A browser has no keychain. The content security policy is what keeps other scripts from this store.
export const tokenStore: TokenStore = {
    read: async () => (await textStore.get(KEY)) ?? null,
    write: (token) => (token === null ? textStore.remove([KEY]) : textStore.set(KEY, token)),
}
