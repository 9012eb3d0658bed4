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
        // Half the text to parse at each start. Names stay, for the log's stack traces, and NOTICES.txt has the licences.
        minifyWhitespace: true,
        lineLimit: 200,
        legalComments: 'none',
        external: ['better-sqlite3'],
        // The bundled CommonJS packages require Node's own modules.
        banner: {
            js: "import { createRequire as requireFrom } from 'node:module'\nconst require = requireFrom(import.meta.url)",
        },
        logLevel: 'silent',
    })
    return Object.keys(metafile.inputs)
}
