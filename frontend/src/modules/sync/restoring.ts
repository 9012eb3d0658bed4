import { DELETED, wasDeleted } from '@advocate-diary/domain/deletion'
import { restoreCase } from '@advocate-diary/domain/operations/cases/restoreCase'
import type { Operation, Stamped } from '@advocate-diary/domain/operations/operation'
import { Refusal } from '@advocate-diary/domain/refusal'
import type { Diary, Saved } from '@/src/data/diary'
import { i18n } from '@/src/locales/i18n'
import { ask } from '../kit/ask'

async function offerToRestore(refusal: Refusal): Promise<void> {
    const agreed = await ask({
        title: refusal.message,
        message: i18n.t('cases.restoreMessage'),
        choices: [{ id: 'restore', label: i18n.t('cases.restoreAndSave') }],
    })
    if (!agreed) throw refusal
}

/** Saves a form whose record another device may have deleted. If this one learns that later, Needs attention asks. */
export async function performOrRestore<Input extends Stamped, Typed>(
    diary: Diary,
    operation: Operation<Input, Typed>,
    typed: Typed,
): Promise<Saved> {
    try {
        return await diary.perform(operation, { ...typed, ifDeleted: 'refuse' })
    } catch (error) {
        if (!(error instanceof Refusal && error.code === DELETED)) throw error
        await offerToRestore(error)
        return diary.perform(operation, { ...typed, ifDeleted: 'restore' })
    }
}

/** Before a date or an outcome is saved. Rejects if the case is deleted and the user leaves it so. */
export async function restoreCaseFirst(diary: Diary, id: string): Promise<void> {
    if (!diary.rows.get('cases', id)?.deletedAt) return
    await offerToRestore(wasDeleted('cases'))
    await diary.perform(restoreCase, { id })
}
