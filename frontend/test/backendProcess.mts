// The phone tests' backends, in a process of their own, as Jest's phone environment cannot load them.
import { startStandIn } from '@advocate-diary/backend/standIn'
import Fastify from 'fastify'

const backends = []
const desk = Fastify()

desk.post('/', async () => {
    const backend = { offset: 0 }
    backend.server = await startStandIn({ now: () => Date.now() + backend.offset })
    return { id: backends.push(backend) - 1, url: backend.server.url }
})
desk.post('/:id', async ({ params, body: { now, method, args } }) => {
    const backend = backends[params.id]
    backend.offset = now - Date.now()
    try {
        return { result: await backend.server[method](...args) }
    } catch (error) {
        return { error: error.message }
    }
})
process.on('disconnect', () => process.exit())
process.send(await desk.listen({ host: '127.0.0.1', port: 0 }))
