import { Readable } from 'node:stream'
import { ExportWriter, type Piece } from '@advocate-diary/domain/exportFiles'
import type { AnyRow, Entity } from '@advocate-diary/domain/model'
import { ENTITIES, isOwned, perEntity } from '@advocate-diary/domain/records/table'
import { sql } from 'kysely'
import { z } from 'zod'
import type { Db } from '../db/tables'
import { compressed } from '../export/compressed'
import { rowShape } from '../http/openApi'
import { defineRoute } from '../http/route'
import { inBatches } from '../store/inBatches'
import { Scope } from '../store/scope'
import type { Condition, Viewer } from '../store/visibility'

async function scopesOf(db: Db, userId: string): Promise<Scope[]> {
    const places = await db
        .selectFrom('members')
        .select(['id as memberId', 'firmId', 'status', 'seq as memberSeq'])
        .where('userId', '=', userId)
        .execute()
    return places.map((place) => new Scope(db, { ...place, userId } as Viewer))
}

function own(entity: Entity, userId: string): Condition[] {
    if (entity === 'members') return [sql`r."userId" = ${userId}`]
    return isOwned(entity) ? [sql`r."ownerId" = ${userId}`] : []
}

async function* ownRows(scopes: readonly Scope[], entity: Entity): AsyncGenerator<AnyRow[]> {
    for (const scope of scopes) {
        const feed = scope.db.selectFrom('feeds').select('position').where('firmId', '=', scope.viewer.firmId)
        const { position } = await feed.executeTakeFirstOrThrow()
        const sent: string[] = []
        for await (const batch of inBatches(scope, entity, own(entity, scope.viewer.userId))) {
            // Only a row that was edited meanwhile can come twice, so the others are not looked up.
            const earlier = new Set(batch.some(({ seq }) => seq > position) ? sent : [])
            const rows = earlier.size > 0 ? batch.filter(({ id }) => !earlier.has(id)) : batch
            for (const { id } of rows) sent.push(id)
            if (rows.length > 0) yield rows
        }
    }
}

async function* exportText(scopes: readonly Scope[]): AsyncGenerator<string> {
    for (const [index, entity] of ENTITIES.entries()) {
        yield `${index === 0 ? '{' : '],'}"${entity}":[`
        let comma = ''
        for await (const rows of ownRows(scopes, entity)) {
            yield comma + JSON.stringify(rows).slice(1, -1)
            comma = ','
        }
    }
    yield ']}'
}

async function* filesOf(scopes: readonly Scope[], entity: Entity, writer: ExportWriter): AsyncGenerator<Piece[]> {
    const lists: AnyRow[] = []
    for await (const rows of ownRows(scopes, entity)) {
        if (entity === 'listItems') lists.push(...rows)
        else yield writer.write(entity, rows)
    }
    yield [...writer.write(entity, lists), ...writer.end(entity)]
}

export const exportRoute = defineRoute({
    method: 'GET',
    path: '/export',
    summary: 'Every row that the user owns, in every firm that they have been in, with those firms’ lists',
    access: 'user',
    output: z.object(perEntity((entity) => z.array(rowShape(entity)))),
    async handle(_input, { services, session, reply }) {
        const scopes = await scopesOf(services.db, session.user.id)
        return reply.type('application/json').send(Readable.from(exportText(scopes)))
    },
})

export const exportFilesRoute = defineRoute({
    method: 'GET',
    path: '/export/files',
    summary: 'The same rows as compressed JSON and CSV files, in a zip',
    access: 'user',
    output: z.unknown(),
    async handle(_input, { services, session, reply }) {
        const scopes = await scopesOf(services.db, session.user.id)
        const writer = new ExportWriter()
        const files = compressed(ENTITIES.map((entity) => filesOf(scopes, entity, writer)))
        return reply.type('application/zip').send(Readable.from(files))
    },
})
