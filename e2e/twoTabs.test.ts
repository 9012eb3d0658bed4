import { expect, test } from 'vitest'
import { storedForOffline } from './support/browser'
import { button, giveAWeek, hearingsOf, NOW, seedCourtDay } from './support/courtDay'
import { openDiary } from './support/diary'
import { field, shown } from './support/listScreen'

test.for([false, true])('two tabs that edit offline and reload lose nothing (plain HTTP: %s)', async (plainHttp) => {
    const { page, context, api, seeded } = await openDiary({ now: NOW, seed: seedCourtDay, plainHttp })
    expect(await page.evaluate(() => 'locks' in navigator)).toBe(!plainHttp)
    await button(page, 'Record outcome, OS 1/2027').waitFor()
    // Plain HTTP cannot reload without the server, so there only the API is cut off.
    if (plainHttp) await context.route('**/api/**', (route) => route.abort())
    else await storedForOffline(page).then(() => context.setOffline(true))
    const second = await context.newPage()
    await second.goto('/')
    const inBoth = (act) => Promise.all([page, second].map(act))

    await inBoth((tab, at) => giveAWeek(tab, at + 1))
    await inBoth((tab) => shown(tab, '2 pending sync'))

    const path = `/cases/${seeded.cases[2].id}`
    await inBoth((tab) => tab.goto(`${path}/edit`))
    await field(page, 'Title').fill('Rao v. Mehta')
    await field(second, 'Opposing lawyer').fill('Adv. Joshi')
    await inBoth((tab) => button(tab, 'Save').click())
    await inBoth((tab) => button(tab, 'Edit').waitFor())
    await inBoth((tab) => tab.reload())
    for (const text of ['4 pending sync', 'Rao v. Mehta', 'Adv. Joshi']) await inBoth((tab) => shown(tab, text))

    // Going offline first, so that over plain HTTP too the tabs see the signal return.
    await context.setOffline(true)
    await context.unroute('**/api/**')
    await context.setOffline(false)
    await inBoth((tab) => tab.getByText(/pending sync/).waitFor({ state: 'detached' }))
    expect(await api.get(path)).toMatchObject({ title: 'Rao v. Mehta', opposingLawyerName: 'Adv. Joshi' })
    for (const matter of seeded.cases.slice(0, 2)) {
        expect(await hearingsOf(api, matter)).toEqual(['2027-03-10 done', '2027-03-17 scheduled'])
    }
})
