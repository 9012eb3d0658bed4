import { inFull, isFiller } from '../../text/abbreviations'
import type { Term } from '../../text/terms'
import { initialLetters } from './entry'
import { initialsPattern } from './match'

/** The words of a title that a query did not name. */
export interface Unnamed {
    /** Before the last word that it did name: "Senior", for `addl civil judge`. */
    passedOver: number
    after: number
}

/** Prepares to count what a query leaves out of a title, which decides between items that match equally well. */
export function unnamedCounter(terms: readonly Term[]): (title: readonly string[]) => Unnamed {
    const typed = terms
        .filter(({ word, number }) => !number && !isFiller(word))
        .map(({ word }) => ({
            word,
            parts: inFull(word).filter((part) => !isFiller(part)),
            pattern: initialsPattern(word),
        }))
    return (title) => {
        const named = new Set<number>()
        const place = (start: string, from = 0): number =>
            title.findIndex((word, at) => at >= from && !named.has(at) && word.startsWith(start))
        for (const { word, parts, pattern } of typed) {
            if (parts.every((part) => place(part) >= 0)) {
                for (const part of parts) named.add(place(part))
                continue
            }
            let from = pattern?.exec(initialLetters(title))?.index ?? -1
            for (const letter of word) {
                if (from >= 0) from = place(letter, from)
                named.add(from)
            }
        }
        named.delete(-1)
        const reach = Math.max(-1, ...named) + 1
        return { passedOver: reach - named.size, after: title.length - reach }
    }
}
