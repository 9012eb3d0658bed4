import { seenOf } from '@advocate-diary/domain/operations/witness'
import { describe, expect, test } from 'vitest'
import { APRIL, caseOnTwoDevices, EARLIER, MARCH, MAY } from './support/datesCase'
import { HOUR, TODAY } from './support/practice'

// A edits first and B an hour later, each without having seen the other.
describe.each(['a', 'b'])('when %s syncs first', (first) => {
    async function open(fields) {
        const opened = await caseOnTwoDevices(fields)
        const meet = () => opened.sync(opened[first])
        const keep = async (side) => {
            await opened.a.do('resolveClash', { id: opened.a.looseEnds().clashes[0].id, keep: side })
            await opened.sync()
            expect(opened.b.looseEnds().clashes).toEqual([])
        }
        return { ...opened, meet, keep }
    }

    test.each([
        ['diary', [APRIL], 'From B'],
        ['clash', [MARCH], 'From A'],
        ['both', [MARCH, APRIL], 'From B\n\nFrom A'],
    ])('two outcomes clash, both dates are listed, and "%s" can be kept', async (side, dates, outcome) => {
        const { a, b, meet, keep } = await open()
        await a.record({ nextDate: MARCH, outcome: 'From A' })
        await b.record({ nextDate: APRIL, outcome: 'From B' })
        await meet()
        expect(b.looseEnds().clashes).toMatchObject([{ date: MARCH, notes: 'From A' }])
        expect([b.dates(), b.on(MARCH).tentative, b.on(APRIL).tentative]).toEqual([[MARCH, APRIL], 'clash', undefined])
        await keep(side)
        expect([b.dates(), b.on(TODAY).outcome]).toEqual([dates, outcome])
    })

    test('two moves clash', async () => {
        const { a, b, meet, keep } = await open()
        await a.move(TODAY, MARCH)
        await b.move(TODAY, APRIL)
        await meet()
        expect([b.dates(), b.on(MARCH).tentative]).toEqual([[MARCH, APRIL], 'clash'])
        await keep('clash')
        expect(b.dates()).toEqual([MARCH])
    })

    test('the same outcome twice is no clash', async () => {
        const { a, b, meet } = await open()
        await a.record({ nextDate: MARCH, outcome: 'From A' })
        await b.record({ nextDate: MARCH })
        await meet()
        expect([b.dates(), b.looseEnds().clashes, b.on(TODAY).outcome]).toEqual([[MARCH], [], 'From A'])
    })

    test.each([
        [true, { ending: 'awaited', date: null }],
        [false, { state: 'adjourned', date: MARCH }],
    ])('Date awaited clashes with adjourning the court (awaited first: %s)', async (awaitedFirst, clash) => {
        const { a, b, meet } = await open()
        const edits = [
            () => a.record({ ending: 'awaited' }),
            () => b.do('adjournHearings', { date: TODAY, hearings: [{ id: b.on(TODAY).id }], nextDate: MARCH }),
        ]
        for (const edit of awaitedFirst ? edits : edits.reverse()) await edit()
        await meet()
        expect([b.dates(), b.looseEnds().clashes]).toMatchObject([[MARCH], [clash]])
    })

    test('a date that meets a deletion is a clash, and keeping it restores the case', async () => {
        const { a, b, caseId, meet, keep } = await open()
        await a.do('deleteCase', { id: caseId })
        await b.record({ nextDate: MARCH })
        await meet()
        expect([b.dates(), b.on(MARCH).tentative, b.matter().deletedAt]).toEqual([[MARCH], 'clash', expect.any(String)])
        await keep('clash')
        expect([b.dates(), b.matter().deletedAt]).toEqual([[MARCH], null])
    })

    test.each(['closeCase', 'updateCase'])(
        'a date that %s had not seen is a clash, and keeping it reopens',
        async (name) => {
            const { a, b, caseId, meet, keep } = await open()
            await a.record({ nextDate: MARCH })
            await b.do(name, { id: caseId, status: 'closed' })
            await meet()
            expect([b.dates(), b.on(MARCH).tentative, b.matter().status]).toEqual([[MARCH], 'clash', 'closed'])
            await keep('clash')
            expect([b.dates(), b.matter().status]).toEqual([[MARCH], 'open'])
        },
    )

    test('a date given after an unseen closing is a clash too', async () => {
        const { a, b, caseId, meet } = await open()
        await a.do('closeCase', { id: caseId })
        await b.record({ nextDate: MARCH })
        await meet()
        expect([b.dates(), b.looseEnds().clashes.length]).toEqual([[MARCH], 1])
    })

    test('a later date stands over a disposal, which can still be chosen', async () => {
        const { a, b, meet, keep } = await open()
        await a.record({ ending: 'disposed' })
        await b.record({ nextDate: MARCH })
        await meet()
        expect([a.dates(), a.matter().status, a.looseEnds().clashes]).toMatchObject([
            [MARCH],
            'open',
            [{ ending: 'disposed' }],
        ])
        await keep('clash')
        expect([b.timeline(), b.matter().status]).toEqual([[`${TODAY} done disposed`], 'disposed'])
    })

    test.each([
        ['a move', (hands) => hands.move(TODAY, MARCH)],
        ['an outcome', (hands) => hands.record({ nextDate: MARCH })],
    ])('a cancellation clashes with %s', async (_, giveDate) => {
        const { a, b, meet, keep } = await open()
        await a.do('cancelHearing', { id: a.on(TODAY).id })
        await giveDate(b)
        await meet()
        expect([b.dates(), b.looseEnds().clashes]).toMatchObject([[MARCH], [{ ending: 'cancelled' }]])
        await keep('clash')
        expect(b.dates()).toEqual([])
    })

    test('cancelling a date that was corrected meanwhile keeps the correction as a clash', async () => {
        const { a, b, sync, meet, keep } = await open()
        await a.record({ nextDate: MARCH })
        await sync()
        await a.record({ nextDate: APRIL })
        await b.do('cancelHearing', { id: b.on(MARCH).id })
        await meet()
        expect([b.dates(), b.on(APRIL).tentative]).toEqual([[APRIL], 'clash'])
        await keep('clash')
        expect(b.dates()).toEqual([APRIL])
    })

    test('notes that lose to an unseen edit are kept, for a case and for an outcome', async () => {
        const { a, b, caseId, sync, meet } = await open({ notes: 'Seen by both' })
        await a.record({ nextDate: MARCH, outcome: 'Seen by both' })
        await sync()
        for (const [hands, name] of [
            [a, 'A'],
            [b, 'B'],
        ]) {
            await hands.do('updateCase', { id: caseId, notes: `Case by ${name}` })
            await hands.do('updateHearing', { id: a.on(TODAY).id, outcome: `Outcome by ${name}` })
        }
        await meet()
        expect([a.matter().notes, a.on(TODAY).outcome]).toEqual(['Case by B', 'Outcome by B'])
        expect(
            a
                .looseEnds()
                .clashes.map(({ notes }) => notes)
                .sort(),
        ).toEqual(['Case by A', 'Outcome by A'])
    })

    test.each([
        ['Add hearing', (hands) => hands.add(APRIL)],
        ['an outcome', (hands) => hands.record({ nextDate: APRIL })],
    ])('a day added twice, once by %s, is one hearing that either id reaches', async (_, addApril) => {
        const { a, b, meet } = await open()
        await addApril(a)
        await a.do('updateHearing', { id: a.on(APRIL).id, itemNumber: '7' })
        await b.add(APRIL)
        await b.do('updateHearing', { id: b.on(APRIL).id, time: '11:00' })
        await meet()
        expect(b.timeline().filter((line) => line.startsWith(APRIL))).toEqual([`${APRIL} scheduled`])
        expect([b.on(APRIL), b.looseEnds().clashes]).toMatchObject([{ itemNumber: '7', time: '11:00' }, []])
    })

    test('undoing either of two joined hearings leaves the other', async () => {
        const { a, b, sync, meet } = await open()
        await a.add(APRIL)
        const added = await b.add(APRIL)
        await meet()
        await added.undo()
        await sync(b)
        expect(a.timeline()).toEqual([`${TODAY} scheduled`, `${APRIL} scheduled`])
    })

    test.each([
        ['added', `${TODAY} done nextDate ${APRIL}`],
        ['recorded', `${TODAY} scheduled`],
    ])('a day that was both added and given by an outcome stays when the %s one is undone', async (undone, today) => {
        const { a, b, meet } = await open()
        const saved = { added: await a.add(APRIL), recorded: await b.record({ nextDate: APRIL }) }
        await meet()
        await saved[undone].undo()
        await meet()
        expect(a.timeline()).toEqual([today, `${APRIL} scheduled`])
    })

    test('undoing a move leaves the hearing that was added on its new day', async () => {
        const { a, b, meet } = await open()
        const moved = await a.move(TODAY, APRIL)
        await b.add(APRIL)
        await meet()
        await moved.undo()
        await meet()
        expect(a.dates()).toEqual([TODAY, APRIL])
    })

    test('a day that was added twice is gone once both are undone', async () => {
        const { a, b, meet } = await open()
        const once = await a.add(APRIL)
        await meet()
        await (await b.add(APRIL)).undo()
        await meet()
        await once.undo()
        await meet()
        expect(a.timeline()).toEqual([`${TODAY} scheduled`])
    })

    test.each([MARCH, EARLIER])('an outcome is on the day that its device saw, though moved to %s', async (date) => {
        const { a, b, meet } = await open()
        await a.move(TODAY, date)
        await b.record({ nextDate: MAY })
        await meet()
        expect(a.timeline()).toEqual([`${TODAY} done nextDate ${MAY}`, `${MAY} scheduled`])
        expect(a.looseEnds().clashes).toMatchObject([{ date }])
    })
})

