/** Shorter words sound like too many others. */
const LATIN_NAME = /^[a-z]{3,}$/

const CONTRACTIONS = new Map([
    ['md', 'mohammed'],
    ['mohd', 'mohammed'],
    ['kr', 'kumar'],
    ['pd', 'prasad'],
    ['sk', 'sheikh'],
])

/** The ways in which one Indian name is put into Latin letters, applied in turn. */
const RESPELLINGS: readonly [RegExp, string][] = [
    [/x/g, 'ks'],
    [/ph/g, 'f'],
    [/q|ck|c(?![hc])/g, 'k'],
    [/z/g, 'j'],
    [/([^aeiou])h+/g, '$1'],
    [/ee/g, 'i'],
    [/oo|[ao]u|ow(?![aeiou])|o/g, 'u'],
    [/w/g, 'v'],
    [/y/g, 'i'],
    [/ur+i$/, 'ari'],
    [/[ae]i|e/g, 'a'],
    [/(.)\1+/g, '$1'],
    // A short a inside a word is written or left out at will: Agarwal, Agrawal.
    [/\Ba\B/g, ''],
]

/** Equal for Lakshmi and Laxmi, or Seetha and Sita. Empty for a number or another script. Takes a word of `wordsOf`. */
export function soundOf(word: string): string {
    const name = CONTRACTIONS.get(word) ?? word
    return LATIN_NAME.test(name) ? RESPELLINGS.reduce((sound, [from, to]) => sound.replace(from, to), name) : ''
}

/** The sounds by which a typed word is sought. Its own is stored, so the openings of Iyer and Aiyar are joined here. */
export function soundsLike(word: string): string[] {
    const spellings = ['iy', 'aiy'].map((opening) => word.replace(/^(a?iy+|ayy)(?=[ae])/, opening))
    return [...new Set([word, ...spellings].map(soundOf))].filter(Boolean)
}
