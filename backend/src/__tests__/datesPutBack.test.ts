import { randomUUID } from 'node:crypto'
import { expect, test } from 'vitest'
import { DAY } from './harness'
import { deviceOf, openOffice, putBack } from './office'

const [HEARD, JUNE] = ['2027-03-09', '2027-06-01']

/** An outcome and its next date, which a restore has taken from the server but not from the phone. */
async function lostOutcome() {
    const office = await openOffice()
    const { id: caseId, hearingId } = await office.addCase(office.owner)
    const backup = await office.backUp()
    office.clock.now += DAY
    const { nextHearing } = await office.owner.ok('POST', `/hearings/${hearingId}/outcome`, { nextDate: JUNE })
    await office.owner.ok('PATCH', `/hearings/${nextHearing.id}`, { itemNumber: '12', outcome: 'Lost note' })
    const phone = await deviceOf(office.owner)
    await office.restore(backup)
    office.clock.now += DAY
    const owner = await office.signIn('owner@example.com')
    const list = async (kind) => (await owner.ok('GET', `/${kind}?caseId=${caseId}`)).items
    return { owner, phone, caseId, lostId: nextHearing.id, list }
}

test('a lost hearing joins the one that was entered again, with its item number and notes', async () => {
    const { owner, phone, caseId, lostId, list } = await lostOutcome()
    const { id } = await owner.add('/hearings', { caseId, date: JUNE })
    await owner.ok('PATCH', `/hearings/${id}`, { outcome: 'New note' })
    expect((await putBack(owner, phone)).refused).toEqual([])
    expect((await putBack(owner, phone)).stored).toBe(0)
    expect(await list('hearings')).toMatchObject([
        { date: HEARD, state: 'done', nextHearingId: id },
        { id, date: JUNE, state: 'scheduled', itemNumber: '12', outcome: 'New note' },
    ])
    expect(await list('clashes')).toMatchObject([{ hearingId: id, notes: 'Lost note' }])
    expect((await owner.ok('GET', `/hearings/${lostId}`)).id).toBe(id)
})

test('a pair that the lost server had stored comes back as a pair', async () => {
    const { owner, phone, lostId, list } = await lostOutcome()
    const { row } = phone.changes.find(({ row }) => row.id === lostId)
    await putBack(owner, { changes: [...phone.changes, { entity: 'hearings', row: { ...row, id: randomUUID() } }] })
    expect((await list('hearings')).map(({ date }) => date)).toEqual([HEARD, JUNE, JUNE])
})

test('a lost join does not hide a hearing that has been recorded since', async () => {
    const { owner, phone, lostId, list } = await lostOutcome()
    const { row } = phone.changes.findLast(({ row }) => row.date === HEARD)
    await owner.ok('POST', `/hearings/${row.id}/outcome`, { outcome: 'Heard since' })
    const joined = { ...row, state: 'cancelled', hidden: true, joinedToId: lostId, nextHearingId: null }
    await putBack(owner, { changes: [{ entity: 'hearings', row: joined }] })
    expect(await list('hearings')).toMatchObject([{ id: row.id, state: 'done', outcome: 'Heard since' }])
})

test.each([false, true])(
    'a device that synced before a restore was noticed undoes no put back (first: %s)',
    async (first) => {
        const office = await openOffice()
        const { owner, clock } = office
        const path = `/hearings/${(await office.addCase(owner)).hearingId}`
        const backup = await office.backUp()
        clock.now += DAY
        await owner.ok('PATCH', path, { date: JUNE })
        const phone = await deviceOf(owner)
        await office.putFolderBack(backup)
        clock.now += DAY
        await owner.ok('PATCH', path, { itemNumber: '7' })
        const laptop = await deviceOf(owner)
        expect((await owner.call('GET', `/sync?cursor=${phone.cursor}`)).status).toBe(410)
        const again = await office.signIn(owner.user.email)
        for (const device of first ? [laptop, phone] : [phone, laptop]) await putBack(again, device)
        expect(await again.ok('GET', path)).toMatchObject({ date: JUNE, itemNumber: '7' })
    },
)
