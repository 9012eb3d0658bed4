// The store's keys that more than one module must know.

export const ACCOUNT = 'account'
export const WIPED = 'wiped'
export const DIARIES = 'diary/'
/** Under a user's prefix. */
export const ADDRESS = 'address'
/** Under a diary's prefix, before each edit's id. */
export const WAITING = 'queue/'

export function storagePrefix(userId: string, firmId?: string): string {
    return firmId ? `${DIARIES}${userId}/${firmId}/` : `${DIARIES}${userId}/`
}

/** Waiting edits, and whose they are: what no server could give back. */
export function isIrreplaceable(key: string): boolean {
    return key === ACCOUNT || key.endsWith(`/${ADDRESS}`) || key.includes(`/${WAITING}`)
}
