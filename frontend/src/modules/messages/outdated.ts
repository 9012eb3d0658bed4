import { nextListingOf } from '@advocate-diary/domain/messages'
import type { Message } from '@advocate-diary/domain/model'
import type { Diary } from '@/src/data/diary'
import { i18n } from '@/src/locales/i18n'
import { newsOf, templatesFor } from './templates'

export function listingNow({ rows }: Diary, caseId: string, today: string): string | undefined {
    const matter = rows.get('cases', caseId)
    return matter && nextListingOf(matter, rows.hearingsOf(caseId), today)
}

/** What has changed since a message was written, unless a template would write the same today. */
export function changeSince(diary: Diary, message: Message, today: string): { title: string; message: string } | null {
    const { caseId, clientId, body, nextListing, seq } = message
    const matter = diary.rows.get('cases', caseId)
    if (!matter) return null
    const clientName = diary.rows.get('clients', clientId)?.name ?? ''
    if (templatesFor(diary, matter, clientName, today).some(({ text }) => text === body)) return null
    const news = newsOf(diary, matter, today)
    if (nextListing !== listingNow(diary, caseId, today)) {
        const title = i18n.t(nextListing ? 'messages.changed.date' : 'messages.changed.unknown')
        return { title, message: news.nextHearing ?? i18n.t('messages.changed.noDate') }
    }
    const fees = [...diary.rows.partsOf('feeAgreements', caseId), ...diary.rows.partsOf('feePayments', caseId)]
    if (!fees.some((row) => row.seq > seq)) return null
    return { title: i18n.t('messages.changed.fee'), message: news.fee ?? i18n.t('messages.changed.noFee') }
}
