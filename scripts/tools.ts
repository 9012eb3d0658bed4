import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { readFileSync } from 'node:fs'
import { resolve } from 'node:path'

// TypeScript 7 checks several times as fast. ESLint and Expo still need the API of version 6.
const PACKAGE_OF: Record<string, string> = { biome: '@biomejs/biome', tsc: 'typescript-native' }
/** These tools make much short-lived garbage, and run so much code that compiling it less thoroughly saves time. */
const NODE_FLAGS = ['--min-semi-space-size=32', '--max-semi-space-size=64', '--no-turbo-inlining']

interface ToolOptions {
    cwd?: string
    env?: Record<string, string>
    signal?: AbortSignal
}

/** The script itself, as the links in node_modules/.bin need a shell on Windows. */
function scriptOf(tool: string): string {
    const folder = resolve('node_modules', PACKAGE_OF[tool] ?? tool)
    const { bin } = JSON.parse(readFileSync(`${folder}/package.json`, 'utf8'))
    return resolve(folder, typeof bin === 'string' ? bin : bin[tool])
}

/** Runs an installed tool on this terminal, and says whether it succeeded. */
export async function runTool(tool: string, args: string[], { cwd, env, signal }: ToolOptions = {}): Promise<boolean> {
    const child = spawn(process.execPath, [...NODE_FLAGS, scriptOf(tool), ...args], {
        cwd,
        env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
        stdio: 'inherit',
    })
    signal?.addEventListener('abort', () => child.kill())
    const [status] = await once(child, 'exit')
    return status === 0
}

/** Runs every step, or only the one named, and then lists those that failed. */
export async function runSteps(steps: Record<string, () => Promise<boolean>>, only?: string): Promise<void> {
    if (only && !(only in steps)) {
        console.error(`There is no “${only}”. Choose from ${Object.keys(steps).join(', ')}.`)
        process.exit(1)
    }
    const failed: string[] = []
    for (const [name, step] of Object.entries(steps)) {
        if (only && name !== only) continue
        console.log(`\n> ${name}`)
        if (!(await step())) failed.push(name)
    }
    console.log(failed.length > 0 ? `\nFailed: ${failed.join(', ')}` : '\nAll passed.')
    process.exitCode = failed.length > 0 ? 1 : 0
}
