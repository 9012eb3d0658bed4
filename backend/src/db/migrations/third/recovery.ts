import { randomBytes } from 'node:crypto'
import type { Db } from '../../tables'

const ITEM_COLUMNS = `id, "firmId", seq, "updatedAt", stamps, kind, label, "order", archived, code, note, "group", aliases,
    "mergedIntoId", "mergedOnAdd", "complexId", undone`

async function makeCursorKey(db: Db): Promise<void> {
    await db
        .updateTable('installation')
        .set({ cursorKey: randomBytes(32).toString('base64url') })
        .execute()
}

export const recovery = [
    `alter table installation add column "cursorKey" text not null default ''`,
    `alter table installation add column run text not null default ''`,
    makeCursorKey,
    `alter table feeds add column mark text not null default ''`,
    `alter table feeds add column epoch text not null default ''`,
    'alter table feeds add column "restoredAt" bigint not null default 0',
    'alter table feeds add column "startedAt" bigint not null default 0',
    `create table commits (
        "firmId" text not null, position bigint not null, mark text not null, entities text not null,
        primary key ("firmId", position))`,
    `insert into commits select "firmId", position, mark, '' from feeds`,
    'create table "lostEpochs" ("firmId" text not null, epoch text not null, primary key ("firmId", epoch))',
    `create table revisions (
        "firmId" text not null, id text not null, seq bigint not null, entity text not null, fields text,
        version text not null, replaced text, primary key ("firmId", id, seq))`,
    'create index removals_owner on removals ("ownerId", id)',
    `create table deletions (
        "caseId" text not null primary key, "deletedAt" text not null, "seenOn" text not null, days integer not null)`,

    'alter table members add column "sharingPaused" integer not null default 0',
    'alter table members add column unmailed integer not null default 0',
    'alter table firms add column "chosenPlan" text',
    'update firms set "chosenPlan" = (select chosen from "planChoices" where "firmId" = firms.id)',
    'alter table "planChoices" drop column chosen',

    // A leaver's labels keep their ids in the next firm, so an id is unique only within one.
    `create table "firmListItems" (
        id text not null, "firmId" text not null references firms (id), seq bigint not null, "updatedAt" text not null,
        stamps text not null, kind text not null, label text not null, "order" bigint not null,
        archived integer not null, code text, note text, "group" text, aliases text not null, "mergedIntoId" text,
        "mergedOnAdd" integer not null, "complexId" text, undone integer not null default 0,
        primary key (id, "firmId"))`,
    `insert into "firmListItems" (${ITEM_COLUMNS}) select ${ITEM_COLUMNS} from "listItems"`,
    'drop table "listItems"',
    'alter table "firmListItems" rename to "listItems"',
    'create unique index list_items_feed on "listItems" ("firmId", seq)',
    'create index list_items_order on "listItems" ("firmId", kind, "order", id)',
]
