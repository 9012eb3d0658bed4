import { setTimeout as pause } from 'node:timers/promises'
import { MINUTE_MS } from '@advocate-diary/domain/dates/days'
import { storeTokenUse } from '../auth/tokenUse'
import type { Services } from '../services'
import { failInterrupted } from './failInterrupted'
import { mailReminders } from './mailReminders'
import { purgeCases } from './purgeCases'

type Jobs = Record<string, (services: Services, stop: AbortSignal) => Promise<void>>

/** Each is safe to run again, and in several processes at once. */
const JOBS: Jobs = {
    'Mailing reminders': mailReminders,
    'Purging deleted cases': purgeCases,
    'Failing interrupted messages': failInterrupted,
    'Noting the devices’ syncs': storeTokenUse,
}

/** Runs the jobs now and at each new minute. The result stops them, and resolves once none is under way. */
export function startJobs(services: Services, more: Jobs = {}): () => Promise<void> {
    const stopper = new AbortController()
    const { signal } = stopper
    const loops = Object.entries({ ...JOBS, ...more }).map(async ([name, job]) => {
        while (!signal.aborted) {
            // A database's message can quote a row, so only its kind is logged.
            await job(services, signal).catch((error) => services.log(`${name} failed: ${error.code ?? error.name}`))
            await pause(MINUTE_MS - (services.now() % MINUTE_MS), undefined, { signal }).catch(() => undefined)
        }
    })
    return async () => {
        stopper.abort()
        await Promise.all(loops)
    }
}
