const NON_ASCII = /[\u0080-\uffff]/
const ASCII_WORD = /[a-z]+|\d+/g
const WORD = /\p{L}[\p{L}\p{M}]*|\d+/gu
const INVISIBLE = /\p{Default_Ignorable_Code_Point}/gu
const LATIN_ACCENTS = /([a-z])[\u0300-\u036f]+/g
const DIGIT = /\p{Nd}/u
const DIGITS = /\p{Nd}/gu

/** Letters that neither lower-casing nor Unicode decomposition brings to their plain form. */
const PLAIN: Record<string, string> = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', đ: 'd', ł: 'l', ı: 'i', ς: 'σ' }
const NOT_PLAIN = new RegExp(`[${Object.keys(PLAIN).join('')}]`, 'g')

// Unicode keeps each script's digits together, from zero to nine.
function digitValue(digit: string): string {
    const point = digit.codePointAt(0) ?? 0
    let zero = point
    while (DIGIT.test(String.fromCodePoint(zero - 1))) zero--
    return String((point - zero) % 10)
}

/** Lower case, without Latin accents or invisible characters, and with ASCII digits. Punctuation stays. */
export function plainText(text: string): string {
    if (!NON_ASCII.test(text)) return text.toLowerCase()
    return text
        .replace(INVISIBLE, '')
        .normalize('NFKD')
        .toLowerCase()
        .replace(LATIN_ACCENTS, '$1')
        .replace(NOT_PLAIN, (letter) => PLAIN[letter] ?? letter)
        .replace(DIGITS, (digit) => (digit <= '9' ? digit : digitValue(digit)))
}

/** The runs of letters and of digits, in plain form: `O.S.12/2024` gives o, s, 12 and 2024. */
export function wordsOf(text: string): string[] {
    const plain = plainText(text)
    return plain.match(NON_ASCII.test(plain) ? WORD : ASCII_WORD) ?? []
}

/** For a word from `wordsOf`. */
export function isNumberWord(word: string): boolean {
    return word.charCodeAt(0) <= 57
}

/** For a number word: `007` gives 7, and `0` stays. */
export function withoutZeros(word: string): string {
    return word.startsWith('0') ? word.replace(/^0+(?=\d)/, '') : word
}

/** Equal for two spellings of the same label, and empty for text with no letter or digit. */
export function labelKey(text: string): string {
    let key = ''
    let afterNumber = false
    for (const word of wordsOf(text)) {
        const number = isNumberWord(word)
        key += number && afterNumber ? ` ${word}` : word
        afterNumber = number
    }
    return key
}
