import { execFile } from 'node:child_process'
import { existsSync, readdirSync, rmSync, statSync } from 'node:fs'
import { join } from 'node:path'
import { promisify } from 'node:util'
import { DAY_MS, localDate } from '@advocate-diary/domain/dates/days'
import type { Services } from '../services'

const KEPT = 14
const RETRY_MS = DAY_MS / 24
const DAILY = /^daily-\d{4}-\d\d-\d\d\.sqlite$/
/** What a backup leaves when its process is killed. */
const UNFINISHED = /^daily-.*\.part/

/** Runs the `backup` command in a process of its own, as copying and checking would hold up every request. */
async function runBackupCommand(file: string, signal: AbortSignal): Promise<void> {
    const args = [...process.execArgv, ...process.argv.slice(1, 2), 'backup', file]
    await promisify(execFile)(process.execPath, args, { signal })
}

/** The backups that the server makes by itself. Other files in their folder are left alone. */
export class DailyBackups {
    private failedAt = 0
    private readonly folder: string
    private readonly write: typeof runBackupCommand

    constructor(folder: string, write = runBackupCommand) {
        this.folder = folder
        this.write = write
    }

    lastMadeAt(): Date | undefined {
        const times = this.files(DAILY).map((file) => statSync(file).mtimeMs)
        return times.length > 0 ? new Date(Math.max(...times)) : undefined
    }

    /** Older ones go only once today's is whole and checked. */
    async makeTodays({ now, log }: Pick<Services, 'now' | 'log'>, stop: AbortSignal): Promise<void> {
        const todays = join(this.folder, `daily-${localDate(now())}.sqlite`)
        if (existsSync(todays) || Math.abs(now() - this.failedAt) < RETRY_MS) return
        try {
            await this.write(todays, stop)
        } catch (error) {
            this.failedAt = now()
            const { stderr, message } = error as Error & { stderr?: string }
            if (!stop.aborted)
                log(`The daily backup failed, and is tried again in an hour. ${stderr?.trim() || message}`)
            return
        }
        const others = (pattern: RegExp): string[] => this.files(pattern).filter((file) => !file.startsWith(todays))
        for (const file of [...others(DAILY).slice(0, 1 - KEPT), ...others(UNFINISHED)]) rmSync(file, { force: true })
    }

    /** Oldest first. */
    private files(pattern: RegExp): string[] {
        const names = existsSync(this.folder) ? readdirSync(this.folder) : []
        return names
            .filter((name) => pattern.test(name))
            .sort()
            .map((name) => join(this.folder, name))
    }
}
