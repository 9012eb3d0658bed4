export const imports = ['alter table cases add column "undoneAt" text']
