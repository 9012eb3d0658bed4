export const lists = ['alter table "listItems" add column "complexId" text']
