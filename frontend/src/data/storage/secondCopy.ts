import type { TextStore } from '../host'
import { isIrreplaceable, WIPED } from './keys'
import { loneTab } from './loneTab'

/** Keeps irreplaceable values in `spare` too. A value leaves it first, so one that only it has was wiped from `store`. */
export function withSecondCopy(store: TextStore, spare: TextStore): TextStore {
    const { exclusively } = loneTab()
    const inTurn = <T>(work: () => Promise<T>): Promise<T> => exclusively('copies', work)
    // The first copy is stored by now, so a failure here refuses nothing. The next comparison tries again.
    const keepSpare = (key: string, value: string): Promise<void> => spare.set(key, value).catch(() => undefined)

    async function compare(): Promise<void> {
        const unmatched = new Set((await store.keys('')).filter(isIrreplaceable))
        for (const key of await spare.keys('')) {
            if (unmatched.delete(key)) continue
            await store.set(WIPED, 'true')
            await store.set(key, (await spare.get(key)) ?? '')
        }
        for (const key of unmatched) await keepSpare(key, (await store.get(key)) ?? '')
    }

    return {
        async get(key) {
            const value = await store.get(key)
            return value === undefined && isIrreplaceable(key) ? inTurn(compare).then(() => store.get(key)) : value
        },
        set: (key, value) =>
            isIrreplaceable(key)
                ? inTurn(() => store.set(key, value).then(() => keepSpare(key, value)))
                : store.set(key, value),
        remove: (keys) => inTurn(() => spare.remove(keys.filter(isIrreplaceable)).then(() => store.remove(keys))),
        keys: (prefix) => inTurn(compare).then(() => store.keys(prefix)),
    }
}
