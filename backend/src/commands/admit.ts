import { parseArgs } from 'node:util'
import { parseOrRefuse, shapes } from '@advocate-diary/domain/operations/shapes'
import { existingFile, withDatabase } from '../db/open'
import type { Command } from './command'

export const admit: Command = {
    name: 'admit',
    usage: '<e-mail>',
    summary: 'Let this address register a firm where SIGN_UP is “invited”',
    async run(args, { database }) {
        const [typed, ...others] = parseArgs({ args, allowPositionals: true }).positionals
        if (!typed || others.length > 0) throw new Error(`Usage: advocate-diary admit ${admit.usage}`)
        const email = parseOrRefuse(shapes.userEmail, typed)
        if (!database.databaseUrl) existingFile(database.file)
        await withDatabase(database, (db) =>
            db
                .insertInto('admissions')
                .values({ email })
                .onConflict((conflict) => conflict.doNothing())
                .execute(),
        )
        console.log(`${email} can now sign in and register a firm.`)
    },
}
