import { randomUUID } from 'node:crypto'
import { once } from 'node:events'
import { createServer } from 'node:net'
import { create, update } from '@advocate-diary/domain/operations/operation'
import { expect, onTestFinished, test, vi } from 'vitest'
import { mailReminders } from '../jobs/mailReminders'
import { startJobs } from '../jobs/startJobs'
import { smtpSender } from '../mail'
import { passDays } from './harness'
import { localMailServer, twoBackends } from './senders'

/** At 11:30 on 10 March in Kolkata, with a hearing on the 12th and reminders at 08:00, mailed over TLS. */
async function reminded(senderFrom = (send) => send) {
    const smtp = await localMailServer({ secure: true })
    const firm = await twoBackends({ sendMail: senderFrom(smtp.sendMail) })
    const { owner, addCase, clock, backend, second } = firm
    await addCase(owner, { nextHearing: { id: randomUUID(), date: '2027-03-12' } })
    await owner.ok('PATCH', '/settings', { emailReminder: true })
    const runAt = async (time) => {
        clock.now = Date.parse(`2027-03-${time}:00+05:30`)
        await Promise.all([backend, second, backend].map(({ services }) => mailReminders({ ...services, log() {} })))
        return smtp.received.splice(0).map(({ to, data }) => `${to} ${/^Subject: (.*)/m.exec(data)[1]}`)
    }
    return { ...firm, smtp, runAt }
}

const TOMORROW = 'owner@example.com In court tomorrow: OS 1/2027 in District Court'

test('each reminder is mailed once by two backends, in the firm’s time, for the user’s own live cases', async () => {
    const { runAt, addCase, owner, colleague } = await reminded()
    const onThatDay = () => ({ nextHearing: { id: randomUUID(), date: '2027-03-12' } })
    await addCase(colleague, { ...onThatDay(), visibility: 'firm' })
    await owner.ok('DELETE', `/cases/${(await addCase(owner, onThatDay())).id}`)
    expect(await runAt('11T07:59')).toEqual([])
    expect(await runAt('11T08:00')).toEqual([TOMORROW])
    await owner.ok('PATCH', '/settings', { reminderTime: '09:00' })
    expect(await runAt('11T09:00')).toEqual([])
    expect(await runAt('12T00:10')).toEqual([])
    expect(await runAt('12T13:00')).toEqual([TOMORROW.replace('tomorrow', 'today')])
    expect(await runAt('12T13:01')).toEqual([])
})

test('a moved hearing is mailed once for its new date only, and at 18:00 until that is turned off', async () => {
    const { runAt, owner } = await reminded()
    const [{ id }] = (await owner.ok('GET', '/hearings')).items
    await owner.ok('PATCH', `/hearings/${id}`, { date: '2027-03-15' })
    const mailed = []
    for (const day of ['11', '12', '14', '15']) {
        for (const time of ['08:00', '08:01', '18:00', '18:01']) {
            for (const mail of await runAt(`${day}T${time}`)) mailed.push(`${day} ${time} ${mail}`)
        }
    }
    expect(mailed).toEqual([
        `14 08:00 ${TOMORROW}`,
        `15 08:00 ${TOMORROW.replace('tomorrow', 'today')}`,
        `15 18:00 ${TOMORROW.replace('In court tomorrow', 'No outcome yet')}`,
    ])
    await owner.ok('PATCH', '/settings', { outcomeReminder: false })
    await owner.ok('PATCH', `/hearings/${id}`, { date: '2027-03-16' })
    expect(await runAt('16T18:00')).toEqual([TOMORROW.replace('tomorrow', 'today')])
})

test('the other date of a clash, a deadline and a hearing to attend are mailed too', async () => {
    const { runAt, owner, colleague } = await reminded()
    const [{ id, caseId }] = (await owner.ok('GET', '/hearings')).items
    await colleague.ok('PATCH', '/settings', { emailReminder: true })
    await owner.ok('PATCH', `/cases/${caseId}`, { visibility: 'firm' })
    await owner.write(
        [
            update('hearings', id, { attendingId: colleague.user.id }),
            create('clashes', randomUUID(), { caseId, hearingId: id, date: '2027-03-19' }),
        ],
        { hearings: [id] },
    )
    await owner.add('/deadlines', { caseId, dueOn: '2027-03-25', text: 'Reply to Sita' })
    expect((await runAt('11T08:00')).sort()).toEqual([TOMORROW.replace('owner', 'colleague'), TOMORROW])
    expect(await runAt('18T08:00')).toEqual([`${TOMORROW}, in a clash`])
    expect(await runAt('24T08:00')).toEqual(['owner@example.com Due tomorrow: A deadline in OS 1/2027'])
})

