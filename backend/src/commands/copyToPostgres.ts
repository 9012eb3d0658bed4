import { parseArgs } from 'node:util'
import { copyTables, holdsRows, tablesOf } from '../backup/copyTables'
import { existingFile, withDatabase } from '../db/open'
import type { Command } from './command'

export const copyToPostgres: Command = {
    name: 'copy-to-postgres',
    summary: 'Copy the SQLite database into the empty one in DATABASE_URL. Stop the server first',
    async run(args, { database: { databaseUrl, file } }) {
        parseArgs({ args })
        if (!databaseUrl) throw new Error('Set DATABASE_URL to the PostgreSQL database to copy into.')
        await withDatabase({ file: existingFile(file), alone: true }, (from) =>
            withDatabase({ databaseUrl, alone: true }, async (to) => {
                const tables = await tablesOf(from)
                if (await holdsRows(to, tables)) throw new Error('The database in DATABASE_URL is not empty.')
                await copyTables(tables, from, to)
            }),
        )
        console.log(`Copied ${file} to PostgreSQL. Start the server with DATABASE_URL set; devices stay signed in.`)
    },
}
