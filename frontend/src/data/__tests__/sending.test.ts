import { updateCase } from '@advocate-diary/domain/operations/cases/updateCase'
import { recordOutcome } from '@advocate-diary/domain/operations/hearings/recordOutcome'
import { addListItem } from '@advocate-diary/domain/operations/lists/addListItem'
import { expect, onTestFinished, test, vi } from 'vitest'
import { addCase, openPractice, scheduledDates, syncAll, todaysHearings } from './support/practice'

const batchesOf = ({ requests }) =>
    requests.flatMap(({ url, payload }) => (url.startsWith('/api/sync/edits') ? [JSON.parse(payload).edits] : []))

/** Makes the backend fail on Hindi, as a database in WIN1252 does. Only the backend asks what an operation reads. */
function failOnHindi({ services }, operation) {
    const { reads } = operation
    services.log = () => undefined
    const spy = vi.spyOn(operation, 'reads').mockImplementation((input) => {
        if (/\p{Script=Devanagari}/u.test(JSON.stringify(input))) throw new Error('No equivalent in encoding')
        return reads(input)
    })
    onTestFinished(() => spy.mockRestore())
    return spy
}

test('450 queued edits go in three requests, in order', async () => {
    const { device, read } = await openPractice()
    const phone = await device()
    const [{ caseId: id }] = todaysHearings(phone)
    for (let at = 1; at <= 450; at++) await phone.diary.perform(updateCase, { id, notes: `Note ${at}` })
    // The backend answers early when it is slow, which is no part of this test.
    const clock = vi.spyOn(performance, 'now').mockReturnValue(0)
    await syncAll(phone).finally(() => clock.mockRestore())
    expect(batchesOf(phone).map(({ length }) => length)).toEqual([200, 200, 50])
    expect([phone.edits, (await read(`/cases/${id}`)).notes]).toEqual([[], 'Note 450'])
})

test('an edit that always gets a 500 steps aside, is shown after three tries, and goes once it can', async () => {
    const { server, device, read } = await openPractice()
    const phone = await device()
    const [{ caseId: id }, other] = todaysHearings(phone)
    const failing = failOnHindi(server, updateCase)
    await phone.diary.perform(updateCase, { id, notes: 'तारीख़' })
    await phone.diary.perform(updateCase, { id, title: 'Behind it' })
    await phone.diary.perform(recordOutcome, { id: other.id, nextDate: '2027-06-01' })
    await syncAll(phone)
    expect(scheduledDates(await device(), other.caseId)).toEqual(['2027-06-01'])
    expect(phone.edits.map(({ refusal }) => refusal?.status)).toEqual([undefined, undefined])
    await syncAll(phone, phone)
    expect(phone.edits.map(({ refusal }) => refusal?.status)).toEqual([500, undefined])

    failing.mockRestore()
    await phone.start()
    await syncAll(phone)
    expect(phone.edits).toEqual([])
    expect(await read(`/cases/${id}`)).toMatchObject({ notes: 'तारीख़', title: 'Behind it' })
})

test('a new case waits, unrefused, for the court that a failing edit adds', async () => {
    const { server, device, read } = await openPractice()
    const phone = await device()
    const failing = failOnHindi(server, addListItem)
    const courtId = phone.diary.newId()
    await phone.diary.perform(addListItem, { id: courtId, kind: 'court', label: 'ज़िला न्यायालय' })
    const id = await addCase(phone, { courtId })
    await syncAll(phone)
    expect(phone.edits.map(({ refusal }) => refusal)).toEqual([undefined, undefined])
    failing.mockRestore()
    await syncAll(phone)
    expect((await read(`/cases/${id}`)).courtId).toBe(courtId)
})

test('a proxy’s limit on a request’s size refuses only an edit that is too large by itself', async () => {
    const phone = await (await openPractice()).device()
    for (const [at, { caseId: id }] of todaysHearings(phone).entries()) {
        await phone.diary.perform(updateCase, { id, notes: 'x'.repeat(at === 7 ? 9_000 : 900) })
    }
    const carry = phone.carry.bind(phone)
    phone.carry = async (config, life) =>
        config.data?.length > 8_000 ? { status: 413, data: '<h1>413</h1>', headers: {}, config } : carry(config, life)
    await syncAll(phone)
    expect(phone.edits.map(({ input, refusal }) => [input.notes.length, refusal.code])).toEqual([[9_000, 'too_large']])
})

test('making a case private goes first', async () => {
    const { device, read } = await openPractice()
    const phone = await device()
    const [{ caseId: id }, { caseId: other }] = todaysHearings(phone)
    await phone.diary.perform(updateCase, { id, visibility: 'firm' })
    await syncAll(phone)
    for (let at = 0; at < 250; at++) await phone.diary.perform(updateCase, { id: at % 2 ? id : other, notes: `${at}` })
    await phone.diary.perform(updateCase, { id, visibility: 'private' })
    let requests = 1
    phone.fault = () => (--requests < 0 ? 'lose request' : '')
    await syncAll(phone)
    expect((await read(`/cases/${id}`)).visibility).toBe('private')
})

test('a listening device hears of each outcome by the request that it holds open, and does not poll', async () => {
    const { device } = await openPractice()
    const [phone, laptop] = [await device(), await device()]
    laptop.diary.syncing.listen(true)
    onTestFinished(() => laptop.diary.syncing.listen(false))
    await syncAll(laptop)
    laptop.requests.length = 0
    for (const { id, caseId } of todaysHearings(phone).slice(0, 2)) {
        laptop.diary.syncing.poll()
        await phone.diary.perform(recordOutcome, { id, nextDate: '2027-06-01' })
        await syncAll(phone)
        await expect.poll(() => scheduledDates(laptop, caseId)).toEqual(['2027-06-01'])
    }
    expect(laptop.requests.filter(({ url }) => !url.includes('wait='))).toEqual([])
})

test('where a request cannot be held open, a device polls', async () => {
    const { device } = await openPractice()
    const [phone, laptop] = [await device(), await device()]
    const [{ id, caseId }] = todaysHearings(phone)
    let cutOff = 0
    laptop.fault = ({ params }) => (params?.wait && ++cutOff ? 'lose request' : '')
    laptop.diary.syncing.listen(true)
    await phone.diary.perform(recordOutcome, { id, nextDate: '2027-06-01' })
    await syncAll(laptop, phone)
    expect(cutOff).toBe(1)
    laptop.diary.syncing.poll()
    await expect.poll(() => scheduledDates(laptop, caseId)).toEqual(['2027-06-01'])
})
