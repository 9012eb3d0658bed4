import { randomUUID } from 'node:crypto'
import { exportFiles } from '@advocate-diary/domain/exportFiles'
import { create } from '@advocate-diary/domain/operations/operation'
import { unzipSync } from 'fflate'
import Papa from 'papaparse'
import { expect, onTestFinished, test, vi } from 'vitest'
import { Scope } from '../store/scope'
import { openFirm } from './harness'

async function filesOf(backend, { token }) {
    const reply = await fetch(`${backend.url}/api/export/files`, { headers: { authorization: `Bearer ${token}` } })
    const files = unzipSync(new Uint8Array(await reply.arrayBuffer()))
    return Object.fromEntries(Object.entries(files).map(([name, bytes]) => [name, Buffer.from(bytes).toString()]))
}

test('a spreadsheet sums the payments in rupees, without the deleted ones or those of deleted cases', async () => {
    const { backend, owner, addCase } = await openFirm()
    const [kept, gone] = [await addCase(owner), await addCase(owner, { caseNumber: 'OS 2/2027' })]
    const pay = ({ id }, amountMinor) =>
        owner.add('/fee-payments', { caseId: id, amountMinor, receivedOn: '2027-03-01' })
    await owner.ok('POST', '/fee-agreements', { caseId: kept.id, amountMinor: 5_000_000, currency: 'INR' })
    await pay(kept, 2_000_015)
    await owner.ok('DELETE', `/fee-payments/${(await pay(kept, 700)).id}`)
    await pay(gone, 900)
    await owner.ok('DELETE', `/cases/${gone.id}`)

    const files = await filesOf(backend, owner)
    const sheet = (name) => Papa.parse(files[name], { header: true, skipEmptyLines: true }).data
    expect(sheet('fee-agreements.csv')).toMatchObject([{ amount: '50000', currency: 'INR' }])
    expect(sheet('fee-payments.csv')).toMatchObject([{ amountMinor: '2000015', amount: '20000.15', currency: 'INR' }])
    expect(sheet('deleted/fee-payments.csv')).toMatchObject([{ amount: '7' }, { amount: '9', currency: 'INR' }])
    expect([sheet('cases.csv'), sheet('deleted/cases.csv')]).toMatchObject([[{ id: kept.id }], [{ id: gone.id }]])
    expect(JSON.parse(files['fee-payments.json'])).toHaveLength(3)
})

test('the server and a device write the same files from many batches, and none holds a colleague’s case', async () => {
    const { backend, owner, colleague, addCase } = await openFirm()
    await addCase(colleague, { title: 'Not the owner’s', visibility: 'firm' })
    await owner.write(Array.from({ length: 2_100 }, (_, n) => create('clients', randomUUID(), { name: `राम, ${n}` })))
    const written = {}
    for (const { name, text } of exportFiles(await owner.ok('GET', '/export')))
        written[name] = (written[name] ?? '') + text

    const files = await filesOf(backend, owner)
    expect(files).toEqual(written)
    expect([JSON.parse(files['clients.json']).length, files['clients.csv'].split('\r\n').length]).toEqual([
        2_100, 2_102,
    ])
    expect(files['cases.json']).toBe('[]')
})

test('rows that are edited during an export are in it once, whether or not they had been read', async () => {
    const { owner } = await openFirm()
    const ids = Array.from({ length: 2_100 }, () => randomUUID())
    await owner.write(ids.map((id) => create('clients', id, { name: 'Rao' })))
    const { select } = Scope.prototype
    const reading = vi.spyOn(Scope.prototype, 'select').mockImplementation(async function (entity, query) {
        const rows = await select.call(this, entity, query)
        if (entity !== 'clients') return rows
        reading.mockRestore()
        const unread = ids.find((id) => !rows.some((row) => row.id === id))
        for (const id of [rows[0].id, unread]) await owner.ok('PATCH', `/clients/${id}`, { name: 'Iyer' })
        return rows
    })
    onTestFinished(() => reading.mockRestore())

    const { clients } = await owner.ok('GET', '/export')
    expect(clients.map(({ id }) => id).sort()).toEqual(ids.sort())
    expect(clients.filter(({ name }) => name === 'Iyer')).toHaveLength(1)
})
