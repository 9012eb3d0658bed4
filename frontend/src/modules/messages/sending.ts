import { addressOf } from '@advocate-diary/domain/messages'
import type { Message } from '@advocate-diary/domain/model'
import { Refusal } from '@advocate-diary/domain/refusal'
import type { Diary } from '@/src/data/diary'
import { overlaps, unsentOf } from '@/src/data/edits/editQueue'
import { i18n } from '@/src/locales/i18n'
import { notify } from '../kit/notify'

export type Outgoing = Pick<Message, 'id' | 'caseId' | 'clientId' | 'channel' | 'body'>

/** Waiting edits go first, so that a corrected number is the one used, and a moved date is known. */
export async function syncFirst(diary: Diary, { caseId, clientId }: Outgoing): Promise<void> {
    await diary.sync()
    const { reachable, edits } = diary.state.get()
    if (!reachable) throw new Refusal(0, 'unreachable', i18n.t('messages.offline'))
    const subjects = new Set([caseId, clientId])
    if (unsentOf(edits).some((edit) => overlaps(edit, subjects))) {
        throw new Refusal(409, 'not_synced', i18n.t('messages.notSynced'))
    }
}

async function post(diary: Diary, path: string, data: object): Promise<Message> {
    // The sync brings the message into the log, also when its reply was lost.
    return diary.api.call<Message>('POST', path, { data }).finally(() => diary.sync())
}

/** Resolves with the message as the backend has it. An id that it already has sends nothing. */
export function sendMessage(diary: Diary, message: Outgoing): Promise<Message> {
    const to = addressOf(diary.rows.get('clients', message.clientId), message.channel)
    return post(diary, '/messages', { ...message, to })
}

export function retryMessage(diary: Diary, message: Message): Promise<Message> {
    return post(diary, `/messages/${message.id}/retry`, {})
}

export function statusOf({ state, channel, error, viaDevice }: Message): string {
    if (viaDevice) return i18n.t('messages.viaDevice')
    return i18n.t(state === 'sent' ? `messages.sent.${channel}` : `messages.${state}`, { error })
}

export function reportResult(message: Message): void {
    notify(statusOf(message), { tone: ({ sent: 'success', queued: 'info', failed: 'error' } as const)[message.state] })
}
