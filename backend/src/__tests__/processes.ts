import { fork, spawn } from 'node:child_process'
import { once } from 'node:events'
import { mkdtempSync, rmSync, symlinkSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join, resolve } from 'node:path'
import { fileURLToPath } from 'node:url'
import { afterAll, beforeAll, onTestFinished, vi } from 'vitest'
import { buildServer } from '../../../scripts/build/server'

export function tempFolder() {
    const folder = mkdtempSync(join(tmpdir(), 'diary-'))
    onTestFinished(() => rmSync(folder, { recursive: true }))
    return folder
}

/** Bundles the command once for a test file, and gives a function that starts it in a process of its own. */
export function builtCommand() {
    let folder = ''
    beforeAll(() => {
        folder = mkdtempSync(join(tmpdir(), 'diary-command-'))
        symlinkSync(resolve('node_modules'), join(folder, 'node_modules'), 'junction')
        return buildServer(join(folder, 'cli.mjs'))
    })
    afterAll(() => rmSync(folder, { recursive: true }))

    return (env, ...args) => {
        const child = spawn(process.execPath, [join(folder, 'cli.mjs'), ...args], {
            env: { PORT: '0', DATA_DIR: env.DATA_DIR ?? tempFolder(), ...env },
        })
        const output = { text: '' }
        for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (output.text += chunk))
        const ended = once(child, 'close').then(([code]) => ({ code, text: output.text }))
        const stop = (signal) => {
            child.kill(signal)
            return ended
        }
        onTestFinished(() => stop('SIGKILL'))
        const printed = (pattern) =>
            vi.waitUntil(() => pattern.exec(output.text)?.[0], { timeout: 50_000, interval: 10 })
        return { ended, printed, stop }
    }
}

/** Calls a running server as a stand-in's `call` does. */
export function overHttp(url) {
    return {
        async call(token, method, path, body, headers) {
            const reply = await fetch(`${url}/api${path}`, {
                method,
                body: JSON.stringify(body),
                headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json', ...headers },
            })
            return { status: reply.status, body: await reply.json() }
        },
    }
}

/** A second stand-in in another process. It keeps the first one's time, and mails to its mailbox. */
export async function forkStandIn(first, { databaseUrl, now }) {
    const script = fileURLToPath(new URL('standInProcess.ts', import.meta.url))
    const child = fork(script, [databaseUrl], { execArgv: ['--import', 'tsx'] })
    const ended = once(child, 'exit')
    await once(child, 'message')
    const waiting = []
    child.on('message', ({ id, mail, ...reply }) => {
        first.mailbox.push(...mail)
        waiting[id]({ ...reply, json: () => JSON.parse(reply.body) })
    })
    const inject = (request) => new Promise((done) => child.send({ id: waiting.push(done) - 1, time: now(), request }))
    return { app: { inject }, lastCode: first.lastCode, close: () => child.kill() && ended }
}
