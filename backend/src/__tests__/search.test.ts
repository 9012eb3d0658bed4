import { clientOf } from '@advocate-diary/domain/caseRules'
import { itemOf } from '@advocate-diary/domain/lists/keeper'
import { byCaseOrder, searchCases, searchPreparer } from '@advocate-diary/domain/search/caseSearch'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { seedPractice } from '../../../demo/seedPractice'
import { openFirm } from './harness'

const found = async (user, q) => (await user.ok('GET', `/cases?${new URLSearchParams({ q, limit: 1000 })}`)).items

test('the API finds the cases that the app finds, in the same order', async () => {
    const { backend, owner } = await openFirm()
    await seedPractice(backend.db, owner.firm, { cases: 120, today: '2027-03-10' })
    const all = await owner.ok('GET', '/export')
    const rows = { get: (entity, id) => all[entity].find((row) => row.id === id) }
    const links = { clientName: (matter) => clientOf(rows, matter)?.name, court: (id) => itemOf(rows, id) }
    const entries = all.cases.sort(byCaseOrder).map(searchPreparer(links))
    const wordsOn = (matter) =>
        [matter.caseNumber, matter.title, links.clientName(matter), links.court(matter.courtId).label]
            .join(' ')
            .split(' ')
    const queries = fc
        .constantFrom(...all.cases)
        .chain((one) => fc.shuffledSubarray(wordsOn(one), { minLength: 1, maxLength: 5 }))
    let hits = 0
    for (const query of fc.sample(queries, { seed: 1, numRuns: 80 }).map((words) => words.join(' '))) {
        if (query.trim().length < 2) continue
        const expected = searchCases(entries, query)
        expect(await found(owner, query), query).toEqual(expected)
        hits += Math.sign(expected.length)
    }
    expect(hits).toBeGreaterThan(60)

    const paged = []
    for (let cursor = ''; cursor !== null; ) {
        const page = await owner.ok('GET', `/cases?q=20${cursor && `&cursor=${cursor}`}`)
        paged.push(...page.items)
        cursor = page.nextCursor
    }
    expect(paged.length).toBeGreaterThan(60)
    expect(paged).toEqual(searchCases(entries, '20'))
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
