import type { Config } from '../config'

export interface Command {
    name: string
    /** Its arguments, as `--help` shows them. */
    usage?: string
    summary: string
    /** An error's message is shown as the one line that says what went wrong. */
    run(args: string[], config: Config): Promise<void>
}
