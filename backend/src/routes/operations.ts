import type { Operation } from '@advocate-diary/domain/operations/operation'
import { settle } from '@advocate-diary/domain/operations/settle'
import { shapes } from '@advocate-diary/domain/operations/shapes'
import { OPERATIONS } from '@advocate-diary/domain/operations/table'
import { HEADERS } from '@advocate-diary/domain/wire'
import type { FastifyRequest } from 'fastify'
import { z } from 'zod'
import { defineRoute, type Route } from '../http/route'
import { commitRequest } from '../store/commitRequest'
import { loadReads } from '../store/loadedRows'

const WRITE_HEADERS = z.object({
    [HEADERS.idempotencyKey]: z.string().optional().describe('A repeat with the same key succeeds and changes nothing'),
    [HEADERS.cursor]: z.string().optional().describe('The device’s cursor: 410 if its feed has been replaced'),
})

/** An edit is stamped no later than the server's clock, and with that clock if it brought no stamp. */
function stampOf(updatedAt: string, request: FastifyRequest, now: string): string {
    const stamped = [request.body, request.query].some((part) => Object.hasOwn(part ?? {}, 'updatedAt'))
    return stamped && Date.parse(updatedAt) < Date.parse(now) ? new Date(updatedAt).toISOString() : now
}

function routeOf(operation: Operation): Route {
    const { method, path, summary } = operation
    return defineRoute({
        method,
        path,
        summary,
        access: 'member',
        input: operation.input(shapes),
        headers: WRITE_HEADERS,
        handle: (given, call) =>
            commitRequest(
                call,
                { whenExpired: operation.whenExpired?.(given), whenRemoved: operation.whenRemoved?.(given) },
                async ({ ledger, scope, actor, repeat }) => {
                    const input = { ...given, updatedAt: stampOf(given.updatedAt, call.request, actor.now) }
                    const loaded = await loadReads(scope, operation.reads(input))
                    if (repeat) return operation.reply?.(input, loaded, actor) ?? {}
                    const { rows, after } = settle(operation, input, loaded, actor)
                    await ledger.store(rows)
                    return operation.reply?.(input, after, actor) ?? {}
                },
            ),
    })
}

export const operationRoutes = OPERATIONS.map(routeOf)
