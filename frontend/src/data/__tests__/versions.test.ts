import { updateCase } from '@advocate-diary/domain/operations/cases/updateCase'
import { ENTITIES } from '@advocate-diary/domain/records/table'
import { expect, test } from 'vitest'
import { stuckEdits } from '../edits/editQueue'
import { addCase, EMAIL, openPractice, syncAll, todaysHearings } from './support/practice'
import { TestDevice } from './support/testDevice'

function rewrite({ store }, part, change) {
    for (const [key, text] of store.values) if (key.includes(part)) store.values.set(key, change(text))
}

test('a device names its kinds, ignores others, and reads a missing field as its default', async () => {
    const { server, clock } = await openPractice()
    const phone = new TestDevice(server, { now: () => clock.now })
    const carry = phone.carry.bind(phone)
    phone.carry = async (config, life) => {
        const reply = await carry(config, life)
        if (config.url !== '/sync') return reply
        expect(config.params.entities.split(',')).toEqual(ENTITIES)
        const page = JSON.parse(reply.data)
        for (const { row } of page.changes) Object.assign(row, { otherNumbers: undefined, colour: 'red' })
        page.changes.push({ entity: 'notices', row: { id: 'n', seq: 1 } }, { entity: 'notices', id: 'n' })
        return { ...reply, data: JSON.stringify(page) }
    }
    await phone.signIn(EMAIL)
    expect(phone.diary.rows.all('cases').map(({ otherNumbers }) => otherNumbers)).toEqual(Array(30).fill([]))
})

test('a copy from before a field existed opens with its default, and is loaded again under the queue', async () => {
    const phone = await (await openPractice()).device()
    const [{ caseId: id }] = todaysHearings(phone)
    await phone.diary.perform(updateCase, { id, cnr: 'KABC010000012024' })
    await syncAll(phone)
    const added = await addCase(phone)
    rewrite(phone, '/rows/', (text) => text.replaceAll('"cnr"', '"unknown"'))
    rewrite(phone, '/manifest', (text) => text.replace('cnr,', ''))
    await phone.start()
    expect(phone.diary.rows.get('cases', id).cnr).toBeNull()
    await syncAll(phone)
    expect(phone.diary.rows.get('cases', id).cnr).toBe('KABC010000012024')
    expect(phone.diary.rows.get('cases', added).seq).toBeGreaterThan(0)
})

test.each([
    ['of an unknown kind', (text) => text.replace('createCase', 'fileAppeal')],
    ['that is damaged', (text) => text.slice(0, 40)],
])('a queued edit %s is kept and shown, and others go on', async (_how, spoil) => {
    const { device, read } = await openPractice()
    const phone = await device()
    await addCase(phone)
    rewrite(phone, '/queue/', spoil)
    const kept = [...phone.store.values].find(([key]) => key.includes('/queue/'))
    await phone.start()
    const id = await addCase(phone)
    await syncAll(phone)
    expect(stuckEdits(phone.edits).map(({ refusal }) => refusal.code)).toEqual(['unreadable'])
    expect(phone.store.values.get(kept[0])).toBe(kept[1])
    expect((await read(`/cases/${id}`)).id).toBe(id)
    await phone.diary.discard(phone.edits[0].id)
    expect(phone.store.values.has(kept[0])).toBe(false)
})
