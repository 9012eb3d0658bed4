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
export const SEND_TIMEOUT_MS = 10_000

export function smtpSender(url: string, from: string): SendMail {
    return async (mail) => {
        const transport = createTransport({
            url,
            connectionTimeout: SEND_TIMEOUT_MS,
            greetingTimeout: SEND_TIMEOUT_MS,
            socketTimeout: SEND_TIMEOUT_MS,
        })
        // A failure has the same codes before and after the text is written, which waits for the server's go-ahead.
        let written = false
        transport.use('stream', ({ message }, done) => {
            message.processFunc((text) =>
                text.once('end', () => {
                    written = true
                }),
            )
            done()
        })
        try {
            return (await transport.sendMail({ ...mail, from })).messageId
        } catch (error) {
            throw Object.assign(error as Error, { written })
        }
    }
}
