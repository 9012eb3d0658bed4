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

/** Prepares to list the other courts that go by the same name as one. They are read only once a court is asked about. */
function namesakes(courts: readonly ListItem[], nameOf: (court: ListItem) => string): (court: ListItem) => ListItem[] {
    let shelves: Map<string, ListItem[]> | undefined
    return (court) => {
        shelves ??= shelvedBy(courts, (each) => labelKey(nameOf(each)))
        return shelves.get(labelKey(nameOf(court)))?.filter((other) => other !== court) ?? []
    }
}

/** Prepares to name any item by its id, through merges. `items` must hold the firm's courts and complexes. */
export function shownNames(items: readonly ListItem[]): (id: string | null | undefined) => ShownName {
    const rows = readerOf(items)
    const courts = items.filter((item) => item.kind === 'court' && !item.mergedIntoId && !item.undone)
    const sameLabel = namesakes(courts, ({ label }) => label)
    const sameShort = namesakes(courts, shortened)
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
