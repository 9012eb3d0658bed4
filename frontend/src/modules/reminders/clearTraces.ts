import { notifier } from '@/src/platform/notifier'
import { forgetSharedFiles } from '@/src/platform/shareFile'
import { reconcileReminders } from './reconcile'

/** Clears what a diary leaves outside the store: the files that it handed over, and its reminders. */
export async function clearTraces(): Promise<void> {
    forgetSharedFiles()
    await reconcileReminders(null, notifier)
}
