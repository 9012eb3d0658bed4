import { RECENT_DAYS } from '@advocate-diary/domain/caseRules'
import { DAY_MS } from '@advocate-diary/domain/dates/days'
import type { AnyRow, Entity } from '@advocate-diary/domain/model'
import type { Change, FeedPage } from '@advocate-diary/domain/wire'
import { sql } from 'kysely'
import type { Caller } from '../auth/findSession'
import type { Query, Scope } from '../store/scope'
import { type FirstSync, type Place, readCursor, writeCursor } from './cursor'
import { between, countPhase, entitiesOf, phaseRows } from './phases'

interface Numbered {
    seq: number
    change: Change
}

/** The first `count` changes of one table, up to the number `upTo`. */
type Source = (upTo: number, count: number) => Promise<Numbered[]>

/** Who reads, which kinds of record, and how many changes a page. */
interface Reading {
    scope: Scope
    entities: readonly Entity[]
    limit: number
}

interface Step {
    changes: Change[]
    next: Place
    remaining?: number
}

function rowSources(
    entities: readonly Entity[],
    read: (entity: Entity, upTo: number, count: number) => Promise<AnyRow[]>,
): Source[] {
    // Hearings outnumber the rest, so reading them first narrows the range for all the others.
    const ordered = [...entities].sort((a, b) => Number(b === 'hearings') - Number(a === 'hearings'))
    return ordered.map(
        (entity) => async (upTo, count) =>
            (await read(entity, upTo, count)).map((row) => ({ seq: row.seq, change: { entity, row } as Change })),
    )
}

/** The lowest-numbered changes of all the sources. `last` is set if more follow. */
async function merge(sources: Source[], upTo: number, limit: number): Promise<{ changes: Change[]; last?: number }> {
    let found: Numbered[] = []
    for (const source of sources) {
        const more = await source(found[limit]?.seq ?? upTo, limit + 1)
        if (more.length > 0)
            found = found
                .concat(more)
                .sort((a, b) => a.seq - b.seq)
                .slice(0, limit + 1)
    }
    return { changes: found.slice(0, limit).map(({ change }) => change), last: found[limit] && found[limit - 1]?.seq }
}

/** Those of the entities that have had a row numbered after `after`. A commit touches few, and the rest are not read. */
async function changedSince({ db, viewer }: Scope, entities: readonly Entity[], after: number): Promise<Entity[]> {
    const { rows } = await sql<{ entities: string }>`select distinct entities from commits
        where "firmId" = ${viewer.firmId} and position > ${after}`.execute(db)
    const changed = new Set(rows.flatMap((commit) => commit.entities.split(',')))
    return entities.filter((entity) => changed.has(entity))
}

async function liveStep({ scope, entities, limit }: Reading, after: number, position: number): Promise<Step> {
    const query = (upTo: number, count: number): Query => ({
        where: [between(after, upTo)],
        orderBy: ['seq'],
        limit: count,
    })
    const removals: Source = async (upTo, count) => {
        const found = await scope.removals(query(upTo, count))
        return found.map(({ seq, ...change }) => ({ seq, change }))
    }
    const changed = await changedSince(scope, entities, after)
    const rows = rowSources(changed, (entity, upTo, count) => scope.select(entity, query(upTo, count)))
    const { changes, last } = await merge([...rows, removals], position, limit)
    const wanted = changes.filter(({ entity }) => entities.includes(entity))
    return { changes: wanted, next: { phase: 'live', after: last ?? position } }
}

async function firstSyncStep({ scope, entities, limit }: Reading, given: FirstSync): Promise<Step> {
    const place = { ...given, remaining: given.remaining ?? (await countPhase(scope, given, entities)) }
    const { phase, start, cutoff, told = start } = place
    const sources = rowSources(entitiesOf(place, entities), (entity, upTo, count) =>
        phaseRows(scope, entity, place, upTo, count),
    )
    const { changes, last } = await merge(sources, start, limit)
    if (last === undefined) {
        const next: Place =
            phase === 'current' ? { phase: 'history', after: 0, start, cutoff } : { phase: 'live', after: told }
        return { changes, next, remaining: 0 }
    }
    const remaining = Math.max(1, place.remaining - changes.length)
    return { changes, next: { ...place, after: last, remaining }, remaining }
}

/** History can take minutes on a weak signal, so new dates and unsharings take turns with it, in pages of their own. */
async function historyStep(reading: Reading, place: FirstSync, position: number): Promise<Step> {
    if (place.yielded) return firstSyncStep(reading, { ...place, yielded: undefined })
    const { changes, next } = await stepFrom(reading, { phase: 'live', after: place.told ?? place.start }, position)
    const caughtUp = { ...place, told: next.after }
    return changes.length > 0 ? { changes, next: { ...caughtUp, yielded: true } } : firstSyncStep(reading, caughtUp)
}

function stepFrom(reading: Reading, place: Place, position: number): Step | Promise<Step> {
    if (place.phase === 'live' && place.after === position) return { changes: [], next: place }
    if (place.phase === 'live') return liveStep(reading, place.after, position)
    return place.phase === 'history' ? historyStep(reading, place, position) : firstSyncStep(reading, place)
}

function positionOf(place: Place): number {
    if (place.phase === 'live') return place.after
    return place.told && place.told > place.start ? place.told : 0
}

/** One page of the feed. The caller's position was read first, so every change up to it is already committed. */
export async function feedPage(
    scope: Scope,
    caller: Caller,
    { cursor, entities, limit }: { cursor?: string } & Omit<Reading, 'scope'>,
    now: number,
): Promise<FeedPage> {
    const { position, epoch, invitations } = caller
    const place: Place = cursor
        ? await readCursor(scope.db, cursor, caller)
        : {
              phase: 'current',
              after: 0,
              start: position,
              cutoff: new Date(now - RECENT_DAYS * DAY_MS).toISOString().slice(0, 10),
          }
    const { changes, next, remaining } = await stepFrom({ scope, entities, limit }, place, position)
    return {
        changes,
        nextCursor: writeCursor(next, caller, cursor),
        hasMore: next.phase !== 'live' || next.after < position,
        phase: next.phase,
        position: positionOf(next),
        remaining,
        epoch,
        invitations,
        serverTime: new Date(now).toISOString(),
    }
}
