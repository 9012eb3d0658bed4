import { LIMITS } from '../../limits'
import { complexOf, itemOf } from '../../lists/keeper'
import { shelvedBy } from '../../lists/shelves'
import type { ListItem, ListKind } from '../../model'
import { invalid, unknownId } from '../../refusal'
import { labelKey } from '../../text/labelKey'
import type { Draft } from '../draft'
import type { Reader } from '../operation'

/** Refuses an id that is not an item of this list. */
export function checkListLink(rows: Reader, kind: ListKind, id: string | null | undefined, field: string): void {
    if (id && rows.get('listItems', id)?.kind !== kind) throw unknownId(field)
}

/** What no two unmerged items of a list may share. */
export function uniqueKey(rows: Reader, item: Pick<ListItem, 'label' | 'complexId'>): string {
    return `${complexOf(rows, item)?.id}/${labelKey(item.label)}`
}

/** The items that these writes give a label, or a place for it, that they did not have. */
export function claimsIn(draft: Draft): Map<ListKind, ListItem[]> {
    const claims = draft.rowsOf('listItems').flatMap(({ before, row }) => {
        const held = row.label === before?.label && row.complexId === before.complexId && !before.mergedIntoId
        return row.mergedIntoId || held ? [] : row
    })
    return shelvedBy(claims, ({ kind }) => kind)
}

function checkMerge(draft: Draft, row: ListItem): void {
    checkListLink(draft, row.kind, row.mergedIntoId, 'mergedIntoId')
    if (itemOf(draft, row.id)?.mergedIntoId) {
        throw invalid('mergedIntoId', 'These two have since been merged the other way.')
    }
}

function checkComplex(draft: Draft, row: ListItem): void {
    if (row.kind !== 'court') throw invalid('complexId', 'Only a court can be in a complex.')
    checkListLink(draft, 'complex', row.complexId, 'complexId')
}

function checkLabels(draft: Draft, kind: ListKind, claims: readonly ListItem[]): void {
    const items = draft.listOf(kind).filter((item) => !item.mergedIntoId && !item.undone)
    if (items.length > LIMITS.listItems) {
        throw invalid('label', `A list holds at most ${LIMITS.listItems.toLocaleString('en')} items.`, 'list_full')
    }
    const claimed = new Map(claims.map((item) => [uniqueKey(draft, item), item.id]))
    const rival = items.find((item) => (claimed.get(uniqueKey(draft, item)) ?? item.id) !== item.id)
    if (!rival) return
    const where = complexOf(draft, rival)?.label
    throw invalid('label', `${where ? `“${where}”` : 'The list'} already has “${rival.label}”.`, 'label_taken')
}

/** What holds of the lists after every operation. Only the values that changed are checked. */
export function checkLists(draft: Draft): void {
    for (const { before, row } of draft.rowsOf('listItems')) {
        if (row.mergedIntoId && row.mergedIntoId !== before?.mergedIntoId) checkMerge(draft, row)
        if (row.complexId && row.complexId !== before?.complexId) checkComplex(draft, row)
    }
    for (const [kind, claims] of claimsIn(draft)) checkLabels(draft, kind, claims)
}
