import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { Refusal } from '../../../refusal'
import { labelKey } from '../../../text/labelKey'
import { addListItem } from '../addListItem'
import { archiveListItems } from '../archiveListItems'
import { mergeListItems } from '../mergeListItems'
import { reorderList } from '../reorderList'
import { updateListItem } from '../updateListItem'
import { idOf, ListStore } from './listStore'

const SEEDED = { seed: 20270106, numRuns: 150 }
const LABELS = ['ADJ 1', 'ADJ 2', 'High Court', 'Family Court', 'बहस', 'Rent Controller']
const IDS = LABELS.map((_, n) => idOf(n))

const anId = fc.constantFrom(...IDS)
const anOrder = fc.shuffledSubarray(IDS, { minLength: IDS.length })
const aLabel = fc.constantFrom(...LABELS, 'a.d.j. 1', 'HIGH-COURT', 'ADJ 3', 'Labour Court')
const anEdit = fc.oneof(
    aLabel.map((label) => [addListItem, { kind: 'court', label }] as const),
    fc.tuple(anId, aLabel).map(([id, label]) => [updateListItem, { id, label }] as const),
    anId.map((id) => [updateListItem, { id, mergedIntoId: null }] as const),
    fc.tuple(fc.subarray(IDS), anId).map(([ids, mergedIntoId]) => [mergeListItems, { ids, mergedIntoId }] as const),
    fc.tuple(fc.subarray(IDS), fc.boolean()).map(([ids, archived]) => [archiveListItems, { ids, archived }] as const),
    fc.shuffledSubarray(IDS).map((ids) => [reorderList, { kind: 'court', ids }] as const),
)

/** The settled rows, or undefined if the edit was refused. */
function attempt(store: ListStore, [operation, input]: readonly [unknown, object], second: number) {
    try {
        return store.run(operation as never, { id: idOf(100 + store.items.size), ...input }, second)
    } catch (error) {
        if (!(error instanceof Refusal)) throw error
    }
}

describe('any edits, arriving in any order', () => {
    it('leave labels unique, no item lost and every id with a keeper', () => {
        const property = fc.property(fc.array(fc.tuple(anEdit, fc.integer({ min: 1, max: 50 }))), (edits) => {
            const store = new ListStore(LABELS)
            for (const [edit, second] of edits) attempt(store, edit, second)
            const keys = store.unmerged().map(({ label }) => labelKey(label))
            expect(new Set(keys).size).toBe(keys.length)
            for (const id of [...IDS, ...store.items.keys()]) expect(store.keeper(id)?.mergedIntoId).toBeNull()
        })
        fc.assert(property, SEEDED)
    })

    it('can each be undone', () => {
        const property = fc.property(fc.array(anEdit), anEdit, (earlier, edit) => {
            const store = new ListStore(LABELS)
            for (const [at, each] of earlier.entries()) attempt(store, each, at + 1)
            const view = () => [store.labels(), IDS.map((id) => store.keeper(id)?.id)]
            const before = view()
            const settled = attempt(store, edit, 100)
            if (settled) store.undo(settled, 101)
            expect(view()).toEqual(before)
        })
        fc.assert(property, SEEDED)
    })
})

describe('two devices offline', () => {
    it('that reorder end with the later order whole, whichever uploads first', () => {
        const property = fc.property(anOrder, anOrder, fc.boolean(), (earlier, later, inTurn) => {
            const store = new ListStore(LABELS)
            const uploads = [
                () => store.run(reorderList, { kind: 'court', ids: earlier }, 1),
                () => store.run(reorderList, { kind: 'court', ids: later }, 2),
            ]
            for (const upload of inTurn ? uploads : uploads.reverse()) upload()
            expect(store.unmerged().map(({ id }) => id)).toEqual(later)
        })
        fc.assert(property, SEEDED)
    })

    it('keep an item that one adds while the other reorders', () => {
        const property = fc.property(anOrder, fc.constantFrom(1, 3), (ids, addedAt) => {
            const store = new ListStore(LABELS)
            store.run(addListItem, { id: idOf(99), kind: 'court', label: 'Labour Court' }, addedAt)
            store.run(reorderList, { kind: 'court', ids }, 2)
            expect(store.unmerged().map(({ id }) => id)).toEqual([...ids, idOf(99)])
        })
        fc.assert(property, SEEDED)
    })

    it('that add the same label end with one item, which both ids stand for', () => {
        const words = fc.array(fc.constantFrom('Civil', 'Judge', 'Pune', 'बहस', 'Sénior'), { minLength: 2 })
        const property = fc.property(words, fc.constantFrom('. ', '-', '  '), fc.nat(9), (parts, gap, second) => {
            const store = new ListStore([])
            store.run(addListItem, { id: idOf(0), kind: 'court', label: parts.join(' ') }, 5)
            store.run(addListItem, { id: idOf(1), kind: 'court', label: parts.join(gap).toUpperCase() }, second)
            expect(store.labels()).toEqual([parts.join(' ')])
            expect(store.keeper(idOf(1))?.id).toBe(idOf(0))
        })
        fc.assert(property, SEEDED)
    })

    it('that merge in opposite directions end with one keeper', () => {
        const property = fc.property(anOrder, fc.integer({ min: 2, max: 6 }), fc.nat(9), (order, size, second) => {
            const store = new ListStore(LABELS)
            const ring = order.slice(0, size)
            for (const [at, id] of ring.entries()) {
                const mergedIntoId = ring[(at + 1) % size] as string
                store.run(mergeListItems, { ids: [id], mergedIntoId }, at % 2 ? second : 5)
            }
            expect(new Set(ring.map((id) => store.keeper(id)?.id))).toEqual(new Set([ring.at(-1)]))
            expect(store.labels()).toHaveLength(LABELS.length - size + 1)
        })
        fc.assert(property, SEEDED)
    })
})
