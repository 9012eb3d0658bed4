import type { ListItem } from '../model'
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

function shortened({ kind, code, label }: ListItem): string {
    if (code || label.length <= NARROW) return code ?? label
    const { name, town } = splitTown(label)
    if (!town || kind !== 'court') return cutKeepingNumbers(label, NARROW)
    return `${cutKeepingNumbers(name, Math.max(NARROW - town.length, NARROWEST))}, ${town}`.replace('…,', '…')
}

/** Prepares to list the other courts that go by the same name as one. */
function namesakes(courts: readonly ListItem[], nameOf: (court: ListItem) => string): (court: ListItem) => ListItem[] {
    const shelves = shelvedBy(courts, (court) => labelKey(nameOf(court)))
    return (court) => shelves.get(labelKey(nameOf(court)))?.filter((other) => other !== court) ?? []
}

/** Prepares to name any item by its id, through merges. `items` must hold the firm's courts and complexes. */
export function shownNames(items: readonly ListItem[]): (id: string | null | undefined) => ShownName {
    const rows = readerOf(items)
    const courts = items.filter((item) => item.kind === 'court' && !item.mergedIntoId && !item.undone)
    const sameLabel = namesakes(courts, ({ label }) => label)
    const sameShort = namesakes(courts, shortened)
    const names = new Map<ListItem, ShownName>()

    function nameOf(item: ListItem): ShownName {
        if (item.kind !== 'court') return { full: item.label, short: shortened(item) }
        const complex = complexOf(rows, item)
        const full = complex && sameLabel(item).length > 0 ? `${item.label} (${complex.label})` : item.label
        const elsewhere = sameShort(item).map((other) => complexOf(rows, other))
        if (elsewhere.includes(complex)) return { full, short: full }
        if (!complex || elsewhere.length === 0) return { full, short: shortened(item) }
        const oneTown = elsewhere.some((other) => other && labelKey(placeOf(other)) === labelKey(placeOf(complex)))
        return { full, short: `${shortened(item)} (${oneTown ? complex.label : placeOf(complex)})` }
    }

    return (id) => {
        const item = itemOf(rows, id)
        if (!item) return UNKNOWN
        const name = names.get(item) ?? nameOf(item)
        names.set(item, name)
        return name
    }
}
