import { existsSync } from 'node:fs'
import { writeBackup } from '../backup/backupFile'
import { existingFile, withDatabase } from '../db/open'
import { type Command, fileArgument } from './command'

export const backup: Command = {
    name: 'backup',
    usage: '<file>',
    summary: 'Write the whole database to a new file. It works while the server runs',
    async run(args, { database }) {
        const file = fileArgument(args, backup)
        if (existsSync(file)) throw new Error(`${file} already exists. Name a new file.`)
        const write = (source: Parameters<typeof writeBackup>[0]): Promise<void> =>
            writeBackup(source, file).catch((cause: Error) => {
                throw new Error(`No backup was made: ${cause.message}`, { cause })
            })
        await (database.databaseUrl
            ? withDatabase({ ...database, asItIs: true }, write)
            : write(existingFile(database.file)))
        console.log(`Backed up to ${file}. It holds every case unencrypted, so keep it private.`)
    },
}