test('an edit made after seeing a value replaces it, though the server’s clock once ran fast', async () => {
    const { a, b, caseId, clock, sync } = await caseOnTwoDevices()
    clock.now += 500 * HOUR
    await a.do('updateCase', { id: caseId, title: 'Fast' })
    await a.record({ nextDate: MARCH })
    await sync()
    clock.now -= 500 * HOUR
    await sync()
    await b.do('updateCase', { id: caseId, title: 'Right' })
    await b.record({ nextDate: APRIL })
    await sync(b)
    expect([a.matter().title, a.dates(), a.looseEnds().clashes]).toEqual(['Right', [APRIL], []])
})

test('an old share from a wrong clock leaves a case private, and one made after seeing that shares it', async () => {
    const { a, b, caseId, clock, sync } = await caseOnTwoDevices()
    const set = (hands, visibility) => hands.do('updateCase', { id: caseId, visibility })
    a.device.skew = 5 * HOUR
    await set(a, 'firm')
    for (const visibility of ['firm', 'private']) await set(b, visibility)
    await b.device.diary.sync()
    clock.now += 10 * HOUR
    await sync()
    expect(a.matter().visibility).toBe('private')
    for (const visibility of ['firm', 'private', 'firm']) await set(a, visibility)
    await sync()
    expect(b.matter().visibility).toBe('firm')
})

