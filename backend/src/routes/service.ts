import { defineRoute } from '../http/route'

export const serviceRoutes = [
    defineRoute({
        method: 'GET',
        path: '/health',
        summary: 'Succeeds while the server can reach its database',
        access: 'public',
        async handle(_input, { services }) {
            await services.db.selectFrom('installation').select('version').execute()
            return { status: 'ok' }
        },
    }),
    defineRoute({
        method: 'GET',
        path: '/openapi.json',
        summary: 'This document',
        access: 'public',
        handle: async (_input, { request }) => request.server.swagger(),
    }),
]
