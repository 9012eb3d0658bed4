import { execFile } from 'node:child_process'
import { randomUUID } from 'node:crypto'
import {
    existsSync,
    mkdirSync,
    mkdtempSync,
    readdirSync,
    readFileSync,
    realpathSync,
    rmSync,
    writeFileSync,
} from 'node:fs'
import { tmpdir } from 'node:os'
import { delimiter, join } from 'node:path'
import { promisify } from 'node:util'
import { afterAll, beforeAll, expect, test } from 'vitest'
import { version } from '../../package.json'
import { filesUnder } from '../../scripts/build/files'
import { openDevice, storedForOffline } from '../support/browser'
import { runCommand, serveCommand } from '../support/command'
import { button, DAY, hearingsOf, NOW, seedCourtDay } from '../support/courtDay'
import { signIn } from '../support/diary'
import { apiFor } from '../support/server'

const EMAIL = 'advocate@example.com'
const folder = realpathSync(mkdtempSync(join(tmpdir(), 'diary-package-')))
const command = join(folder, 'node_modules/.bin/advocate-diary')
const tarball = join(folder, `advocate-diary-${version}.tgz`)

const npm = (args: string[], cwd = '.', env = {}) =>
    promisify(execFile)('npm', args, { cwd, env: { ...process.env, ...env }, maxBuffer: 2 ** 26 })
const newData = () => ({ DATA_DIR: join(folder, randomUUID()) })

async function register(server) {
    const visitor = apiFor(server, null)
    await visitor.post('/auth/code', { email: EMAIL })
    const { token } = await visitor.post('/auth/verify', { email: EMAIL, code: await server.lastCode(EMAIL) })
    await apiFor(server, token).post('/firms', { name: 'Chambers', countryCode: 'IN' })
    return token
}

/** As the manual has it. Strict, so that a package which needs any other install script fails here. */
async function installIn(place: string, env = {}) {
    const allowScripts = { 'better-sqlite3': true, [`file:${tarball}`]: false }
    mkdirSync(place, { recursive: true })
    writeFileSync(join(place, 'package.json'), JSON.stringify({ allowScripts }))
    await npm(['install', '--strict-allow-scripts', '--prefer-offline', tarball], place, env)
}

beforeAll(async () => {
    await npm(['pack', '--pack-destination', folder])
    await installIn(folder)
}, 1_200_000)

afterAll(() => rmSync(folder, { recursive: true }))

test('the package holds the whole build, and brings no build tools', () => {
    const installed = join(folder, 'node_modules/advocate-diary')
    expect(filesUnder('dist').filter((file) => !existsSync(join(installed, file)))).toEqual([])
    expect(readdirSync(join(folder, 'node_modules')).filter((name) => /^@?(expo|react|esbuild)/.test(name))).toEqual([])
})

test('it carries the notices of the libraries and the font that it bundles, and of no build tool', () => {
    const notices = readFileSync(join(folder, 'node_modules/advocate-diary/dist/NOTICES.txt'), 'utf8')
    const names = notices.split(/^={80}\n\n/m).map((notice) => notice.split(/ \d/)[0])
    expect(names).toEqual(expect.arrayContaining(['Font Awesome', 'fastify', 'react', 'jszip', 'workbox-core']))
    expect(names).not.toContain('esbuild')
    expect(notices).toContain('SIL OPEN FONT LICENSE')
})

test.runIf(process.env.NODE_24)('it installs and serves on Node 24', { timeout: 1_200_000 }, async () => {
    const NODE_24 = process.env.NODE_24
    const PATH = join(NODE_24, 'bin') + delimiter + process.env.PATH
    expect((await runCommand('node', ['--version'], { PATH })).out).toMatch(/^v24\./)
    const place = join(folder, 'node-24')
    await installIn(place, { PATH, npm_config_nodedir: NODE_24 })

    const server = await serveCommand(join(place, 'node_modules/.bin/advocate-diary'), { ...newData(), PATH })
    const api = apiFor(server, await register(server))
    const { cases } = await seedCourtDay(api)
    expect(await hearingsOf(api, cases[0])).toEqual([`${DAY} scheduled`])
    expect(await (await fetch(server.url)).text()).toContain('Advocate Diary')
    await expect.poll(async () => (await api.get('/backups/latest')).madeAt).not.toBeNull()
    expect(await server.stop()).toMatchObject({ status: 0, err: '' })
})

test('an advocate signs in with the printed code, and the outcome that they record outlives a restart', async () => {
    const data = newData()
    const first = await serveCommand(command, data)
    const token = await register(first)
    const { cases } = await seedCourtDay(apiFor(first, token))
    await first.stop()

    const second = await serveCommand(command, data)
    const { page } = await openDevice(second, { now: NOW })
    await signIn(page, EMAIL, second)
    await page.goto(`/?date=${DAY}`)
    await button(page, 'Record outcome, OS 1/2027').click()
    await page.getByRole('textbox', { name: 'Next date', exact: true }).fill('24 Mar 2027')
    await button(page, 'Save').click()
    const recorded = [`${DAY} done`, '2027-03-24 scheduled']
    await expect.poll(() => hearingsOf(apiFor(second, token), cases[0])).toEqual(recorded)
    await storedForOffline(page)

    // SQLite removes its log only when it is closed properly.
    expect(await second.stop()).toMatchObject({ status: 0, err: '' })
    expect(readdirSync(data.DATA_DIR)).toEqual(['backups', 'diary.sqlite'])
    expect(await hearingsOf(apiFor(await serveCommand(command, data), token), cases[0])).toEqual(recorded)
})

test('--help and --version answer', async () => {
    expect(await runCommand(command, ['--version'])).toEqual({ status: 0, out: `${version}\n`, err: '' })
    const help = await runCommand(command, ['--help'])
    expect(help).toMatchObject({ status: 0, err: '' })
    expect(help.out).toMatch(/^Usage: advocate-diary.*serve.*plan.*DATA_DIR/s)
})

test('plan changes a subscription while the server runs', async () => {
    const data = newData()
    const server = await serveCommand(command, data)
    const api = apiFor(server, await register(server))
    expect((await api.get('/entitlement')).state).toBe('trial')

    const result = await runCommand(command, ['plan', EMAIL, '--state', 'expired'], data)

    expect(result).toMatchObject({ status: 0, out: expect.stringContaining('is now expired') })
    expect((await api.get('/entitlement')).state).toBe('expired')
})

test('a wrong setting, a taken port and an unwritable data folder each get one line', async () => {
    const { port } = new URL((await serveCommand(command, newData())).url)
    const faults = [
        [{ PORT: 'eighty' }, /^PORT must be a number from 0 to 65535\.\n$/],
        [{ PORT: port }, /^Port \d+ is in use\. Stop what uses it, or set PORT\.\n$/],
        // Under a file, because permissions would not stop root.
        [{ PORT: '0', DATA_DIR: join(folder, 'package.json/data') }, /^Cannot open .*DATA_DIR.*\n$/],
    ]
    for (const [settings, line] of faults) {
        const result = await runCommand(command, [], { ...newData(), ...settings })
        expect(result).toEqual({ status: 1, out: '', err: expect.stringMatching(line) })
    }
})
