import type { Operation } from '@advocate-diary/domain/operations/operation'
import { shapes } from '@advocate-diary/domain/operations/shapes'
import { OPERATIONS } from '@advocate-diary/domain/operations/table'
import { HEADERS } from '@advocate-diary/domain/wire'
import { z } from 'zod'
import { defineRoute, type Route } from '../http/route'
import { applyOperation, exemptionsOf } from '../store/applyOperation'
import { CURSOR_HEADER, commitRequest } from '../store/commitRequest'

const WRITE_HEADERS = CURSOR_HEADER.extend({
    [HEADERS.idempotencyKey]: z.string().optional().describe('A repeat with the same key succeeds and changes nothing'),
})

function routeOf(operation: Operation): Route {
    const { method, path, summary } = operation
    return defineRoute({
        method,
        path,
        summary,
        access: 'member',
        input: operation.input(shapes),
        headers: WRITE_HEADERS,
        handle(given, call) {
            const stamped = [call.request.body, call.request.query].some((part) =>
                Object.hasOwn(part ?? {}, 'updatedAt'),
            )
            return commitRequest(call, exemptionsOf(operation, given), (commit) =>
                applyOperation(commit, operation, given, stamped),
            )
        },
    })
}

export const operationRoutes = OPERATIONS.map(routeOf)
