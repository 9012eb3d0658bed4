import type { ListItem } from '../model'
import { remembering } from '../remembering'
import { cutKeepingNumbers } from '../text/cut'
import { labelKey } from '../text/labelKey'
import { complexOf, itemOf, readerOf } from './keeper'
import { shelvedBy } from './shelves'
import { placeOf, splitTown } from './towns'

export interface ShownName {
    /** The label, with the complex where another court has that label too. */
    full: string
    /** For narrow rows: the code, or else the label cut around its numbers and town. It is told apart in the same way. */
    short: string
}

const NARROW = 30
const NARROWEST = 20
const UNKNOWN: ShownName = { full: '', short: '' }

type Naming = (item: ListItem) => string

function shortened({ kind, code, label }: ListItem): string {
    if (code || label.length <= NARROW) return code ?? label
    const { name, town } = splitTown(label)
    if (!town || kind !== 'court') return cutKeepingNumbers(label, NARROW)
    return `${cutKeepingNumbers(name, Math.max(NARROW - town.length, NARROWEST))}, ${town}`.replace('…,', '…')
}

/** Prepares to list the other courts that go by the same name as one. It names only those that `startOf` leaves in doubt. */
function namesakes(courts: readonly ListItem[], nameOf: Naming, startOf = nameOf): (court: ListItem) => ListItem[] {
    const keyOf = remembering((court: ListItem) => labelKey(nameOf(court)))
    let byStart: Map<string, ListItem[]> | undefined
    const startingWith = remembering((start: string) => shelvedBy(byStart?.get(start) ?? [], keyOf))
    return (court) => {
        byStart ??= shelvedBy(courts, (each) => labelKey(startOf(each)))
        const key = keyOf(court)
        const starts = Array.from({ length: key.length + 1 }, (_, length) => key.slice(0, length))
        return starts
            .flatMap((start) => (byStart?.has(start) && startingWith(start).get(key)) || [])
            .filter((other) => other !== court)
    }
}

/** Prepares to name any item by its id, through merges. `items` must hold the firm's courts and complexes. */
export function shownNames(items: readonly ListItem[]): (id: string | null | undefined) => ShownName {
    const rows = readerOf(items)
    const courts = items.filter((item) => item.kind === 'court' && !item.mergedIntoId && !item.undone)
    const sameLabel = namesakes(courts, ({ label }) => label)
    const sameShort = namesakes(courts, shortened, ({ code, label }) => code ?? label.split(/[\s,(]/, 1).join())
    const names = new Map<ListItem, ShownName>()

    function fullName(item: ListItem): string {
        const complex = complexOf(rows, item)
        return complex && sameLabel(item).length > 0 ? `${item.label} (${complex.label})` : item.label
    }

    function shortName(item: ListItem): string {
        const complex = complexOf(rows, item)
        const elsewhere = item.kind === 'court' ? sameShort(item).map((other) => complexOf(rows, other)) : []
        if (elsewhere.includes(complex)) return fullName(item)
        if (!complex || elsewhere.length === 0) return shortened(item)
        const oneTown = elsewhere.some((other) => other && labelKey(placeOf(other)) === labelKey(placeOf(complex)))
        return `${shortened(item)} (${oneTown ? complex.label : placeOf(complex)})`
    }

    function nameOf(item: ListItem): ShownName {
        let short: string | undefined
        return {
            full: fullName(item),
            // It takes cutting every court's label, which a picker has no use for.
            get short(): string {
                short ??= shortName(item)
                return short
            },
        }
    }

    return (id) => {
        const item = itemOf(rows, id)
        if (!item) return UNKNOWN
        const name = names.get(item) ?? nameOf(item)
        names.set(item, name)
        return name
    }
}
