import { isScheduled } from './caseRules'
import type { Case, Client, Hearing, Message } from './model'

export const CHANNELS = ['sms', 'email'] as const
export const LONGEST_SMS = 480
/** For a whole firm, SMS and e-mail together. */
export const MESSAGES_A_DAY = 200

export type Channel = Message['channel']

/** In Unicode characters, without the spaces around the text, which are not sent. */
export function smsLength(body: string): number {
    return [...body.trim()].length
}

/** A client's stored addresses are valid, and a message goes to no other. */
export function addressOf(client: Client | undefined, channel: Channel): string | null {
    return (channel === 'sms' ? client?.phone : client?.email) ?? null
}

/** When and where a case is next heard, as text that changes if any of that does. */
export function nextListingOf({ courtId }: Case, hearings: readonly Hearing[], today: string): string {
    const coming = hearings.filter((hearing) => isScheduled(hearing) && hearing.date >= today)
    return coming.map(({ date, time }) => [date, time, courtId].join(' ')).sort()[0] ?? 'none'
}
