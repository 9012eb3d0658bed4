import { createTransport } from 'nodemailer'

export interface Mail {
    to: string
    subject: string
    text: string
    replyTo?: string
}

/** Resolves with the message's id once the mail server has taken it. */
export type SendMail = (mail: Mail) => Promise<string>

// Inside the 15 seconds that a device waits for a reply.
const TIMEOUT_MS = 10_000

export function smtpSender(url: string, from: string): SendMail {
    const transport = createTransport({
        url,
        connectionTimeout: TIMEOUT_MS,
        greetingTimeout: TIMEOUT_MS,
        socketTimeout: TIMEOUT_MS,
    })
    return async (mail) => (await transport.sendMail({ ...mail, from })).messageId
}
