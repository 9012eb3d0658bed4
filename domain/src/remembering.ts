/** A function that works out its result once for each argument. */
export function remembering<Key, Value>(work: (key: Key) => Value): (key: Key) => Value {
    const results = new Map<Key, Value>()
    return (key) => {
        if (!results.has(key)) results.set(key, work(key))
        return results.get(key) as Value
    }
}
