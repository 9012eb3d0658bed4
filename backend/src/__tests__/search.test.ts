import { clientOf } from '@advocate-diary/domain/caseRules'
import { exportFiles } from '@advocate-diary/domain/exportFiles'
import { itemOf } from '@advocate-diary/domain/lists/keeper'
import { byCaseOrder, searchCases } from '@advocate-diary/domain/search/caseSearch'
import { searchPreparer } from '@advocate-diary/domain/search/keys'
import { matchesIn } from '@advocate-diary/domain/search/matches'
import { soughtIn } from '@advocate-diary/domain/search/query'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { seedPractice } from '../../../demo/seedPractice'
import { openFirm } from './harness'

const found = async (user, q) => (await user.ok('GET', `/cases?${new URLSearchParams({ q, limit: 1000 })}`)).items

test('the API finds the cases that the app finds, in the same order', async () => {
    const { backend, owner } = await openFirm()
    await seedPractice(backend.db, owner.firm, { cases: 120, today: '2027-03-10' })
    for (const [at, { id }] of (await owner.ok('GET', '/cases')).items.entries()) {
        await owner.ok('PATCH', `/cases/${id}`, {
            otherNumbers: [`FR ${at}/21`],
            notes: `F.I.R. ${at}/2020 cross-examined`,
        })
    }
    const all = await owner.ok('GET', '/export')
    const rows = { get: (entity, id) => all[entity].find((row) => row.id === id) }
    const entries = all.cases.sort(byCaseOrder).map(searchPreparer(rows))
    const inApp = (query) =>
        Object.values(searchCases(entries, query))
            .flat()
            .map((matter) => ({ ...matter, matched: matchesIn(matter, rows, soughtIn(query)) }))
    const wordsOn = (matter) => {
        const { name, phone } = clientOf(rows, matter) ?? {}
        const respelled = `${matter.title} ${name}`.replaceAll('i', 'ee')
        const court = itemOf(rows, matter.courtId).label
        const { caseNumber, title, cnr, otherNumbers, notes } = matter
        return [caseNumber, title, name, phone, respelled, court, 'addl', cnr, ...otherNumbers, notes]
            .join(' ')
            .split(' ')
    }
    const queries = fc
        .constantFrom(...all.cases)
        .chain((one) => fc.shuffledSubarray(wordsOn(one), { minLength: 1, maxLength: 5 }))
    let hits = 0
    for (const query of fc.sample(queries, { seed: 1, numRuns: 200 }).map((words) => words.join(' '))) {
        if (query.trim().length < 2) continue
        const expected = inApp(query)
        expect(await found(owner, query), query).toEqual(expected)
        hits += Math.sign(expected.length)
    }
    expect(hits).toBeGreaterThan(150)

    const paged = []
    for (let cursor = ''; cursor !== null; ) {
        const page = await owner.ok('GET', `/cases?q=20${cursor && `&cursor=${cursor}`}`)
        paged.push(...page.items)
        cursor = page.nextCursor
    }
    expect(paged.length).toBeGreaterThan(60)
    expect(paged).toEqual(inApp('20'))
})

test('a search follows an edited title, a renamed client and a merged court, for colleagues too', async () => {
    const { owner, colleague, court, addCase } = await openFirm()
    const client = await owner.add('/clients', { name: 'Sita' })
    const { id } = await addCase(owner, { clientId: client.id, title: 'Old title', visibility: 'firm' })
    const tribunal = await owner.add('/list-items', { kind: 'court', label: 'Rent Tribunal', code: 'RTX' })
    await owner.ok('PATCH', `/cases/${id}`, { title: 'Müller v. State' })
    await owner.ok('PATCH', `/clients/${client.id}`, { name: 'सीमा' })
    await owner.ok('PATCH', `/list-items/${court.id}`, { mergedIntoId: tribunal.id })
    for (const user of [owner, colleague]) {
        for (const q of ['muller', 'सीमा', 'rtx', 'tribunal सीमा 1/27'])
            expect(await found(user, q), q).toMatchObject([{ id }])
        for (const q of ['old', 'sita', 'district', '%%', '__']) expect(await found(user, q), q).toEqual([])
    }
})

test('a colleague finds a shared case by its client’s phone, but not by the rest of that record', async () => {
    const { owner, colleague, addCase } = await openFirm()
    const client = await owner.add('/clients', {
        name: 'Sita',
        phone: '+919876543210',
        notes: 'bankrupt',
        address: 'Hebbal',
    })
    const { id } = await addCase(owner, { clientId: client.id, visibility: 'firm' })
    await addCase(owner, { clientId: client.id, notes: 'confession' })
    expect(await found(colleague, '98765 43210')).toMatchObject([{ id, matched: [{ field: 'clientPhone' }] }])
    for (const q of ['bankrupt', 'hebbal', 'confession']) expect(await found(colleague, q), q).toEqual([])
})

test('a CNR and other numbers are cleaned, searched and exported, and a new number keeps the old one', async () => {
    const { owner, addCase } = await openFirm()
    const { id, ...made } = await addCase(owner, { cnr: 'kabc01-001234-2024', otherNumbers: 'FIR 212/2023; File 7' })
    expect(made).toMatchObject({ cnr: 'KABC010012342024', otherNumbers: ['FIR 212/2023', 'File 7'] })
    const refused = await owner.call('PATCH', `/cases/${id}`, { cnr: 'KABC01' })
    expect(refused).toMatchObject({ status: 422, body: { fields: { cnr: expect.stringContaining('16') } } })
    await owner.ok('PATCH', `/cases/${id}`, { caseNumber: 'CC 9/2028' })
    for (const q of ['KABC010012342024', 'fir 212', 'os 1/27']) expect(await found(owner, q), q).toMatchObject([{ id }])
    const csv = [...exportFiles(await owner.ok('GET', '/export'))].find(({ name }) => name === 'cases.csv').text
    expect(csv).toContain('KABC010012342024,"FIR 212/2023\nFile 7\nOS 1/2027"')
})

test('cases are filtered by their court’s complex, and by the purpose of their next hearing', async () => {
    const { owner, court, addCase } = await openFirm()
    const item = async (kind, label, fields) => (await owner.add('/list-items', { kind, label, ...fields })).id
    const listed = async (filter) =>
        (await owner.ok('GET', `/cases?${new URLSearchParams(filter)}`)).items.map(({ title }) => title).sort()
    const [city, mayo, empty] = [
        await item('complex', 'City'),
        await item('complex', 'Mayo'),
        await item('complex', 'New'),
    ]
    const [plea, visit] = [await item('purpose', 'Plea of guilt'), await item('purpose', 'Site visit')]
    const courtId = await item('court', 'Hall 2', { complexId: mayo })
    await owner.ok('PATCH', `/list-items/${mayo}`, { mergedIntoId: city })
    const diaries = {
        coming: [
            ['03-01', visit],
            ['03-20', plea],
            ['04-01', visit],
        ],
        overdue: [
            ['03-01', plea],
            ['03-02', visit],
        ],
    }
    for (const [title, hearings] of Object.entries(diaries)) {
        const { id } = await addCase(owner, { title, courtId: title === 'coming' ? courtId : court.id })
        for (const [day, purposeId] of hearings)
            await owner.add('/hearings', { caseId: id, date: `2027-${day}`, purposeId })
    }
    expect(await listed({ purposeId: plea })).toEqual(['coming'])
    expect(await listed({ purposeId: visit })).toEqual(['overdue'])
    expect(await listed({ complexId: city, q: 'os 1' })).toEqual(['coming'])
    expect(await listed({ complexId: empty })).toEqual([])
})
