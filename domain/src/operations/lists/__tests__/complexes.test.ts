import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { standingItems } from '../../../lists/choices'
import { complexOf } from '../../../lists/keeper'
import { Refusal } from '../../../refusal'
import { addListItem } from '../addListItem'
import { archiveListItems } from '../archiveListItems'
import { mergeListItems } from '../mergeListItems'
import { moveCourts } from '../moveCourts'
import { updateListItem } from '../updateListItem'
import { idOf, ListStore } from './listStore'

const [A, B, C, D] = [0, 1, 2, 3].map(idOf)
const TOWNS = [50, 51, 52].map(idOf)
const [GUBBI, SIRA] = TOWNS
const refusedAt = (field) => expect.objectContaining({ status: 422, fields: { [field]: expect.any(String) } })

/** Three complexes, and courts as [label, complexId], whose ids count from 0. */
function storeOf(...courts) {
    const store = new ListStore([])
    for (const [at, label] of ['Gubbi', 'Sira', 'Tiptur'].entries())
        store.run(addListItem, { id: TOWNS[at], kind: 'complex', label }, 0)
    for (const [at, [label, complexId]] of courts.entries())
        store.run(addListItem, { id: idOf(at), kind: 'court', label, complexId }, 0)
    return store
}

const placed = (store) =>
    standingItems(store.listOf('court')).map((court) => `${court.label} in ${complexOf(store, court)?.label ?? 'none'}`)

describe('a court’s label', () => {
    it('is unique within its complex, and adding it again never fails', () => {
        const store = storeOf(['JMFC', GUBBI], ['JMFC', SIRA], ['J.M.F.C.', SIRA])
        expect(placed(store)).toEqual(['JMFC in Gubbi', 'JMFC in Sira'])
        expect(store.keeper(C).id).toBe(B)
        expect(() => store.run(updateListItem, { id: A, complexId: SIRA }, 1)).toThrow('“Sira” already has “JMFC”.')
    })

    it('without a complex is the existing court only if there is exactly one', () => {
        const store = storeOf(['JMFC', GUBBI], ['JMFC'], ['JMFC', SIRA], ['JMFC'], ['JMFC'])
        expect(placed(store)).toEqual(['JMFC in Gubbi', 'JMFC in Sira', 'JMFC in none'])
        expect([B, idOf(4)].map((id) => store.keeper(id).id)).toEqual([A, D])
    })

    it('takes only a complex for its complex, and only as a court', () => {
        const store = storeOf(['JMFC'])
        for (const complexId of [A, idOf(99)]) {
            expect(() => store.run(updateListItem, { id: A, complexId }, 1)).toThrow(refusedAt('complexId'))
        }
        expect(() => store.run(addListItem, { id: B, kind: 'stage', label: 'Evidence', complexId: SIRA }, 1)).toThrow(
            refusedAt('complexId'),
        )
    })
})

describe('courts of one label', () => {
    it('become one when their complexes merge, and part when those are unmerged', () => {
        const store = storeOf(['JMFC', GUBBI], ['JMFC', SIRA], ['CJM', GUBBI])
        const before = placed(store)
        store.run(mergeListItems, { ids: [GUBBI], mergedIntoId: SIRA }, 1)
        expect(placed(store)).toEqual(['JMFC in Sira', 'CJM in Sira'])
        expect(store.keeper(A).id).toBe(B)
        store.run(updateListItem, { id: GUBBI, mergedIntoId: null }, 2)
        expect(placed(store)).toEqual(before)
    })

    it('become one when they move into one complex, unless a later move took one elsewhere', () => {
        const store = storeOf(['JMFC', GUBBI], ['JMFC'], ['CJM', SIRA], ['JMFC', SIRA], ['JMFC', TOWNS[2]])
        store.run(moveCourts, { ids: [idOf(4)], complexId: TOWNS[2] }, 9)
        store.run(moveCourts, { ids: [C, D, idOf(4)], complexId: GUBBI }, 1)
        expect(placed(store)).toEqual(['JMFC in Gubbi', 'CJM in Gubbi', 'JMFC in Tiptur'])
    })
})

