import { Holders } from '@advocate-diary/domain/lists/holders'
import type { Existing, PlacedDraft } from '@advocate-diary/domain/lists/import/preview'
import type { ListKind } from '@advocate-diary/domain/model'
import { addListItems } from '@advocate-diary/domain/operations/lists/addListItems'
import { archiveListItems } from '@advocate-diary/domain/operations/lists/archiveListItems'
import { updateListItems } from '@advocate-diary/domain/operations/lists/updateListItems'
import { labelKey } from '@advocate-diary/domain/text/labelKey'
import type { Diary, Saved } from '@/src/data/diary'

export type Filling = Pick<Existing<PlacedDraft>, 'item' | 'fills'>

function holdersOf({ rows }: Diary, kind: ListKind): Holders {
    return new Holders(rows, rows.listOf(kind))
}

/** Adds the complexes that are named and that the firm lacks. */
async function addComplexes(diary: Diary, labels: readonly string[]): Promise<Saved[]> {
    const known = holdersOf(diary, 'complex')
    const missing = new Map(labels.filter((label) => !known.of({ label })).map((label) => [labelKey(label), label]))
    const items = [...missing.values()].map((label) => ({ id: diary.newId(), label }))
    return items.length > 0 ? [await diary.perform(addListItems, { kind: 'complex', items })] : []
}

/** Adds or restores the drafts, and fills the blanks of items that exist. One Undo takes it all back. */
export async function addDrafts(
    diary: Diary,
    kind: ListKind,
    drafts: readonly PlacedDraft[],
    fillings: readonly Filling[],
): Promise<Saved> {
    const named = [...drafts, ...fillings.map(({ fills }) => fills)].flatMap(({ complex }) => complex ?? [])
    const saved = await addComplexes(diary, named)
    const complexes = holdersOf(diary, 'complex')
    const placed = <T extends { complex?: string }>({
        complex,
        ...rest
    }: T): Omit<T, 'complex'> & { complexId?: string } => ({
        ...rest,
        complexId: complex && complexes.of({ label: complex })?.id,
    })

    const known = holdersOf(diary, kind)
    const wanted = drafts.map(placed)
    const ids = wanted.flatMap((draft) => known.of(draft)?.id ?? [])
    const fresh = wanted.filter((draft) => !known.of(draft)).map((draft) => ({ ...draft, id: diary.newId() }))
    // Courts without a complex go first, or each would be taken for a namesake in one.
    const items = fresh.sort((a, b) => Number(Boolean(a.complexId)) - Number(Boolean(b.complexId)))
    const details = fillings.map(({ item, fills }) => ({ ...placed(fills), id: item.id }))
    if (details.length > 0) saved.push(await diary.perform(updateListItems, { items: details }))
    if (items.length > 0) saved.push(await diary.perform(addListItems, { kind, items }))
    if (ids.length > 0) saved.push(await diary.perform(archiveListItems, { ids, archived: false }))
    return {
        async undo() {
            for (const step of [...saved].reverse()) await step.undo()
        },
    }
}
