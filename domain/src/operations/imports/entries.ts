import { LIMITS } from '../../limits'
import type { Case, Client, Fields, ListItem } from '../../model'
import { labelKey } from '../../text/labelKey'
import type { FileDates } from './judgeDates'

type FromFile = Omit<Fields<'cases'>, 'status' | 'visibility' | 'deletedAt' | 'undoneAt'>

export type FileFields = Partial<FromFile>

interface Entry extends FileDates {
    id: string
    /** For the one hearing that no outcome makes. */
    hearingId: string
    /** Of the next hearing. */
    purposeId?: string
}

export interface NewCase extends Entry {
    fields: FileFields & Pick<Case, 'caseNumber' | 'title' | 'courtId' | 'visibility'>
}

export interface KnownCase extends Entry {
    /** These fill blanks only. */
    fields: FileFields
    /** The court that the case moves to. */
    courtId?: string
    /** Whose date stands, where they differ. Without it the file's is kept as a clash. */
    choice?: 'file' | 'diary'
}

/** An item to add. One that exists is restored, and gains the aliases. */
export type NewLabel = Pick<ListItem, 'id' | 'kind' | 'label'> &
    Partial<Pick<ListItem, 'aliases' | 'complexId' | 'mergedIntoId'>>

/** A client to add. One that exists gains the phone and address that it lacks. */
export type NewClient = Pick<Client, 'id' | 'name'> & Partial<Pick<Client, 'phone' | 'email'>>

export interface Entries {
    labels: NewLabel[]
    clients: NewClient[]
    added: NewCase[]
    known: KnownCase[]
}

function isBlank(matter: Case, name: keyof FromFile): boolean {
    // The CNR stands in for a missing number, and either for a missing title.
    if (name === 'caseNumber') return matter.caseNumber === matter.cnr
    if (name === 'title') return matter.title === matter.caseNumber || matter.title === matter.cnr
    return !matter[name]
}

/** Those of a file's fields that the case lacks. Numbers that it does not have are added to its others. */
export function blanksFilled(matter: Case, { otherNumbers = [], ...given }: FileFields): FileFields {
    const names = (Object.keys(given) as (keyof typeof given)[]).filter(
        (name) => given[name] && given[name] !== matter[name] && isBlank(matter, name),
    )
    const filled: FileFields = Object.fromEntries(names.map((name) => [name, given[name]]))
    const had = new Set(matter.otherNumbers.map(labelKey))
    const all = [...matter.otherNumbers, ...otherNumbers.filter((number) => !had.has(labelKey(number)))]
    const numbers = all.slice(0, LIMITS.otherNumbers)
    return numbers.length > matter.otherNumbers.length ? { ...filled, otherNumbers: numbers } : filled
}
