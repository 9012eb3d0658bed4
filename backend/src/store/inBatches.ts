import { setImmediate as nextTurn } from 'node:timers/promises'
import type { Entity, Rows } from '@advocate-diary/domain/model'
import { sql } from 'kysely'
import type { Scope } from './scope'
import type { Condition } from './visibility'

const BATCH = 1_000

/** The visible rows a batch at a time, letting other requests in between. A row edited meanwhile comes again. */
export async function* inBatches<E extends Entity>(
    scope: Scope,
    entity: E,
    where: readonly Condition[] = [],
): AsyncGenerator<Rows[E][]> {
    for (let after: number | undefined = 0; after !== undefined; await nextTurn()) {
        const rows: Rows[E][] = await scope.select(entity, {
            where: [...where, sql`r.seq > ${after}`],
            orderBy: ['seq'],
            limit: BATCH,
        })
        yield rows
        after = rows[BATCH - 1]?.seq
    }
}
