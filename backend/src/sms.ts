import { unescape as unescapeQuery } from 'node:querystring'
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
        const url = new URL(
            template.replaceAll('{to}', encodeURIComponent(to)).replaceAll('{text}', encodeURIComponent(text)),
        )
        // fetch refuses an address that holds a login, so it goes in a header.
        const login = Buffer.from(unescapeQuery(`${url.username}:${url.password}`)).toString('base64')
        const headers = url.username || url.password ? { authorization: `Basic ${login}` } : undefined
        url.username = ''
        url.password = ''
        // A redirect is a refusal: the page behind it is more often a sign-in form than the gateway.
        const reply = await fetch(url, { headers, redirect: 'manual', signal: AbortSignal.timeout(SEND_TIMEOUT_MS) })
        await reply.body?.cancel().catch(() => undefined)
        if (!reply.ok) throw Object.assign(new Error('The gateway refused.'), { responseCode: reply.status })
    }
}
