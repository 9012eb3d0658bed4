import { expect, test } from 'vitest'
import { addCase, answer, box, openCase, text } from './support/casePage'
import { button } from './support/courtDay'

/** A client who owes 30,000 on one case and 5,000 on another, and has overpaid a third. */
async function more(api, { court, matter }) {
    await api.patch('/settings', { feeModule: true })
    const { id: clientId } = await api.add('/clients', { name: 'Asha Rao' })
    await api.patch(`/cases/${matter.id}`, { clientId })
    const others = [2, 3].map((number) => addCase(api, court.id, { caseNumber: `O.S. ${number}/2026`, clientId }))
    const payments = []
    for (const [at, { id: caseId }] of [matter, ...(await Promise.all(others))].entries()) {
        await api.post('/fee-agreements', { caseId, amountMinor: [5_000_000, 2_500_000, 100][at], currency: 'INR' })
        payments.push(await api.add('/fee-payments', { caseId, amountMinor: 2_000_000, receivedOn: '2027-02-01' }))
    }
    return { payment: payments[0] }
}

test('what is outstanding leads to the client and the case, where a fee is emptied and a far date questioned', async () => {
    const { page, api, matter } = await openCase('/clients', { more })
    await button(page, 'Outstanding fees').click()
    await button(page, 'Asha Rao, 2 cases, ₹35,000').click()
    await button(page, 'O.S. 1/2026, Rao v. Mehta · ₹30,000 outstanding, Wed 24 Mar').click()

    await button(page, 'Add payment').click()
    await box(page, 'Amount').fill('$500')
    await answer(page, 'Save')
    await text(page, '“$” is another currency').waitFor()
    await box(page, 'Amount').fill('1.5 lakh')
    await box(page, 'Received on').fill('10/3/2030')
    await answer(page, 'Save')
    await text(page, 'it is 3 years from now').waitFor()
    await answer(page, 'Change the date')
    await box(page, 'Received on').fill('9/3')
    await answer(page, 'Save')
    await button(page, 'Tue 9 Mar 2027, ₹1,50,000').waitFor()

    await button(page, 'Agreed fee, ₹50,000').click()
    await box(page, 'Amount').fill('')
    await answer(page, 'Save')
    await button(page, 'Agreed fee, Not set').waitFor()
    await expect.poll(async () => (await api.get(`/fee-agreements?caseId=${matter.id}`)).items).toEqual([])
})

test('saving what another device has deleted says so, keeps the text and offers to restore', async () => {
    const { page, context, api, matter, payment, stored } = await openCase('/cases/:id', { more })
    const payments = async () => (await api.get(`/fee-payments?caseId=${matter.id}`)).items
    await button(page, 'Mon 1 Feb 2027, ₹20,000').click()
    await box(page, 'Note').fill('By cheque')
    await api.delete(`/fee-payments/${payment.id}`)
    await page.clock.fastForward(16_000)
    await text(page, /^₹0$/).waitFor()
    await answer(page, 'Save')
    await text(page, 'this payment has been deleted').waitFor()
    await answer(page, 'Restore and save')
    await expect.poll(payments).toMatchObject([{ id: payment.id, note: 'By cheque', receivedOn: '2027-02-01' }])

    await button(page, 'Edit').click()
    await box(page, 'Title').fill('Rao v. Mehta and others')
    await context.setOffline(true)
    await button(page, 'Save').click()
    await button(page, 'Edit').waitFor()
    await api.delete(`/cases/${matter.id}`)
    await context.setOffline(false)
    await page.goto('/attention')
    await text(page, 'this case has been deleted').waitFor()
    await button(page, 'Restore and save').click()
    await expect.poll(stored).toMatchObject({ title: 'Rao v. Mehta and others' })
})
