import { isRecorded } from '@advocate-diary/domain/caseRules'
import type { Hearing } from '@advocate-diary/domain/model'
import { recordOutcome } from '@advocate-diary/domain/operations/hearings/recordOutcome'
import { updateHearing } from '@advocate-diary/domain/operations/hearings/updateHearing'
import { confirmReport } from '@advocate-diary/domain/operations/reports/confirmReport'
import { reportHearing } from '@advocate-diary/domain/operations/reports/reportHearing'
import type { Diary, Saved } from '@/src/data/diary'
import { changedParts, type OutcomeDraft, type OutcomeView } from './outcomeDraft'

interface Answers {
    /** The day that the panel was opened for. */
    heardOn: string
    /** The case's dates and notes at that time. One that has arrived since is kept as a clash. */
    seen: string
    /** The hearings that get the same outcome. */
    companions: Hearing[]
    /** By a hearing's id, the later hearing of its case that moves to the next date. */
    moves: ReadonlyMap<string, string>
}

/** Stores the outcome, and the same for its companions, under one Undo. */
export async function saveOutcome(
    diary: Diary,
    view: OutcomeView,
    draft: OutcomeDraft,
    { heardOn, seen, companions, moves }: Answers,
): Promise<Saved> {
    const { hearing, report } = view
    const changed = changedParts(draft, view.start)
    const shared = {
        heardOn,
        state: draft.state,
        ending: draft.ending,
        nextDate: draft.nextDate ?? undefined,
        outcome: changed.includes('notes') || report ? draft.notes : undefined,
        stageId: draft.stageId === view.matter.stageId ? undefined : draft.stageId,
        nextPurposeId: draft.nextDate && (changed.includes('purposeId') || report) ? draft.purposeId : undefined,
    }
    const give = (id: string, fields: typeof shared, reportId?: string): Promise<Saved> => {
        if (view.reporting) return diary.perform(reportHearing, { ...fields, hearingId: id, id: reportId })
        const moving = { ...fields, moveHearingId: moves.get(id), seen: id === hearing.id ? seen : undefined }
        return reportId
            ? diary.perform(confirmReport, { ...moving, id: reportId })
            : diary.perform(recordOutcome, { ...moving, id })
    }
    const giveOwn = (): Promise<Saved> => {
        if (!isRecorded(hearing) || view.reporting) return give(hearing.id, shared, report?.id)
        const notes = { id: hearing.id, outcome: draft.notes, seen }
        if (changed.join() === 'notes') return diary.perform(updateHearing, notes)
        // A correction that names no date leaves what followed as it is, so a closed case stays closed.
        const namesDate = changed.includes('nextDate') || changed.includes('purposeId')
        return give(hearing.id, namesDate ? shared : { ...shared, nextDate: undefined })
    }

    const saved = isRecorded(hearing) && changed.length === 0 ? [] : [await giveOwn()]
    for (const { id } of companions) saved.push(await give(id, { ...shared, outcome: draft.notes || undefined }))
    return {
        async undo(): Promise<void> {
            for (const one of saved) await one.undo()
        },
    }
}
