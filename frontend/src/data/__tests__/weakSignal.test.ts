import { updateCase } from '@advocate-diary/domain/operations/cases/updateCase'
import { expect, onTestFinished, test, vi } from 'vitest'
import { Api } from '../sync/api'
import { EMAIL, openPractice, syncAll, todaysHearings } from './support/practice'

/** A reply that takes ten minutes, with a sign of life every `gap` milliseconds. */
async function trickle(progress, gap) {
    vi.useFakeTimers()
    onTestFinished(() => vi.useRealTimers())
    const adapter = (config) =>
        new Promise((resolve, reject) => {
            setInterval(() => config[progress]({ loaded: 1_000 }), gap)
            setTimeout(() => resolve({ status: 200, data: { code: 'whole' }, headers: {}, config }), 600_000)
            config.signal.addEventListener('abort', () => reject(new Error('Aborted')))
        })
    const reply = new Api({ apiUrl: '', adapter }).call('GET', '/sync').catch((error) => error)
    await vi.advanceTimersByTimeAsync(600_000)
    return (await reply).code
}

test.each(['onDownloadProgress', 'onUploadProgress'])('a request is cut off only by silence (%s)', async (progress) => {
    expect([await trickle(progress, 14_000), await trickle(progress, 16_000)]).toEqual(['whole', 'unreachable'])
})

test('a first load goes on where it stopped, through restarts, and shows nothing until it is whole', async () => {
    const { device } = await openPractice(400)
    let pages = 1
    const phone = await device(EMAIL, { fault: ({ url }) => (url === '/sync' && --pages < 0 ? 'lose request' : '') })
    for (let tries = 0; tries < 10 && !phone.diary.state.get().usable; tries++) {
        expect(phone.diary.rows.all('cases')).toEqual([])
        pages = 1
        await phone.start()
        await syncAll(phone)
    }
    const asked = phone.requests.map(({ url }) => url).filter((url) => url.startsWith('/api/sync?'))
    expect(asked.length).toBeGreaterThan(3)
    expect(new Set(asked).size).toBe(asked.length)
    expect(todaysHearings(phone)).toHaveLength(25)
    expect([...phone.store.values.keys()].filter((key) => key.includes('/arrived/'))).toEqual([])
})

test('history arrives over a connection that drops every few pages', async () => {
    const { device } = await openPractice(1_000)
    let pages = 9
    const dropping = ({ url }) => (url === '/sync' && --pages < 0 ? 'lose request' : undefined)
    const phone = await device(EMAIL, { fault: dropping })
    expect(phone.diary.state.get().loading).toBe('history')
    for (let round = 0; round < 5; round++) {
        pages = 2
        await syncAll(phone)
    }
    await phone.start()
    await phone.diary.catchUp()
    expect(phone.diary.state.get().loading).toBeNull()
    expect(phone.diary.rows.all('hearings')).toHaveLength(10_000)
})

test('while a diary loads afresh, its old cases stay until the new copy is whole', async () => {
    const { device } = await openPractice(1_000)
    const [phone, laptop] = [await device(), await device()]
    const { id } = laptop.diary.rows.all('cases').find(({ activeUntil }) => activeUntil < '2026-12-01')
    await laptop.diary.perform(updateCase, { id, notes: 'Newer' })
    await syncAll(laptop)
    const [key, manifest] = [...phone.store.values].find(([each]) => each.endsWith('/manifest'))
    phone.store.values.set(key, manifest.replace('cnr,', ''))
    const before = phone.store.size
    await phone.start()
    phone.fault = () => (phone.diary.state.get().loading ? 'lose request' : '')
    await syncAll(phone)
    await phone.start()
    await phone.diary.catchUp()
    expect([phone.diary.state.get().loading, phone.diary.rows.all('hearings').length]).toEqual(['history', 10_000])

    phone.fault = () => ''
    await syncAll(phone)
    await phone.start()
    await phone.diary.catchUp()
    expect(phone.diary.rows.get('cases', id).notes).toBe('Newer')
    expect(phone.diary.rows.all('hearings').filter(({ seq }) => seq > 0)).toHaveLength(10_000)
    expect(phone.store.size).toBeLessThan(before * 1.05)
})
