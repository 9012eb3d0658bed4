export interface SignedInDevice {
    id: string
    /** As “Chrome on Windows”. Empty where it is not known. */
    name: string
    lastSyncAt: string
    /** The one that asked. */
    current: boolean
}

export interface LastBackup {
    madeAt: string | null
}
