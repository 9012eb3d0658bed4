import { randomUUID } from 'node:crypto'
import { type StandIn, type StandInOptions, startStandIn } from '@advocate-diary/backend/standIn'
import { expect, onTestFinished } from 'vitest'

/** This worker's servers take the same port while it is free, as a tab is lent only for the same address. */
let port = 0

/** The real backend serving the built web app until the test ends. Its clock starts at `now` and runs on. */
export async function startServer({ now, ...options }: Omit<StandInOptions, 'now'> & { now?: string } = {}) {
    const offset = now ? Date.parse(now) - Date.now() : 0
    const settings = { webDir: 'dist/web', now: () => Date.now() + offset, ...options }
    const server = await startStandIn({ port, ...settings }).catch((error) =>
        error.code === 'EADDRINUSE' ? startStandIn(settings) : Promise.reject(error),
    )
    port ||= Number(new URL(server.url).port)
    let closing: Promise<void> | undefined
    const close = () => (closing ??= server.close())
    onTestFinished(close)
    return { ...server, close }
}

/** One user's calls to the API, for seeding and checking. Each expects success and gives the reply's body. */
export function apiFor(server: StandIn, token: string) {
    const send = (method: string) => async (path: string, body?: object) => {
        const reply = await server.call(token, method, path, body)
        expect(reply.status, `${method} ${path}: ${JSON.stringify(reply.body)}`).toBeLessThan(300)
        return reply.body
    }
    const post = send('POST')
    return {
        get: send('GET'),
        post,
        patch: send('PATCH'),
        delete: send('DELETE'),
        /** Makes a row with a new id. */
        add: (path: string, fields: object) => post(path, { id: randomUUID(), ...fields }),
    }
}
