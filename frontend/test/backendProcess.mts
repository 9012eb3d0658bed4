// The stand-in backend in a process of its own, as Jest's phone environment cannot load it.
import { startStandIn } from '@advocate-diary/backend/standIn'

let offset = 0
const server = await startStandIn({ now: () => Date.now() + offset })

process.on('message', async ({ id, now, method, args }) => {
    offset = now - Date.now()
    try {
        process.send({ id, result: await server[method](...args) })
    } catch (error) {
        process.send({ id, error: error.message })
    }
})
process.on('disconnect', () => process.exit())
process.send(server.url)
