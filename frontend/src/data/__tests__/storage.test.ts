import { dayList } from '@advocate-diary/domain/dayList'
import { updateCase } from '@advocate-diary/domain/operations/cases/updateCase'
import { recordOutcome } from '@advocate-diary/domain/operations/hearings/recordOutcome'
import { updateHearing } from '@advocate-diary/domain/operations/hearings/updateHearing'
import { addListItems } from '@advocate-diary/domain/operations/lists/addListItems'
import { expect, test } from 'vitest'
import { inSmallValues } from '../storage/smallValues'
import { addCase, EMAIL, openPractice, scheduledDates, syncAll, TODAY, todaysHearings } from './support/practice'
import { TestStore } from './support/testDevice'

async function restartOffline(device) {
    device.online = false
    await device.start()
    await device.diary.catchUp()
}

test('18,000 hearings and a queued edit reopen offline on a store with Android’s limits', async () => {
    const { device } = await openPractice(1_800)
    const store = Object.assign(new TestStore(), { largestValue: 2 * 1024 * 1024 })
    const phone = await device(EMAIL, { store, wrapStore: inSmallValues })
    const id = await addCase(phone, { notes: 'Queued' })
    const items = Array.from({ length: 4_000 }, (_, at) => ({
        id: phone.diary.newId(),
        label: `${'न्यायालय '.repeat(20)}${at}😀`,
    }))
    await phone.diary.perform(addListItems, { kind: 'court', items })
    phone.online = false
    await phone.start()
    expect(todaysHearings(phone)).toHaveLength(25)
    expect(phone.diary.state.get().loading).toBe('history')
    await phone.diary.catchUp()
    expect(phone.diary.state.get().loading).toBeNull()
    expect(phone.diary.rows.all('hearings')).toHaveLength(18_000)
    expect(phone.diary.rows.get('cases', id).notes).toBe('Queued')
    expect(items.every(({ id, label }) => phone.diary.rows.get('listItems', id).label === label)).toBe(true)
})

test('a start gives today’s whole list before bygone hearings are read, and an edit waits for them', async () => {
    const phone = await (await openPractice()).device()
    const listed = ({ diary }) => dayList(diary.rows, TODAY, diary.userId)
    const [list, hearings] = [listed(phone), phone.diary.rows.all('hearings')]
    const { diary } = await phone.start()
    expect(listed(phone)).toEqual(list)

    const { id, caseId } = hearings.find((hearing) => !diary.rows.get('hearings', hearing.id))
    expect(diary.state.get().loading).toBe('history')
    await diary.perform(updateHearing, { id, outcome: 'Corrected' })
    expect(diary.state.get().loading).toBeNull()
    expect(diary.rows.all('hearings')).toHaveLength(hearings.length)
    expect(diary.rows.hearingsOf(caseId)).toContainEqual(expect.objectContaining({ id, outcome: 'Corrected' }))
})

test('an edit that the store refuses is reported, and is neither shown nor sent', async () => {
    const phone = await (await openPractice()).device()
    const [{ caseId: id }] = todaysHearings(phone)
    phone.store.capacity = phone.store.size
    await expect(phone.diary.perform(updateCase, { id, notes: 'No room' })).rejects.toMatchObject({
        code: 'not_stored',
    })
    expect(phone.edits).toEqual([])
    expect(phone.diary.rows.get('cases', id).notes).toBe('')
})

test('an acknowledged outcome stays queued until the store has its rows', async () => {
    const phone = await (await openPractice()).device()
    const [{ id, caseId }] = todaysHearings(phone)
    await phone.diary.perform(recordOutcome, { id, nextDate: '2027-06-01' })
    phone.store.capacity = phone.store.size + 300
    await syncAll(phone)
    await restartOffline(phone)
    expect(scheduledDates(phone, caseId)).toEqual(['2027-06-01'])
    expect(phone.edits).toMatchObject([{ name: 'recordOutcome' }])
})

test('a store too small for the history keeps today’s rows and the queue', async () => {
    const { device, read } = await openPractice(1_500)
    const phone = await device(EMAIL, { store: Object.assign(new TestStore(), { capacity: 1_700_000 }) })
    expect(phone.diary.state.get().storageFull).toBe(true)
    expect(phone.diary.rows.all('hearings')).toHaveLength(15_000)
    const id = await addCase(phone)
    await restartOffline(phone)
    expect(todaysHearings(phone)).toHaveLength(25)

    Object.assign(phone, { online: true }).store.capacity = Number.POSITIVE_INFINITY
    await syncAll(phone)
    await restartOffline(phone)
    expect(phone.diary.rows.all('hearings')).toHaveLength(15_000)
    expect(phone.diary.state.get()).toMatchObject({ storageFull: false, edits: [] })
    expect((await read(`/cases/${id}`)).id).toBe(id)
})

test.each(['/rows/', '/manifest'])('a cache damaged at %s is rebuilt with the queue intact', async (part) => {
    const { device, read } = await openPractice(300)
    const phone = await device()
    const id = await addCase(phone)
    phone.store.values.set(
        [...phone.store.values.keys()].findLast((key) => key.includes(part)),
        '[{"entity":"hea',
    )
    await restartOffline(phone)
    // Part of a diary would read as days without hearings.
    expect(phone.diary.state.get().usable).toBe(false)
    expect(phone.edits).toHaveLength(1)
    phone.online = true
    await syncAll(phone)
    await restartOffline(phone)
    expect(phone.diary.rows.all('hearings')).toHaveLength(3_000)
    expect((await read(`/cases/${id}`)).id).toBe(id)
})

test('rows that a crash left outside the manifest are deleted at the next sync', async () => {
    const phone = await (await openPractice()).device()
    const segment = [...phone.store.values.keys()].find((key) => key.includes('/rows/'))
    phone.store.values.set(`${segment}-old`, 'an unshared case')
    await phone.start()
    await syncAll(phone)
    expect(phone.store.text).not.toContain('an unshared case')
})

test('many small syncs are packed, so the store does not grow with their number', async () => {
    const phone = await (await openPractice()).device()
    const [{ caseId: id }] = todaysHearings(phone)
    for (let edit = 0; edit < 150; edit++) {
        await phone.diary.perform(updateCase, { id, notes: `Note ${edit}` })
        await syncAll(phone)
    }
    await restartOffline(phone)
    expect(phone.diary.rows.get('cases', id).notes).toBe('Note 149')
    expect(phone.diary.rows.all('hearings')).toHaveLength(300)
    expect([...phone.store.values.keys()].filter((key) => key.includes('/rows/')).length).toBeLessThan(65)
})

test('two tabs that share a store and edit offline lose nothing', async () => {
    const { device, read } = await openPractice()
    const first = await device()
    first.online = false
    const second = await first.openTab()
    const ids = await Promise.all([addCase(first), addCase(second), addCase(first)])
    await syncAll(first, second)
    await second.start()
    expect(second.edits.map(({ input }) => input.id).sort()).toEqual([...ids].sort())
    first.online = second.online = true
    await Promise.all([first.diary.sync(), second.diary.sync()])
    for (const id of ids) {
        expect((await read(`/cases/${id}`)).id).toBe(id)
        expect([first, second].map(({ diary }) => diary.rows.get('cases', id).seq > 0)).toEqual([true, true])
    }
})
