import type { FastifyInstance } from 'fastify'
import type { Services } from '../services'

const SLOW_MS = 2_000

/** Logs the route's pattern alone, as a path or query can name a case. */
export function logSlowRequests(app: FastifyInstance, { log }: Services): void {
    app.addHook('onResponse', (request, reply, done) => {
        const { elapsedTime, statusCode } = reply
        // A caller that waits for news has asked to be held.
        if (elapsedTime > SLOW_MS && !(request.query as { wait?: string }).wait) {
            const seconds = (elapsedTime / 1000).toFixed(1)
            log(`${request.method} ${request.routeOptions.url} was slow: ${seconds} s, status ${statusCode}`)
        }
        done()
    })
}
