import { LIMITS } from '../limits'
import type { Case } from '../model'
import { isNumberWord, labelKey, withoutZeros, wordsOf } from '../text/labelKey'

/** A two-digit year below this is in the 2000s. */
const FIRST_YEAR_OF_1900S = 50

/** A case number's words, without "No.", "of" and leading zeros, and with two-digit years in full. */
function numberWords(caseNumber: string): string[] {
    const words = wordsOf(caseNumber).filter((word) => word !== 'no' && word !== 'of')
    const numbers = words.filter(isNumberWord).length
    return words.map((word, at) => {
        if (!isNumberWord(word)) return word
        if (word.length !== 2) return withoutZeros(word)
        const [before, after] = [words[at - 1], words[at + 1]]
        // A year closes the whole number, or one part of it, as in `IA 5/24 in OS 12/20`.
        const closes = after ? !!before && isNumberWord(before) && !isNumberWord(after) : numbers > 1
        if (closes) return `${Number(word) < FIRST_YEAR_OF_1900S ? 20 : 19}${word}`
        return withoutZeros(word)
    })
}

export function numberParts(caseNumber: string): { letters: string; numbers: string[] } {
    const parts = { letters: '', numbers: [] as string[] }
    for (const word of numberWords(caseNumber)) {
        if (isNumberWord(word)) parts.numbers.push(word)
        else parts.letters += word
    }
    return parts
}

/** Equal for `O.S. No. 0123 of 2024` and `OS 123/24`. */
export function numberKey(caseNumber: string): string {
    return labelKey(numberWords(caseNumber).join(' '))
}

type Numbers = Pick<Case, 'caseNumber' | 'otherNumbers'>

/** The other numbers that an edit writes: a case that gets a new number keeps its earlier one among them. */
export function otherNumbersAfter(matter: Numbers, edit: Partial<Numbers>): string[] | undefined {
    const [earlier, later] = [matter.caseNumber, edit.caseNumber ?? matter.caseNumber].map(numberKey)
    if (earlier === later) return edit.otherNumbers
    const others = (edit.otherNumbers ?? matter.otherNumbers).filter(
        (one) => ![earlier, later].includes(numberKey(one)),
    )
    return [...others, matter.caseNumber].slice(0, LIMITS.otherNumbers)
}
