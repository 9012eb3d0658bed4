import { isRecorded, isScheduled } from '@advocate-diary/domain/caseRules'
import { clockTime, longDate } from '@advocate-diary/domain/dates/display'
import type { Case, Hearing } from '@advocate-diary/domain/model'
import { formatMoney } from '@advocate-diary/domain/money'
import type { Diary } from '@/src/data/diary'
import { hearingsInOrder } from '@/src/data/rows/caseHearings'
import { i18n } from '@/src/locales/i18n'
import { feeTotals } from '../fees/feeTotals'
import { labelOf } from '../lists/listItems'

export interface Template {
    id: 'nextHearing' | 'outcome' | 'fee'
    text: string
}

function when({ date, time }: Hearing): string {
    return time ? i18n.t('messages.text.atTime', { date: longDate(date), time: clockTime(time) }) : longDate(date)
}

/** A hearing's notes are the advocate's own, so they stay out of what the client is told. */
function outcomeNews(matter: Case, last: Hearing, next: Hearing | undefined, name: string): string {
    const happened = i18n.t(`messages.text.${last.state}`, { name, date: longDate(last.date) })
    if (next) return `${happened} ${i18n.t('messages.text.nextDate', { when: when(next) })}`
    if (matter.status === 'closed') return happened
    const waiting = last.ending === 'reserved' ? 'reserved' : 'awaited'
    return `${happened} ${i18n.t(`messages.text.${matter.status === 'disposed' ? 'disposed' : waiting}`)}`
}

function feeNews(diary: Diary, caseId: string, name: string): string | undefined {
    const { outstanding, currency } = feeTotals(diary.rows, caseId)
    if (!diary.settings.feeModule || outstanding <= 0) return undefined
    return i18n.t('messages.text.fee', { name, amount: formatMoney(outstanding, currency, diary.firm.countryCode) })
}

/** What each template would tell the client, where the case has the facts for it. */
export function newsOf(diary: Diary, matter: Case, today: string): Record<Template['id'], string | undefined> {
    const hearings = hearingsInOrder(diary, matter.id)
    const next = hearings.find((hearing) => isScheduled(hearing) && hearing.date >= today)
    // Where the only date has passed without its outcome, "awaited" would be untrue.
    const last = !next && hearings.some(isScheduled) ? undefined : hearings.filter(isRecorded).at(-1)
    const name = `${matter.caseNumber} (${matter.title})`
    const court = labelOf(diary.rows, matter.courtId)
    return {
        nextHearing: next && i18n.t('messages.text.nextHearing', { name, when: when(next), court }),
        outcome: last && outcomeNews(matter, last, next, name),
        fee: feeNews(diary, matter.id, name),
    }
}

/** The messages that are ready to send. */
export function templatesFor(diary: Diary, matter: Case, clientName: string, today: string): Template[] {
    const parties = { client: clientName, advocate: diary.member.displayName }
    return Object.entries(newsOf(diary, matter, today)).flatMap(([id, told]) =>
        told ? { id: id as Template['id'], text: i18n.t('messages.text.letter', { ...parties, told }) } : [],
    )
}
