export const LIMITS = {
    label: 200,
    title: 500,
    notes: 20_000,
    aliases: 50,
    otherNumbers: 50,
    listItems: 5_000,
    importBytes: 2 * 1024 * 1024,
    requestBytes: 4 * 1024 * 1024,
    /** Cases or hearings named by one operation. */
    batch: 10_000,
    amountMinor: 10_000_000_000_000,
    page: 30,
    feedPage: 1_000,
} as const
