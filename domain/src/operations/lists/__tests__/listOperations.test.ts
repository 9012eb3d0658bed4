import { describe, expect, it } from 'vitest'
import { LIMITS } from '../../../limits'
import { addListItem } from '../addListItem'
import { archiveListItems } from '../archiveListItems'
import { mergeListItems } from '../mergeListItems'
import { reorderList } from '../reorderList'
import { updateListItem } from '../updateListItem'
import { idOf, ListStore } from './listStore'

const [A, B, C, NEW] = [idOf(0), idOf(1), idOf(2), idOf(9)]
const taken = expect.objectContaining({ status: 422, code: 'label_taken' })

describe('labels', () => {
    it('stores a repeated label as merged, and restores an archived holder', () => {
        const store = new ListStore(['ADJ-II', 'ADJ-III'])
        store.run(archiveListItems, { ids: [A] }, 1)
        store.run(addListItem, { id: NEW, kind: 'court', label: 'A.D.J. II' }, 2)
        expect(store.labels()).toEqual(['ADJ-II', 'ADJ-III'])
        expect(store.keeper(NEW)?.id).toBe(A)
    })

    it('frees a repeated label that is corrected, but not a merge that the user made', () => {
        const store = new ListStore(['ADJ 1', 'First ADJ'])
        store.run(addListItem, { id: NEW, kind: 'court', label: 'ADJ 1' }, 1)
        store.run(mergeListItems, { ids: [B], mergedIntoId: A }, 2)
        store.run(updateListItem, { id: NEW, label: 'ADJ 11' }, 3)
        store.run(updateListItem, { id: B, label: 'ADJ the first' }, 4)
        expect(store.labels()).toEqual(['ADJ 1', 'ADJ 11'])
    })

    it('refuses a rename onto another item, and lets a keeper take a merged label', () => {
        const store = new ListStore(['Family Crt', 'Family Court'])
        expect(() => store.run(updateListItem, { id: A, label: 'family court' }, 1)).toThrow(taken)
        store.run(updateListItem, { id: B, mergedIntoId: A }, 2)
        store.run(updateListItem, { id: A, label: 'Family Court' }, 3)
        expect(() => store.run(updateListItem, { id: B, mergedIntoId: null }, 4)).toThrow(taken)
        store.run(updateListItem, { id: B, mergedIntoId: null, label: 'Family Court 2' }, 5)
        expect(store.labels()).toEqual(['Family Court', 'Family Court 2'])
    })

    it.each(['', '  ', '-- . --', 'x'.repeat(LIMITS.label + 1)])('refuses a blank or oversized label (%#)', (label) => {
        const store = new ListStore(['High Court'])
        expect(() => store.run(updateListItem, { id: A, label }, 1)).toThrow(expect.objectContaining({ status: 422 }))
        expect(store.labels()).toEqual(['High Court'])
    })

    it('refuses an item past the limit', () => {
        const store = new ListStore(Array.from({ length: LIMITS.listItems }, (_, n) => `Court ${n}`))
        expect(() => store.run(addListItem, { id: idOf(1e6), kind: 'court', label: 'One more' }, 1)).toThrow('5,000')
    })
})

describe('merges', () => {
    it('refuses a merge across lists', () => {
        const store = new ListStore(['High Court'])
        store.run(addListItem, { id: NEW, kind: 'stage', label: 'Evidence' }, 1)
        const merge = () => store.run(mergeListItems, { ids: [NEW], mergedIntoId: A }, 2)
        expect(merge).toThrow(expect.objectContaining({ status: 422 }))
    })

    it('keeps an item in the pickers when another device has archived its keeper', () => {
        const store = new ListStore(['High Court', 'HC'])
        store.run(archiveListItems, { ids: [A] }, 1)
        store.run(mergeListItems, { ids: [B], mergedIntoId: A }, 2)
        expect(store.labels()).toEqual(['High Court'])
    })

    it('gives a label that two devices added the place that the second gave it', () => {
        const store = new ListStore(['One', 'Two', 'Three'])
        store.run(addListItem, { id: NEW, kind: 'court', label: 'three' }, 1)
        store.run(reorderList, { kind: 'court', ids: [NEW, A, B] }, 2)
        expect(store.unmerged().map(({ id }) => id)).toEqual([C, A, B])
    })
})
