import type { ListItem } from '../model'
import type { Reader } from '../operations/operation'
import { labelKey } from '../text/labelKey'
import { complexIdOf, itemOf } from './keeper'

/** Says which item of a list already is the one with a label. Courts go by label and complex. */
export class Holders {
    private readonly rows: Pick<Reader, 'get'>
    /** By label, and then by complex. */
    private readonly held = new Map<string, Map<string | null, ListItem>>()

    /** `rows` finds the items' keepers and complexes. */
    constructor(rows: Pick<Reader, 'get'>, items: readonly ListItem[] = []) {
        this.rows = rows
        for (const item of items) this.add(item, itemOf(rows, item.mergedIntoId))
    }

    /** A merged item's label leads to its keeper, unless an unmerged item has it. */
    add(item: ListItem, keeper: ListItem = item): void {
        if (item.undone || keeper.undone) return
        const key = labelKey(item.label)
        const places = this.held.get(key) ?? new Map<string | null, ListItem>()
        const kept = complexIdOf(this.rows, keeper)
        for (const place of [kept, complexIdOf(this.rows, item) ?? kept]) {
            if (keeper === item || !places.has(place)) places.set(place, keeper)
        }
        this.held.set(key, places)
    }

    /** A court without a complex is the existing one of its label, if there is exactly one. */
    of(wanted: { label: string; complexId?: string | null }): ListItem | undefined {
        const places = this.held.get(labelKey(wanted.label))
        const there = places?.get(complexIdOf(this.rows, wanted))
        if (there || wanted.complexId) return there
        const [only, another] = new Set(places?.values())
        return another ? undefined : only
    }

    /** The court of this label that has no complex, which an import puts into its own. */
    unplaced(label: string): ListItem | undefined {
        return this.held.get(labelKey(label))?.get(null)
    }
}
