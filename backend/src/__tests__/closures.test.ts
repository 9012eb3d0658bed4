import { randomUUID } from 'node:crypto'
import { expect, it } from 'vitest'
import { openFirm } from './harness'

it('shares closed days with the firm, and keeps leave to its user', async () => {
    const { owner, colleague } = await openFirm()
    const closure = await owner.add('/closures', { weekday: 6, weeks: [2] })
    const leave = await owner.add('/leaves', { startsOn: '2027-05-03', reason: 'Surgery' })
    expect(leave.endsOn).toBe('2027-05-03')

    await colleague.ok('PATCH', `/closures/${closure.id}`, { weeks: [2, 4] })
    expect((await owner.ok('GET', '/closures')).items).toMatchObject([{ weekday: 6, weeks: [2, 4], sitting: false }])
    expect((await colleague.ok('GET', '/leaves')).items).toEqual([])
    expect((await colleague.call('DELETE', `/leaves/${leave.id}`)).status).toBe(404)
    expect(JSON.stringify((await colleague.sync()).changes)).not.toContain(leave.id)

    await owner.ok('DELETE', `/closures/${closure.id}`)
    expect((await colleague.ok('GET', '/closures')).items).toEqual([])
})

it('refuses days that make no sense, at their field', async () => {
    const { owner, court } = await openFirm()
    for (const [path, body, field] of [
        ['/closures', {}, 'startsOn'],
        ['/closures', { weeks: [2] }, 'weekday'],
        ['/closures', { weekday: 7 }, 'weekday'],
        ['/closures', { weekday: 0, complexId: court.id }, 'complexId'],
        ['/closures', { startsOn: '2027-05-03', endsOn: '2027-05-02' }, 'endsOn'],
        ['/leaves', { startsOn: '2027-05-03', endsOn: '2027-05-02' }, 'endsOn'],
    ]) {
        const reply = await owner.call('POST', path, { id: randomUUID(), ...body })
        expect([reply.status, Object.keys(reply.body.fields)]).toEqual([422, [field]])
    }
})

it('makes one court of two namesakes when their complexes merge, and parts them again', async () => {
    const { owner, colleague, addCase } = await openFirm()
    const courts = []
    for (const label of ['Gubbi', 'Sira']) {
        const complex = await owner.add('/list-items', { kind: 'complex', label })
        courts.push(await owner.add('/list-items', { kind: 'court', label: 'JMFC', complexId: complex.id }))
    }
    const [gubbi, sira] = courts
    await addCase(colleague, { courtId: gubbi.id })
    const casesInSira = async () => (await colleague.ok('GET', `/cases?courtId=${sira.id}`)).items.length
    expect(await casesInSira()).toBe(0)
    await owner.ok('PATCH', `/list-items/${gubbi.complexId}`, { mergedIntoId: sira.complexId })
    expect(await casesInSira()).toBe(1)
    await owner.ok('PATCH', `/list-items/${gubbi.complexId}`, { mergedIntoId: null })
    expect(await casesInSira()).toBe(0)
})
