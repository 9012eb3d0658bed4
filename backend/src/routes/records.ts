import { dateIn } from '@advocate-diary/domain/dates/days'
import { LIMITS } from '@advocate-diary/domain/limits'
import { complexOf, itemOf } from '@advocate-diary/domain/lists/keeper'
import type { AnyRow, Entity } from '@advocate-diary/domain/model'
import { reachedBy } from '@advocate-diary/domain/operations/hearings/reached'
import { shapes } from '@advocate-diary/domain/operations/shapes'
import { dashedName, ENTITIES, RECORDS } from '@advocate-diary/domain/records/table'
import { notFound } from '@advocate-diary/domain/refusal'
import { isSearch } from '@advocate-diary/domain/search/query'
import { sql } from 'kysely'
import { type ZodType, z } from 'zod'
import { packCursor, unpackCursor } from '../http/opaque'
import { rowShape } from '../http/openApi'
import { defineRoute, type MemberCall, type Route } from '../http/route'
import { loadReads } from '../store/loadedRows'
import { column, oneOf, type Scope, undeleted } from '../store/scope'
import type { Condition } from '../store/visibility'
import { matchedShape, searchPage } from './caseSearch'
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
        ...(entity === 'cases' && { q: shapes.text(LIMITS.label), ownerId: id, complexId: id, purposeId: id }),
    }
    return [{ entity, path: `/${dashedName(entity)}`, orderBy: listed.orderBy, filters }]
})

/** A merge rewrites no case, so filtering by an item takes in all that were merged with it. */
async function mergedWith(scope: Scope, itemId: string): Promise<string[]> {
    const rows = await loadReads(scope, { listsOf: [itemId] })
    const keeper = (of: string): string | undefined => itemOf(rows, of)?.id
    return [itemId, ...rows.all('listItems').flatMap((item) => (keeper(item.id) === keeper(itemId) ? item.id : []))]
}

async function inComplex(scope: Scope, complexId: string): Promise<Condition> {
    const rows = await loadReads(scope, { lists: ['court', 'complex'] })
    const complex = itemOf(rows, complexId)
    const courts = rows
        .listOf('court')
        .filter((court) => complex && complexOf(rows, itemOf(rows, court.id)) === complex)
    return courts.length > 0
        ? oneOf(
              'courtId',
              courts.map((court) => court.id),
          )
        : sql`1 = 0`
}

/** The cases whose next hearing is for this purpose: the first scheduled from today, or else the latest overdue. */
async function nextIsFor({ scope, services }: MemberCall, purposeId: string): Promise<Condition> {
    const [firm] = await scope.select('firms')
    const today = dateIn(firm?.timeZone ?? 'UTC', services.now())
    return sql`(select h."purposeId" from hearings h where h."caseId" = r.id and h.state = 'scheduled'
        order by case when h.date >= ${today} then h.date end nulls last, h.date desc, h.time nulls last, h.id limit 1)
        in (${sql.join(await mergedWith(scope, purposeId))})`
}

async function filterCondition(call: MemberCall, entity: Entity, name: string, value: string): Promise<Condition> {
    const { scope } = call
    const { listed, fields } = RECORDS[entity]
    if (listed?.period && name === 'from') return sql`${column(listed.period)} >= ${value}`
    if (listed?.period && name === 'to') return sql`${column(listed.period)} <= ${value}`
    if (fields[name]?.list) return oneOf(name, await mergedWith(scope, value))
    if (name === 'complexId') return inComplex(scope, value)
    if (name === 'purposeId') return nextIsFor(call, value)
    return sql`${column(name)} = ${value}`
}

function listRoute({ entity, path, orderBy: leading, filters }: Collection): Route {
    const orderBy = [...leading, 'id']
    const keyParts: ZodType[] = orderBy.map((name) => (name === 'order' ? z.int() : shapes.text(LIMITS.title)))
    const keyShape = z.tuple(keyParts as [ZodType])
    const item = rowShape(entity).extend(entity === 'cases' ? { matched: matchedShape } : {})
    return defineRoute({
        method: 'GET',
        path,
        summary: `List ${path.slice(1).replace('-', ' ')}, ordered by ${orderBy.join(', ')}`,
        access: 'member',
        input: pagingShape(LIMITS.page).extend(z.object(filters).partial().shape as Record<never, never>),
        output: z.object({ items: z.array(item), nextCursor: z.string().nullable() }),
        async handle(input, call) {
            const { scope } = call
            const { cursor, limit, q, ...given } = input as typeof input & { q?: string }
            const where = undeleted(entity)
            if (entity === 'hearings') where.push(sql`r.hidden = 0`)
            for (const [name, value] of Object.entries<string>(given))
                where.push(await filterCondition(call, entity, name, value))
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
            if (!('joinedToId' in row && row.joinedToId)) return row
            return reachedBy(row.id, await loadReads(scope, { hearings: [row.id] }))
        },
    })
}

export const recordRoutes = COLLECTIONS.flatMap((collection) => [listRoute(collection), rowRoute(collection)])
