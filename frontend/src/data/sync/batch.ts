/** Short enough for a weak signal, and far below what the backend accepts. */
const BATCH_LENGTH = 300_000

/** As many of the first items as one request should carry, and at least one. */
export function batchOf<Item>(items: readonly Item[]): Item[] {
    let length = 0
    const end = items.findIndex((item) => {
        length += JSON.stringify(item).length
        return length > BATCH_LENGTH
    })
    return items.slice(0, end < 0 ? undefined : Math.max(1, end))
}
