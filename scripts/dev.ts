// Serves the web app and the backend at one address, and reloads each when its source is saved.
import { resolve } from 'node:path'
import proxy from '@fastify/http-proxy'
import Fastify from 'fastify'
import { runTool } from './tools'

const port = Number(process.env.PORT || 4000)
const [backendPort, appPort] = [port + 1, port + 2]

const front = Fastify()
await front.register(proxy, { upstream: `http://127.0.0.1:${backendPort}`, prefix: '/api', rewritePrefix: '/api' })
await front.register(proxy, { upstream: `http://localhost:${appPort}`, websocket: true })
const url = await front.listen({ port, host: '127.0.0.1' })
console.log(`Open ${url}. The two ports after it are behind it.`)

const stopper = new AbortController()
const { signal } = stopper
for (const name of ['SIGINT', 'SIGTERM']) process.on(name, () => stopper.abort())
const env = { PORT: String(backendPort), PUBLIC_URL: url, DATA_DIR: process.env.DATA_DIR || resolve('.cache/dev') }
await Promise.race([
    runTool('tsx', ['watch', '--clear-screen=false', 'backend/src/cli.ts'], { env, signal }),
    runTool('expo', ['start', '--localhost', '--port', String(appPort)], { cwd: 'frontend', signal }),
])
stopper.abort()
process.exit()
