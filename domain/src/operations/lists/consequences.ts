import { byListOrder, complexOf, itemOf } from '../../lists/keeper'
import type { ListItem } from '../../model'
import type { Draft } from '../draft'
import { force, type Write } from '../operation'
import { claimsIn, uniqueKey } from './checks'

/** Merges an item into the one that has its label, or with null frees it again. */
function sameLabelMerge(item: ListItem, intoId: string | null): Write {
    return force('listItems', item.id, { mergedIntoId: intoId, mergedOnAdd: intoId !== null })
}

/** Merges each item into the first that has its key. The first of a key stands alone, and is in use if any is. */
export function oneOfEach(items: readonly ListItem[], keyOf: (item: ListItem) => string): Write[] {
    const firsts = new Map<string, ListItem>()
    return items.flatMap((item) => {
        const first = firsts.get(keyOf(item))
        if (!first) {
            firsts.set(keyOf(item), item)
            return item.mergedIntoId ? [sameLabelMerge(item, null)] : []
        }
        const merge = sameLabelMerge(item, first.id)
        return first.archived && !item.archived
            ? [merge, force('listItems', first.id, { archived: false, undone: false })]
            : [merge]
    })
}

/** Courts of one label become one when their complexes do, and part again with them. */
function regroupCourts(draft: Draft): Write[] {
    const courts = draft.listOf('court').sort(byListOrder)
    const standing = courts.filter((court) => !court.mergedIntoId)
    const moved = (court: ListItem): boolean => (complexOf(draft, court)?.id ?? null) !== court.complexId
    const parted = courts.filter(
        (court) =>
            court.mergedOnAdd &&
            court.complexId &&
            complexOf(draft, court)?.id !== complexOf(draft, itemOf(draft, court.id))?.id,
    )
    const inTurn = [...standing.filter((court) => !moved(court)), ...standing.filter(moved), ...parted]
    const touched = new Set(
        draft
            .rowsOf('listItems')
            .flatMap(({ before, row }) => [row.id, before?.mergedIntoId].map((id) => itemOf(draft, id)?.id)),
    )
    const concerned = (court: ListItem): boolean =>
        [court, itemOf(draft, court.id)].every((each) => each?.complexId && touched.has(complexOf(draft, each)?.id))
    return oneOfEach(inTurn.filter(concerned), (court) => uniqueKey(draft, court))
}

/** An item whose adding was undone gives way to whichever takes its label, and its cases follow. */
function replaceUndone(draft: Draft): Write[] {
    return [...claimsIn(draft).keys()].flatMap((kind) => {
        const standing = draft.listOf(kind).filter((item) => !item.mergedIntoId)
        const undone = standing.filter((item) => item.undone).sort(byListOrder)
        if (undone.length === 0) return []
        const holders = new Map(
            [...undone, ...standing.filter((item) => !item.undone)].map((item) => [uniqueKey(draft, item), item.id]),
        )
        return undone.flatMap((item) => {
            const holderId = holders.get(uniqueKey(draft, item)) ?? item.id
            return holderId === item.id ? [] : sameLabelMerge(item, holderId)
        })
    })
}

/** What follows in the lists from the writes so far, whichever operation made them. */
export function listConsequences(draft: Draft): Write[] {
    const touched = draft.rowsOf('listItems')
    const backInUse = touched.filter(({ row }) => row.undone && !row.archived)
    const regrouped = touched.some(
        ({ before, row }) => row.kind === 'complex' && before && row.mergedIntoId !== before.mergedIntoId,
    )
    return [
        ...backInUse.map(({ row }) => force('listItems', row.id, { undone: false })),
        ...replaceUndone(draft),
        ...(regrouped ? regroupCourts(draft) : []),
    ]
}
