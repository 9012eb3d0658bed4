import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task'
import { defineTask } from 'expo-task-manager'
import { session } from '@/src/data/device'
import { notifier } from '@/src/platform/notifier'
import { clearTraces } from './clearTraces'
import { distrustAlarms, reconcileReminders } from './reconcile'

const TASK = 'sync-and-remind'
const EVERY_MINUTES = 15

// A date entered at the computer reaches a closed app this way, whenever the system grants it time.
defineTask(TASK, async () => {
    await session.resume()
    await session.state.get().diary?.sync()
    // The sync may have found that this device is signed out.
    await session.resume()
    const { diary, signedOutElsewhere } = session.state.get()
    distrustAlarms()
    if (diary) await reconcileReminders(diary, notifier)
    else if (signedOutElsewhere) await clearTraces()
    return BackgroundTaskResult.Success
})

// Where the user has turned background work off, reminders still follow each sync in the open app.
registerTaskAsync(TASK, { minimumInterval: EVERY_MINUTES }).catch(() => undefined)
