import { randomUUID } from 'node:crypto'
import type { Db } from '../../tables'

async function giveTokensIds(db: Db): Promise<void> {
    for (const { hash } of await db.selectFrom('tokens').select('hash').execute()) {
        await db.updateTable('tokens').set({ id: randomUUID() }).where('hash', '=', hash).execute()
    }
}

export const server = [
    `alter table tokens add column id text not null default ''`,
    `alter table tokens add column name text not null default ''`,
    giveTokensIds,
    'create table "signedOutTokens" (hash text not null primary key)',
    'create table admissions (email text not null primary key)',
    'create table "trialSms" (day text not null primary key, tries integer not null)',
]
