import { parseOrRefuse } from '@advocate-diary/domain/operations/shapes'
import { invalid, notFound, Refusal } from '@advocate-diary/domain/refusal'
import type { FastifyContextConfig, FastifyInstance, FastifyReply, FastifyRequest } from 'fastify'
import type { ZodType } from 'zod'
import type { Caller } from '../auth/findSession'
import { type Session, sessionOf } from '../auth/tokens'
import type { Services } from '../services'
import { Scope } from '../store/scope'
import type { Described } from './openApi'

interface PublicCall {
    services: Services
    request: FastifyRequest
    reply: FastifyReply
}

export interface UserCall extends PublicCall {
    session: Session
}

export interface MemberCall extends UserCall {
    caller: Caller
    scope: Scope
}

interface Calls {
    public: PublicCall
    user: UserCall
    member: MemberCall
}

export interface Route<Input = unknown, Access extends keyof Calls = keyof Calls> extends Described {
    /** Who may call: anyone, a signed-in user, or a present or removed member of a firm. */
    access: Access
    /** The path's parameters together with the body, or with the query for GET and DELETE. */
    input?: ZodType<Input>
    config?: FastifyContextConfig
    handle(input: Input, call: Calls[Access]): Promise<unknown>
}

export function defineRoute<Input, Access extends keyof Calls>(route: Route<Input, Access>): Route {
    return route as Route
}

export function noFirm(): Refusal {
    return new Refusal(403, 'no_firm', 'Create or join a firm first.')
}

function inputOf({ method, input }: Route, request: FastifyRequest): unknown {
    if (!input) return undefined
    const { body = {}, params, query } = request as { body?: unknown; params: object; query: object }
    if (typeof body !== 'object' || body === null || Array.isArray(body)) throw invalid('body', 'Send a JSON object.')
    try {
        return parseOrRefuse(input, { ...(method === 'GET' || method === 'DELETE' ? query : {}), ...body, ...params })
    } catch (error) {
        // A path with a malformed id names nothing.
        throw error instanceof Refusal && Object.keys(params).some((name) => error.fields?.[name]) ? notFound() : error
    }
}

export function addRoutes(app: FastifyInstance, services: Services, routes: readonly Route[]): void {
    app.decorateRequest('session', null)
    // Runs before the body is read, so that a stranger cannot make the server parse megabytes.
    const checkToken = async (request: FastifyRequest): Promise<void> => {
        request.setDecorator('session', await sessionOf(services, request.headers.authorization))
    }
    for (const route of routes) {
        app.route({
            method: route.method,
            url: route.path,
            config: { ...route.config, described: route },
            onRequest: route.access === 'public' ? [] : [checkToken],
            handler(request, reply) {
                const session = request.getDecorator<Session | null>('session')
                const caller = session?.caller
                if (route.access === 'member' && !caller) throw noFirm()
                const scope = caller && new Scope(services.db, caller)
                return route.handle(inputOf(route, request), {
                    services,
                    request,
                    reply,
                    session,
                    caller,
                    scope,
                } as MemberCall)
            },
        })
    }
}