it('a merge fills the blanks of the item that is kept', () => {
    const store = storeOf(['Fam Crt', GUBBI], ['Family Court'])
    store.run(updateListItem, { id: A, code: 'FC', note: 'Room 4', group: 'family' }, 1)
    store.run(updateListItem, { id: B, note: 'Room 5' }, 1)
    store.run(mergeListItems, { ids: [A], mergedIntoId: B }, 2)
    expect(store.keeper(A)).toMatchObject({ id: B, code: 'FC', note: 'Room 5', group: 'family', complexId: GUBBI })
})

describe('an addition that was undone', () => {
    function undone() {
        const store = storeOf(['Rent Court'])
        store.undo(store.run(addListItem, { id: B, kind: 'court', label: 'rent controller' }, 1), 2)
        return store
    }

    it.each([
        [addListItem, { id: C, kind: 'court' }],
        [updateListItem, { id: A }],
    ])('gives way to an item that takes its label (%#)', (operation, input) => {
        const store = undone()
        store.run(operation, { ...input, label: 'Rent Controller' }, 3)
        expect(store.keeper(B)).toMatchObject({ id: input.id, label: 'Rent Controller', archived: false })
    })

    it('is an ordinary item once restored', () => {
        const store = undone()
        expect(placed(store)).toHaveLength(1)
        store.run(archiveListItems, { ids: [B], archived: false }, 3)
        store.run(archiveListItems, { ids: [B] }, 4)
        expect(placed(store)).toHaveLength(2)
    })
})

describe('any edits of courts and complexes', () => {
    const court = fc.constantFrom(A, B, C, D)
    const town = fc.constantFrom(...TOWNS)
    const complexId = fc.option(town)
    const label = fc.constantFrom('JMFC', 'CJM', 'ADJ')
    const editOf = (operation, fields) => fc.record(fields).map((input) => [operation, input])
    const anEdit = fc.oneof(
        editOf(addListItem, { kind: fc.constant('court'), label, complexId }),
        editOf(updateListItem, { id: court, label, complexId }),
        editOf(updateListItem, { id: fc.oneof(court, town), mergedIntoId: fc.constant(null) }),
        editOf(updateListItem, { id: court, mergedIntoId: court }),
        editOf(mergeListItems, { ids: fc.subarray(TOWNS), mergedIntoId: town }),
        editOf(moveCourts, { ids: fc.subarray([A, B, C, D]), complexId }),
    )
    const start = () => storeOf(['JMFC', GUBBI], ['JMFC', SIRA], ['CJM', TOWNS[2]], ['ADJ'])
    const SEEDED = { seed: 14, numRuns: 150 }

    function attempt(work) {
        try {
            return work()
        } catch (error) {
            if (!(error instanceof Refusal)) throw error
        }
    }
    const run = (store, [operation, input], second) =>
        store.run(operation, { id: idOf(100 + store.items.size), ...input }, second)

    it('leave labels unique in each complex, in any order and with any undone late, and no addition is refused', () => {
        const property = fc.property(
            fc.array(fc.tuple(anEdit, fc.integer({ min: 1, max: 50 }), fc.boolean())),
            (edits) => {
                const store = start()
                const regretted = []
                const checkUnique = () => expect(placed(store)).toEqual([...new Set(placed(store))])
                for (const [edit, second, regret] of edits) {
                    const settled =
                        edit[0] === addListItem ? run(store, edit, second) : attempt(() => run(store, edit, second))
                    if (settled && regret) regretted.push(settled)
                    checkUnique()
                }
                for (const settled of regretted) attempt(() => store.undo(settled, 60))
                checkUnique()
            },
        )
        fc.assert(property, SEEDED)
    })

    it('can each be undone', () => {
        const property = fc.property(fc.array(anEdit), anEdit, (earlier, edit) => {
            const store = start()
            for (const [at, each] of earlier.entries()) attempt(() => run(store, each, at + 1))
            const before = placed(store)
            const settled = attempt(() => run(store, edit, 100))
            if (settled) store.undo(settled, 101)
            expect(placed(store)).toEqual(before)
        })
        fc.assert(property, SEEDED)
    })
})
