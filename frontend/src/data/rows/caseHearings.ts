import { isScheduled } from '@advocate-diary/domain/caseRules'
import { shortDate } from '@advocate-diary/domain/dates/display'
import type { Case, Hearing } from '@advocate-diary/domain/model'
import type { Diary } from '@/src/data/diary'

function soonestFirst(a: Hearing, b: Hearing): number {
    if (a.date !== b.date) return a.date < b.date ? -1 : 1
    return `${a.time} ${a.id}` < `${b.time} ${b.id}` ? -1 : 1
}

export function caseById(diary: Diary, id: string | undefined): Case | undefined {
    return id ? diary.rows.get('cases', id) : undefined
}

/** Every hearing of a case, soonest first. */
export function hearingsInOrder(diary: Diary, caseId: string | undefined): Hearing[] {
    return caseId ? [...diary.rows.hearingsOf(caseId)].sort(soonestFirst) : []
}

/** The first scheduled hearing from today on, or else the latest that is overdue. */
export function nextHearingAmong(ordered: readonly Hearing[], today: string): Hearing | undefined {
    const scheduled = ordered.filter(isScheduled)
    return scheduled.find(({ date }) => date >= today) ?? scheduled.at(-1)
}

/** The hearings that closing the case cancelled, which Reopen offers back. */
export function cancelledByClosing(hearings: readonly Hearing[]): Hearing[] {
    return hearings.filter((hearing) => hearing.state === 'cancelled' && hearing.cancelledWithCase)
}

export function datesOf(hearings: readonly Hearing[]): string {
    return hearings.map(({ date }) => shortDate(date)).join(', ')
}
