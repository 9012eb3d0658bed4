import { dayEntry } from '@advocate-diary/domain/dayList'
import { otherDatesOf } from '@advocate-diary/domain/hearings/otherDates'
import { waitOf } from '@advocate-diary/domain/hearings/timeline'
import { expect, test } from 'vitest'
import { APRIL, caseOnTwoDevices, MARCH, MAY } from './support/datesCase'
import { TODAY } from './support/practice'

const hearingsOf = (hands) => hands.device.diary.rows.hearingsOf(hands.matter().id)

const WAYS = {
    'an outcome': (a, moveHearingId) => a.record({ nextDate: APRIL, moveHearingId }),
    'a correction': (a, moveHearingId) => a.record({ nextDate: APRIL, moveHearingId }),
    'adjourning the court': (a, moveHearingId) =>
        a.do('adjournHearings', { date: TODAY, hearings: [{ id: a.on(TODAY).id, moveHearingId }], nextDate: APRIL }),
}

test.each(Object.keys(WAYS))('%s meets the date to come, and moves it or keeps both', async (way) => {
    const { a, b, sync } = await caseOnTwoDevices()
    await a.add(MARCH)
    if (way === 'a correction') await a.record({ nextDate: MARCH })
    const { toCome } = otherDatesOf(hearingsOf(a), APRIL, TODAY, a.on(TODAY))
    expect(toCome.date).toBe(MARCH)
    const kept = await WAYS[way](a, undefined)
    expect(a.dates()).toEqual([MARCH, APRIL])
    await kept.undo()
    await WAYS[way](a, toCome.id)
    await sync()
    expect(b.timeline()).toEqual([
        expect.stringContaining(`nextDate ${APRIL}`),
        `${MARCH} moved to ${APRIL}`,
        `${APRIL} scheduled`,
    ])
})

test('a correction moves its own next date without a question', async () => {
    const { a } = await caseOnTwoDevices()
    await a.record({ nextDate: MARCH })
    expect(otherDatesOf(hearingsOf(a), APRIL, TODAY, a.on(TODAY))).toEqual({})
})

test('a hearing that is due is not moved by a new date, but adjourned to it', async () => {
    const { a, b, sync } = await caseOnTwoDevices()
    const { due, toCome } = otherDatesOf(hearingsOf(a), APRIL, TODAY)
    expect([due.date, toCome]).toEqual([TODAY, undefined])
    const added = await a.add(APRIL, { followsHearingId: due.id })
    await sync()
    expect(b.timeline()).toEqual([`${TODAY} adjourned nextDate ${APRIL}`, `${APRIL} scheduled`])
    await added.undo()
    await sync()
    expect(b.timeline()).toEqual([`${TODAY} scheduled`])
})

test.each(['awaited', 'reserved'])(
    'a hearing that ended as %s says so whatever becomes of the case',
    async (ending) => {
        const { a, b, caseId, sync } = await caseOnTwoDevices()
        await a.record({ ending })
        expect(waitOf(a.matter(), hearingsOf(a))).toEqual({ ending, since: TODAY })
        await a.add(APRIL)
        expect(waitOf(a.matter(), hearingsOf(a))).toBeUndefined()
        await a.do('recordOutcome', { id: a.on(APRIL).id, ending: 'disposed' })
        const history = [`${TODAY} done ${ending} ${APRIL}`, `${APRIL} done disposed`]
        expect([a.timeline(), a.matter().status]).toEqual([history, 'disposed'])
        await a.do('reopenCase', { id: caseId })
        await sync()
        expect(b.timeline()).toEqual(history)
        expect(dayEntry(b.device.diary.rows, b.on(TODAY), b.matter())).toMatchObject({ ending, nextDate: APRIL })
    },
)

test('changing Done to Adjourned leaves a closed case closed', async () => {
    const { a, b, caseId, sync } = await caseOnTwoDevices()
    await a.record({ nextDate: MARCH })
    await a.do('closeCase', { id: caseId })
    await a.record({ state: 'adjourned', ending: 'nextDate' })
    await sync()
    expect([b.matter().status, b.timeline()]).toEqual(['closed', [`${TODAY} adjourned nextDate`, `${MARCH} cancelled`]])
})

test('scheduling a hearing again reopens a disposed case, and Undo disposes of it again', async () => {
    const { a, b, sync } = await caseOnTwoDevices()
    await a.add(MARCH)
    const { id } = a.on(MARCH)
    await a.record({ ending: 'disposed' })
    const scheduled = await a.do('updateHearing', { id, state: 'scheduled' })
    await sync()
    expect([b.matter().status, b.dates()]).toEqual(['open', [MARCH]])
    await scheduled.undo()
    await sync()
    expect([b.matter().status, b.dates()]).toEqual(['disposed', []])
})

test.each([
    ['an outcome', (a) => a.record({ nextDate: MARCH, outcome: 'Heard' })],
    ['a disposal', (a) => a.record({ ending: 'disposed' })],
    ['a new hearing', (a) => a.add(MARCH)],
    ['a second hearing for the day', (a) => a.add(TODAY)],
    ['a move', (a) => a.move(TODAY, MARCH)],
    ['closing', (a) => a.do('closeCase', { id: a.matter().id })],
])('undoing %s leaves no trace', async (_, action) => {
    const { a, b, sync } = await caseOnTwoDevices()
    await (await action(a)).undo()
    await sync()
    expect([b.timeline(), b.matter().status, b.looseEnds().clashes]).toEqual([[`${TODAY} scheduled`], 'open', []])
})

test('each move leaves a line, and a matter passed over is not so on its new day', async () => {
    const { a, b, sync } = await caseOnTwoDevices()
    await a.do('updateHearing', { id: a.on(TODAY).id, passedOver: true })
    await sync()
    expect(b.on(TODAY).passedOver).toBe(true)
    await a.move(TODAY, MARCH)
    await a.move(MARCH, MAY)
    await sync()
    expect(b.timeline()).toEqual([`${TODAY} moved to ${MARCH}`, `${MARCH} moved to ${MAY}`, `${MAY} scheduled`])
    expect(b.on(MAY).passedOver).toBe(false)
})

test.each([
    [null, null, 1],
    ['10:30', null, 1],
    ['10:30', '10:30', 1],
    ['10:30', '14:00', 2],
])('hearings of one day at %s and %s are %i', async (first, second, count) => {
    const { a, b, sync } = await caseOnTwoDevices()
    await a.add(MARCH, { time: first })
    await a.add(APRIL, { time: second })
    await a.move(APRIL, MARCH)
    await sync()
    expect(b.dates()).toEqual([TODAY, ...Array(count).fill(MARCH)])
})
