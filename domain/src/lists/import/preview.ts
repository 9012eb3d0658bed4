import { LIMITS } from '../../limits'
import type { ListDraft, ListItem } from '../../model'
import { judgeAddition } from '../addition'
import { choicesOf } from '../choices'
import { LabelIndex } from '../labelIndex'

export interface ImportPreview<Draft> {
    fresh: Draft[]
    /** The item may be archived. */
    existing: { draft: Draft; item: ListItem }[]
    similar: { draft: Draft; items: ListItem[] }[]
    /** How many more items the list can take. */
    room: number
}

const SLICE = 100

/**
 * Sorts drafts into new, already there and similar. It yields the share done, from 0 to 1, after each short slice,
 * so that the caller can paint or stop.
 */
export function* previewImport<Draft extends ListDraft>(
    drafts: readonly Draft[],
    items: readonly ListItem[],
): Generator<number, ImportPreview<Draft>> {
    const choices = choicesOf(items)
    const room = Math.max(0, LIMITS.listItems - choices.length)
    const preview: ImportPreview<Draft> = { fresh: [], existing: [], similar: [], room }
    const index = new LabelIndex()
    const total = choices.length + drafts.length
    let done = 0
    for (const choice of choices) {
        index.add(choice)
        if (++done % SLICE === 0) yield done / total
    }
    for (const draft of drafts) {
        const found = judgeAddition(draft.label, index)
        if ('item' in found) preview.existing.push({ draft, item: found.item })
        else if ('items' in found) preview.similar.push({ draft, items: found.items })
        else preview.fresh.push(draft)
        if (++done % SLICE === 0) yield done / total
    }
    return preview
}
