import { namesOfTown } from '../lists/towns'
import { remembering } from '../remembering'
import { inFull, isFiller } from '../text/abbreviations'
import { isNumberWord, plainText, withoutZeros, wordsOf } from '../text/labelKey'
import { numberIn, type Term, termsOf } from '../text/terms'
import { numberParts } from './caseNumbers'
import { type CourtName, type Keys, nameKeys, wholeWords } from './keys'
import { soundsLike } from './sounds'

const SHORTEST_SEARCH = 2
/** Fewer digits are in too many phones and CNRs. */
const SHORTEST_ID = 5
const PHONE_DIGITS = 10
/** Words that people put in or leave out at will, so that a case need not have them. */
const PASSING = new Set(['v', 'vs', 'versus', 'adv', 'advocate', 'dr', 'mr', 'mrs', 'shri', 'sri', 'smt'])

/** A word of a query, or numbers that belong together, as in `20/2024`. */
export interface SoughtTerm {
    /** A case has the term if its key holds one of these. */
    parts: string[]
    /** The same for its notes. */
    wholes: string[]
    /** What its ids or its sounds would hold. Empty where those do not count. */
    id: string
    sounds: string[]
    namesCourt(court: Keys['court']): boolean
}

export interface Sought {
    terms: SoughtTerm[]
    /** With a closing `v`, which may be a court's number. */
    courtTerms: SoughtTerm[]
    /** The whole query as a part of one name, and of a CNR or a phone. Empty where it cannot be that. */
    phrase: string
    id: string
    /** The query as a case number. */
    numbers: string[]
    letters: string
}

function wordTerm(words: string[]): SoughtTerm {
    const word = words.join('')
    const number = words.length === 1 ? numberIn(termsOf(word)[0] as Term) : null
    const meant = inFull(word).filter((each) => each === word || !isFiller(each))
    const towns = namesOfTown(word)
    // `IV` is a court's number, and no part of "Civil" or "XIV". Any court may be called "court".
    const isIn = (name: CourtName): boolean =>
        word === 'court' ||
        towns.some((town) => name.words.includes(town)) ||
        (number ? name.numbers.includes(number) : name.key.includes(word)) ||
        meant.every((start) => name.words.some((each) => each.startsWith(start)))
    return {
        parts: [word],
        wholes: [wholeWords(words.join('.'))],
        id: '',
        sounds: soundsLike(word),
        namesCourt: remembering((court) => court.some(isIn)),
    }
}

function numberTerm(digits: string): SoughtTerm {
    const number = withoutZeros(digits)
    return {
        parts: [number],
        wholes: [` ${number} `],
        id: number.length >= SHORTEST_ID ? number.slice(-PHONE_DIGITS) : '',
        sounds: [],
        namesCourt: remembering((court) => court.some(({ numbers }) => numbers.includes(number))),
    }
}

/** Each number is whole but the last, which may be half typed, or a year without its century. */
function serialTerm(numbers: string[]): SoughtTerm {
    const last = numbers.at(-1) as string
    const first = numbers.slice(0, -1).map(withoutZeros).join(' ')
    const years = last.length <= 2 ? [`20${last}`, `19${last}`] : []
    const parts = [withoutZeros(last), ...years].map((ending) => ` ${first} ${ending}`)
    return { parts, wholes: parts.map((part) => `${part} `), id: '', sounds: [], namesCourt: () => false }
}

function termOf(words: string[]): SoughtTerm {
    const [first = ''] = words
    if (!isNumberWord(first)) return wordTerm(words)
    return words.length > 1 ? serialTerm(words) : numberTerm(first)
}

/** Letters that only punctuation parts are one run, as in `W.P.(C)`, and so are such numbers. */
function runsIn(query: string): string[][] {
    const numbered = /\d/.test(query)
    const pieces = query
        .replace(/(\d) ?(?:of|[/–-]) ?(?=\d)/g, '$1/')
        .replace(/(\d)(?:st|nd|rd|th)\b|([\divxl]) th\b/g, '$1$2')
        .replace(/(^| )(adv|dr|mrs?|sh?ri|smt|vs?)\.(?=\p{L}{3})/gu, '$1$2 ')
        .replace(/[–-](?:v\/?s|versus)\.?[–-]/g, ' vs ')
        .replace(/\bm\/s\b(?=.*\p{L})/gu, '')
    return pieces.split(/[ ,;&]+/).flatMap((piece) => {
        const runs: string[][] = []
        for (const word of wordsOf(piece).filter((each) => !numbered || each !== 'no')) {
            const run = runs.at(-1)
            if (run && isNumberWord(run[0] as string) === isNumberWord(word)) run.push(word)
            else runs.push([word])
        }
        return runs
    })
}

function idIn(query: string): string {
    const id = wordsOf(query).join('')
    if (id.length < SHORTEST_ID || !/\d/.test(id) || query.includes('/')) return ''
    if (/\D/.test(id)) return id.toUpperCase()
    // `12 2024` is a case number, though a CNR may end so.
    const phone = withoutZeros(id).slice(-PHONE_DIGITS)
    return /^[1-9]\d{0,3}\D+(19|20)\d\d$/.test(query) || phone.length < SHORTEST_ID ? '' : phone
}

export function isSearch(query: string): boolean {
    return query.trim().length >= SHORTEST_SEARCH
}

export function soughtIn(typed: string): Sought {
    const query = plainText(typed).replace(/\s+/g, ' ').trim()
    const runs = runsIn(query)
    const needed = runs.filter((run, at) => {
        const word = run.join('')
        // A query cannot start with "versus", so there `V` is an initial or a court's number.
        return (word === 'v' && at === 0) || !(PASSING.has(word) || isFiller(word))
    })
    const kept = needed.length > 0 ? needed : runs
    // The longest rules most cases out.
    const terms = [...kept].sort((a, b) => b.join('').length - a.join('').length).map(termOf)
    return {
        terms,
        courtTerms: runs.at(-1)?.join('') === 'v' ? [...terms, termOf(['v'])] : terms,
        phrase: kept.length > 1 ? nameKeys(kept.flat().join(' ')).key : '',
        id: idIn(query),
        ...numberParts(query),
    }
}
