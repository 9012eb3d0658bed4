import { SEND_TIMEOUT_MS } from './mail'

export interface Sms {
    /** E.164. */
    to: string
    text: string
}

/** Resolves once the gateway has taken the message. A refusal's error has the gateway's status as `responseCode`. */
export type SendSms = (sms: Sms) => Promise<void>

/** Sends by a GET of `template`, with `{to}` and `{text}` filled in as percent-encoded UTF-8. */
export function gatewaySender(template: string): SendSms {
    return async ({ to, text }) => {
        const url = template.replaceAll('{to}', encodeURIComponent(to)).replaceAll('{text}', encodeURIComponent(text))
        // A redirect is a refusal: the page behind it is more often a sign-in form than the gateway.
        const reply = await fetch(url, { redirect: 'manual', signal: AbortSignal.timeout(SEND_TIMEOUT_MS) })
        await reply.body?.cancel().catch(() => undefined)
        if (!reply.ok) throw Object.assign(new Error('The gateway refused.'), { responseCode: reply.status })
    }
}
