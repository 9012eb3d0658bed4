import { existsSync, renameSync } from 'node:fs'
import { dirname, join } from 'node:path'
import { snapshotSqlite, withDraftOf, writeBackup } from '../backup/backupFile'
import { copyTables, holdsRows, tablesOf } from '../backup/copyTables'
import { withDatabase } from '../db/open'
import { refuseIfOpen } from '../db/sqlite'
import { startEpoch } from '../recovery/restores'
import { type Command, fileArgument } from './command'

/** The present file is moved and not read, as it may be the damage that the restore is for. */
function replaceSqlite(draft: string, file: string, kept: string): void {
    if (existsSync(file)) refuseIfOpen(file)
    for (const suffix of ['', '-wal', '-shm']) if (existsSync(file + suffix)) renameSync(file + suffix, kept + suffix)
    renameSync(draft, file)
}

function replacePostgres(draft: string, databaseUrl: string, kept: string): Promise<void> {
    return withDatabase({ databaseUrl, alone: true }, (present) =>
        withDatabase({ file: draft }, async (restored) => {
            const tables = await tablesOf(restored)
            if (await holdsRows(present, tables)) await writeBackup(present, kept)
            await copyTables(tables, restored, present)
        }),
    )
}

export const restore: Command = {
    name: 'restore',
    usage: '<file>',
    summary: 'Put a backup in place of the database, and keep the present one. Stop the server first',
    async run(args, { database: { databaseUrl, file } }) {
        const backup = fileArgument(args, restore)
        if (!existsSync(backup)) throw new Error(`There is no file ${backup}.`)
        const kept = join(dirname(file), `before-restore-${new Date().toISOString().replaceAll(':', '')}.sqlite`)
        await withDraftOf(file, async (draft) => {
            try {
                snapshotSqlite(backup, draft)
                await withDatabase({ file: draft }, startEpoch)
            } catch (error) {
                const { message } = ((error as Error).cause ?? error) as Error
                throw new Error(`${backup} cannot be read as a backup of Advocate Diary (${message}). Nothing changed.`)
            }
            await (databaseUrl ? replacePostgres(draft, databaseUrl, kept) : replaceSqlite(draft, file, kept))
        })
        console.log(`Restored ${backup}.`)
        if (existsSync(kept)) console.log(`What the database held until now is kept in ${kept}`)
        console.log('Everyone must sign in again. Each device then puts back what the backup lacks.')
        console.log('Nobody sees a colleague’s cases until that colleague has checked them and resumed sharing.')
    },
}
