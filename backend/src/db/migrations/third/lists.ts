const IN_FIRM = `id text not null primary key, "firmId" text not null references firms (id), seq bigint not null,
    "updatedAt" text not null, stamps text not null`

export const lists = [
    'alter table "listItems" add column "complexId" text',
    'alter table "listItems" add column undone integer not null default 0',

    `create table closures (
        ${IN_FIRM}, "complexId" text, weekday integer, weeks text not null, "startsOn" text, "endsOn" text,
        sitting integer not null, reason text, "deletedAt" text)`,
    'create unique index closures_feed on closures ("firmId", seq)',

    `create table leaves (
        ${IN_FIRM}, "ownerId" text not null, "startsOn" text not null, "endsOn" text not null, reason text,
        "deletedAt" text)`,
    'create unique index leaves_feed on leaves ("firmId", "ownerId", seq)',
]
