export const reminders = [
    'alter table settings add column "outcomeReminder" integer not null default 1',

    'alter table messages add column "viaDevice" integer not null default 0',
    'alter table messages add column "nextListing" text',
    'drop index messages_queued',
    `create index messages_queued on messages ("updatedAt") where state = 'queued' and "viaDevice" = 0`,
]
