import { type Gap, gapsOf, isRecorded } from '@advocate-diary/domain/caseRules'
import { looseEndsOf } from '@advocate-diary/domain/hearings/listed'
import { type Wait, waitOf } from '@advocate-diary/domain/hearings/timeline'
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
    ending?: Wait['ending']
}

export const ENTRY_ROWS = ['cases', 'hearings', 'reports'] as const

function incompleteCases({ rows, userId }: Diary): Case[] {
    return rows
        .all('cases')
        .filter(({ incomplete, ownerId, deletedAt }) => incomplete && ownerId === userId && !deletedAt)
}

/** Finished cases with gaps are not counted. */
export function countIncomplete(diary: Diary, today: string): number {
    const open = incompleteCases(diary).filter(({ status }) => status === 'open')
    return looseEndsOf(diary.rows, diary.userId, today).unrecorded.length + open.length
}

function caseEntry({ rows }: Diary, matter: Case): Entry {
    const hearings = rows.hearingsOf(matter.id)
    const entry = { key: matter.id, matter, gaps: gapsOf(matter, hearings) }
    if (!entry.gaps.includes('nextHearing')) return entry
    const heard = hearings.filter(isRecorded).map(({ date }) => date)
    return {
        ...entry,
        gaps: [...new Set<Gap>(['nextHearing', ...entry.gaps])],
        since: heard.sort().at(-1) ?? matter.filingDate ?? undefined,
        ending: waitOf(matter, hearings)?.ending,
    }
}

/** The user's own entries. Overdue hearings, and cases that await a date, are oldest first. */
export function incompleteEntries(
    diary: Diary,
    today: string,
): Record<'overdue' | 'awaiting' | 'missing' | 'finished', Entry[]> {
    const { unrecorded } = looseEndsOf(diary.rows, diary.userId, today)
    // By number and not by last change, so that a row stays put while its fields are mended one by one.
    const cases = sortNaturally(incompleteCases(diary), ({ caseNumber }) => caseNumber).map((matter) =>
        caseEntry(diary, matter),
    )
    return {
        overdue: unrecorded
            .sort((a, b) => compareText(a.date + a.id, b.date + b.id))
            .map((hearing) => ({
                key: hearing.id,
                matter: diary.rows.get('cases', hearing.caseId) as Case,
                overdue: hearing,
                gaps: [],
            })),
        awaiting: cases
            .filter(({ gaps }) => gaps.includes('nextHearing'))
            .sort((a, b) => compareText(a.since ?? 'unknown', b.since ?? 'unknown')),
        missing: cases.filter(({ gaps, matter }) => matter.status === 'open' && !gaps.includes('nextHearing')),
        finished: cases.filter(({ matter }) => matter.status !== 'open'),
    }
}
