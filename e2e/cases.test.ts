import { randomUUID } from 'node:crypto'
import { expect, test } from 'vitest'
import { openDevice, storedForOffline } from './support/browser'
import { addCase, answer, box, caseRows, openCase, picker, radio, recordPatches, text } from './support/casePage'
import { button, NOW } from './support/courtDay'
import { signIn } from './support/diary'

test('acceptance check 2: required field', async () => {
    const { page, api } = await openCase('/cases/new')
    await box(page, 'Case number').fill('O.S. 2/2026')
    await box(page, 'Title').fill('Khan v. State')
    await button(page, 'Save').click()
    const error = page.getByRole('alert').filter({ hasText: 'This is required.' })
    await error.waitFor()
    expect(await error.locator('..').innerText()).toMatch(/^Court/)
    expect(await box(page, 'Title').inputValue()).toBe('Khan v. State')
    expect((await api.get('/cases')).items).toHaveLength(1)
})

test('every fault shows at once, and the first is scrolled into view', async () => {
    const { page } = await openCase('/cases/new')
    await box(page, 'Opposing lawyer’s phone').fill('98765')
    await box(page, 'Filing date').fill('31/2/2026')
    await box(page, 'Notes').fill('Kept')
    await button(page, 'Save').click()
    await text(page, 'Check the 5 marked fields').waitFor()
    await expect.poll(async () => (await box(page, 'Case number').boundingBox()).y).toBeGreaterThan(0)
    expect(await page.getByText('This is required.').count()).toBe(3)
    expect(await box(page, 'Filing date').inputValue()).toBe('31/2/2026')
    await box(page, 'Title').fill('Khan v. State')
    expect(await page.getByText('This is required.').count()).toBe(2)
})

test('one form makes a complete case, with a new client and a next date', async () => {
    const { page, api, caseNumbered, hearings } = await openCase('/cases/new')
    await box(page, 'Case number').fill('O.S. 2/2026')
    await box(page, 'Title').fill('Khan v. State')
    for (const list of ['Court', 'Case type', 'Stage', 'Purpose']) await picker(page, list).selectOption({ index: 1 })
    await box(page, 'Next date').fill('2/4')
    await button(page, 'Client, Find or add a client').click()
    await page.getByRole('searchbox').fill('Sana Khan')
    await button(page, 'New client').click()
    await box(page, 'Phone').fill('098765 43210')
    await box(page, 'E-mail').fill('sana@')
    await button(page, 'Add client').click()
    await text(page, 'Give an e-mail address').waitFor()
    await box(page, 'E-mail').fill('sana@example.com')
    await button(page, 'Add client').click()
    await radio(page, 'Petitioner').click()
    await box(page, 'Opposing party').fill('State')
    await box(page, 'Opposing lawyer').fill('P. Iyer')
    await box(page, 'Opposing lawyer’s phone').fill('+91 98765-43211')
    await box(page, 'Filing date').fill('5/12')
    await box(page, 'CNR').fill('kabc01-001234-2026')
    await box(page, 'Other numbers').fill('FIR 212/2025, File 7')
    await button(page, 'Save').click()
    await button(page, 'Call +91 98765 43210').waitFor()
    await text(page, 'KABC010012342026').waitFor()
    await text(page, 'FIR 212/2025 · File 7').waitFor()
    await expect
        .poll(() => caseNumbered('O.S. 2/2026'))
        .toMatchObject({
            cnr: 'KABC010012342026',
            otherNumbers: ['FIR 212/2025', 'File 7'],
            incomplete: false,
            clientSide: 'petitioner',
            opposingLawyerPhone: '+919876543211',
            filingDate: '2026-12-05',
            visibility: 'private',
        })
    expect(await hearings((await caseNumbered('O.S. 2/2026')).id)).toEqual(['2027-04-02 scheduled'])
    expect((await api.get('/clients')).items).toMatchObject([{ name: 'Sana Khan', phone: '+919876543210' }])
})

test('Save and add another keeps the court and date, and a repeated number only warns', async () => {
    const { page, court, caseNumbered, hearings } = await openCase('/cases/new')
    await box(page, 'Case number').fill('O.S. 2/2026')
    await box(page, 'Title').fill('Khan v. State')
    await picker(page, 'Court').selectOption(court.id)
    await box(page, 'Next date').fill('2/4')
    await button(page, 'Save and add another').click()
    await expect.poll(() => box(page, 'Title').inputValue()).toBe('')
    await page.keyboard.type('os 1 of 2026')
    await text(page, 'You already have O.S. 1/2026 in this court: Rao v. Mehta').waitFor()
    await box(page, 'Title').fill('Das v. Das')
    await button(page, 'Save').click()
    await expect.poll(() => caseNumbered('os 1 of 2026')).toMatchObject({ courtId: court.id })
    expect(await hearings((await caseNumbered('os 1 of 2026')).id)).toEqual(['2027-04-02 scheduled'])
})

