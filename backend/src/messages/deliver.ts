import type { Message } from '@advocate-diary/domain/model'
import { neverReached, type SendError } from '../sendError'
import type { Services } from '../services'
import { failed, type Result } from './records'

/** What an e-mail needs besides its message. */
export interface Envelope {
    subject: string
    replyTo: string
}

const SENDERS = { sms: 'SMS gateway', email: 'mail server' } as const

/** A sender's own words can hold its address or password, so the user gets only the kind of failure. */
function reasonOf(error: SendError, sender: string): string {
    if (error.responseCode) return `The ${sender} refused it (error ${error.responseCode}).`
    if (neverReached(error)) return `The ${sender} could not be reached.`
    return `The ${sender} did not answer, so it may have gone. Ask the client before you retry.`
}

/** Hands a message to its sender. Call it outside any transaction. */
export async function deliver({ sendSms, sendMail }: Services, message: Message, envelope: Envelope): Promise<Result> {
    const { channel, to, body: text } = message
    const sending = channel === 'sms' ? sendSms?.({ to, text }) : sendMail?.({ to, text, ...envelope })
    if (!sending)
        return failed(`No ${SENDERS[channel]} is set up. Open it in your own app, or ask whoever runs your server.`)
    try {
        return { state: 'sent', error: null, providerId: (await sending) ?? null }
    } catch (error) {
        return failed(reasonOf(error as SendError, SENDERS[channel]))
    }
}
