import { LIMITS } from '@advocate-diary/domain/limits'
import { itemOf } from '@advocate-diary/domain/lists/keeper'
import type { AnyRow, Entity } from '@advocate-diary/domain/model'
import { shapes } from '@advocate-diary/domain/operations/shapes'
import { dashedName, ENTITIES, RECORDS } from '@advocate-diary/domain/records/table'
import { notFound } from '@advocate-diary/domain/refusal'
import { isSearch } from '@advocate-diary/domain/search/caseSearch'
import { sql } from 'kysely'
import { type ZodType, z } from 'zod'
import { packCursor, unpackCursor } from '../http/opaque'
import { rowShape } from '../http/openApi'
import { defineRoute, type Route } from '../http/route'
import { loadReads } from '../store/loadedRows'
import { column, oneOf, type Scope, undeleted } from '../store/scope'
import type { Condition } from '../store/visibility'
import { searchPage } from './caseSearch'
import { pagingShape } from './paging'

interface Collection {
    entity: Entity
    path: string
    /** The id breaks ties. */
    orderBy: readonly string[]
    filters: Record<string, ZodType>
}

const { id, date } = shapes

const COLLECTIONS = ENTITIES.flatMap((entity): Collection[] => {
    const { listed, fields } = RECORDS[entity]
    if (!listed) return []
    const filters = {
        ...Object.fromEntries(
            (listed.filters ?? []).map((name) => [name, fields[name]?.list ? id : fields[name]?.rule(shapes)]),
        ),
        ...(listed.period && { from: date, to: date }),
        ...(entity === 'cases' && { q: shapes.text(LIMITS.label), ownerId: id }),
    }
    return [{ entity, path: `/${dashedName(entity)}`, orderBy: listed.orderBy, filters }]
})

/** A merge rewrites no case, so filtering by an item takes in all that were merged with it. */
async function mergedWith(scope: Scope, itemId: string): Promise<string[]> {
    const rows = await loadReads(scope, { listsOf: [itemId] })
    const keeper = (of: string): string | undefined => itemOf(rows, of)?.id
    return [itemId, ...rows.all('listItems').flatMap((item) => (keeper(item.id) === keeper(itemId) ? item.id : []))]
}

async function filterCondition(scope: Scope, entity: Entity, name: string, value: string): Promise<Condition> {
    const { listed, fields } = RECORDS[entity]
    if (listed?.period && name === 'from') return sql`${column(listed.period)} >= ${value}`
    if (listed?.period && name === 'to') return sql`${column(listed.period)} <= ${value}`
    if (fields[name]?.list) return oneOf(name, await mergedWith(scope, value))
    return sql`${column(name)} = ${value}`
}

function listRoute({ entity, path, orderBy: leading, filters }: Collection): Route {
    const orderBy = [...leading, 'id']
    const keyParts: ZodType[] = orderBy.map((name) => (name === 'order' ? z.int() : shapes.text(LIMITS.title)))
    const keyShape = z.tuple(keyParts as [ZodType])
    return defineRoute({
        method: 'GET',
        path,
        summary: `List ${path.slice(1).replace('-', ' ')}, ordered by ${orderBy.join(', ')}`,
        access: 'member',
        input: pagingShape(LIMITS.page).extend(z.object(filters).partial().shape as Record<never, never>),
        output: z.object({ items: z.array(rowShape(entity)), nextCursor: z.string().nullable() }),
        async handle(input, { scope }) {
            const { cursor, limit, q, ...given } = input as typeof input & { q?: string }
            const where = undeleted(entity)
            for (const [name, value] of Object.entries<string>(given))
                where.push(await filterCondition(scope, entity, name, value))
            if (q && isSearch(q)) return searchPage(scope, where, { q, cursor, limit })
            if (cursor)
                where.push(sql`(${sql.join(orderBy.map(column))}) > (${sql.join(unpackCursor(cursor, keyShape))})`)
            const rows = await scope.select(entity, { where, orderBy, limit: limit + 1 })
            const last = rows[limit] && rows[limit - 1]
            const nextCursor = last ? packCursor(orderBy.map((name) => last[name as keyof AnyRow])) : null
            return { items: rows.slice(0, limit), nextCursor }
        },
    })
}

function rowRoute({ entity, path }: Collection): Route {
    return defineRoute({
        method: 'GET',
        path: `${path}/:id`,
        summary: `Read one of the ${path.slice(1).replace('-', ' ')}`,
        access: 'member',
        input: z.object({ id }),
        output: rowShape(entity),
        async handle(input, { scope }) {
            const row = await scope.get(entity, input.id)
            if (!row) throw notFound()
            return row
        },
    })
}

export const recordRoutes = COLLECTIONS.flatMap((collection) => [listRoute(collection), rowRoute(collection)])