test('leaving with unsaved changes asks first', async () => {
    const { page, stored } = await openCase('/cases/:id')
    await button(page, 'Edit').click()
    await box(page, 'Notes').fill('Half a thought')
    await button(page, 'Back').click()
    await answer(page, 'Keep editing')
    expect(await box(page, 'Notes').inputValue()).toBe('Half a thought')
    await button(page, 'Back').click()
    await answer(page, 'Discard')
    await button(page, 'Edit').waitFor()
    expect((await stored()).notes).toBe('')
})

test('acceptance check 10: offline edit', async () => {
    const { page, context, stored } = await openCase('/cases/:id')
    await storedForOffline(page)
    await button(page, 'Edit').waitFor()
    await context.setOffline(true)
    await button(page, 'Edit').click()
    await box(page, 'Title').fill('Rao v. Mehta and others')
    await box(page, 'Opposing lawyer’s phone').fill('98765 43210')
    await button(page, 'Save').click()
    const chip = page.getByRole('button', { name: /pending sync/ })
    await chip.waitFor()
    await text(page, 'Rao v. Mehta and others').waitFor()
    expect((await stored()).title).toBe('Rao v. Mehta')
    await context.setOffline(false)
    await chip.waitFor({ state: 'hidden' })
    expect(await stored()).toMatchObject({ title: 'Rao v. Mehta and others', opposingLawyerPhone: '+919876543210' })
})

test('Archive a case’s court, then edit only its notes', async () => {
    const { page, court, stored } = await openCase('/cases/:id/edit', {
        more: (api, { court }) => api.delete(`/list-items/${court.id}`).then(() => ({})),
    })
    const patches = recordPatches(page)
    expect(await picker(page, 'Court').locator('option:checked').innerText()).toContain('District Court')
    await box(page, 'Notes').fill('Bring the deed')
    await button(page, 'Save').click()
    await expect.poll(stored).toMatchObject({ notes: 'Bring the deed', courtId: court.id })
    await expect.poll(patches).toEqual([{ notes: 'Bring the deed' }])
})

test('a change that arrives while the form is open is shown and is not written over', async () => {
    const { page, api, matter, stored } = await openCase('/cases/:id/edit')
    const patches = recordPatches(page)
    await box(page, 'Notes').fill('Bring the deed')
    await api.patch(`/cases/${matter.id}`, { title: 'Rao v. Mehta (HUF)' })
    await page.clock.fastForward(16_000)
    await expect.poll(() => box(page, 'Title').inputValue()).toBe('Rao v. Mehta (HUF)')
    await button(page, 'Save').click()
    await expect.poll(stored).toMatchObject({ notes: 'Bring the deed', title: 'Rao v. Mehta (HUF)' })
    await expect.poll(patches).toEqual([{ notes: 'Bring the deed' }])
})

test('a date and notes that arrive under what is being typed are shown before they are replaced', async () => {
    const { page, api, matter, stored, hearings } = await openCase('/cases/:id/edit')
    await box(page, 'Next date').fill('2/4')
    await box(page, 'Notes').fill('Bring the deed')
    await api.patch(`/hearings/${(await api.get('/hearings')).items[0].id}`, { date: '2027-03-30' })
    await api.patch(`/cases/${matter.id}`, { title: 'Rao v. Mehta (HUF)', notes: 'Call the clerk' })
    await expect.poll(() => box(page, 'Title').inputValue()).toBe('Rao v. Mehta (HUF)')
    await button(page, 'Save').click()
    await text(page, 'just listed this hearing for Tue 30 Mar 2027').waitFor()
    await answer(page, 'Replace with mine')
    await answer(page, 'Keep both')
    await expect.poll(hearings).toEqual(['2027-04-02 scheduled'])
    expect((await stored()).notes).toBe('Call the clerk\n\nBring the deed')
})

