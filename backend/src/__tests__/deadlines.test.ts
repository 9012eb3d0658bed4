import { randomUUID } from 'node:crypto'
import { expect, test } from 'vitest'
import { openFirm } from './harness'

const REPLY = { dueOn: '2027-03-24', text: 'File the reply' }

test('a deadline is added, listed, ticked, exported and removed, and is never the case’s next hearing', async () => {
    const { owner, addCase } = await openFirm()
    const { id: caseId } = await addCase(owner)
    const { id, ...made } = await owner.add('/deadlines', { ...REPLY, caseId })
    expect(made).toMatchObject({ ...REPLY, caseId, done: false })
    await owner.add('/deadlines', { caseId, dueOn: '2027-05-01', text: 'Pay the fee' })
    expect((await owner.ok('GET', `/deadlines?caseId=${caseId}&to=2027-03-31`)).items).toMatchObject([{ id }])
    expect((await owner.ok('GET', '/hearings')).items).toEqual([])
    expect(await owner.ok('PATCH', `/deadlines/${id}`, { done: true })).toMatchObject({ ...REPLY, done: true })
    expect((await owner.ok('GET', '/export')).deadlines).toHaveLength(2)
    await owner.ok('DELETE', `/deadlines/${id}`)
    expect((await owner.call('GET', `/deadlines/${id}`)).status).toBe(404)

    const { status, body } = await owner.call('POST', '/deadlines', {
        id: randomUUID(),
        caseId,
        dueOn: '2027-02-30',
        text: ' ',
    })
    expect([status, Object.keys(body.fields)]).toEqual([422, ['dueOn', 'text']])
})

test('a colleague reads a deadline only while its case is shared, and never changes it', async () => {
    const { owner, colleague, addCase } = await openFirm()
    const { id: caseId } = await addCase(owner)
    const { id } = await owner.add('/deadlines', { ...REPLY, caseId })
    const attempts = async () => [
        (await colleague.call('GET', `/deadlines/${id}`)).status,
        (await colleague.call('PATCH', `/deadlines/${id}`, { done: true })).status,
        (await colleague.call('POST', '/deadlines', { ...REPLY, id: randomUUID(), caseId })).status,
    ]
    expect(await attempts()).toEqual([404, 404, 422])
    const { cursor, changes } = await colleague.sync()
    expect(JSON.stringify(changes)).not.toContain(id)
    await owner.ok('PATCH', `/cases/${caseId}`, { visibility: 'firm' })
    expect(await attempts()).toEqual([200, 403, 422])
    expect((await colleague.sync(cursor)).changes).toContainEqual({
        entity: 'deadlines',
        row: expect.objectContaining(REPLY),
    })
})

test('an unticked deadline keeps a disposed case among those that a device loads first', async () => {
    const { owner, addCase } = await openFirm()
    const { id: caseId } = await addCase(owner, { status: 'disposed' })
    const isCurrent = async () => (await owner.ok('GET', `/cases/${caseId}`)).activeUntil >= REPLY.dueOn
    const { id } = await owner.add('/deadlines', { ...REPLY, caseId })
    expect(await isCurrent()).toBe(true)
    await owner.ok('PATCH', `/deadlines/${id}`, { done: true })
    expect(await isCurrent()).toBe(false)
})
