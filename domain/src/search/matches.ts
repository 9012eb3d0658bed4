import { clientOf } from '../caseRules'
import { complexOf, itemOf } from '../lists/keeper'
import type { Case } from '../model'
import { RANK, rankOf, rankOfTerm } from './caseSearch'
import { courtName, digitsOf, type Keys, keyOfNumber, type Links, nameKeys, searchPreparer, wholeWords } from './keys'
import type { Sought, SoughtTerm } from './query'

/** Of two fields that match alike, the earlier is named. */
export const SEARCHED_FIELDS = [
    'caseNumber',
    'title',
    'client',
    'opposingParty',
    'opposingLawyerName',
    'otherNumbers',
    'cnr',
    'clientPhone',
    'opposingLawyerPhone',
    'court',
    'complex',
    'notes',
] as const

const NO_KEYS: Keys = { key: '', ids: '', notes: '', sounds: [], court: [] }
const WORDS_BEFORE = 3
const WORDS_QUOTED = 14

export interface Match {
    field: (typeof SEARCHED_FIELDS)[number]
    /** The field's text, or of the notes the words around the match. */
    text: string
    /** It matches only as a similar spelling. */
    similar: boolean
}

type Field = Omit<Match, 'similar'> & { keys: Keys }

function fieldsOf(matter: Case, links: Links): Field[] {
    const client = clientOf(links, matter)
    const court = itemOf(links, matter.courtId)
    const number = (text: string): Partial<Keys> => ({ key: keyOfNumber(text) })
    const id = (text: string): Partial<Keys> => ({ ids: text })
    const place = (text: string): Partial<Keys> => ({ court: [courtName(text)] })
    const sources: Record<Match['field'], [string | string[] | null | undefined, (text: string) => Partial<Keys>]> = {
        caseNumber: [matter.caseNumber, number],
        title: [matter.title, nameKeys],
        court: [court && [court.label, court.code ?? '', ...court.aliases], place],
        complex: [complexOf(links, court)?.label, place],
        client: [client?.name, nameKeys],
        opposingParty: [matter.opposingParty, nameKeys],
        opposingLawyerName: [matter.opposingLawyerName, nameKeys],
        otherNumbers: [matter.otherNumbers, number],
        cnr: [matter.cnr, id],
        clientPhone: [client?.phone, id],
        opposingLawyerPhone: [matter.opposingLawyerPhone, (text) => id(digitsOf(text))],
        notes: [matter.notes, (text) => ({ notes: wholeWords(text) })],
    }
    return SEARCHED_FIELDS.flatMap((field) => {
        const [texts, keysOf] = sources[field]
        return [texts || []].flat().map((text) => ({ field, text, keys: { ...NO_KEYS, ...keysOf(text) } }))
    })
}

function quote(notes: string, terms: readonly SoughtTerm[]): string {
    const words = notes.split(/\s+/)
    const starts = terms.map(({ wholes }) => ` ${wholes[0]?.split(' ')[1]} `)
    const found = words.findIndex((word) => starts.some((start) => wholeWords(word).includes(start)))
    const from = Math.max(0, found - WORDS_BEFORE)
    const to = from + WORDS_QUOTED
    return `${from > 0 ? '…' : ''}${words.slice(from, to).join(' ')}${to < words.length ? '…' : ''}`
}

/** Why a search found this case: the fewest fields that hold all its terms. */
export function matchesIn(matter: Case, links: Links, sought: Sought): Match[] {
    const { id, phrase } = sought
    const fields = fieldsOf(matter, links)
    const whole = fields.find(({ keys }) => (id && keys.ids.includes(id)) || (phrase && keys.key.includes(phrase)))
    if (whole) return [{ field: whole.field, text: whole.text, similar: false }]
    const loosest = Math.min(RANK.similar, Math.max(RANK.anywhere, rankOf(searchPreparer(links)(matter), sought)))
    const matches: Match[] = []
    for (let left = sought.terms; left.length > 0; ) {
        const { field, text, keys, terms } = fields
            .map((one) => ({ ...one, terms: left.filter((term) => rankOfTerm(term, one.keys) <= loosest) }))
            .reduce((best, one) => (one.terms.length > best.terms.length ? one : best))
        if (terms.length === 0) return []
        const similar = terms.some((term) => rankOfTerm(term, keys) === RANK.similar)
        matches.push({ field, text: field === 'notes' ? quote(text, terms) : text, similar })
        left = left.filter((term) => !terms.includes(term))
    }
    return matches.sort((a, b) => SEARCHED_FIELDS.indexOf(a.field) - SEARCHED_FIELDS.indexOf(b.field))
}
