/** Adds a value to those kept under a key. */
export function shelve<Key, T>(shelves: Map<Key, T[]>, key: Key, value: T): void {
    const shelf = shelves.get(key)
    if (shelf) shelf.push(value)
    else shelves.set(key, [value])
}

/** `Map.groupBy`, which Node 20 and Hermes lack. */
export function shelvedBy<Key, T>(values: Iterable<T>, keyOf: (value: T) => Key): Map<Key, T[]> {
    const shelves = new Map<Key, T[]>()
    for (const value of values) shelve(shelves, keyOf(value), value)
    return shelves
}
