import { updateCase } from '@advocate-diary/domain/operations/cases/updateCase'
import { recordOutcome } from '@advocate-diary/domain/operations/hearings/recordOutcome'
import { updateSettings } from '@advocate-diary/domain/operations/settings/updateSettings'
import { expect, test } from 'vitest'
import { changeRow, EMAIL, openPractice, scheduledDates, syncAll, todaysHearings } from './support/practice'

const COLLEAGUE = 'colleague@example.com'

test('a full store gives up its history before it refuses an outcome', async () => {
    const { device } = await openPractice(700)
    const phone = await device()
    const [{ id, caseId }] = todaysHearings(phone)
    phone.online = false
    await phone.start()
    phone.store.capacity = phone.store.size
    await phone.diary.perform(recordOutcome, { id, nextDate: '2027-06-01' })
    expect(phone.diary.state.get().storageFull).toBe(true)
    expect(phone.diary.rows.all('cases')).toHaveLength(700)

    await phone.start()
    expect(todaysHearings(phone)).toHaveLength(25)
    expect(scheduledDates(phone, caseId)).toEqual(['2027-06-01'])
    phone.online = true
    phone.store.capacity = Number.POSITIVE_INFINITY
    await syncAll(phone)
    expect(phone.edits).toEqual([])
    expect(phone.diary.rows.all('cases')).toHaveLength(700)
})

test('an unshared case leaves a store that has no room left', async () => {
    const { server, firm, device } = await openPractice()
    await server.addColleague(COLLEAGUE, firm)
    const owner = await device()
    const ids = todaysHearings(owner).map(({ caseId }) => caseId)
    for (const id of ids) await owner.diary.perform(updateCase, { id, visibility: 'firm' })
    await syncAll(owner)
    const colleague = await device(COLLEAGUE)
    for (const id of ids.slice(0, 2)) {
        colleague.store.capacity = colleague.store.size
        await owner.diary.perform(updateCase, { id, visibility: 'private' })
        await syncAll(owner, colleague)
        expect(colleague.store.text).not.toContain(id)
    }
    colleague.online = false
    await colleague.start()
    expect(todaysHearings(colleague)).toHaveLength(23)
})

test('a new date and an unsharing reach a device that is still loading its history', async () => {
    const { server, firm, device } = await openPractice(1_000)
    const laptop = await device()
    const colleague = await server.addColleague(COLLEAGUE, firm)
    const theirs = { id: laptop.diary.newId(), caseNumber: 'CC 9', title: 'Theirs', visibility: 'firm' }
    await server.call(colleague.token, 'POST', '/cases', {
        ...theirs,
        courtId: laptop.diary.rows.listOf('court')[0].id,
    })
    let pages = 9
    const phone = await device(EMAIL, { fault: ({ url }) => (url === '/sync' && --pages < 0 ? 'lose request' : '') })
    expect(phone.store.text).toContain(theirs.id)

    const [{ id, caseId }] = todaysHearings(laptop)
    await laptop.diary.perform(recordOutcome, { id, nextDate: '2027-06-01' })
    await syncAll(laptop)
    await server.call(colleague.token, 'PATCH', `/cases/${theirs.id}`, { visibility: 'private' })
    pages = 2
    await syncAll(phone)
    expect(phone.store.text).not.toContain(theirs.id)
    await phone.start()
    expect(phone.diary.state.get().loading).toBe('history')
    expect(scheduledDates(phone, caseId)).toEqual(['2027-06-01'])

    pages = 100
    await syncAll(phone)
    expect(phone.diary.rows.all('hearings')).toHaveLength(10_001)
})

test('a removed member can stop the reminder e-mails, and change nothing else', async () => {
    const { server, firm, device } = await openPractice()
    const { token } = await server.addColleague(COLLEAGUE, firm)
    await server.call(token, 'PATCH', '/settings', { emailReminder: true })
    await changeRow(server, firm, 'members', { email: COLLEAGUE }, { status: 'removed' })
    const phone = await device(COLLEAGUE)
    await expect(phone.diary.perform(updateSettings, { feeModule: true })).rejects.toMatchObject({ code: 'removed' })
    expect((await server.call(token, 'PATCH', '/settings', { emailReminder: false, feeModule: true })).status).toBe(403)
    await phone.diary.perform(updateSettings, { emailReminder: false })
    await syncAll(phone)
    expect(phone.edits).toEqual([])
    expect((await server.call(token, 'GET', '/settings')).body.emailReminder).toBe(false)
})
