import { updateCase } from '@advocate-diary/domain/operations/cases/updateCase'
import { recordOutcome } from '@advocate-diary/domain/operations/hearings/recordOutcome'
import { invalid } from '@advocate-diary/domain/refusal'
import { expect, test, vi } from 'vitest'
import { EMAIL, HOUR, openPractice, scheduledDates, syncAll, TODAY, todaysHearings } from './support/practice'

/** The backend refuses the phone's outcome once. `meanwhile` runs before the phone syncs. */
async function refusedOutcome(meanwhile = async (_saved) => undefined) {
    const practice = await openPractice()
    const phone = await practice.device()
    const [hearing] = todaysHearings(phone)
    await meanwhile(await phone.diary.perform(recordOutcome, { id: hearing.id, nextDate: '2027-03-12' }))
    practice.clock.now += HOUR
    // Only the backend asks what an operation reads.
    vi.spyOn(recordOutcome, 'reads').mockImplementationOnce(() => {
        throw invalid('nextDate', 'Not that day.')
    })
    await syncAll(phone)
    expect(phone.edits[0].refusal.fields).toEqual({ nextDate: 'Not that day.' })
    const retry = () => phone.diary.retry(phone.edits[0].id, { nextDate: '2027-03-22' })
    return { ...practice, phone, id: hearing.caseId, retry }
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

test('a refused edit holds back only its own case, until it is discarded', async () => {
    const { phone, read, id } = await refusedOutcome()
    const other = todaysHearings(phone).find(({ caseId }) => caseId !== id).caseId
    for (const each of [id, other]) await phone.diary.perform(updateCase, { id: each, notes: 'Later' })
    await syncAll(phone)
    expect([(await read(`/cases/${id}`)).notes, (await read(`/cases/${other}`)).notes]).toEqual(['', 'Later'])
    await phone.diary.discard(phone.edits[0].id)
    await syncAll(phone)
    expect([(await read(`/cases/${id}`)).notes, scheduledDates(phone, id)]).toEqual(['Later', [TODAY]])
})

test('an undo held behind a refused outcome still undoes it after a retry', async () => {
    const { phone, clock, id, retry } = await refusedOutcome((saved) => saved.undo())
    await retry()
    clock.now += HOUR
    await syncAll(phone)
    expect(phone.edits).toEqual([])
    expect(scheduledDates(phone, id)).toEqual([TODAY])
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
