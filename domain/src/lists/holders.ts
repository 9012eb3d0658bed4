import type { ListItem } from '../model'
import type { Reader } from '../operations/operation'
import { labelKey } from '../text/labelKey'
import { complexOf, itemOf } from './keeper'

interface Labelled {
    label: string
    complexId?: string | null
}

/** Says which item of a list already is the one with a label. Courts go by label and complex. */
export class Holders {
    private readonly rows: Pick<Reader, 'get'>
    /** By label, and then by complex. */
    private readonly held = new Map<string, Map<string | undefined, ListItem>>()

    /** `rows` finds the items' keepers and complexes. */
    constructor(rows: Pick<Reader, 'get'>, items: readonly ListItem[] = []) {
        this.rows = rows
        for (const item of items) this.add(item)
    }

    /** A merged item's label leads to its keeper, unless an unmerged item has it. */
    add(item: ListItem): void {
        if (item.undone) return
        const keeper = itemOf(this.rows, item.mergedIntoId) ?? item
        const key = labelKey(item.label)
        const places = this.held.get(key) ?? new Map<string | undefined, ListItem>()
        const kept = complexOf(this.rows, keeper)?.id
        for (const place of [kept, complexOf(this.rows, item)?.id ?? kept]) {
            if (keeper === item || !places.has(place)) places.set(place, keeper)
        }
        this.held.set(key, places)
    }

    /** A court without a complex is the existing one of its label, if there is exactly one. */
    of(wanted: Labelled): ListItem | undefined {
        const there = this.held
            .get(labelKey(wanted.label))
            ?.get(complexOf(this.rows, wanted)?.id ?? wanted.complexId ?? undefined)
        if (there || wanted.complexId) return there
        const [only, another] = this.everywhere(wanted.label)
        return another ? undefined : only
    }

    /** The court of this label that has no complex, which an import puts into its own. */
    unplaced(label: string): ListItem | undefined {
        return this.held.get(labelKey(label))?.get(undefined)
    }

    everywhere(label: string): ListItem[] {
        return [...new Set(this.held.get(labelKey(label))?.values())]
    }
}
