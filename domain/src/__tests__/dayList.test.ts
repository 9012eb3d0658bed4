import { describe, expect, it } from 'vitest'
import { dayList, hearingsListedOn } from '../dayList'

const DAY = '2027-03-10'

function diary() {
    const tables = { cases: new Map(), hearings: new Map(), listItems: new Map() }
    const put = (entity, row) => tables[entity].set(row.id, row)
    const hearings = () => [...tables.hearings.values()]
    const rows = {
        get: (entity, id) => tables[entity].get(id),
        all: () => [],
        hearingsOf: (caseId) => hearings().filter((one) => one.caseId === caseId),
        hearingsOn: (date) => hearings().filter((one) => one.date === date),
    }
    const item = (id, order, mergedIntoId = null, complexId = null) =>
        put('listItems', { id, label: id, order, mergedIntoId, complexId })
    const hearing = (id, caseId, fields) =>
        put('hearings', { id, caseId, date: DAY, time: null, itemNumber: null, state: 'scheduled', ...fields })
    const listed = (id, fields = {}, matter = {}) => {
        put('cases', { id, caseNumber: id, courtId: 'high', ownerId: 'me', deletedAt: null, ...matter })
        hearing(id, id, { ownerId: matter.ownerId ?? 'me', ...fields })
    }
    const shown = (ownerId = 'me') =>
        dayList(rows, DAY, ownerId).map(({ court, entries }) => [court?.id, ...entries.map((one) => one.hearing.id)])
    item('high', 1)
    item('district', 2)
    return { rows, item, hearing, listed, shown, first: () => dayList(rows, DAY, 'me')[0].entries[0] }
}

describe('the day list', () => {
    it('follows the order of the court list, with a court that has not arrived last', () => {
        const { listed, shown } = diary()
        listed('a', {}, { courtId: 'unknown' })
        listed('b', {}, { courtId: 'district' })
        listed('c')
        expect(shown()).toEqual([
            ['high', 'c'],
            ['district', 'b'],
            [undefined, 'a'],
        ])
    })

    it('goes by complex before court, with the courts of no complex last', () => {
        const { item, listed, shown } = diary()
        item('saket', 2)
        item('rohini', 1)
        const courts = [
            ['saket 1', 'saket'],
            ['rohini 1', 'rohini'],
            ['saket 2', 'saket'],
        ]
        for (const [at, [id, complexId]] of courts.entries()) item(id, 3 + at, null, complexId)
        for (const courtId of ['high', 'saket 2', 'saket 1', 'rohini 1']) listed(courtId, {}, { courtId })
        expect(shown().map(([court]) => court)).toEqual(['rohini 1', 'saket 1', 'saket 2', 'high'])
    })

    it('sorts a court by time, then by item number as a number, with the blanks last', () => {
        const { listed, shown } = diary()
        listed('blank')
        for (const itemNumber of ['10', '2A', '१२', '2', '09']) listed(itemNumber, { itemNumber })
        listed('afternoon', { time: '14:00', itemNumber: '1' })
        listed('morning', { time: '10:30', itemNumber: '40' })
        expect(shown()).toEqual([['high', 'morning', 'afternoon', '2', '2A', '09', '10', '१२', 'blank']])
    })

    it('puts the hearings of a merged court under the keeper', () => {
        const { item, listed, shown } = diary()
        item('old', 0, 'older')
        item('older', 0, 'district')
        listed('a', {}, { courtId: 'old' })
        listed('b', {}, { courtId: 'district' })
        expect(shown()).toEqual([['district', 'a', 'b']])
    })

    it('keeps the court and stage of a recorded day after the case has moved on', () => {
        const { item, listed, first } = diary()
        item('evidence', 1)
        item('arguments', 2)
        listed(
            'a',
            { state: 'done', courtId: 'high', stageId: 'evidence' },
            { courtId: 'district', stageId: 'arguments' },
        )
        expect(first()).toMatchObject({ court: { id: 'high' }, stage: { id: 'evidence' } })
        listed('a', { state: 'done', courtId: 'high', stageId: null }, { stageId: 'arguments' })
        expect(first().stage).toBeUndefined()
    })

    it('leaves out cancelled hearings and deleted cases, and colleagues unless asked', () => {
        const { rows, listed, shown } = diary()
        listed('mine')
        listed('cancelled', { state: 'cancelled' })
        listed('deleted', {}, { deletedAt: '2027-03-01T00:00:00.000Z' })
        listed('theirs', {}, { ownerId: 'colleague' })
        expect(shown()).toEqual([['high', 'mine']])
        expect(shown(null)).toEqual([['high', 'mine', 'theirs']])
        expect(hearingsListedOn(rows, DAY, 'me')).toHaveLength(1)
    })

    it('gives the previous and next dates, passing over cancelled hearings', () => {
        const { hearing, listed, first } = diary()
        listed('a', { state: 'done', nextHearingId: 'next' })
        expect(first()).toMatchObject({ previousDate: null, nextDate: null })
        hearing('earlier', 'a', { date: '2027-02-01', state: 'adjourned' })
        hearing('earliest', 'a', { date: '2027-01-01', state: 'done' })
        hearing('dropped', 'a', { date: '2027-03-01', state: 'cancelled' })
        hearing('next', 'a', { date: '2027-04-01' })
        expect(first()).toMatchObject({ previousDate: '2027-02-01', nextDate: '2027-04-01' })
        hearing('next', 'a', { date: '2027-04-01', state: 'cancelled' })
        expect(first().nextDate).toBeNull()
    })
})
