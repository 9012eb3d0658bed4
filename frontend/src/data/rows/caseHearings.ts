import { isScheduled } from '@advocate-diary/domain/caseRules'
import { daysBetween } from '@advocate-diary/domain/dates/days'
import { shortDate } from '@advocate-diary/domain/dates/display'
import { waitOf } from '@advocate-diary/domain/hearings/timeline'
import type { Case, Hearing } from '@advocate-diary/domain/model'
import type { Diary } from '@/src/data/diary'
import { i18n } from '@/src/locales/i18n'

type Source = Pick<Diary, 'rows'>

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
    return scheduled.find(({ date }) => date >= today || date === scheduled.at(-1)?.date)
}

export function nextHearingOf(diary: Source, caseId: string, today: string): Hearing | undefined {
    return nextHearingAmong(diary.rows.hearingsOf(caseId).filter(isScheduled).sort(soonestFirst), today)
}

function placeOf(diary: Source, matter: Case, today: string): { tier: number; date: string } {
    if (matter.status !== 'open') return { tier: 2, date: '' }
    const next = nextHearingOf(diary, matter.id, today)
    return next
        ? { tier: 0, date: next.date }
        : { tier: 1, date: waitOf(matter, diary.rows.hearingsOf(matter.id))?.since ?? today }
}

/** By next date. Either way, cases that wait for one follow, longest first, and then finished ones. */
export function byNextDate(diary: Source, cases: readonly Case[], today: string, direction: 1 | -1 = 1): Case[] {
    const dated = cases.map((matter) => ({ matter, ...placeOf(diary, matter, today) }))
    dated.sort(
        (a, b) => a.tier - b.tier || (a.tier ? 1 : direction) * (Number(a.date > b.date) - Number(a.date < b.date)),
    )
    return dated.map(({ matter }) => matter)
}

/** What an open case with no date waits for, and how long it has. */
export function waitText(matter: Case, hearings: readonly Hearing[], today: string): string {
    const { ending = 'awaited', since = today } = waitOf(matter, hearings) ?? {}
    const what = i18n.t(`cases.ending.${ending}`)
    return since < today ? i18n.t('cases.waited', { what, count: daysBetween(since, today) }) : what
}

/** A case's next date in a list, or why it has none. It is `pressing` if an open case has no date to come. */
export function standingOf(diary: Source, matter: Case, today: string): { text: string; pressing: boolean } {
    if (matter.status !== 'open') return { text: i18n.t(`cases.status.${matter.status}`), pressing: false }
    const date = nextHearingOf(diary, matter.id, today)?.date
    if (date) return { text: date === today ? i18n.t('cases.today') : shortDate(date, today), pressing: date < today }
    return { text: waitText(matter, diary.rows.hearingsOf(matter.id), today), pressing: true }
}

/** The hearings that closing the case cancelled, which Reopen offers back. */
export function cancelledByClosing(hearings: readonly Hearing[]): Hearing[] {
    return hearings.filter((hearing) => hearing.state === 'cancelled' && hearing.cancelledWithCase)
}

export function datesOf(hearings: readonly Hearing[]): string {
    return hearings.map(({ date }) => shortDate(date)).join(', ')
}
