import { mkdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs'
import { resolve } from 'node:path'
import { promisify } from 'node:util'
import { brotliCompress, constants, gzip } from 'node:zlib'
import { runTool } from '../tools'
import { filesUnder } from './files'
import { addOfflineShell } from './offlineShell'

export const WEB_DIR = 'dist/web'
const STAGE = '.cache/web'
const COMPRESSIBLE = /\.(js|css|html|json|webmanifest|svg|ttf)$/

async function compress(file: string, release: boolean): Promise<void> {
    const content = readFileSync(file)
    const [brotli, gzipped] = await Promise.all([
        promisify(brotliCompress)(content, { params: { [constants.BROTLI_PARAM_QUALITY]: release ? 11 : 5 } }),
        promisify(gzip)(content, { level: release ? 9 : 6 }),
    ])
    writeFileSync(`${file}.br`, brotli)
    writeFileSync(`${file}.gz`, gzipped)
}

/** Reads the source maps for what was bundled, and leaves no trace of them. */
function takeSources(): string[] {
    return filesUnder(STAGE)
        .filter((file) => file.endsWith('.map'))
        .flatMap((map) => {
            const { sources } = JSON.parse(readFileSync(map, 'utf8'))
            const script = map.replace(/\.map$/, '')
            writeFileSync(script, readFileSync(script, 'utf8').replace(/\n\/\/# sourceMappingURL=.*/, ''))
            rmSync(map)
            return sources
        })
}

/** Builds aside and then swaps, so that a running server never hands out half a version. A release gives its sources. */
export async function buildWebApp(release: boolean): Promise<string[]> {
    const args = ['export', '--platform', 'web', '--output-dir', resolve(STAGE), ...(release ? ['--source-maps'] : [])]
    if (!(await runTool('expo', args, { cwd: 'frontend', env: { NODE_ENV: 'production' } })))
        throw new Error('See the error above.')
    rmSync(`${STAGE}/metadata.json`, { force: true })
    const sources = [...takeSources(), ...(await addOfflineShell(STAGE))]
    const compressible = filesUnder(STAGE).filter((file) => COMPRESSIBLE.test(file))
    await Promise.all(compressible.map((file) => compress(file, release)))
    rmSync(WEB_DIR, { recursive: true, force: true })
    mkdirSync('dist', { recursive: true })
    renameSync(STAGE, WEB_DIR)
    return sources
}
