import { randomUUID } from 'node:crypto'
import { once } from 'node:events'
import { setTimeout as pause } from 'node:timers/promises'
import type pg from 'pg'
import type { Relay } from './news'

/** A server that has lost its connection tries again this often. */
export const RECONNECT_MS = 250

const CHANNEL = 'advocate_diary'

/** NOTIFY and LISTEN. A listener takes one of the pool's connections, and another whenever that one is lost. */
export function postgresRelay(pool: pg.Pool): Relay {
    const sender = randomUUID()
    return {
        async send(topic) {
            await pool.query('select pg_notify($1, $2)', [CHANNEL, sender + topic])
        },
        listen(onTopic, onConnect) {
            const stopper = new AbortController()
            const { signal } = stopper

            async function listenUntilLost(): Promise<void> {
                const client = await pool.connect()
                try {
                    client.on('notification', ({ payload = '' }) => {
                        if (!payload.startsWith(sender)) onTopic(payload.slice(sender.length))
                    })
                    await client.query(`listen ${CHANNEL}`)
                    onConnect()
                    await once(client, 'end', { signal })
                } finally {
                    client.release(true)
                }
            }

            async function keepListening(): Promise<void> {
                while (!signal.aborted) {
                    await listenUntilLost().catch(() => undefined)
                    await pause(RECONNECT_MS, undefined, { signal }).catch(() => undefined)
                }
            }

            const listening = keepListening()
            return () => {
                stopper.abort()
                return listening
            }
        },
    }
}
