import type { ListDraft, ListItem } from '@advocate-diary/domain/model'
import { uniqueKey } from '@advocate-diary/domain/operations/lists/checks'
import type { DiaryRows } from '@/src/data/rows/tables'
import { itemsOf } from '../listItems'

export type ItemTexts = Record<keyof ListDraft | 'complexId', string>

export function textsOf({ label, code, note, group, aliases, complexId }: ListItem): ItemTexts {
    return {
        label,
        code: code ?? '',
        note: note ?? '',
        group: group ?? '',
        aliases: aliases.join('\n'),
        complexId: complexId ?? '',
    }
}

/** Only what the user changed, so that a colleague's edit to another field stands. */
export function changesOf(initial: ItemTexts, typed: ItemTexts): Partial<ListDraft & { complexId: string }> {
    const changed = Object.entries(typed).filter(([field, text]) => text !== initial[field as keyof ItemTexts])
    const { aliases, ...plain }: Partial<ItemTexts> = Object.fromEntries(changed)
    if (aliases === undefined) return plain
    const lines = aliases.split('\n').map((line) => line.trim())
    return { ...plain, aliases: [...new Set(lines.filter(Boolean))] }
}

/** The other unmerged item of the list that has this one's label, and for a court its complex. */
export function holderOf(rows: DiaryRows, item: ListItem): ListItem | undefined {
    const key = uniqueKey(rows, item)
    return itemsOf(rows, item.kind).find((other) => other.id !== item.id && uniqueKey(rows, other) === key)
}

/** The groups worth offering: the list's own, and for stages and purposes those of case types, which rank them. */
export function groupsFor(rows: DiaryRows, item: ListItem): string[] {
    const types = item.kind === 'stage' || item.kind === 'purpose' ? itemsOf(rows, 'caseType') : []
    return [...new Set([...itemsOf(rows, item.kind), ...types].flatMap(({ group }) => group ?? []))]
}

/** What the rows under an item's form are given. Each ends by closing the form, so it asks `mayLeave` first. */
export type ItemPartProps = { item: ListItem; mayLeave: () => Promise<boolean>; onDone: () => void }
