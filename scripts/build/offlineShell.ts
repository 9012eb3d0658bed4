import { readFileSync, writeFileSync } from 'node:fs'
import { build } from 'esbuild'
import { filesUnder, hashOf } from './files'

/** Only the browser's install dialog reads these, and it needs a connection. */
const NOT_PRECACHED = /\/icon-\d+\.png$/
const NAMED_BY_CONTENT = /^\/(_expo|assets)\//

/** Tells the page its version and lazy chunks, and writes the service worker that stores them. Gives its sources. */
export async function addOfflineShell(folder: string): Promise<string[]> {
    const files = filesUnder(folder, NOT_PRECACHED)
    const urlOf = (file: string): string => file.slice(folder.length)

    const pageFile = `${folder}/index.html`
    const page = readFileSync(pageFile, 'utf8')
    const chunks = files.map(urlOf).filter((url) => /^\/_expo\/.*\.js$/.test(url) && !page.includes(url))
    const meta = `<meta name="build" content="${hashOf(files)}" data-chunks="${chunks.join(' ')}">`
    writeFileSync(pageFile, page.replace('</head>', `${meta}</head>`))

    const precache = files.map((file) => ({
        url: urlOf(file),
        revision: NAMED_BY_CONTENT.test(urlOf(file)) ? null : hashOf([file]),
    }))
    const { metafile } = await build({
        metafile: true,
        entryPoints: ['frontend/serviceWorker.ts'],
        outfile: `${folder}/service-worker.js`,
        bundle: true,
        minify: true,
        target: 'es2020',
        define: { PRECACHE: JSON.stringify(precache), 'process.env.NODE_ENV': '"production"' },
        logLevel: 'silent',
    })
    return Object.keys(metafile.inputs)
}
