import { shapes } from '@advocate-diary/domain/operations/shapes'
import { ENTITIES } from '@advocate-diary/domain/records/table'
import { type PutBackResult, SYNC_LIMITS } from '@advocate-diary/domain/wire'
import { z } from 'zod'
import { writeCursor } from '../feed/cursor'
import { defineRoute } from '../http/route'
import { putBack } from '../recovery/putBack'
import { resumeSharing } from '../recovery/sharing'
import { CURSOR_HEADER, commitRequest } from '../store/commitRequest'

const entity = z.enum(ENTITIES)
const held = z.union([z.object({ entity, row: z.looseObject({}) }), z.object({ entity, id: shapes.id })])

export const recoveryRoutes = [
    defineRoute({
        method: 'POST',
        path: '/sync/put-back',
        summary: 'Store the rows that a device holds of its user’s diary, where they are newer than the server’s',
        access: 'member',
        input: z.object({ changes: shapes.many(held, SYNC_LIMITS.putBack) }),
        headers: CURSOR_HEADER,
        output: z.object({
            stored: z.int(),
            refused: z.array(z.object({ index: z.int(), message: z.string() })),
            cursor: z.string(),
        }),
        async handle({ changes }, call): Promise<PutBackResult> {
            // Rights are asked for once there is something to store, so that a device with nothing newer can go on.
            const exemptions = { whenExpired: true, whenRemoved: true }
            const result = await commitRequest(call, exemptions, (commit) => putBack(commit, changes))
            const head = await call.services.db
                .selectFrom('feeds')
                .select(['position', 'mark'])
                .where('firmId', '=', call.caller.firmId)
                .executeTakeFirstOrThrow()
            return {
                ...result,
                cursor: writeCursor({ phase: 'live', after: head.position }, { ...call.caller, ...head }),
            }
        },
    }),
    defineRoute({
        method: 'POST',
        path: '/sharing/resume',
        summary: 'After a restore, share these of the user’s shared cases again, and make the others private',
        access: 'member',
        input: z.object({ caseIds: z.array(shapes.id) }),
        headers: CURSOR_HEADER,
        handle: ({ caseIds }, call) =>
            commitRequest(call, { whenExpired: true }, async (commit) => {
                if (!commit.repeat) await resumeSharing(commit, caseIds)
                return {}
            }),
    }),
]
