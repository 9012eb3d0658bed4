import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { filesUnder, hashOf } from './files'
import { writeNotices } from './notices'
import { buildServer, SERVER_FILE } from './server'
import { buildWebApp, WEB_DIR } from './webApp'

const STAMPS = '.cache/built'
const SHARED_INPUTS = ['domain', 'scripts/build', 'package.json', 'package-lock.json', 'tsconfig.base.json']
const NOT_INPUT = /\/(__tests__|node_modules|\.[^/]+)$|^frontend\/(test|android|ios|dist)$/

const PARTS = [
    { name: 'server', source: 'backend', output: SERVER_FILE, build: (): Promise<string[]> => buildServer() },
    { name: 'web app', source: 'frontend', output: WEB_DIR, build: buildWebApp },
]

/** Builds the parts whose sources have changed. A release compresses the web app fully, and writes the notices. */
export async function buildProduct(release = false): Promise<boolean> {
    mkdirSync(STAMPS, { recursive: true })
    const bundled: string[] = []
    for (const { name, source, output, build } of PARTS) {
        const stampFile = `${STAMPS}/${source}`
        const stamp = hashOf([source, ...SHARED_INPUTS].flatMap((path) => filesUnder(path, NOT_INPUT)))
        const current = existsSync(output) && existsSync(stampFile) && readFileSync(stampFile, 'utf8') === stamp
        if (current && !release) continue

        console.log(`Building the ${name}…`)
        const started = performance.now()
        rmSync(stampFile, { force: true })
        try {
            bundled.push(...(await build(release)))
        } catch (error) {
            console.error(`The ${name} did not build. ${(error as Error).message}`)
            return false
        }
        writeFileSync(stampFile, stamp)
        console.log(`Built the ${name} in ${((performance.now() - started) / 1000).toFixed(1)} s.`)
    }
    if (release) writeNotices(bundled)
    return true
}
