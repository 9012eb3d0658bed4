import type { Case, Hearing } from '@advocate-diary/domain/model'
import { closeCase } from '@advocate-diary/domain/operations/cases/closeCase'
import { createCase } from '@advocate-diary/domain/operations/cases/createCase'
import { reopenCase } from '@advocate-diary/domain/operations/cases/reopenCase'
import { updateCase } from '@advocate-diary/domain/operations/cases/updateCase'
import { cancelHearing } from '@advocate-diary/domain/operations/hearings/cancelHearing'
import { createHearing } from '@advocate-diary/domain/operations/hearings/createHearing'
import { updateHearing } from '@advocate-diary/domain/operations/hearings/updateHearing'
import type { Diary, Saved } from '@/src/data/diary'
import { performOrRestore, restoreCaseFirst } from '../../sync/restoring'
import type { CaseValues } from './caseValues'

export async function saveNewCase(diary: Diary, id: string, hearingId: string, values: CaseValues): Promise<void> {
    const { nextDate, nextPurposeId, courtId, ...fields } = values
    const nextHearing =
        nextDate && fields.status === 'open' ? { id: hearingId, date: nextDate, purposeId: nextPurposeId } : null
    await diary.perform(createCase, { ...fields, id, courtId: courtId ?? '', nextHearing })
}

/** What the form showed beside the user's changes. */
export interface Shown {
    matter: Case
    next: Hearing | undefined
    /** The next hearing is due and the typed date is later, so that date is a new hearing. */
    due: boolean
    /** The hearings that the user agreed to move, and to adjourn, to the typed date. */
    move?: Hearing
    follows?: Hearing
    /** For a hearing that the form adds. */
    hearingId: string
    /** What the device held of the case when Save was tapped. */
    seen: string
}

type Step = Promise<Saved> | undefined

function saveStatus(diary: Diary, { matter, next, seen }: Shown, { status }: Partial<CaseValues>): Step {
    if (!status) return undefined
    if (status === 'open') return diary.perform(reopenCase, { id: matter.id, restoreHearingIds: next ? [next.id] : [] })
    return diary.perform(closeCase, { id: matter.id, status, seen })
}

function saveNextHearing(
    diary: Diary,
    { matter, next, due, move, follows, hearingId, seen: atSave }: Shown,
    changes: Partial<CaseValues>,
): Step {
    const { nextDate: date, nextPurposeId: purposeId, status = matter.status } = changes
    if (status !== 'open' || (date === undefined && purposeId === undefined)) return undefined
    // Reopening has just changed that hearing, and must not count as an unseen edit.
    const seen = changes.status ? undefined : atSave
    if (!next || due) {
        const others = { followsHearingId: follows?.id, moveHearingId: move?.id, seen }
        return date
            ? diary.perform(createHearing, { id: hearingId, caseId: matter.id, date, purposeId, ...others })
            : undefined
    }
    if (date === null) return diary.perform(cancelHearing, { id: next.id, seen })
    return diary.perform(updateHearing, { id: next.id, purposeId, date, seen })
}

/** Writes the changed fields and no others. After a failure midway, saving again writes only what is left. */
export async function saveCaseChanges(diary: Diary, shown: Shown, changes: Partial<CaseValues>): Promise<Saved> {
    const { nextDate: _date, nextPurposeId: _purpose, status: _status, courtId, ...rest } = changes
    const fields = courtId ? { ...rest, courtId } : rest
    await restoreCaseFirst(diary, shown.matter.id)
    const steps = [
        Object.keys(fields).length > 0 &&
            (await performOrRestore(diary, updateCase, { ...fields, id: shown.matter.id, seen: shown.seen })),
        await saveStatus(diary, shown, changes),
        await saveNextHearing(diary, shown, changes),
    ].reverse()
    return {
        undo: async () => {
            for (const step of steps) if (step) await step.undo()
        },
    }
}