test('a refused reminder is tried again, and a time that had passed when it was chosen is not', async () => {
    const { runAt, smtp, owner } = await reminded()
    smtp.refuseWith = 451
    expect(await runAt('11T08:00')).toEqual([])
    smtp.refuseWith = 0
    expect(await runAt('11T08:01')).toEqual([TOMORROW])
    await owner.ok('PATCH', '/settings', { emailReminder: false })
    expect(await runAt('12T15:00')).toEqual([])
    await owner.ok('PATCH', '/settings', { emailReminder: true })
    expect(await runAt('12T15:01')).toEqual([])
})

test('a reminder that the mail server took without answering is not repeated each minute', async () => {
    const silence = Object.assign(new Error('Timeout'), { code: 'ETIMEDOUT', written: true })
    const { runAt } = await reminded((send) => (mail) => send(mail).then(() => Promise.reject(silence)))
    expect(await runAt('11T08:00')).toEqual([TOMORROW])
    expect(await runAt('11T08:59')).toEqual([])
    expect(await runAt('11T09:00')).toEqual([TOMORROW])
})

test('a reminder is tried again the next minute when the mail server never greeted', async () => {
    let tries = 0
    const silent = createServer((socket) => socket.resume() && tries++).listen(0, '127.0.0.1')
    await once(silent, 'listening')
    onTestFinished(() => void silent.close())
    const url = `smtp://127.0.0.1:${silent.address().port}?greetingTimeout=50`
    const { runAt } = await reminded(() => smtpSender(url, 'diary@example.com'))
    await runAt('11T08:00')
    const earlier = tries
    await runAt('11T08:01')
    expect(earlier).toBeGreaterThan(0)
    expect(tries).toBeGreaterThan(earlier)
})

test('a deleted case is purged after 30 days with all that hangs on it, and only its owner is told', async () => {
    const { backend, clock, owner, colleague, addCase } = await twoBackends()
    const client = await owner.add('/clients', { name: 'Sita', phone: '+919876543210' })
    const add = () => addCase(owner, { clientId: client.id, nextHearing: { id: randomUUID(), date: '2027-06-01' } })
    const [{ id: caseId }, kept] = [await add(), await add()]
    await owner.add('/messages', { caseId, clientId: client.id, channel: 'sms', to: client.phone, body: 'Hello' })
    const money = { caseId, amountMinor: 100, deletedAt: null }
    await owner.write([
        create('feeAgreements', caseId, { ...money, currency: 'INR', notes: '' }),
        create('feePayments', randomUUID(), { ...money, receivedOn: '2027-03-01', mode: 'cash', note: '' }),
    ])
    await owner.ok('DELETE', `/cases/${caseId}`)
    const [own, theirs] = [await owner.sync(), await colleague.sync()]
    await passDays(backend, 30)
    expect((await owner.sync(own.cursor)).changes).toEqual([])
    clock.now += 1
    const stop = startJobs(backend.services)
    await vi.waitUntil(async () => (await owner.sync(own.cursor)).changes.length > 0, 30_000).finally(stop)
    expect((await owner.sync(own.cursor)).changes).toEqual([{ entity: 'cases', id: caseId }])
    expect((await colleague.sync(theirs.cursor)).changes).toEqual([])
    const everything = JSON.stringify((await owner.sync()).changes)
    expect([caseId, kept.id, client.id].map((id) => everything.includes(id))).toEqual([false, true, true])
    for (const table of ['hearings', 'feeAgreements', 'feePayments', 'messages']) {
        expect(await backend.db.selectFrom(table).select('id').where('caseId', '=', caseId).execute()).toEqual([])
    }
})
