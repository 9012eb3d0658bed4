import { randomUUID } from 'node:crypto'
import { LIMITS } from '@advocate-diary/domain/limits'
import { addressOf, CHANNELS, LONGEST_SMS, nextListingOf, smsLength } from '@advocate-diary/domain/messages'
import type { Case, Message } from '@advocate-diary/domain/model'
import { shapes } from '@advocate-diary/domain/operations/shapes'
import { invalid, notFound, Refusal, unknownId } from '@advocate-diary/domain/refusal'
import { HEADERS } from '@advocate-diary/domain/wire'
import { z } from 'zod'
import { rowShape } from '../http/openApi'
import { defineRoute, type MemberCall } from '../http/route'
import { deliver, type Envelope } from '../messages/deliver'
import { countForToday, firmsDay, QUEUED, recordResult, storeMessage } from '../messages/records'
import { countTrialSms } from '../messages/trialSms'
import { type Commit, commitRequest } from '../store/commitRequest'
import { idFrom } from '../store/idFrom'
import { oneOf } from '../store/scope'

/** Without an envelope, there is nothing to send. */
type Prepared = { message: Message; envelope?: Envelope }

/** The stored address of the case's client, and the headings of an e-mail to them. */
async function addressing(
    { scope, actor }: Commit,
    { caseId, clientId, channel }: Pick<Message, 'caseId' | 'clientId' | 'channel'>,
): Promise<{ matter: Case; to: string; envelope: Envelope }> {
    const matter = await scope.get('cases', caseId)
    if (matter?.ownerId !== actor.userId) throw unknownId('caseId')
    if (matter.clientId !== clientId) throw invalid('clientId', 'This is not the client of this case.')
    const to = addressOf(await scope.get('clients', clientId), channel)
    if (!to) throw invalid('to', `This client has no ${channel === 'sms' ? 'phone number' : 'e-mail address'}.`)
    const advocate = await scope.get('members', scope.viewer.memberId)
    if (!advocate) throw notFound()
    return {
        matter,
        to,
        envelope: { subject: `${matter.caseNumber}: from ${advocate.displayName}`, replyTo: advocate.email },
    }
}

/** Stores the message as queued, and only then, outside the transaction, hands it to its sender. */
async function queueAndSend(call: MemberCall, prepare: (commit: Commit) => Promise<Prepared>): Promise<Message> {
    const { message, envelope } = await commitRequest(call, {}, async (commit) => {
        const prepared = await prepare(commit)
        if (prepared.envelope && prepared.message.channel === 'sms') await countTrialSms(commit.ledger, call.services)
        return prepared
    })
    return envelope ? recordResult(call.services, message, await deliver(call.services, message, envelope)) : message
}

/** Keys are stored without content, so a repeat finds its message by an id that follows from the key. */
function idFromKey({ caller, request }: MemberCall): string {
    const key = request.headers[HEADERS.idempotencyKey]
    if (!key) return randomUUID()
    return idFrom(`${caller.userId} ${key}`)
}

function checkLength({ channel, body }: Pick<Message, 'channel' | 'body'>): void {
    if (channel !== 'sms' || smsLength(body) <= LONGEST_SMS) return
    const message = `Keep an SMS to ${LONGEST_SMS} characters or fewer.`
    throw new Refusal(429, 'sms_too_long', message, { body: message })
}

const send = defineRoute({
    method: 'POST',
    path: '/messages',
    summary:
        'Send an SMS or e-mail to a case’s client. A repeat of its id or Idempotency-Key, or viaDevice, sends nothing',
    access: 'member',
    input: z.object({
        id: shapes.newId.optional(),
        caseId: shapes.id,
        clientId: shapes.id,
        channel: z.enum(CHANNELS, 'Choose sms or email.'),
        to: shapes.filled(LIMITS.title),
        body: shapes.filled(LIMITS.notes),
        viaDevice: z.boolean().default(false),
    }),
    output: rowShape('messages'),
    handle: (input, call) =>
        queueAndSend(call, async (commit) => {
            const { ledger, scope, actor, repeat } = commit
            const id = input.id ?? idFromKey(call)
            const earlier = await scope.get('messages', id)
            if (earlier) return { message: earlier }
            if (repeat) throw notFound()
            const { matter, to, envelope } = await addressing(commit, input)
            if (to.toLowerCase() !== input.to.toLowerCase()) {
                throw invalid('to', 'This is not the client’s stored address.')
            }
            const { firmId, userId: ownerId, now } = actor
            if (!input.viaDevice) {
                checkLength(input)
                await countForToday(ledger, id, now)
            }
            const hearings = await scope.select('hearings', { where: [oneOf('caseId', [matter.id])] })
            const nextListing = nextListingOf(matter, hearings, await firmsDay(ledger, now))
            const row = {
                ...input,
                ...QUEUED,
                id,
                to,
                nextListing,
                firmId,
                ownerId,
                seq: 0,
                createdAt: now,
                updatedAt: now,
            }
            return {
                message: await storeMessage(ledger, undefined, row),
                envelope: row.viaDevice ? undefined : envelope,
            }
        }),
})

const retry = defineRoute({
    method: 'POST',
    path: '/messages/:id/retry',
    summary: 'Send a failed message again, to the client’s present address. Any other is left as it is',
    access: 'member',
    input: z.object({ id: shapes.id }),
    output: rowShape('messages'),
    handle: ({ id }, call) =>
        queueAndSend(call, async (commit) => {
            const { ledger, scope, actor, repeat } = commit
            const before = await scope.get('messages', id)
            if (!before) throw notFound()
            if (repeat || before.state !== 'failed') return { message: before }
            const { to, envelope } = await addressing(commit, before)
            checkLength(before)
            await countForToday(ledger, id, actor.now)
            const row = { ...before, ...QUEUED, to, updatedAt: actor.now }
            return { message: await storeMessage(ledger, before, row), envelope }
        }),
})

export const messageRoutes = [send, retry]
