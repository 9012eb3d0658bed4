import { build } from 'esbuild'

export const SERVER_FILE = 'dist/cli.js'

/** One file, so that the installed product needs no package but the native SQLite addon. Gives its sources. */
export async function buildServer(outfile: string = SERVER_FILE, entry = 'backend/src/cli.ts'): Promise<string[]> {
    const { metafile } = await build({
        metafile: true,
        entryPoints: [entry],
        outfile,
        bundle: true,
        platform: 'node',
        format: 'esm',
        target: 'node20',
        external: ['better-sqlite3'],
        // The bundled CommonJS packages require Node's own modules.
        banner: {
            js: "import { createRequire as requireFrom } from 'node:module'\nconst require = requireFrom(import.meta.url)",
        },
        logLevel: 'silent',
    })
    return Object.keys(metafile.inputs)
}