test('The store refuses a write', async () => {
    const { page, stored } = await openCase('/cases/:id/edit')
    await box(page, 'Notes').fill('Bring the deed')
    await page.evaluate(() => {
        const { put } = IDBObjectStore.prototype
        window.freeSpace = () => Object.assign(IDBObjectStore.prototype, { put })
        IDBObjectStore.prototype.put = () => {
            throw new DOMException('Full', 'QuotaExceededError')
        }
    })
    await button(page, 'Save').click()
    await text(page, 'This device could not store the change').waitFor()
    expect(await box(page, 'Notes').inputValue()).toBe('Bring the deed')
    expect((await stored()).notes).toBe('')
    await page.evaluate(() => void window.freeSpace())
    await button(page, 'Save').click()
    await expect.poll(stored).toMatchObject({ notes: 'Bring the deed' })
})

test('the form moves the next date, and closes and reopens the case', async () => {
    const { page, hearings, stored } = await openCase('/cases/:id/edit')
    await box(page, 'Next date').fill('2/4')
    await button(page, 'Save').click()
    await expect.poll(hearings).toEqual(['2027-04-02 scheduled'])
    await button(page, 'Edit').click()
    await radio(page, 'Disposed').click()
    await text(page, 'Saving cancels the hearing on Fri 2 Apr 2027').waitFor()
    await button(page, 'Save').click()
    await expect.poll(hearings).toEqual(['2027-04-02 cancelled'])
    await button(page, 'Edit').click()
    await radio(page, 'Open').click()
    expect(await box(page, 'Next date').inputValue()).toBe('Fri 2 Apr 2027')
    await button(page, 'Save').click()
    await expect.poll(hearings).toEqual(['2027-04-02 scheduled'])
    expect((await stored()).status).toBe('open')
})

test('a hearing is moved, added, edited and cancelled', async () => {
    const { page, hearings } = await openCase('/cases/:id')
    const add = async (date, choice) => {
        await button(page, 'Add hearing').click()
        await box(page, 'Date').fill(date)
        await button(page, 'Save').click()
        await button(page, choice).click()
    }
    await add('2/4', 'Move it')
    await expect.poll(hearings).toEqual(['2027-04-02 scheduled'])
    await text(page, 'Moved from Wed 24 Mar 2027 to Fri 2 Apr').waitFor()
    await add('9/4', 'Keep both')
    await expect.poll(hearings).toEqual(['2027-04-02 scheduled', '2027-04-09 scheduled'])
    await page.getByRole('button', { name: /^Fri 9 Apr 2027/ }).click()
    await box(page, 'Item number').fill('14')
    await button(page, 'Save').click()
    await page.getByRole('button', { name: /^Fri 9 Apr 2027, Item 14/ }).click()
    await button(page, 'Cancel hearing').click()
    await button(page, 'Keep it').waitFor()
    await button(page, 'Cancel hearing').last().click()
    await expect.poll(hearings).toEqual(['2027-04-02 scheduled', '2027-04-09 cancelled'])
})

test('the timeline shows six hearings until asked for all, and records an outcome', async () => {
    const { page, hearings } = await openCase('/cases/:id', {
        more: async (api, { matter }) => {
            for (let day = 1; day <= 7; day++)
                await api.add('/hearings', { caseId: matter.id, date: `2027-03-0${day}` })
        },
    })
    const rows = page.getByRole('button', { name: /^\w{3} \d+ Mar 2027/ })
    await expect.poll(() => rows.count()).toBe(6)
    await button(page, 'Show all 8').click()
    expect(await rows.count()).toBe(8)
    await button(page, 'Record outcome, Sun 7 Mar 2027').click()
    await page.getByRole('button', { name: /1 week/ }).click()
    await button(page, 'Save').click()
    await answer(page, 'Keep both')
    await expect.poll(hearings).toContain('2027-03-07 done')
})

test('Close names the hearing that it cancels, and Reopen offers it back', async () => {
    const { page, api, matter, hearings, stored } = await openCase('/cases/:id')
    await button(page, 'Close case').click()
    await text(page, 'The hearing on Wed 24 Mar 2027 will be cancelled').waitFor()
    await answer(page, 'Close case')
    await expect.poll(hearings).toEqual(['2027-03-24 cancelled'])
    expect((await stored()).status).toBe('closed')
    await button(page, 'Reopen case').click()
    await answer(page, 'Reopen with that hearing')
    await expect.poll(hearings).toEqual(['2027-03-24 scheduled'])

    await api.post(`/cases/${matter.id}/close`, { cancelHearingIds: [] })
    await text(page, 'Also listed on Wed 24 Mar 2027, which clashes.').waitFor()
})

