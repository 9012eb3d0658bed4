import { expect, test } from 'vitest'
import { button, NOW, seedCourtDay } from './support/courtDay'
import { openDiary } from './support/diary'

test('a link opens in the tab that its screen belongs to, and Back stays there', async () => {
    const { page, seeded } = await openDiary({ now: NOW, seed: seedCourtDay })
    const place = async () => [
        await page.getByRole('tab', { selected: true }).getAttribute('aria-label'),
        new URL(page.url()).pathname,
    ]
    const aCase = `/cases/${seeded.cases[0].id}`
    for (const [tab, path, parent] of [
        ['Today', '/print', '/'],
        ['Today', '/attention', '/'],
        ['Cases', '/clients', '/cases'],
        ['Cases', '/cases/new', '/cases'],
        ['Cases', aCase, '/cases'],
        ['Cases', `${aCase}/edit`, aCase],
        ['Settings', '/settings/lists/stage/reorder', '/settings/lists/stage'],
    ]) {
        await page.goto(path)
        await expect.poll(place).toEqual([tab, path])
        await button(page, 'Back').click()
        await expect.poll(place).toEqual([tab, parent])
    }
})
