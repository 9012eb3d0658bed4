import type { Tabs } from '../host'

/** For a device that is alone with its store: work under one name still runs one piece at a time. */
export function loneTab(): Tabs {
    const tails = new Map<string, Promise<unknown>>()
    return {
        exclusively(name, work) {
            const result = (tails.get(name) ?? Promise.resolve()).then(work)
            tails.set(
                name,
                result.catch(() => undefined),
            )
            return result
        },
        tell: () => undefined,
        listen: () => () => undefined,
    }
}
