import type { ListItem } from '../model'
import type { Reader } from '../operations/operation'
import { labelKey } from '../text/labelKey'
import { type ListChoice, otherNames, ownNames } from './choices'
import { Holders } from './holders'
import { complexIdOf, readerOf } from './keeper'
import { MOST_SLIPS, type Outline, outlineOf, slipsBetween } from './likeness'
import { shelve } from './shelves'

/** Finds the item that has a label, and the items that a label may have been meant for. */
export class LabelIndex {
    private readonly complexes: Pick<Reader, 'get'>
    private readonly holders: Holders
    private readonly named = new Map<string, ListItem[]>()
    /** Shelved by numbers and length, so labels with different numbers are never compared. */
    private readonly outlines = new Map<string, { outline: Outline; item: ListItem }[]>()

    /** Courts need the firm's complexes, as those may have been merged. */
    constructor(complexes: readonly ListItem[] = []) {
        this.complexes = readerOf(complexes)
        this.holders = new Holders(this.complexes)
    }

    add(choice: ListChoice): void {
        const { item, merged } = choice
        for (const each of [item, ...merged]) this.holders.add(each, item)
        for (const name of [...ownNames(item), ...otherNames(choice)]) shelve(this.named, labelKey(name), item)
        const outline = outlineOf(item.label)
        shelve(this.outlines, `${outline.numbers}|${outline.letters.length}`, { outline, item })
    }

    /** The item that adding this label would give: the one that has it, or the keeper of a merged one that had it. */
    holderOf(label: string, complexId?: string | null): ListItem | undefined {
        return this.holders.of({ label, complexId })
    }

    /** Items that have this label as a code or alias, and then near misses, closest first. None is in another complex. */
    alike(label: string, complexId?: string | null): ListItem[] {
        const typed = outlineOf(label)
        const near: { item: ListItem; slips: number }[] = []
        for (let longer = -MOST_SLIPS; longer <= MOST_SLIPS; longer++) {
            const shelf = this.outlines.get(`${typed.numbers}|${typed.letters.length + longer}`) ?? []
            for (const { item, outline } of shelf) {
                const slips = slipsBetween(typed, outline, { places: item.kind === 'court' || item.kind === 'complex' })
                if (slips !== null) near.push({ item, slips })
            }
        }
        near.sort((a, b) => a.slips - b.slips || a.item.order - b.item.order)
        const found = [...new Set([...(this.named.get(labelKey(label)) ?? []), ...near.map(({ item }) => item)])]
        const here = complexIdOf(this.complexes, { complexId })
        return here ? found.filter((item) => (complexIdOf(this.complexes, item) ?? here) === here) : found
    }
}
