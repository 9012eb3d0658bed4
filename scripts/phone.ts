// Starts the backend where a phone on this network can reach it, and Expo pointed at it.
import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { networkInterfaces } from 'node:os'
import { createInterface } from 'node:readline'
import { buildProduct } from './build/product'
import { SERVER_FILE } from './build/server'
import { runTool } from './tools'

/** The likeliest first: Docker and VPNs mostly take the other private ranges. */
const PRIVATE_RANGES = [/^192\.168\./, /^10\./, /^172\.(1[6-9]|2\d|3[01])\./]

function lanAddress(): string | undefined {
    const addresses = Object.values(networkInterfaces()).flatMap((entries = []) =>
        entries.map(({ address }) => address),
    )
    return PRIVATE_RANGES.flatMap((range) => addresses.filter((address) => range.test(address)))[0]
}

const host = process.env.HOST || lanAddress()
if (!host) {
    console.error(
        'This computer is on no local network. Join the phone’s Wi-Fi, or set HOST to an address it can reach.',
    )
    process.exit(1)
}
if (!(await buildProduct())) process.exit(1)

const server = spawn(process.execPath, [SERVER_FILE], {
    env: { ...process.env, HOST: host },
    stdio: ['ignore', 'pipe', 'inherit'],
})
server.on('exit', (status) => process.exit(status ?? 1))
server.stdout.pipe(process.stdout)
const [greeting] = await once(createInterface(server.stdout), 'line')
const url = /http:\S+/.exec(greeting)?.[0] ?? ''

await runTool('expo', ['start', ...process.argv.slice(2)], { cwd: 'frontend', env: { EXPO_PUBLIC_API_URL: url } })
server.kill()
