export const reminders = ['alter table settings add column "outcomeReminder" integer not null default 1']
