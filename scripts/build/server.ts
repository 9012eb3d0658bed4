import { build } from 'esbuild'

export const SERVER_FILE = 'dist/cli.js'

/** One file, so that the installed product needs no package but the native SQLite addon. */
export async function buildServer(outfile: string = SERVER_FILE): Promise<void> {
    await build({
        entryPoints: ['backend/src/cli.ts'],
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
}
