import { startStandIn } from '../standIn'

// The other end of `forkStandIn`.
const clock = { time: 0 }
const backend = await startStandIn({ databaseUrl: process.argv[2], now: () => clock.time })
process.on('disconnect', () => process.exit())
process.on('message', async ({ id, time, request }) => {
    clock.time = time
    const { statusCode, headers, body } = await backend.app.inject(request)
    process.send({ id, statusCode, headers, body, mail: backend.mailbox.splice(0) })
})
process.send('ready')
