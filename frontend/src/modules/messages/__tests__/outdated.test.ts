import { closeCase } from '@advocate-diary/domain/operations/cases/closeCase'
import { createClient } from '@advocate-diary/domain/operations/clients/createClient'
import { agreeFee } from '@advocate-diary/domain/operations/fees/agreeFee'
import { recordOutcome } from '@advocate-diary/domain/operations/hearings/recordOutcome'
import { expect, test } from 'vitest'
import { addCase, openPractice, TODAY } from '@/src/data/__tests__/support/practice'
import { changeSince } from '../outdated'
import { templatesFor } from '../templates'

test('a failed message with a cancelled date is asked about, though the rest of its text is still true', async () => {
    const { server, device } = await openPractice()
    const phone = await device()
    const { diary } = phone
    const [clientId, hearingId, to] = [diary.newId(), diary.newId(), '+919876543210']
    await diary.perform(createClient, { id: clientId, name: 'Seetha', phone: to })
    const caseId = await addCase(phone, { clientId, nextHearing: { id: hearingId, date: TODAY } })
    await diary.perform(recordOutcome, { id: hearingId, nextDate: '2027-04-01' })
    await diary.perform(agreeFee, { caseId, amountMinor: 500_000, currency: 'INR' })
    await diary.api.call('PATCH', '/settings', { data: { feeModule: true } })
    await diary.sync()
    const [, outcome, fee] = templatesFor(diary, diary.rows.get('cases', caseId), 'Seetha', TODAY)
    server.failing.sms = true
    const failed = []
    for (const body of [outcome.text, `${fee.text} Bring it on 1 April.`, fee.text])
        failed.push(await diary.api.call('POST', '/messages', { data: { caseId, clientId, channel: 'sms', to, body } }))
    const warnings = () => failed.map((message) => changeSince(diary, message, TODAY)?.message)
    expect(warnings()).toEqual([undefined, undefined, undefined])

    await diary.perform(closeCase, { id: caseId, status: 'closed' })
    expect(warnings()).toEqual(['The case now has no next date.', 'The case now has no next date.', undefined])
})
