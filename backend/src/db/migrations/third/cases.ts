export const cases = [
    'alter table cases add column cnr text',
    `alter table cases add column "otherNumbers" text not null default '[]'`,
]
