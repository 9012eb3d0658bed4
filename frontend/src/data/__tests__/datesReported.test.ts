import { hearingsListedOn } from '@advocate-diary/domain/dayList'
import { seenOf } from '@advocate-diary/domain/operations/witness'
import { expect, test } from 'vitest'
import { APRIL, caseOnTwoDevices, handsOn, MARCH } from './support/datesCase'
import { syncAll, TODAY } from './support/practice'

/** Today's hearing, handed to a junior who has reported it and not yet synced. */
async function reported() {
    const { a: senior, server, firm, device, caseId, clock } = await caseOnTwoDevices()
    const { user } = await server.addColleague('junior@example.com', firm)
    const junior = handsOn(await device(user.email), caseId, clock)
    const sync = (...order) => syncAll(...order.map((hands) => hands.device))
    await sync(senior)
    const hearingId = senior.on(TODAY).id
    await senior.do('assignHearings', { hearingIds: [hearingId], attendingId: user.id, shareCaseIds: [caseId] })
    await sync(senior, junior)
    expect(hearingsListedOn(junior.device.diary.rows, TODAY, user.id)).toMatchObject([{ id: hearingId }])
    const id = junior.device.diary.newId()
    const report = (nextDate) => junior.do('reportHearing', { id, hearingId, nextDate })
    await report(MARCH)
    const juniorsOther = async () => handsOn(await device(user.email), caseId, clock)
    return { senior, junior, juniorsOther, hearingId, user, caseId, id, report, sync }
}

test('a reported date is the owner’s to confirm, and Undo makes it so again', async () => {
    const { senior, junior, user, id, sync } = await reported()
    await sync(junior, senior)
    expect([senior.timeline(), senior.on(MARCH).tentative]).toEqual([[`${TODAY} scheduled`], 'report'])
    const confirmed = await senior.do('confirmReport', { id })
    await sync(senior, junior)
    expect(junior.timeline()).toEqual([`${TODAY} done nextDate ${MARCH}`, `${MARCH} scheduled`])
    expect([junior.on(TODAY).attendingId, junior.on(MARCH).attendingId]).toEqual([user.id, null])
    await confirmed.undo()
    await sync(senior)
    expect([senior.timeline(), senior.looseEnds().reports]).toMatchObject([[`${TODAY} scheduled`], [{ id }]])
})

test('corrections from two devices that had not seen each other both wait, each in its last form', async () => {
    const { senior, junior, juniorsOther, hearingId, id, report, sync } = await reported()
    await sync(junior)
    const tablet = await juniorsOther()
    await tablet.do('reportHearing', { id, hearingId, nextDate: '2027-05-03' })
    for (const date of ['2027-06-01', APRIL]) await report(date)
    await sync(tablet, junior, senior)
    expect(
        senior
            .looseEnds()
            .reports.map(({ nextDate }) => nextDate)
            .sort(),
    ).toEqual([APRIL, '2027-05-03'])
})

test.each([
    ['confirmReport', 'senior', [MARCH, APRIL]],
    ['confirmReport', 'junior', [MARCH, APRIL]],
    ['dismissReport', 'senior', [TODAY, APRIL]],
    ['dismissReport', 'junior', [TODAY, APRIL]],
])('a correction that %s had not seen waits as a report, when the %s syncs first', async (answer, first, dates) => {
    const opened = await reported()
    const { senior, junior, id, report, sync } = opened
    await sync(junior, senior)
    await report(APRIL)
    await senior.do(answer, { id })
    await sync(opened[first], junior, senior)
    expect([senior.dates(), senior.looseEnds().reports]).toMatchObject([dates, [{ nextDate: APRIL }]])
})

test.each([
    ['dismissReport', {}, [{ nextDate: APRIL }]],
    ['confirmReport', { nextDate: MARCH }, [{ nextDate: APRIL }]],
    ['confirmReport', {}, []],
])(
    'a correction that arrives behind an open %s %j waits, unless it is what was recorded',
    async (answer, typed, left) => {
        const { senior, junior, caseId, id, report, sync } = await reported()
        await sync(junior, senior)
        const seen = seenOf(senior.device.diary.rows, caseId)
        await report(APRIL)
        await sync(junior, senior)
        await senior.do(answer, { ...typed, id, seen })
        await sync(senior)
        expect(senior.looseEnds().reports).toMatchObject(left)
        expect(senior.dates()).toContain(APRIL)
    },
)

test('unsharing ends attending and tells the owner, and the refused report stays with its reporter', async () => {
    const { senior, junior, user, caseId, sync } = await reported()
    await senior.do('shareCases', { caseIds: [caseId], visibility: 'private' })
    await sync(senior, junior)
    expect(senior.looseEnds().unattended).toMatchObject([{ attendingId: null, formerAttendingId: user.id }])
    expect(junior.matter()).toBeUndefined()
    expect(junior.device.edits).toMatchObject([{ input: { nextDate: MARCH }, refusal: { status: 404 } }])
})
