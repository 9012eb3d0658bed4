import { isNumberWord, labelKey, wordsOf } from '../text/labelKey'

/** A two-digit year below this is in the 2000s. */
const FIRST_YEAR_OF_1900S = 50

/** A case number's words, without "No.", "of" and leading zeros, and with a closing two-digit year in full. */
export function numberWords(caseNumber: string): string[] {
    const words = wordsOf(caseNumber).filter((word) => word !== 'no' && word !== 'of')
    const numbers = words.filter(isNumberWord).length
    return words.map((word, at) => {
        if (!isNumberWord(word)) return word
        const isYear = numbers > 1 && at === words.length - 1 && word.length === 2
        if (isYear) return `${Number(word) < FIRST_YEAR_OF_1900S ? 20 : 19}${word}`
        return word.startsWith('0') ? word.replace(/^0+(?=\d)/, '') : word
    })
}

/** Equal for `O.S. No. 0123 of 2024` and `OS 123/24`. */
export function numberKey(caseNumber: string): string {
    return labelKey(numberWords(caseNumber).join(' '))
}
