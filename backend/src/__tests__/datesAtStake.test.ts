import { derivedId } from '@advocate-diary/domain/operations/derivedId'
import { expect, test } from 'vitest'
import { DAY } from './harness'
import { caseIdsOf, deviceOf, openOffice, putBack } from './office'

const [HEARD, JUNE, JULY] = ['2027-03-09', '2027-06-01', '2027-07-01']

const deleteCase = (user, { id }) => user.ok('DELETE', `/cases/${id}`)
const addJuly = (user, { id }) => user.add('/hearings', { caseId: id, date: JULY })
const change =
    (fields) =>
    (user, { hearingId }) =>
        user.ok('PATCH', `/hearings/${hearingId}`, fields)
const record =
    (nextDate) =>
    (user, { hearingId }) =>
        user.ok('POST', `/hearings/${hearingId}/outcome`, { nextDate })

/** A case that was edited in a history which only the phone has, and again `later` than that. */
async function editedTwice(lost, since, later = DAY) {
    const office = await openOffice()
    const matter = await office.addCase(office.owner)
    const backup = await office.backUp()
    office.clock.now += 2 * DAY
    await lost(office.owner, matter)
    const phone = await deviceOf(office.owner)
    await office.restore(backup)
    office.clock.now += later
    const owner = await office.signIn('owner@example.com')
    await since(owner, matter)
    expect((await owner.call('GET', `/sync?cursor=${phone.cursor}`)).body.code).toBe('new_epoch')
    const rowsOf = async (kind) => (await owner.sync(undefined, 1000, [kind])).changes.map(({ row }) => row)
    const dates = async () =>
        [...(await rowsOf('hearings')), ...(await rowsOf('clashes'))]
            .map(({ date, state, status }) => `${date} ${status ? `${status} clash` : state}`)
            .sort()
    return { owner, phone, matter, rowsOf, dates }
}

test.each(['deleted', 'purged'])(
    'a date given to a case that had been %s is a clash, which brings it back',
    async (end) => {
        const { owner, phone, matter, rowsOf } = await editedTwice(deleteCase, addJuly)
        const device = end === 'purged' ? { changes: [{ entity: 'cases', id: matter.id }] } : phone
        await putBack(owner, device)
        const clashes = await rowsOf('clashes')
        expect([await caseIdsOf(owner), clashes]).toMatchObject([[], [{ date: JULY, status: 'open' }]])
        await owner.ok('POST', `/clashes/${clashes[0].id}/resolve`, { keep: 'clash' })
        await putBack(owner, device)
        expect((await owner.ok('GET', `/hearings?from=${JULY}`)).items).toMatchObject([{ state: 'scheduled' }])
    },
)

test.each([
    ['a deletion', 'a move', deleteCase, change({ date: JULY }), [`${JULY} open clash`, `${JULY} scheduled`]],
    ['a deletion', 'no new date', deleteCase, change({ itemNumber: '4' }), [`${HEARD} scheduled`]],
    ['a move', 'a move', change({ date: JUNE }), change({ date: JULY }), [`${JUNE} open clash`, `${JULY} scheduled`]],
    ['an item number', 'a move', change({ itemNumber: '4' }), change({ date: JULY }), [`${JULY} scheduled`]],
    ['an outcome', 'the same one', record(JUNE), record(JUNE), [`${HEARD} done`, `${JUNE} scheduled`]],
])('%s that was lost meets %s', async (_lost, _since, lost, since, expected) => {
    const { owner, phone, dates } = await editedTwice(lost, since)
    await putBack(owner, phone)
    expect(await dates()).toEqual(expected)
})

test.each([
    ['an outcome meets another', record(JUNE), record(JULY), DAY],
    ['an outcome meets one with an earlier stamp', record(JULY), record(JUNE), -DAY],
    ['an outcome meets a move', record(JULY), change({ date: JUNE }), DAY],
    ['a move meets an outcome', change({ date: JUNE }), record(JULY), DAY],
])('when %s, the day heard stays, and the other date is asked about once', async (_name, lost, since, later) => {
    const { owner, phone, dates, rowsOf } = await editedTwice(lost, since, later)
    await putBack(owner, phone)
    expect(await dates()).toEqual([`${HEARD} done`, `${JUNE} open clash`, `${JULY} scheduled`])
    await owner.ok('POST', `/clashes/${(await rowsOf('clashes'))[0].id}/resolve`, { keep: 'diary' })
    await putBack(owner, phone)
    expect(await dates()).toEqual([`${HEARD} done`, `${JUNE} rejected clash`, `${JULY} scheduled`])
})

test('lost notes that meet notes written since are kept as clashes, once, unless the writer saw them', async () => {
    const office = await openOffice()
    const write = async (user, matter, notes) => {
        await user.ok('PATCH', `/cases/${matter.id}`, { notes })
        await change({ outcome: notes })(user, matter)
    }
    const [unseen, seen] = [await office.addCase(office.owner), await office.addCase(office.owner)]
    const next = { hearingId: derivedId(seen.hearingId) }
    await write(office.owner, seen, 'Backed up')
    const backup = await office.backUp()
    await write(office.owner, unseen, 'Lost')
    await record(JUNE)(office.owner, seen)
    await change({ outcome: 'Lost with its hearing' })(office.owner, next)
    const phone = await deviceOf(office.owner)
    await office.restore(backup)
    office.clock.now += DAY
    const owner = await office.signIn('owner@example.com')
    await record(JUNE)(owner, seen)
    for (const matter of [unseen, seen]) await write(owner, matter, 'Since')

    const openClashes = async () => (await owner.ok('GET', '/clashes?status=open')).items
    await putBack(owner, phone)
    const clashes = await openClashes()
    expect(clashes.map(({ caseId, hearingId, notes }) => `${hearingId ?? caseId} ${notes}`).sort()).toEqual(
        [`${unseen.id} Lost`, `${unseen.hearingId} Lost`, `${next.hearingId} Lost with its hearing`].sort(),
    )
    for (const { id } of clashes) await owner.ok('POST', `/clashes/${id}/resolve`, { keep: 'both' })
    await putBack(owner, phone)
    expect([await openClashes(), (await owner.ok('GET', `/cases/${unseen.id}`)).notes]).toEqual([[], 'Since\n\nLost'])
})
