import { type Gap, gapsOf, isRecorded } from '@advocate-diary/domain/caseRules'
import type { Case, Hearing } from '@advocate-diary/domain/model'
import { compareText, sortNaturally } from '@advocate-diary/domain/text/naturalOrder'
import type { Diary } from '@/src/data/diary'

export interface Entry {
    key: string
    matter: Case
    /** A past hearing that needs its outcome. */
    overdue?: Hearing
    gaps: Gap[]
    /** For a case that awaits a date: the day it was last heard, or else filed, where either is known. */
    since?: string
}

function overdueHearings({ rows, userId }: Diary, today: string): Hearing[] {
    return rows
        .scheduledHearings()
        .filter(
            ({ date, ownerId, caseId }) =>
                date < today && ownerId === userId && rows.get('cases', caseId)?.deletedAt === null,
        )
}

function incompleteCases({ rows, userId }: Diary): Case[] {
    return rows
        .all('cases')
        .filter(({ incomplete, ownerId, deletedAt }) => incomplete && ownerId === userId && !deletedAt)
}

export function countIncomplete(diary: Diary, today: string): number {
    return overdueHearings(diary, today).length + incompleteCases(diary).length
}

function caseEntry({ rows }: Diary, matter: Case): Entry {
    const hearings = rows.hearingsOf(matter.id)
    const gaps = gapsOf(matter, hearings)
    if (!gaps.includes('nextHearing')) return { key: matter.id, matter, gaps }
    const heard = hearings.filter(isRecorded).map(({ date }) => date)
    return {
        key: matter.id,
        matter,
        gaps,
        since: heard.sort().at(-1) ?? matter.filingDate ?? undefined,
    }
}

/** The user's own entries: overdue hearings, cases awaiting a date, and the rest. The first two are oldest first. */
export function incompleteEntries(diary: Diary, today: string): Record<'overdue' | 'awaiting' | 'missing', Entry[]> {
    const overdue = overdueHearings(diary, today).sort((a, b) => (a.date + a.id < b.date + b.id ? -1 : 1))
    // Open cases first, by number and not by last change, so that a row stays put while its fields are mended one by one.
    const place = ({ since, matter }: Entry): string => `${since ?? matter.status !== 'open'}`
    const cases = sortNaturally(incompleteCases(diary), ({ caseNumber }) => caseNumber)
        .map((matter) => caseEntry(diary, matter))
        .sort((a, b) => compareText(place(a), place(b)))
    return {
        overdue: overdue.map((hearing) => ({
            key: hearing.id,
            matter: diary.rows.get('cases', hearing.caseId) as Case,
            overdue: hearing,
            gaps: [],
        })),
        awaiting: cases.filter(({ gaps }) => gaps.includes('nextHearing')),
        missing: cases.filter(({ gaps }) => !gaps.includes('nextHearing')),
    }
}
