import { readFileSync } from 'node:fs'
import JSZip from 'jszip'
import { expect, test } from 'vitest'
import { seedPractice } from '../demo/seedPractice'
import { loseEverything } from '../frontend/src/data/__tests__/support/disasters'
import { openDevice } from './support/browser'
import { openDiary, signIn } from './support/diary'
import { apiFor } from './support/server'

const now = '2027-03-10T04:00:00Z'
const [OWNER, JUNIOR] = ['advocate@example.com', 'junior@example.com']
const button = (page, name) =>
    page.getByRole('button', { name, exact: typeof name === 'string' }).filter({ visible: true })
const count = async ({ db }, table) => (await db.selectFrom(table).select('id').execute()).length

test('after the server is lost, the owner saves the copy and puts it back, and a junior keeps theirs', async () => {
    const seed = async (_api, { server, account }) => {
        await seedPractice(server.db, account.firm, { cases: 30, today: '2027-03-10' })
        const api = apiFor(server, (await server.addColleague(JUNIOR, account.firm)).token)
        const [court] = (await api.get('/list-items?kind=court')).items
        const { id } = await api.add('/cases', { caseNumber: 'CC 9/2027', title: 'Kiran v. State', courtId: court.id })
        await api.add('/hearings', { caseId: id, date: '2027-03-10' })
    }
    const { page, server } = await openDiary({ seed, now })
    const junior = (await openDevice(server, { now, size: 'desktop', colorScheme: 'dark' })).page
    await signIn(junior, JUNIOR, server)
    for (const each of [page, junior]) await each.getByText(/^Synced/).waitFor()
    await junior.getByText('CC 9/2027').first().waitFor()
    await loseEverything(server)
    for (const [each, email] of [
        [page, OWNER],
        [junior, JUNIOR],
    ]) {
        await each.reload()
        await button(each, 'Send code').waitFor()
        await signIn(each, email, server)
    }

    await page.getByText('The server has lost your diary.').waitFor()
    const [download] = await Promise.all([page.waitForEvent('download'), button(page, /^Export all data/).click()])
    const zip = await JSZip.loadAsync(readFileSync(await download.path()))
    expect(JSON.parse(await zip.file('cases.json').async('text'))).toHaveLength(30)
    await button(page, 'Put back').click()
    await page.getByText('Your diary is back on the server').waitFor()
    expect([await count(server, 'cases'), await count(server, 'hearings')]).toEqual([30, 300])

    await junior.getByText('The server has lost your place in Chambers.').waitFor()
    await junior.getByText('CC 9/2027').first().waitFor()
    await junior.goto('/settings')
    await button(junior, 'Sign out').click()
    await junior.getByText('The server does not have all of this diary.').waitFor()
})

test('the next user finds no search words under Back, and is asked about an invitation on “Your firm”', async () => {
    const { page, server, api } = await openDiary({ path: '/cases', now })
    await page.getByLabel('Search cases').fill('zubeida')
    await page.waitForURL(/\?/)
    await page.goto('/settings')
    await button(page, 'Sign out').click()
    await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click()
    await button(page, 'Send code').waitFor()

    await signIn(page, JUNIOR, server)
    await button(page, 'Create firm').waitFor()
    await api.post('/invitations', { email: JUNIOR })
    await page.clock.fastForward(15_000)
    await button(page, 'Join').waitFor()

    await page.getByRole('textbox', { name: 'Firm name' }).fill('Own')
    await button(page, 'Create firm').click()
    await page.waitForURL(/welcome/)
    while (!page.url().includes('/cases')) await page.goBack()
    await page.getByLabel('Search cases').waitFor()
    expect([page.url().includes('zubeida'), await page.getByLabel('Search cases').inputValue()]).toEqual([false, ''])
})
