import { isDeepStrictEqual } from 'node:util'
import { LIMITS } from '@advocate-diary/domain/limits'
import { ENTITIES } from '@advocate-diary/domain/records/table'
import type { FeedPage } from '@advocate-diary/domain/wire'
import { SYNC_LIMITS } from '@advocate-diary/domain/wire'
import { z } from 'zod'
import type { Caller } from '../auth/findSession'
import { sessionOf } from '../auth/tokens'
import { newsOf } from '../db/news'
import { checkStrangersCursor } from '../feed/cursor'
import { feedPage } from '../feed/page'
import { rowShape } from '../http/openApi'
import { defineRoute, noFirm } from '../http/route'
import { Scope } from '../store/scope'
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

const WAIT_RULE = `Give a number of seconds, up to ${SYNC_LIMITS.wait}.`
const wait = z.coerce
    .number(WAIT_RULE)
    .min(0, WAIT_RULE)
    .max(SYNC_LIMITS.wait, WAIT_RULE)
    .default(0)
    .describe('With nothing new, the reply waits up to this many seconds for a change')

const POLL_SECONDS = 15

export const syncRoute = defineRoute({
    method: 'GET',
    path: '/sync',
    summary: 'The change feed. Without a cursor it starts with current cases, then history, then goes live',
    access: 'user',
    input: pagingShape(LIMITS.feedPage).extend({ entities, wait }),
    output: z.object({
        changes: z.array(change),
        nextCursor: z.string(),
        hasMore: z.boolean(),
        phase: z.enum(['current', 'history', 'live']),
        position: z.int(),
        remaining: z.int().optional(),
        epoch: z.string(),
        serverTime: z.string(),
        invitations: z.int(),
        pollAfter: z.int().optional().describe('The reply could not wait: ask again after this many seconds'),
    }),
    async handle(input, { services, session, request, reply }) {
        const pageFor = async (caller: Caller | null): Promise<FeedPage> => {
            if (caller) return feedPage(new Scope(services.db, caller), caller, input, services.now())
            if (input.cursor) await checkStrangersCursor(services.db, input.cursor)
            throw noFirm()
        }
        let page = await pageFor(session.caller)
        if (!input.wait || !session.caller || page.nextCursor !== input.cursor) return page

        const { waitingRoom } = request.server
        const hasNews = async (): Promise<boolean> => {
            if (newsOf(services.db).count === session.newsCount) return false
            // The caller may have been signed out or removed meanwhile.
            const { caller } = await sessionOf(services, request.headers.authorization)
            if (!isDeepStrictEqual(caller, session.caller)) page = await pageFor(caller)
            return page.nextCursor !== input.cursor
        }
        if (waitingRoom.isFull) page.pollAfter = POLL_SECONDS
        else await waitingRoom.hold([session.caller.firmId, session.user.email], input.wait * 1000, reply.raw, hasNews)
        // An idle connection would take the open file that was to be spared, or hold up a server that is stopping.
        if (waitingRoom.isFull) reply.header('connection', 'close')
        return { ...page, serverTime: new Date(services.now()).toISOString() }
    },
})
