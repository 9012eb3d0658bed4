import { constants } from 'node:zlib'
import { LIMITS } from '@advocate-diary/domain/limits'
import compress from '@fastify/compress'
import rateLimit from '@fastify/rate-limit'
import Fastify, { type FastifyInstance } from 'fastify'
import { openWaitingRoom } from './feed/waitingRoom'
import { readJsonBodies } from './http/bodies'
import { errorHandler } from './http/errors'
import { describeRoutes } from './http/openApi'
import { addRoutes } from './http/route'
import { securityHeaders } from './http/securityHeaders'
import { logSlowRequests } from './http/slowRequests'
import { serveWebApp } from './http/webApp'
import { ROUTES } from './routes/table'
import type { Services } from './services'

interface AppOptions {
    /** The built web app. Without it, only the API is served. */
    webDir?: string
    /** Takes the caller's address from the one proxy in front. */
    trustProxy?: boolean
}

async function serveApi(api: FastifyInstance, services: Services): Promise<void> {
    readJsonBodies(api)
    logSlowRequests(api, services)
    await describeRoutes(api)
    await api.register(rateLimit, { global: false })
    await api.register(compress, {
        encodings: ['gzip'],
        threshold: 32 * 1024,
        zlibOptions: { level: constants.Z_BEST_SPEED, chunkSize: 256 * 1024 },
        globalDecompression: false,
    })
    addRoutes(api, services, ROUTES)
}

export async function buildApp(services: Services, options: AppOptions = {}): Promise<FastifyInstance> {
    const onError = errorHandler(services)
    const app = Fastify({
        bodyLimit: LIMITS.requestBytes,
        requestTimeout: 120_000,
        trustProxy: options.trustProxy ? (_address, hop) => hop === 0 : false,
        frameworkErrors: onError,
    })
    const headers = securityHeaders(services.publicUrl)
    app.addHook('onRequest', (_request, reply, done) => {
        reply.headers(headers)
        done()
    })
    app.setErrorHandler(onError)
    app.setNotFoundHandler((_request, reply) => {
        reply.code(404).header('cache-control', 'no-store')
        return reply.send({ code: 'not_found', message: 'There is nothing at this address.' })
    })
    await openWaitingRoom(app, services)
    await app.register((api) => serveApi(api, services), { prefix: '/api' })
    if (options.webDir) await serveWebApp(app, options.webDir)
    return app
}
