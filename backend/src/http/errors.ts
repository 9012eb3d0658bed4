import { LIMITS } from '@advocate-diary/domain/limits'
import { Refusal } from '@advocate-diary/domain/refusal'
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify'
import type { Services } from '../services'

function refusalOf(error: FastifyError): Refusal | undefined {
    if (error instanceof Refusal) return error
    const status = error.statusCode ?? 500
    if (status === 413)
        return new Refusal(413, 'too_large', `A request holds at most ${LIMITS.requestBytes / 2 ** 20} MB.`)
    if (status === 429) return new Refusal(429, 'too_many_requests', 'Too many requests. Try again in a minute.')
    if (status === 400) return new Refusal(422, 'malformed', 'The request’s address or JSON is malformed.')
    return status < 500 ? new Refusal(status, 'refused', 'This request cannot be served.') : undefined
}

/** A database's message can quote the values that it refused, so only the kind and the place are logged. */
function logLine(error: FastifyError, request: FastifyRequest): string {
    const frames = (error.stack ?? '').replace(error.message, '').split('\n').slice(1)
    return [`${request.method} ${request.routeOptions.url} failed: ${error.code ?? error.name}`, ...frames].join('\n')
}

/** What the caller is told of an error. One that is the server's own fault is logged. */
export function refusalFor(error: Error, request: FastifyRequest, { log }: Services): Refusal {
    const refusal = refusalOf(error as FastifyError)
    if (!refusal) log(logLine(error as FastifyError, request))
    return refusal ?? new Refusal(500, 'server_fault', 'The server could not do this. Try again shortly.')
}

export function errorHandler(
    services: Services,
): (error: FastifyError, request: FastifyRequest, reply: FastifyReply) => void {
    return (error, request, reply) => {
        const { status, code, message, fields } = refusalFor(error, request, services)
        // Fastify would hang up, and a caller that is still sending would get a broken pipe in place of the reason.
        if (status === 413) reply.removeHeader('connection')
        reply.code(status).send({ code, message, fields })
    }
}