test('Delete asks first, and can be undone', async () => {
    const { page, api } = await openCase('/cases')
    await caseRows(page).click()
    await button(page, 'Delete case').click()
    await answer(page, 'Delete')
    await text(page, 'No cases yet').waitFor()
    await button(page, 'Import cases').waitFor()
    await expect.poll(async () => (await api.get('/cases')).items).toEqual([])
    await button(page, 'Undo').click()
    await caseRows(page).waitFor()
})

test('a colleague reads a shared case and its client’s card, and cannot change it', async () => {
    const { page, account, server, matter, stored } = await openCase('/cases/:id', {
        more: async (api, { matter }) => {
            const client = await api.add('/clients', {
                name: 'Anil Rao',
                phone: '+919876543210',
                address: '4 Hill Road',
            })
            await api.patch(`/cases/${matter.id}`, { clientId: client.id })
        },
    })
    const email = 'colleague@example.com'
    await server.addColleague(email, account.firm)
    const { page: other } = await openDevice(server, { now: NOW })
    await signIn(other, email, server)
    await other.goto(`/cases/${matter.id}`)
    await text(other, 'This case is not in your diary').waitFor()
    await page.getByRole('switch', { name: 'Share with the firm' }).click()
    await expect.poll(stored).toMatchObject({ visibility: 'firm' })
    await other.reload()
    await button(other, 'Call +91 98765 43210').waitFor()
    await text(other, 'It is read-only').waitFor()
    expect(await other.getByRole('button', { name: /Edit|Add hearing|Close case|Delete|24 Mar/ }).count()).toBe(0)
    expect(await other.getByText('4 Hill Road').count()).toBe(0)
})

test('All Cases pages by 30, and shows a case beside the list when wide', async () => {
    const { page } = await openCase('/cases', {
        size: 'desktop',
        more: async (api, { court }) => {
            for (let n = 2; n <= 45; n++) await addCase(api, court.id, { caseNumber: `O.S. ${n}/2026` })
        },
    })
    await text(page, '45 cases').waitFor()
    expect(await caseRows(page).count()).toBe(30)
    await caseRows(page).last().scrollIntoViewIfNeeded()
    await expect.poll(() => caseRows(page).count()).toBe(45)
    await page.getByRole('button', { name: /^O\.S\. 1\/2026/ }).click()
    await text(page, /Next: Wednesday, 24 March 2027/).waitFor()
    expect(await caseRows(page).count()).toBe(45)
})

test('filters live in the address and follow merges', async () => {
    const { page, court, annexe } = await openCase('/cases', {
        more: async (api, { court }) => {
            const annexe = await api.add('/list-items', { kind: 'court', label: 'Annexe' })
            const other = await api.add('/list-items', { kind: 'court', label: 'Family Court' })
            const purpose = await api.add('/list-items', { kind: 'purpose', label: 'Site visit' })
            const nextHearing = { id: randomUUID(), date: '2027-04-01', purposeId: purpose.id }
            await addCase(api, annexe.id, { caseNumber: 'O.S. 2/2026', status: 'closed' })
            await addCase(api, other.id, { caseNumber: 'O.S. 3/2026', nextHearing })
            await api.patch(`/list-items/${annexe.id}`, { mergedIntoId: court.id })
            return { annexe }
        },
    })
    const listed = async () => (await caseRows(page).allInnerTexts()).map((row) => row.slice(0, 6)).sort()
    await button(page, 'Court: Any').click()
    await radio(page, 'District Court').click()
    await expect.poll(listed).toEqual(['O.S. 1', 'O.S. 2'])
    await button(page, 'Status: Any').click()
    await radio(page, 'Closed').click()
    await expect.poll(listed).toEqual(['O.S. 2'])
    await expect
        .poll(() => Object.fromEntries(new URL(page.url()).searchParams))
        .toEqual({ courtId: court.id, status: 'closed' })
    await page.goto(`/cases?courtId=${annexe.id}`)
    await button(page, 'Court: District Court').waitFor()
    await expect.poll(listed).toEqual(['O.S. 1', 'O.S. 2'])
    await button(page, 'Clear all filters').click()
    await button(page, 'Purpose: Any').click()
    await page.getByRole('dialog').getByRole('searchbox').fill('site vis')
    await page.keyboard.press('Enter')
    await expect.poll(listed).toEqual(['O.S. 3'])
    expect([...new URL(page.url()).searchParams.keys()]).toEqual(['purposeId'])
})
