import { once } from 'node:events'
import { createServer } from 'node:http'
import { text } from 'node:stream/consumers'
import { SMTPServer } from 'smtp-server'
import { onTestFinished } from 'vitest'
import { smtpSender } from '../mail'
import { gatewaySender } from '../sms'
import { freshDatabase, openBackend, openFirm } from './harness'

/** A real SMTP server on loopback. It refuses with the code in `refuseWith`. */
export async function localMailServer({ secure = false } = {}) {
    const state = { received: [], refuseWith: 0 }
    const server = new SMTPServer({
        secure,
        disabledCommands: ['AUTH', 'STARTTLS'],
        disableReverseLookup: true,
        async onData(stream, { envelope }, done) {
            const data = await text(stream)
            if (state.refuseWith) return done(Object.assign(new Error('No'), { responseCode: state.refuseWith }))
            state.received.push({ to: envelope.rcptTo.map(({ address }) => address).join(), data })
            done()
        },
    })
    // A sender that distrusts the server's own certificate hangs up, which the server reports as an error.
    server.on('error', () => undefined)
    const listener = server.listen(0, '127.0.0.1')
    await once(listener, 'listening')
    onTestFinished(() => new Promise((resolve) => server.close(resolve)))
    const address = `127.0.0.1:${listener.address().port}`
    const url = secure ? `smtps://${address}?tls.rejectUnauthorized=false` : `smtp://${address}`
    return Object.assign(state, { url, sendMail: smtpSender(url, 'diary@example.com') })
}

/** An HTTP gateway on loopback, which notes each request's query and replies through `answer`. */
export async function localGateway(login = '') {
    const state = { received: [], answer: (reply) => reply.writeHead(202).end('0: Accepted for delivery') }
    const server = createServer((request, reply) => {
        state.received.push(Object.fromEntries(new URL(request.url, 'http://gateway').searchParams))
        state.answer(reply)
    }).listen(0, '127.0.0.1')
    await once(server, 'listening')
    const close = () => new Promise((resolve) => server.close(resolve).closeAllConnections())
    onTestFinished(close)
    const url = `http://${login}127.0.0.1:${server.address().port}/send?key=SECRET&to={to}&text={text}`
    return Object.assign(state, { url, sendSms: gatewaySender(url), close })
}

/** A firm, and a second backend on its database and clock. */
export async function twoBackends(senders) {
    if (process.env.TEST_DATABASE_URL) {
        const options = { ...(await freshDatabase()), senders }
        const firm = await openFirm(options)
        return { ...firm, second: await openBackend({ ...options, now: () => firm.clock.now }) }
    }
    // Two SQLite connections in one process would block each other, so here the second is the first.
    const firm = await openFirm({ senders })
    return { ...firm, second: firm.backend }
}
