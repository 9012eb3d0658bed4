import { recordOutcome } from '@advocate-diary/domain/operations/hearings/recordOutcome'
import { expect, test } from 'vitest'
import { addCase, join, openPractice, scheduledDates, syncAll, TODAY } from './support/practice'

const JUNIOR = 'junior@example.com'

test.each([
    ['starts', (junior) => junior.session.createFirm({ name: 'Own', countryCode: 'IN' }).then(() => syncAll(junior))],
    ['joins', async (junior, device) => join(await device('other@example.com'), junior)],
])('a leaver’s queued edits come along into the firm that the leaver %s', async (_how, move) => {
    const { server, firm, device } = await openPractice()
    await server.register('other@example.com')
    await server.addColleague(JUNIOR, firm)
    const [owner, junior] = [await device(), await device(JUNIOR)]
    const hearing = { id: junior.diary.newId(), date: TODAY }
    const id = await addCase(junior, { nextHearing: hearing })
    await syncAll(junior)
    const [stage] = junior.diary.rows.listOf('stage')
    await junior.diary.perform(recordOutcome, { id: hearing.id, nextDate: '2027-06-01', stageId: stage.id })
    const added = await addCase(junior, { visibility: 'firm' })
    await owner.diary.api.call('DELETE', `/members/${junior.diary.member.id}`)
    await syncAll(junior)
    expect(junior.diary.readOnly).toBe('removed')

    await move(junior, device)
    expect(junior.edits).toEqual([])
    expect([...junior.store.values.keys()].filter((key) => key.includes(firm.id))).toEqual([])
    const laptop = await device(JUNIOR)
    const { rows } = laptop.diary
    expect(scheduledDates(laptop, id)).toEqual(['2027-06-01'])
    expect(rows.get('listItems', rows.get('cases', id).stageId).label).toBe(stage.label)
    // It was shared with the old firm, not with this one.
    expect(rows.get('cases', added).visibility).toBe('private')
})

test('a device that is signed out from elsewhere is told so, and clears its copy', async () => {
    const { device } = await openPractice()
    const [phone, laptop] = [await device(), await device()]
    const { items } = await laptop.diary.api.call('GET', '/devices')
    for (const { id, current } of items) if (!current) await laptop.diary.api.call('DELETE', `/devices/${id}`)
    await syncAll(phone)
    await expect.poll(() => phone.session.state.get()).toMatchObject({ diary: null, signedOutElsewhere: true })
    expect([...phone.store.values.keys()]).toEqual([])
})

test('a sync brings word of an invitation to someone who has a firm of their own', async () => {
    const { server, device } = await openPractice()
    await server.register(JUNIOR)
    const [owner, junior] = [await device(), await device(JUNIOR)]
    await owner.diary.api.call('POST', '/invitations', { data: { email: JUNIOR } })
    await syncAll(junior)
    expect(junior.session.state.get().account.invitations).toMatchObject([{ firmName: 'Chambers' }])
})
