import { isNumberWord, labelKey, withoutZeros, wordsOf } from '../text/labelKey'

/** A two-digit year below this is in the 2000s. */
const FIRST_YEAR_OF_1900S = 50

/** A case number's words, without "No.", "of" and leading zeros, and with two-digit years in full. */
export function numberWords(caseNumber: string): string[] {
    const words = wordsOf(caseNumber).filter((word) => word !== 'no' && word !== 'of')
    const numbers = words.filter(isNumberWord).length
    return words.map((word, at) => {
        if (!isNumberWord(word)) return word
        const [before, after] = [words[at - 1], words[at + 1]]
        // A year closes the whole number, or one part of it, as in `IA 5/24 in OS 12/20`.
        const closes = after ? !!before && isNumberWord(before) && !isNumberWord(after) : numbers > 1
        if (closes && word.length === 2) return `${Number(word) < FIRST_YEAR_OF_1900S ? 20 : 19}${word}`
        return withoutZeros(word)
    })
}

/** Equal for `O.S. No. 0123 of 2024` and `OS 123/24`. */
export function numberKey(caseNumber: string): string {
    return labelKey(numberWords(caseNumber).join(' '))
}
