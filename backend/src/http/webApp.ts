import { resolve } from 'node:path'
import fastifyStatic from '@fastify/static'
import type { FastifyInstance } from 'fastify'

const HASHED = /[.-][0-9a-f]{16,}(@\dx)?\.\w+$/
const ASSET = /^\/(_expo|assets)\/|\.\w+$/

function pathOf(url: string): string {
    return url.split('?', 1)[0] ?? url
}

/** Serves the built web app. Any path that is not a file's belongs to the app's own router. */
export async function serveWebApp(app: FastifyInstance, folder: string): Promise<void> {
    await app.register(fastifyStatic, {
        root: resolve(folder),
        serve: false,
        preCompressed: true,
        cacheControl: false,
        dotfiles: 'ignore',
    })
    app.get<{ Params: { '*': string } }>('/*', (request, reply) => {
        const path = pathOf(request.url)
        if (path === '/api' || path.startsWith('/api/')) return reply.callNotFound()
        reply.header('cache-control', HASHED.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache')
        reply.header('vary', 'accept-encoding')
        return reply.sendFile(ASSET.test(path) ? `/${request.params['*']}` : '/index.html')
    })
}
