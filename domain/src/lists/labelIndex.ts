import type { ListItem } from '../model'
import { labelKey } from '../text/labelKey'
import { type ListChoice, otherNames, ownNames } from './choices'
import { MOST_SLIPS, type Outline, outlineOf, slipsBetween } from './likeness'

function file<T>(shelves: Map<string, T[]>, key: string, value: T): void {
    const shelf = shelves.get(key)
    if (shelf) shelf.push(value)
    else shelves.set(key, [value])
}

/** Finds the item that has a label, and the items that a label may have been meant for. */
export class LabelIndex {
    private readonly holders = new Map<string, ListItem>()
    private readonly named = new Map<string, ListItem[]>()
    /** Shelved by numbers and length, so labels with different numbers are never compared. */
    private readonly outlines = new Map<string, { outline: Outline; item: ListItem }[]>()

    add(choice: ListChoice): void {
        const { item, merged } = choice
        this.holders.set(labelKey(item.label), item)
        for (const key of merged.map((old) => labelKey(old.label))) {
            if (!this.holders.has(key)) this.holders.set(key, item)
        }
        for (const name of [...ownNames(item), ...otherNames(choice)]) file(this.named, labelKey(name), item)
        const outline = outlineOf(item.label)
        file(this.outlines, `${outline.numbers}|${outline.letters.length}`, { outline, item })
    }

    /** The item with the same label, or the keeper of a merged item that had it. */
    holderOf(label: string): ListItem | undefined {
        return this.holders.get(labelKey(label))
    }

    /** Items that have this label as a code or alias, and then near misses, closest first. */
    alike(label: string): ListItem[] {
        const typed = outlineOf(label)
        const near: { item: ListItem; slips: number }[] = []
        for (let longer = -MOST_SLIPS; longer <= MOST_SLIPS; longer++) {
            const shelf = this.outlines.get(`${typed.numbers}|${typed.letters.length + longer}`) ?? []
            for (const other of shelf) {
                const slips = slipsBetween(typed, other.outline)
                if (slips !== null) near.push({ item: other.item, slips })
            }
        }
        near.sort((a, b) => a.slips - b.slips || a.item.order - b.item.order)
        return [...new Set([...(this.named.get(labelKey(label)) ?? []), ...near.map(({ item }) => item)])]
    }
}
