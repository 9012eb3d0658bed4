import { fillSearchKeys } from '../../searchKeys'

export const cases = [
    'alter table cases add column cnr text',
    `alter table cases add column "otherNumbers" text not null default '[]'`,
    fillSearchKeys,

    `create table deadlines (
        id text not null primary key, "firmId" text not null references firms (id), seq bigint not null,
        "updatedAt" text not null, stamps text not null, "ownerId" text not null, "caseId" text not null,
        "dueOn" text not null, text text not null, done integer not null, "deletedAt" text)`,
    'create unique index deadlines_feed on deadlines ("firmId", seq)',
    'create index deadlines_order on deadlines ("firmId", "dueOn", id)',
    'create index deadlines_case on deadlines ("caseId", seq)',
]
