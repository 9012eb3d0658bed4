import { once } from 'node:events'
import { createServer } from 'node:net'
import { createInterface } from 'node:readline'
import { expect, onTestFinished, test } from 'vitest'
import { smtpSender } from '../mail'
import { neverReached } from '../sendError'
import { gatewaySender } from '../sms'
import { localGateway, localMailServer } from './senders'

const failureOf = (url) =>
    smtpSender(
        url,
        'diary@example.com',
    )({ to: 'sita@example.com', subject: 'OS 1/2027', text: 'Hello' }).then(
        () => expect.unreachable(),
        (error) => error,
    )

/** A mail server that hangs up on hearing a line that starts with `last`, or before its greeting. */
async function hangingUpAt(last) {
    const server = createServer((socket) => {
        if (!last) return socket.end()
        socket.write('220 Ready\r\n')
        createInterface(socket).on('line', (line) => {
            if (line.startsWith(last)) socket.end()
            else if (line === 'DATA') socket.write('354 Go on\r\n')
            else if (/^(EHLO|MAIL FROM|RCPT TO)/.test(line)) socket.write('250 OK\r\n')
        })
    }).listen(0, '127.0.0.1')
    await once(server, 'listening')
    onTestFinished(() => void server.close())
    return `smtp://127.0.0.1:${server.address().port}`
}

test.each([
    ['before its greeting', '', true],
    ['at the recipient', 'RCPT', true],
    ['before it takes the text', 'DATA', true],
    ['after the text', '.', false],
])('a mail server hangs up %s', async (_when, last, nothingSent) => {
    expect(neverReached(await failureOf(await hangingUpAt(last)))).toBe(nothingSent)
})

test('nothing is sent over a failed TLS handshake', async () => {
    const [smtp, gateway] = [await localMailServer({ secure: true }), await localGateway()]
    const untrusted = smtp.url.split('?')[0]
    const text = (url) => gatewaySender(url)({ to: '+919876543210', text: 'Hello' }).catch((error) => error)
    const failures = [
        failureOf(untrusted),
        text(untrusted.replace('smtps', 'https')),
        text(gateway.url.replace('http', 'https')),
    ]
    expect((await Promise.all(failures)).map(neverReached)).toEqual([true, true, true])
    expect([smtp.received, gateway.received]).toEqual([[], []])
})
