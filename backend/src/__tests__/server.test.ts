import { mkdirSync, statSync, writeFileSync } from 'node:fs'
import { dirname, join } from 'node:path'
import { gzipSync } from 'node:zlib'
import { describe, expect, onTestFinished, test, vi } from 'vitest'
import { buildApp } from '../app'
import { actingAs, freshDatabase, openBackend, openFirm } from './harness'
import { builtCommand, tempFolder } from './processes'

describe('over HTTP', () => {
    test('the web app is served compressed, and its own paths fall back to the page', async () => {
        const webDir = tempFolder()
        const script = '/_expo/entry-0123456789abcdef0123456789abcdef.js'
        const font = '/assets/@icons/Font.0123456789abcdef0123456789abcdef.ttf'
        const files = { '/index.html': 'page', [script]: 'code', [`${script}.gz`]: gzipSync('code'), [font]: 'font' }
        for (const [name, content] of Object.entries(files)) {
            mkdirSync(dirname(join(webDir, name)), { recursive: true })
            writeFileSync(join(webDir, name), content)
        }
        const { url } = await openBackend({ webDir })
        for (const path of ['/', '/cases/1?q=a.b']) {
            const page = await fetch(url + path)
            expect([await page.text(), page.headers.get('cache-control')]).toEqual(['page', 'no-cache'])
            expect(page.headers.get('content-security-policy').split('; ')).toEqual(
                expect.arrayContaining([
                    "default-src 'self'",
                    "script-src 'self'",
                    "object-src 'none'",
                    "base-uri 'none'",
                    "form-action 'self'",
                    "frame-ancestors 'none'",
                ]),
            )
            expect(Object.fromEntries(page.headers)).toMatchObject({
                'cross-origin-resource-policy': 'same-origin',
                'referrer-policy': 'no-referrer',
                'x-content-type-options': 'nosniff',
                'x-frame-options': 'DENY',
            })
        }
        const code = await fetch(url + script)
        expect([await code.text(), code.headers.get('content-encoding')]).toEqual(['code', 'gzip'])
        expect(code.headers.get('cache-control')).toContain('immutable')
        expect(await (await fetch(url + font)).text()).toBe('font')
        for (const path of [script.replace('entry', 'gone'), '/api/nothing']) {
            const { status, headers } = await fetch(url + path)
            expect([status, headers.get('cache-control')]).toEqual([404, 'no-store'])
        }
    })

    test('browsers are held to HTTPS only where the public address has it', async () => {
        const { services } = await openBackend()
        const headerAt = async (publicUrl) => {
            const app = await buildApp({ ...services, publicUrl })
            onTestFinished(() => app.close())
            return (await app.inject('/api/health')).headers['strict-transport-security']
        }
        expect(await headerAt('https://diary.test')).toBe('max-age=31536000')
        expect(await headerAt('http://diary.test')).toBeUndefined()
    })

    test('a malformed or oversized body gets a clear refusal, and a large reply is compressed', async () => {
        const { backend, owner, addCase } = await openFirm()
        const headers = { authorization: `Bearer ${owner.token}`, 'content-type': 'application/json' }
        const send = async (body) =>
            (await backend.app.inject({ method: 'PATCH', url: '/api/settings', headers, body })).statusCode
        const statuses = await Promise.all(['{', '[]', 'null', '', `"${'x'.repeat(5_000_000)}"`].map(send))
        expect(statuses).toEqual([422, 422, 422, 200, 413])
        for (let n = 0; n < 3; n++) await addCase(owner, { notes: 'x'.repeat(20_000) })
        const reply = await fetch(`${backend.url}/api/cases`, { headers })
        expect([reply.headers.get('content-encoding'), (await reply.json()).items.length]).toEqual(['gzip', 3])
    })

    test('a caller that is still sending an oversized body hears why it is refused', async () => {
        const { backend, owner } = await openFirm()
        const headers = { authorization: `Bearer ${owner.token}`, 'content-type': 'application/json' }
        const reply = await fetch(`${backend.url}/api/cases`, { method: 'POST', headers, body: 'x'.repeat(20_000_000) })
        expect((await reply.json()).code).toBe('too_large')
        expect(reply.headers.get('connection')).not.toBe('close')
    })

    test('a fault is a plain 500, and its log holds nothing of the request', async () => {
        const log = vi.spyOn(console, 'error').mockImplementation(() => {})
        onTestFinished(() => log.mockRestore())
        const { backend, owner } = await openFirm()
        await backend.db.schema.dropTable('clients').execute()
        const { status, body } = await owner.call('GET', '/clients?q=sita')
        expect([status, body]).toEqual([500, { code: 'server_fault', message: expect.not.stringContaining('clients') }])
        expect(log.mock.calls.join()).toContain('GET /api/clients failed')
        expect(log.mock.calls.join()).not.toMatch(new RegExp(`sita|${owner.token}`))
    })

    test('a second backend on the same database sees the first one’s rows', async () => {
        const location = { file: join(tempFolder(), 'diary.sqlite'), ...(await freshDatabase()) }
        const [first, second] = [await openBackend(location), await openBackend(location)]
        const account = await first.register('owner@example.com')
        const client = await actingAs(first, account).add('/clients', { name: 'Sita' })
        expect(await actingAs(second, account).ok('GET', `/clients/${client.id}`)).toEqual(client)
    })
})

describe('the command', () => {
    const run = builtCommand()

    test('prints its address and sign-in codes, keeps its data private, and stops cleanly', async () => {
        const DATA_DIR = join(tempFolder(), 'data')
        const { printed, stop } = run({ DATA_DIR })
        const url = await printed(/http:\S+/)
        const body = JSON.stringify({ email: 'a@example.com' })
        await fetch(`${url}/api/auth/code`, { method: 'POST', headers: { 'content-type': 'application/json' }, body })
        await printed(/Sign-in code for a@example.com: \d{6}/)
        expect([DATA_DIR, join(DATA_DIR, 'diary.sqlite')].map((path) => statSync(path).mode & 0o777)).toEqual([
            0o700, 0o600,
        ])
        expect((await stop('SIGTERM')).code).toBe(0)
    })

    test('a wrong setting, a taken port or an unusable folder gets one line', async () => {
        const { port } = new URL((await openBackend()).url)
        const file = join(tempFolder(), 'file')
        writeFileSync(file, '')
        const runs = [{ PORT: 'many' }, { PORT: port }, { DATA_DIR: join(file, 'data') }].map((env) => run(env).ended)
        expect(await Promise.all(runs)).toEqual([
            { code: 1, text: 'PORT must be a number from 0 to 65535.\n' },
            { code: 1, text: `Port ${port} is in use. Stop what uses it, or set PORT.\n` },
            { code: 1, text: expect.stringMatching(/^Cannot open .*DATA_DIR.*\n$/) },
        ])
    })
})
