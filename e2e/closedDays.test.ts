import { randomUUID } from 'node:crypto'
import { expect, it } from 'vitest'
import { openDiary } from './support/diary'
import { picker } from './support/listField'
import { topButton as button, field, panel, shown } from './support/listScreen'

/** Cases 1 and 2 are heard in Civil courts, and case 3 elsewhere. 13 February is a second Saturday. */
async function seed(api) {
    const complex = await api.add('/list-items', { kind: 'complex', label: 'Civil courts' })
    const civil = await api.add('/list-items', { kind: 'court', label: 'ADJ', complexId: complex.id })
    const criminal = await api.add('/list-items', { kind: 'court', label: 'CJM' })
    for (const [at, [court, date]] of [
        [civil, '2027-02-13'],
        [civil, '2027-06-07'],
        [criminal, '2027-06-08'],
    ].entries()) {
        const nextHearing = { id: randomUUID(), date }
        await api.add('/cases', {
            caseNumber: `OS ${at + 1}/2026`,
            title: 'Rao v. State',
            courtId: court.id,
            nextHearing,
        })
    }
}

it('adds closed days, an exception and leave, and lists the hearings that fall in each', async () => {
    const { page, api } = await openDiary({ now: '2027-01-11T05:00:00Z', path: '/settings/closed-days', seed })
    const listed = () => panel(page).getByRole('button', { name: /OS \d/ }).allInnerTexts()

    await button(page, 'Add closed days').click()
    await page.getByRole('radio', { name: 'Weekly' }).click()
    await button(page, 'Second').click()
    await button(page, 'Save').click()
    await expect.poll(listed).toEqual([expect.stringContaining('Sat 13 Feb · OS 1/2026')])
    await button(page, 'Done').click()
    await button(page, 'Second Saturday, 1 hearing').waitFor()

    await button(page, 'Add a working day').click()
    await field(page, 'First day').fill('13/2')
    await button(page, 'Save').click()
    await button(page, 'Second Saturday').click()
    await button(page, 'Remove').click()
    await shown(page, 'No hearing changes.')
    await button(page, 'Remove').click()

    await button(page, 'Add leave').click()
    await field(page, 'First day').fill('8/6')
    await field(page, 'Last day (optional)').fill('1/6/2027')
    await button(page, 'Save').click()
    await shown(page, 'The last day cannot be before the first.')
    await field(page, 'Last day (optional)').fill('')
    await button(page, 'Save').click()
    await expect.poll(listed).toEqual([expect.stringContaining('OS 3/2026')])
    await button(page, 'Done').click()

    await button(page, 'Add closed days').click()
    await field(page, 'First day').fill('1/6')
    await field(page, 'Last day (optional)').fill('30/6')
    await picker(page, 'Complex').selectOption({ label: 'Civil courts' })
    await field(page, 'Reason (optional)').fill('Summer vacation')
    await button(page, 'Save').click()
    await expect.poll(listed).toEqual([expect.stringContaining('OS 2/2026')])
    await panel(page).getByRole('button', { name: /OS 2/ }).click()
    await page.waitForURL(/\/cases\//)

    await expect
        .poll(async () => (await api.get('/closures')).items)
        .toMatchObject([
            { startsOn: '2027-06-01', endsOn: '2027-06-30' },
            { startsOn: '2027-02-13', sitting: true },
        ])
    expect((await api.get('/leaves')).items).toMatchObject([{ startsOn: '2027-06-08', endsOn: '2027-06-08' }])
})