test('a date or note that arrives while a form is open counts as unseen', async () => {
    const { a, b, caseId, sync } = await caseOnTwoDevices()
    const seen = seenOf(b.device.diary.rows, caseId)
    await a.record({ nextDate: MARCH })
    await a.do('updateCase', { id: caseId, notes: 'From A' })
    await sync()
    await b.record({ nextDate: APRIL, seen })
    await b.do('updateCase', { id: caseId, notes: 'From B', seen })
    await b.record({ nextDate: MAY, seen: seenOf(b.device.diary.rows, caseId) })
    await sync(b)
    expect(a.dates()).toEqual([MARCH, MAY])
    expect(
        a
            .looseEnds()
            .clashes.map(({ date, notes }) => date ?? notes)
            .sort(),
    ).toEqual([MARCH, 'From A'])
})

test('correcting an outcome keeps the next hearing’s notes, though the server has the two as one hearing', async () => {
    const { a, b, sync } = await caseOnTwoDevices()
    await a.record({ nextDate: APRIL })
    await a.record({ id: a.on(APRIL).id, ending: 'awaited' })
    await b.record({ nextDate: MARCH })
    await b.record({ id: b.on(MARCH).id, nextDate: APRIL })
    await b.record({ id: b.on(APRIL).id, nextDate: MAY, outcome: 'Of April' })
    await b.record({ id: b.on(MARCH).id, nextDate: APRIL, outcome: 'Of March' })
    await sync()
    const notes = [a.on(APRIL).outcome, ...a.looseEnds().clashes.flatMap((clash) => clash.notes ?? [])]
    expect(notes.sort()).toEqual(['Of April', 'Of March'])
})
