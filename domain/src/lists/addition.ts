import { LIMITS } from '../limits'
import type { ListItem } from '../model'
import { labelKey } from '../text/labelKey'
import { choicesOf } from './choices'
import { LabelIndex } from './labelIndex'

export type AdditionVerdict =
    | { verdict: 'blank' | 'tooLong' | 'new' }
    | { verdict: 'same' | 'archived'; item: ListItem }
    /** Closest first. They may be archived. */
    | { verdict: 'similar'; items: ListItem[] }

const MOST_OFFERED = 3

export function judgeAddition(label: string, index: LabelIndex, complexId?: string | null): AdditionVerdict {
    if (label.trim().length > LIMITS.label) return { verdict: 'tooLong' }
    if (!labelKey(label)) return { verdict: 'blank' }
    const item = index.holderOf(label, complexId)
    if (item) return { verdict: item.archived ? 'archived' : 'same', item }
    const items = index.alike(label, complexId).slice(0, MOST_OFFERED)
    return items.length > 0 ? { verdict: 'similar', items } : { verdict: 'new' }
}

/** Prepares to say what adding a label to this list would do; keep the result until the list changes. */
export function additionJudge(
    items: readonly ListItem[],
    complexes: readonly ListItem[] = [],
): (label: string, complexId?: string | null) => AdditionVerdict {
    const index = new LabelIndex(complexes)
    for (const choice of choicesOf(items)) index.add(choice)
    return (label, complexId) => judgeAddition(label, index, complexId)
}
