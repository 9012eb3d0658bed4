import { resolve } from 'node:path'
import { parseArgs } from 'node:util'
import type { Config } from '../config'

export interface Command {
    name: string
    /** Its arguments, as `--help` shows them. */
    usage?: string
    summary: string
    /** An error's message is shown as the one line that says what went wrong. */
    run(args: string[], config: Config): Promise<void>
}

/** The one file that a command names. Under `npm start` it is relative to where npm was called. */
export function fileArgument(args: string[], { name, usage }: Command): string {
    const [file, ...others] = parseArgs({ args, allowPositionals: true }).positionals
    if (!file || others.length > 0) throw new Error(`Usage: advocate-diary ${name} ${usage}`)
    return resolve(process.env.INIT_CWD ?? '', file)
}
