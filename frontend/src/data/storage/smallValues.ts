import type { TextStore } from '../host'

// Android cannot read back a value over about 2 MB, and a character takes up to three bytes.
const PART_LENGTH = 600_000
const PARTS = 'part:'

/** Whether a cut before this index would split a character that takes two code units. */
function splitsPair(text: string, index: number): boolean {
    return (text.charCodeAt(index) & 0xfc00) === 0xdc00
}

/** Keeps a long value as parts, with a list of them written last so that the write stays atomic. */
export function inSmallValues(store: TextStore): TextStore {
    const partsOf = async (keys: string[]): Promise<string[]> => {
        const wanted = new Set(keys)
        return (await store.keys(PARTS)).filter((part) => wanted.has(part.slice(PARTS.length, part.lastIndexOf('#'))))
    }
    return {
        async get(key) {
            const value = await store.get(key)
            if (!value?.startsWith(PARTS)) return value
            return (await Promise.all(value.split('\n').map((part) => store.get(part)))).join('')
        },
        async set(key, value) {
            const old = await partsOf([key])
            if (value.length <= PART_LENGTH) {
                await store.set(key, value)
                return store.remove(old)
            }
            const parts: string[] = []
            for (let start = 0, number = 0; start < value.length; number++) {
                const part = `${PARTS}${key}#${number}`
                if (old.includes(part)) continue
                const end = start + PART_LENGTH - (splitsPair(value, start + PART_LENGTH) ? 1 : 0)
                await store.set(part, value.slice(start, end))
                parts.push(part)
                start = end
            }
            await store.set(key, parts.join('\n'))
            await store.remove(old)
        },
        remove: async (keys) => (keys.length > 0 ? store.remove([...keys, ...(await partsOf(keys))]) : undefined),
        keys: (prefix) => store.keys(prefix),
    }
}
