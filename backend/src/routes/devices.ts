import { shapes } from '@advocate-diary/domain/operations/shapes'
import { notFound } from '@advocate-diary/domain/refusal'
import type { SignedInDevice } from '@advocate-diary/domain/serverFacts'
import { z } from 'zod'
import { hasLapsed } from '../auth/tokens'
import { lastUse } from '../auth/tokenUse'
import { defineRoute } from '../http/route'

const device = z.object({ id: z.string(), name: z.string(), lastSyncAt: z.string(), current: z.boolean() })

export const deviceRoutes = [
    defineRoute({
        method: 'GET',
        path: '/devices',
        summary: 'The devices on which the user is signed in, the latest to sync first',
        access: 'user',
        output: z.object({ items: z.array(device) }),
        async handle(_input, { services: { db, now }, session }): Promise<{ items: SignedInDevice[] }> {
            const tokens = await db.selectFrom('tokens').selectAll().where('userId', '=', session.user.id).execute()
            const items = tokens
                .map((token) => ({ ...token, usedAt: lastUse(db, token) }))
                .filter(({ usedAt }) => !hasLapsed(usedAt, now()))
                .sort((a, b) => b.usedAt - a.usedAt)
                .map(({ id, name, usedAt, hash }) => ({
                    id,
                    name,
                    lastSyncAt: new Date(usedAt).toISOString(),
                    current: hash === session.tokenHash,
                }))
            return { items }
        },
    }),
    defineRoute({
        method: 'DELETE',
        path: '/devices/:id',
        summary: 'Sign a device out. It is told so when it next connects, and clears its copy',
        access: 'user',
        input: z.object({ id: shapes.id }),
        handle: ({ id }, { services, session }) =>
            services.db.transaction().execute(async (trx) => {
                const own = trx.deleteFrom('tokens').where('userId', '=', session.user.id).where('id', '=', id)
                const ended = await own.returning('hash').executeTakeFirst()
                if (!ended) throw notFound()
                await trx.insertInto('signedOutTokens').values(ended).execute()
                return {}
            }),
    }),
]
