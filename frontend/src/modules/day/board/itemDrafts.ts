import type { Hearing } from '@advocate-diary/domain/model'
import { updateHearing } from '@advocate-diary/domain/operations/hearings/updateHearing'
import { Refusal } from '@advocate-diary/domain/refusal'
import type { Diary } from '@/src/data/diary'
import { draftNames, dropDraft, keepDraft, readDraft } from '@/src/modules/hearings/drafts'

const START = 'item/'

// An item number belongs to one day's list, so a draft names the day too.
function nameOf({ id, date }: Hearing): string {
    return `${START}${id}/${date}`
}

export function keepItemDraft(diary: Diary, hearing: Hearing, text: string): void {
    keepDraft(diary, nameOf(hearing), text)
}

async function saveDraft(diary: Diary, name: string, itemNumber: string | undefined): Promise<void> {
    const hearing = diary.rows.get('hearings', name.split('/')[1] ?? '')
    if (
        hearing &&
        nameOf(hearing) === name &&
        itemNumber !== undefined &&
        itemNumber.trim() !== (hearing.itemNumber ?? '')
    ) {
        await diary.perform(updateHearing, { id: hearing.id, itemNumber })
    }
    dropDraft(diary, name)
}

export function saveItemNumber(diary: Diary, hearing: Hearing, text: string): Promise<void> {
    return saveDraft(diary, nameOf(hearing), text)
}

/** Saves the item numbers that were being typed when the app was closed. One that is not valid is refused only once. */
export async function saveLeftItemNumbers(diary: Diary): Promise<void> {
    for (const name of await draftNames(diary, START)) {
        await saveDraft(diary, name, await readDraft(diary, name)).catch((error: unknown) => {
            if (error instanceof Refusal && error.status < 500) dropDraft(diary, name)
            throw error
        })
    }
}
