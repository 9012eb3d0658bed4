import { tempFolder } from '@advocate-diary/backend/__tests__/processes'
import { plan } from '@advocate-diary/backend/commands/plan'
import { startEpoch } from '@advocate-diary/backend/recovery/restores'
import { expect, test } from 'vitest'
import { openDevice } from './support/browser'
import { button, NOW, rowsOf, seedCourtDay } from './support/courtDay'
import { openDiary, signIn } from './support/diary'
import { apiFor, startServer } from './support/server'

const shown = (page, text) => page.getByText(text).filter({ visible: true }).first().waitFor()
const field = (page, name) => page.getByRole('dialog').getByRole('textbox', { name, exact: true })
const confirm = (page, name) => button(page.getByRole('dialog').last(), name).click()

test('a junior leaves, the senior copies their cases, and they take their own into the next firm', async () => {
    const {
        page: senior,
        server,
        account,
        api,
    } = await openDiary({ now: NOW, size: 'desktop', path: '/settings/firm' })
    const email = 'adv.kiran92@example.org'
    const theirs = apiFor(server, (await server.addColleague(email, account.firm)).token)
    const { cases } = await seedCourtDay(theirs)
    for (const { id } of cases.slice(0, 3)) await theirs.patch(`/cases/${id}`, { visibility: 'firm' })
    const { page } = await openDevice(server, { now: NOW, colorScheme: 'dark' })
    await signIn(page, email, server)
    await page.goto('/settings/firm')
    await button(page, 'Leave the firm').click()
    await shown(page, 'colleagues can read and copy the ones that you share')
    await confirm(page, 'Leave')

    await button(senior, 'Copy cases adv.kiran92').click()
    await senior.getByRole('checkbox', { name: /Party 3/ }).click()
    await button(senior, 'Copy 2 cases').click()
    await expect.poll(async () => (await api.get('/export')).hearings).toHaveLength(2)

    const next = apiFor(server, (await server.register('next@example.org', { name: 'Rao & Co' })).token)
    await page.getByRole('tab', { name: 'Today' }).click()
    await next.post('/invitations', { email })
    await button(page, 'Decline').click()
    await confirm(page, 'Decline')
    await shown(page, 'Invitation declined')
    await next.post('/invitations', { email })
    await button(page, 'Join').click()
    await field(page, 'Your name').fill('Kiran Rao')
    await confirm(page, 'Join the firm')
    await expect.poll(() => button(page, 'Record outcome, OS 4/2027').isEnabled()).toBe(true)
    expect(await rowsOf(page).count()).toBe(4)
    expect((await next.get('/members')).items[0].displayName).toBe('Kiran Rao')
    expect([(await next.get('/cases')).items.length, (await api.get('/cases')).items.length]).toEqual([0, 2])
})

test('after a restore, a colleague sees only the cases that their owner resumes sharing', async () => {
    const server = await startServer({ now: NOW })
    const { token, firm, user } = await server.register('senior@example.org')
    await server.addColleague('junior@example.org', firm)
    const api = apiFor(server, token)
    for (const { id } of (await seedCourtDay(api)).cases) await api.patch(`/cases/${id}`, { visibility: 'firm' })
    await startEpoch(server.db)
    const [{ page }, { page: junior }] = [
        await openDevice(server, { now: NOW }),
        await openDevice(server, { now: NOW }),
    ]
    await signIn(junior, 'junior@example.org', server)
    await junior.getByRole('radio', { name: 'Whole firm' }).click()
    await shown(junior, 'No hearings today')

    await signIn(page, user.email, server)
    await button(page, 'Resume sharing').click()
    await button(page, 'Remove junior').waitFor()
    await page.getByRole('checkbox', { name: /Party 2/ }).click()
    await button(page, 'Resume sharing').click()
    await expect.poll(() => rowsOf(junior).count()).toBe(3)
    expect(await junior.getByText('Rao v. Party 2').count()).toBe(0)
})

test('an invitation without its mail, the trial’s last week and a chosen plan are shown as they are', async () => {
    const database = { file: `${tempFolder()}/diary.sqlite` }
    const server = await startServer({ now: NOW, ...database })
    const { user } = await server.register('senior@example.org')
    await server.db.updateTable('firms').set({ trialEndsAt: '2027-03-17' }).execute()
    const { page, context } = await openDevice(server, { now: NOW })
    await signIn(page, user.email, server)
    await shown(page, 'The free trial ends on Wed 17 Mar')

    await page.goto('/settings/firm')
    server.failing.email = true
    await button(page, 'Invite a colleague').click()
    await field(page, 'E-mail').fill('junior@example.org')
    await confirm(page, 'Invite')
    await shown(page, 'No e-mail went')
    server.failing.email = false
    await button(page, 'Resend junior@example.org').click()
    await page.getByText('No e-mail was sent').waitFor({ state: 'detached' })
    expect(server.mailbox.at(-1).to).toBe('junior@example.org')

    await page.goto('/settings/subscription')
    const [plans] = await Promise.all([context.waitForEvent('page'), button(page, 'See plans').click()])
    await button(plans, 'Choose Yearly').click()
    await shown(page, 'Chosen plan')
    await plan.run([user.email, '--state', 'active'], { database })
    await plans.reload()
    await shown(plans, 'has the Yearly plan, which is active')
    await plans.getByRole('link', { name: 'Back to the diary' }).click()
    await shown(plans, 'Active')
    expect(await plans.getByText(/Trial|Chosen plan/).count()).toBe(0)
})
