import { MINUTE_MS } from '@advocate-diary/domain/dates/days'
import { sql } from 'kysely'
import { toRow } from '../db/columns'
import { failed, recordResult } from '../messages/records'
import type { Services } from '../services'

/** Far longer than any sender is waited for. */
const PATIENCE_MS = 5 * MINUTE_MS

const INTERRUPTED = failed('The server stopped while sending, so it may have gone. Ask the client before you retry.')

/** A message that a crash left queued is never sent again unasked: it fails, so that its owner can choose. */
export async function failInterrupted(services: Services): Promise<void> {
    const left = await services.db
        .selectFrom('messages')
        .selectAll()
        .where('state', '=', sql.lit('queued' as const))
        .where(sql<boolean>`"viaDevice" = 0`)
        .where('updatedAt', '<', new Date(services.now() - PATIENCE_MS).toISOString())
        .execute()
    for (const record of left) await recordResult(services, toRow('messages', record), INTERRUPTED)
}
