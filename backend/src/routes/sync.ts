import { LIMITS } from '@advocate-diary/domain/limits'
import { ENTITIES } from '@advocate-diary/domain/records/table'
import { z } from 'zod'
import { feedPage } from '../feed/page'
import { rowShape } from '../http/openApi'
import { defineRoute } from '../http/route'
import { pagingShape } from './paging'

const change = z.union([
    ...ENTITIES.map((entity) => z.object({ entity: z.literal(entity), row: rowShape(entity) })),
    z.object({ entity: z.enum(ENTITIES), id: z.string() }).describe('Drop this row, and all that hangs on it'),
])

export const syncRoute = defineRoute({
    method: 'GET',
    path: '/sync',
    summary: 'The change feed. Without a cursor it starts with current cases, then history, then goes live',
    access: 'member',
    input: pagingShape(LIMITS.feedPage),
    output: z.object({
        changes: z.array(change),
        nextCursor: z.string(),
        hasMore: z.boolean(),
        phase: z.enum(['current', 'history', 'live']),
        position: z.int(),
        remaining: z.int().optional(),
        epoch: z.string(),
        serverTime: z.string(),
    }),
    handle: (input, { scope, caller, services }) => feedPage(scope, caller, input, services.now()),
})
