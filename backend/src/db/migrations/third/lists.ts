export const lists = [
    'alter table "listItems" add column "complexId" text',
    'alter table "listItems" add column undone integer not null default 0',
]
