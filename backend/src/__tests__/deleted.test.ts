import { expect, test } from 'vitest'
import { openFirm } from './harness'

test.each([
    ['cases', 'cases', { title: 'New' }],
    ['clients', 'clients', { name: 'New' }],
    ['deadlines', 'deadlines', { text: 'New' }],
    ['fee-payments', 'fee-payments', { note: 'New' }],
    ['fee-payments', 'cases', { note: 'New' }],
    ['fee-agreements', 'fee-agreements', { notes: 'New' }],
])('an edit of %s that meets deleted %s is refused, or restores them', async (edited, deleted, fields) => {
    const { owner, addCase } = await openFirm()
    const { id: caseId } = await addCase(owner)
    const ids = {
        cases: caseId,
        clients: (await owner.add('/clients', { name: 'Old' })).id,
        deadlines: (await owner.add('/deadlines', { caseId, dueOn: '2027-03-24', text: 'Old' })).id,
        'fee-payments': (await owner.add('/fee-payments', { caseId, amountMinor: 1, receivedOn: '2027-03-01' })).id,
        'fee-agreements': (await owner.ok('POST', '/fee-agreements', { caseId, amountMinor: 1, currency: 'INR' })).id,
    }
    await owner.ok('DELETE', `/${deleted}/${ids[deleted]}`)
    const path = `/${edited}/${ids[edited]}`
    expect(await owner.call('PATCH', path, { ...fields, ifDeleted: 'refuse' })).toMatchObject({
        status: 409,
        body: { code: 'deleted' },
    })
    expect((await owner.call('GET', path)).status).toBe(404)
    await owner.ok('PATCH', path, { ...fields, ifDeleted: 'restore' })
    expect(await owner.ok('GET', path)).toMatchObject(fields)
})
