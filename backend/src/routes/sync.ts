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

/** What a caller gets who names no kinds. It never grows, as such a caller may fail on a kind that it does not know. */
const USUAL_ENTITIES = 'firms,members,settings,listItems,clients,cases,hearings,feeAgreements,feePayments,messages'

const entities = z
    .string('Give the names once, with commas between them.')
    .default(USUAL_ENTITIES)
    .describe('The kinds of record to send, with commas between them. Unknown names are ignored')
    .transform((text) => {
        const names = text.split(',').map((name) => name.trim())
        return ENTITIES.filter((entity) => names.includes(entity))
    })

export const syncRoute = defineRoute({
    method: 'GET',
    path: '/sync',
    summary: 'The change feed. Without a cursor it starts with current cases, then history, then goes live',
    access: 'member',
    input: pagingShape(LIMITS.feedPage).extend({ entities }),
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
