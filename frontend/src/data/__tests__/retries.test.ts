import { updateCase } from '@advocate-diary/domain/operations/cases/updateCase'
import { recordOutcome } from '@advocate-diary/domain/operations/hearings/recordOutcome'
import { updateHearing } from '@advocate-diary/domain/operations/hearings/updateHearing'
import { expect, test } from 'vitest'
import { EMAIL, HOUR, openPractice, scheduledDates, syncAll, todaysHearings } from './support/practice'

/** The phone's outcome is refused, as the laptop has recorded a later one. `meanwhile` runs before either syncs. */
async function refusedOutcome(meanwhile = async (_saved) => undefined) {
    const practice = await openPractice()
    const [phone, laptop] = [await practice.device(), await practice.device()]
    const [hearing] = todaysHearings(phone)
    await meanwhile(await phone.diary.perform(recordOutcome, { id: hearing.id, nextDate: '2027-03-12' }))
    practice.clock.now += HOUR
    await laptop.diary.perform(updateHearing, { id: hearing.id, date: '2027-03-15' })
    await syncAll(laptop, phone)
    const retry = () => phone.diary.retry(phone.edits[0].id, { nextDate: '2027-03-22' })
    return { ...practice, phone, laptop, id: hearing.caseId, retry }
}

test.each([undefined, 'lose reply'])(
    'a retry does not share a case again that was made private (%s)',
    async (fault) => {
        const { phone, clock, read, id, retry } = await refusedOutcome()
        await phone.diary.perform(updateCase, { id, visibility: 'firm' })
        await phone.diary.perform(updateCase, { id, visibility: 'private' })
        phone.fault = () => fault
        await syncAll(phone)
        phone.fault = () => undefined
        clock.now += HOUR
        await retry()
        clock.now += HOUR
        await syncAll(phone)
        expect(phone.edits).toEqual([])
        expect((await read(`/cases/${id}`)).visibility).toBe('private')
    },
)

test('an undo held behind a refused outcome still undoes it after a retry', async () => {
    const { phone, clock, id, retry } = await refusedOutcome((saved) => saved.undo())
    await retry()
    clock.now += HOUR
    await syncAll(phone)
    expect(phone.edits).toEqual([])
    expect(scheduledDates(phone, id)).toEqual(['2027-03-15'])
})

test.each([1, 2, 3])('a crash after %i writes of a retry does not let it beat a later edit', async (writes) => {
    const { phone, clock, read, id, retry } = await refusedOutcome()
    await phone.diary.perform(updateCase, { id, status: 'closed' })
    clock.now += HOUR
    phone.store.writesLeft = writes
    await expect(retry()).rejects.toMatchObject({ code: 'not_stored' })
    await phone.start()
    if (phone.edits[0].refusal) await retry()
    clock.now += HOUR
    await syncAll(phone)
    expect((await read(`/cases/${id}`)).status).toBe('closed')
})

test('a sync without signal does not read the waiting edits again', async () => {
    const read = []
    const wrapStore = (store) => ({ ...store, get: (key) => read.push(key) && store.get(key) })
    const phone = await (await openPractice()).device(EMAIL, { wrapStore })
    phone.online = false
    for (const { id } of todaysHearings(phone)) {
        await phone.diary.perform(recordOutcome, { id, nextDate: '2027-06-01' })
        await syncAll(phone)
    }
    expect(phone.edits).toHaveLength(25)
    expect(read.filter((key) => key.includes('/queue/'))).toEqual([])
})

test('another tab sees a retry, and sends what was changed', async () => {
    const { phone, id, retry } = await refusedOutcome()
    const tab = await phone.openTab()
    await retry()
    await syncAll(tab)
    expect(tab.edits).toEqual([])
    expect(scheduledDates(tab, id)).toEqual(['2027-03-22'])
})
