import { standingItems } from '@advocate-diary/domain/lists/choices'
import { itemOf } from '@advocate-diary/domain/lists/keeper'
import type { ListItem, ListKind } from '@advocate-diary/domain/model'
import type { DiaryRows } from '@/src/data/rows/tables'

export function labelOf(rows: DiaryRows, id: string | null | undefined): string {
    return itemOf(rows, id)?.label ?? ''
}

/** For narrow rows: the code, where the item has one. */
export function shortLabelOf(rows: DiaryRows, id: string | null | undefined): string {
    const item = itemOf(rows, id)
    return item?.code ?? item?.label ?? ''
}

/** A list's unmerged items in order, archived ones included. */
export function itemsOf(rows: DiaryRows, kind: ListKind): ListItem[] {
    return standingItems(rows.listOf(kind))
}
