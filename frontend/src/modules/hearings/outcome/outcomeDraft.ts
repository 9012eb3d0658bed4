import { hasLaterOutcome, isRecorded, isScheduled } from '@advocate-diary/domain/caseRules'
import { type DayEntry, dayEntry } from '@advocate-diary/domain/dayList'
import type { Hearing } from '@advocate-diary/domain/model'
import { derivedHearingId, nextHearingIdFor } from '@advocate-diary/domain/operations/hearings/nextHearing'
import { recordOutcome } from '@advocate-diary/domain/operations/hearings/recordOutcome'
import { updateHearing } from '@advocate-diary/domain/operations/hearings/updateHearing'
import type { Diary, Saved } from '@/src/data/diary'
import { hearingsInOrder } from '@/src/data/rows/caseHearings'

export type Ending = 'awaited' | 'disposed'

export interface OutcomeDraft {
    state: 'done' | 'adjourned'
    nextDate: string | null
    /** Chosen in place of a next date. */
    ending: Ending | null
    stageId: string | null
    purposeId: string | null
    notes: string
}

export interface OutcomeView extends DayEntry {
    /** What the form shows until the user changes it. */
    start: OutcomeDraft
    /** A later hearing has an outcome, so this one no longer speaks for the case. */
    superseded: boolean
    /** The case's other scheduled hearings, which disposal cancels. */
    scheduled: Hearing[]
    /** The case's first hearing after this one. */
    fixedDate: string | undefined
}

export function outcomeViewOf(diary: Diary, hearingId: string): OutcomeView | undefined {
    const hearing = diary.rows.get('hearings', hearingId)
    const matter = hearing && diary.rows.get('cases', hearing.caseId)
    if (!hearing || !matter) return undefined
    const entry = dayEntry(diary.rows, hearing, matter)
    const hearings = hearingsInOrder(diary, matter.id)
    const next = entry.nextDate ? hearings.find(({ id }) => id === hearing.nextHearingId) : undefined
    const ending = matter.status === 'disposed' ? 'disposed' : 'awaited'
    return {
        ...entry,
        start: {
            state: hearing.state === 'adjourned' ? 'adjourned' : 'done',
            nextDate: entry.nextDate,
            ending: isRecorded(hearing) && !next ? ending : null,
            stageId: matter.stageId,
            purposeId: (next ?? hearing).purposeId,
            notes: hearing.outcome ?? '',
        },
        superseded: hasLaterOutcome(hearing, hearings),
        scheduled: hearings.filter((one) => isScheduled(one) && one.id !== hearing.id),
        fixedDate: hearings.find((one) => one.date > hearing.date && one.state !== 'cancelled')?.date,
    }
}

export function changedParts(draft: OutcomeDraft, start: OutcomeDraft): (keyof OutcomeDraft)[] {
    return (Object.keys(draft) as (keyof OutcomeDraft)[]).filter((part) => draft[part] !== start[part])
}

/** Stores the draft together with what this device showed the user. */
export function saveOutcome(diary: Diary, view: OutcomeView, draft: OutcomeDraft): Promise<Saved> {
    const { hearing, matter } = view
    const changed = changedParts(draft, view.start)
    const outcome = changed.includes('notes') ? draft.notes : undefined
    // Recording again would reopen a closed case, which a change of notes must not do.
    if (isRecorded(hearing) && changed.every((part) => part === 'notes')) {
        return diary.perform(updateHearing, { id: hearing.id, outcome })
    }
    const day = isRecorded(hearing) ? hearing : matter
    const disposed = draft.ending === 'disposed'
    // The outcome drops its own next hearing. Named here, that one would come back when the disposal is removed.
    const cancelled = view.scheduled.filter(({ id }) => id !== derivedHearingId(hearing.id))
    return diary.perform(recordOutcome, {
        id: hearing.id,
        state: draft.state,
        outcome,
        stageId: changed.includes('stageId') ? draft.stageId : undefined,
        nextDate: draft.nextDate,
        nextPurposeId: draft.nextDate ? draft.purposeId : undefined,
        disposed,
        heardOn: hearing.date,
        heardCourtId: day.courtId ?? undefined,
        heardStageId: day.stageId,
        nextHearingId: draft.nextDate ? nextHearingIdFor(hearing, draft.nextDate, diary.rows) : undefined,
        cancelHearingIds: disposed ? cancelled.map(({ id }) => id) : undefined,
    })
}
