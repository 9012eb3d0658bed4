import { notYours } from '@advocate-diary/domain/refusal'
import type { LastBackup } from '@advocate-diary/domain/serverFacts'
import { z } from 'zod'
import { defineRoute } from '../http/route'

export const lastBackupRoute = defineRoute({
    method: 'GET',
    path: '/backups/latest',
    summary: 'When the server last backed itself up. For the firm’s owner',
    access: 'member',
    output: z.object({ madeAt: z.string().nullable() }),
    async handle(_input, { services, scope, caller }): Promise<LastBackup> {
        if ((await scope.get('firms', caller.firmId))?.ownerId !== caller.userId) throw notYours()
        return { madeAt: services.lastBackupAt?.()?.toISOString() ?? null }
    },
})
