import { standingItems } from '@advocate-diary/domain/lists/choices'
import { type ShownName, shownNames } from '@advocate-diary/domain/lists/shownNames'
import type { ListItem, ListKind } from '@advocate-diary/domain/model'
import type { DiaryRows } from '@/src/data/rows/tables'

type Id = string | null | undefined

const prepared = new WeakMap<DiaryRows, { version: number; nameOf: (id: Id) => ShownName }>()

function shownName(rows: DiaryRows, id: Id): ShownName {
    const version = rows.version(['listItems'])
    let names = prepared.get(rows)
    if (names?.version !== version) {
        names = { version, nameOf: shownNames(rows.all('listItems')) }
        prepared.set(rows, names)
    }
    return names.nameOf(id)
}

/** An item's label through merges. A court that shares it gets its complex too. */
export function labelOf(rows: DiaryRows, id: Id): string {
    return shownName(rows, id).full
}

/** For narrow rows: the code, or the label cut around its numbers. */
export function shortLabelOf(rows: DiaryRows, id: Id): string {
    return shownName(rows, id).short
}

/** A list's unmerged items in order, archived ones included. */
export function itemsOf(rows: DiaryRows, kind: ListKind): ListItem[] {
    return standingItems(rows.listOf(kind))
}
