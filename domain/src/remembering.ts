/** A function that works out its result once for each argument. */
export function remembering<Given, Result>(work: (given: Given) => Result): (given: Given) => Result {
    const results = new Map<Given, Result>()
    return (given) => {
        const known = results.get(given)
        if (known !== undefined) return known
        const result = work(given)
        results.set(given, result)
        return result
    }
}
