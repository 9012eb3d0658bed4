import { LIMITS } from '../../limits'
import type { ListDraft, ListItem } from '../../model'
import { labelKey } from '../../text/labelKey'
import { judgeAddition } from '../addition'
import { blanksFilled, type Detail, differingDetails } from '../blanks'
import { choicesOf } from '../choices'
import { Holders } from '../holders'
import { readerOf } from '../keeper'
import { LabelIndex } from '../labelIndex'

/** A court may name its complex, which the firm need not have yet. */
export type PlacedDraft = ListDraft & { complex?: string }

export interface Existing<Draft> {
    draft: Draft
    /** It may be archived. */
    item: ListItem
    /** What the item lacks and the draft has. */
    fills: Omit<PlacedDraft, 'label'>
    /** What the two give differently. The item's stands. */
    differs: Detail[]
}

export interface ImportPreview<Draft> {
    fresh: Draft[]
    existing: Existing<Draft>[]
    similar: { draft: Draft; items: ListItem[] }[]
    /** How many more items the list can take. */
    room: number
}

const SLICE = 100

/** What tells one line from another. */
export function draftKey({ label, complex = '' }: PlacedDraft): string {
    return `${labelKey(complex)}/${labelKey(label)}`
}

function compared<Draft extends PlacedDraft>(draft: Draft, item: ListItem): Existing<Draft> {
    const fills = {
        ...blanksFilled(item, [draft]),
        ...(item.aliases.length === 0 && draft.aliases?.length ? { aliases: draft.aliases } : {}),
        ...(!item.complexId && draft.complex ? { complex: draft.complex } : {}),
    }
    return { draft, item, fills, differs: differingDetails(item, draft) }
}

/**
 * Sorts drafts into new, already there and similar. It yields the share done, from 0 to 1, after each short slice,
 * so that the caller can paint or stop.
 */
export function* previewImport<Draft extends PlacedDraft>(
    drafts: readonly Draft[],
    items: readonly ListItem[],
    complexes: readonly ListItem[] = [],
): Generator<number, ImportPreview<Draft>> {
    const choices = choicesOf(items)
    const room = Math.max(0, LIMITS.listItems - choices.length)
    const preview: ImportPreview<Draft> = { fresh: [], existing: [], similar: [], room }
    const index = new LabelIndex(complexes)
    const places = new Holders(readerOf(complexes), complexes)
    const taken = new Set<ListItem>()
    const total = choices.length + drafts.length
    let done = 0
    for (const choice of choices) {
        index.add(choice)
        if (++done % SLICE === 0) yield done / total
    }
    for (const draft of drafts) {
        // A complex that is still to be added goes by its label, which no court has for an id.
        const complexId = draft.complex && (places.of({ label: draft.complex })?.id ?? draft.complex)
        const found = judgeAddition(draft.label, index, complexId)
        // A court of this label that has no complex is put into the first that a line gives it.
        const unplaced = [index.holderOf(draft.label)].find((court) => court && !court.complexId && !taken.has(court))
        const item = 'item' in found ? found.item : unplaced
        const alike =
            'items' in found ? found.items.filter((other) => !complexId || other.complexId || !taken.has(other)) : []
        if (item) {
            taken.add(item)
            preview.existing.push(compared(draft, item))
        } else if (alike.length > 0) preview.similar.push({ draft, items: alike })
        else preview.fresh.push(draft)
        if (++done % SLICE === 0) yield done / total
    }
    return preview
}
