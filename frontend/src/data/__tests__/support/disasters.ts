import { copyTables, tablesOf } from '@advocate-diary/backend/backup/copyTables'
import { openDatabase } from '@advocate-diary/backend/db/open'
import { startEpoch, startRun } from '@advocate-diary/backend/recovery/restores'
import { onTestFinished } from 'vitest'

// What can befall a server, done to its database where it lies. `backup.test.ts` runs the commands themselves.

async function emptyDatabase() {
    const db = await openDatabase({})
    onTestFinished(() => db.destroy())
    return db
}

/** A copy of the server's database, made in `older` if that is given. */
export async function backUp(server, older) {
    const backup = older ?? (await emptyDatabase())
    await copyTables(await tablesOf(backup), server.db, backup)
    return backup
}

export async function putFolderBack(server, backup) {
    await copyTables(await tablesOf(backup), backup, server.db)
    await startRun(server.db)
}

export async function restore(server, backup) {
    await copyTables(await tablesOf(backup), backup, server.db)
    await startEpoch(server.db)
    await startRun(server.db)
}

export async function loseEverything(server) {
    const empty = await openDatabase({})
    await putFolderBack(server, empty).finally(() => empty.destroy())
}
