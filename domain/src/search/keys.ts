import { clientOf } from '../caseRules'
import { complexOf, itemOf } from '../lists/keeper'
import type { Case } from '../model'
import type { Reader } from '../operations/operation'
import { remembering } from '../remembering'
import { spelledOut } from '../text/abbreviations'
import { isNumberWord, labelKey, plainText, withoutZeros, wordsOf } from '../text/labelKey'
import { numberParts } from './caseNumbers'
import { soundOf } from './sounds'

const FILLER = /no|of/i
const INITIAL = /\b([a-z])\.(?=[a-z]\b)/gi

/** One name of a court. */
export interface CourtName {
    key: string
    /** With abbreviations spelled out, and without its numbers. */
    words: string[]
    numbers: string[]
}

/** Text as a search scans it. */
export interface Keys {
    /** Numbers and names, in which parts of words count. A bar ends a field, and a space starts a number. */
    key: string
    /** The CNR and phones, unspaced. */
    ids: string
    /** Whole words, with a space on each side. */
    notes: string
    /** Those of the names' words. */
    sounds: string[]
    court: readonly CourtName[]
}

export interface Searchable extends Keys {
    matter: Case
    /** The numbers in its case number, and its letters. */
    numbers: string[]
    letters: string
}

export type Links = Pick<Reader, 'get'>

export function nameKeys(name: string | null | undefined, sound = soundOf): Pick<Keys, 'key' | 'sounds'> {
    let key = ''
    const sounds: string[] = []
    for (const word of wordsOf(name ?? '')) {
        key += isNumberWord(word) ? ` ${withoutZeros(word)}` : word
        if (word.length > 1) sounds.push(sound(word))
    }
    return { key, sounds }
}

export function keyOfNumber(number: string, { letters, numbers } = numberParts(number)): string {
    // So that `O.S. No` finds its case before a digit has been typed.
    const spelled = FILLER.test(number) ? `|${labelKey(number)}` : ''
    return `${letters} ${numbers.join(' ')}${spelled}`
}

/** An opposing lawyer's phone may be stored as it was typed. A client's and a CNR are always unspaced. */
export function digitsOf(phone: string | null): string {
    return phone ? plainText(phone).replace(/\D/g, '') : ''
}

/** `F.I.R. 0212` and `FIR 212` give the same. */
export function wholeWords(text: string): string {
    return text && ` ${wordsOf(text.replace(INITIAL, '$1')).map(withoutZeros).join(' ')} `
}

export function courtName(name: string): CourtName {
    const terms = spelledOut(name)
    const words = terms.flatMap(({ word, number }) => (number ? [] : word))
    return { key: labelKey(name), words, numbers: terms.flatMap(({ number }) => number ?? []) }
}

/** A court goes by its label, its code, its other names and its complex. */
export function courtNames(links: Links, courtId: string): CourtName[] {
    const court = itemOf(links, courtId)
    const names = [court?.label, court?.code, ...(court?.aliases ?? []), complexOf(links, court)?.label]
    return names.flatMap((name) => (name ? courtName(name) : []))
}

/** Prepares cases for searching. */
export function searchPreparer(links: Links): (matter: Case) => Searchable {
    const sound = remembering(soundOf)
    const keysOf = remembering((name: string | null | undefined) => nameKeys(name, sound))
    const courtOf = remembering((id: string) => courtNames(links, id))
    return (matter) => {
        const card = clientOf(links, matter)
        const parts = numberParts(matter.caseNumber)
        const title = nameKeys(matter.title, sound)
        const party = keysOf(matter.opposingParty)
        const client = keysOf(card?.name)
        const lawyer = keysOf(matter.opposingLawyerName)
        const fields = [title.key, party.key, client.key, lawyer.key, keyOfNumber(matter.caseNumber, parts)]
        for (const number of matter.otherNumbers) fields.push(keyOfNumber(number))
        return {
            matter,
            numbers: parts.numbers,
            letters: parts.letters,
            // Joining gives one flat string, which is far quicker to scan than a chain of pieces.
            key: fields.join('|'),
            ids: `${matter.cnr ?? ''}|${card?.phone ?? ''}|${digitsOf(matter.opposingLawyerPhone)}`,
            notes: wholeWords(matter.notes),
            sounds: title.sounds.concat(party.sounds, client.sounds, lawyer.sounds),
            court: courtOf(matter.courtId),
        }
    }
}
