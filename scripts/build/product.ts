import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { filesUnder, hashOf } from './files'
import { buildServer, SERVER_FILE } from './server'
import { buildWebApp, WEB_DIR } from './webApp'

const STAMPS = '.cache/built'
const SHARED_INPUTS = ['domain', 'scripts/build', 'package.json', 'package-lock.json', 'tsconfig.base.json']
const NOT_INPUT = /\/(__tests__|node_modules|\.[^/]+)$|^frontend\/(test|android|ios|dist)$/

const PARTS = [
    { name: 'server', source: 'backend', output: SERVER_FILE, build: (): Promise<void> => buildServer() },
    { name: 'web app', source: 'frontend', output: WEB_DIR, build: buildWebApp },
]

/** Builds the parts whose sources have changed. A release takes longer, to compress the web app fully. */
export async function buildProduct(release = false): Promise<boolean> {
    mkdirSync(STAMPS, { recursive: true })
    for (const { name, source, output, build } of PARTS) {
        const stampFile = `${STAMPS}/${source}`
        const stamp = hashOf([source, ...SHARED_INPUTS].flatMap((path) => filesUnder(path, NOT_INPUT)))
        const current = existsSync(output) && existsSync(stampFile) && readFileSync(stampFile, 'utf8') === stamp
        if (current && !release) continue

        console.log(`Building the ${name}…`)
        const started = performance.now()
        rmSync(stampFile, { force: true })
        try {
            await build(release)
        } catch (error) {
            console.error(`The ${name} did not build. ${(error as Error).message}`)
            return false
        }
        writeFileSync(stampFile, stamp)
        console.log(`Built the ${name} in ${((performance.now() - started) / 1000).toFixed(1)} s.`)
    }
    return true
}
