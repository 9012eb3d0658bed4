const STORED = 'seq bigint not null, "updatedAt" text not null, stamps text not null'
const IN_FIRM = `"firmId" text not null references firms (id), ${STORED}`
const OWNED = `${IN_FIRM}, "ownerId" text not null`
const ON_CASE = `id text not null primary key, ${OWNED}, "caseId" text not null`

export const first: readonly string[] = [
    'create table users (id text not null primary key, email text not null unique, "createdAt" text not null)',
    `create table tokens (
        hash text not null primary key, "userId" text not null references users (id), "usedAt" bigint not null)`,
    'create index tokens_user on tokens ("userId")',
    `create table "signInCodes" (
        email text not null primary key, hash text, "expiresAt" bigint not null, tries integer not null,
        "sentAt" text not null)`,
    'create index codes_expiry on "signInCodes" ("expiresAt")',
    'create table "idempotencyKeys" ("userId" text not null, key text not null, primary key ("userId", key))',

    `create table firms (
        id text not null primary key, ${STORED}, name text not null, "countryCode" text not null,
        "timeZone" text not null, "ownerId" text not null, plan text not null, "subscriptionState" text not null,
        "trialEndsAt" text not null, "createdAt" text not null)`,
    'create table feeds ("firmId" text not null primary key, position bigint not null)',
    `create table "planChoices" (
        "firmId" text not null primary key references firms (id), chosen text, "linkHash" text not null unique,
        "linkExpiresAt" bigint not null)`,
    `create table removals (
        "firmId" text not null references firms (id), seq bigint not null, entity text not null, id text not null,
        "ownerId" text not null, audience text not null, primary key ("firmId", seq))`,

    `create table members (
        id text not null primary key, ${IN_FIRM}, "userId" text references users (id), email text not null,
        "displayName" text not null, role text not null, status text not null)`,
    'create unique index members_feed on members ("firmId", seq)',
    'create index members_user on members ("userId")',
    'create index members_email on members (email)',
    `create unique index members_one_firm on members ("userId") where status = 'active'`,

    `create table settings (
        id text not null, ${OWNED}, "reminderTime" text not null, "dayBefore" integer not null,
        "emailReminder" integer not null, "feeModule" integer not null, "defaultVisibility" text not null,
        primary key ("firmId", id))`,

    `create table "listItems" (
        id text not null primary key, ${IN_FIRM}, kind text not null, label text not null, "order" bigint not null,
        archived integer not null, code text, note text, "group" text, aliases text not null, "mergedIntoId" text,
        "mergedOnAdd" integer not null)`,
    'create unique index list_items_feed on "listItems" ("firmId", seq)',
    'create index list_items_order on "listItems" ("firmId", kind, "order", id)',

    `create table clients (
        id text not null primary key, ${OWNED}, name text not null, phone text, email text, address text,
        notes text not null, "deletedAt" text)`,
    'create unique index clients_feed on clients ("firmId", "ownerId", seq)',
    'create index clients_order on clients ("firmId", "ownerId", name, id)',

    `create table cases (
        id text not null primary key, ${OWNED}, "caseNumber" text not null, title text not null,
        "courtId" text not null, "caseTypeId" text, "stageId" text, "clientId" text, "clientSide" text,
        "opposingParty" text, "opposingLawyerName" text, "opposingLawyerPhone" text, "filingDate" text,
        status text not null, visibility text not null, notes text not null, incomplete integer not null,
        "activeUntil" text not null, "deletedAt" text)`,
    'create unique index cases_feed on cases ("firmId", seq)',
    'create index cases_order on cases ("firmId", "caseNumber", id)',
    'create index cases_deleted on cases ("deletedAt", "firmId") where "deletedAt" is not null',
    'create index cases_client on cases ("clientId")',
    // Holds all that choosing a first sync's cases reads, so that the rows themselves stay on disk.
    `create index cases_active on cases (
        "firmId", "activeUntil", seq, "ownerId", visibility, "deletedAt", id, "clientId")`,

    `create table hearings (
        ${ON_CASE}, date text not null, time text, "itemNumber" text, "purposeId" text, state text not null,
        outcome text, "outcomeAt" text, "nextHearingId" text, "courtId" text, "stageId" text,
        "cancelledWithCase" integer not null)`,
    'create unique index hearings_feed on hearings ("firmId", seq)',
    'create index hearings_order on hearings ("firmId", date, id)',
    'create index hearings_case on hearings ("caseId", seq)',

    `create table "feeAgreements" (
        ${ON_CASE}, "amountMinor" bigint not null, currency text not null, notes text not null, "deletedAt" text)`,
    'create unique index fee_agreements_feed on "feeAgreements" ("firmId", "ownerId", seq)',
    'create index fee_agreements_case on "feeAgreements" ("caseId", seq)',

    `create table "feePayments" (
        ${ON_CASE}, "amountMinor" bigint not null, "receivedOn" text not null, mode text not null,
        note text not null, "deletedAt" text)`,
    'create unique index fee_payments_feed on "feePayments" ("firmId", "ownerId", seq)',
    'create index fee_payments_order on "feePayments" ("firmId", "ownerId", "receivedOn", id)',
    'create index fee_payments_case on "feePayments" ("caseId", seq)',

    `create table messages (
        ${ON_CASE}, "clientId" text not null, channel text not null, body text not null, "to" text not null,
        state text not null, error text, "providerId" text, "createdAt" text not null)`,
    'create unique index messages_feed on messages ("firmId", "ownerId", seq)',
    'create index messages_order on messages ("firmId", "createdAt", id)',
    'create index messages_case on messages ("caseId", seq)',
    `create index messages_queued on messages ("updatedAt") where state = 'queued'`,
    `create table "messagesOfDay" (
        "firmId" text not null, day text not null, "messageId" text not null,
        primary key ("firmId", day, "messageId"))`,

    `create table "reminderTurns" (
        "userId" text not null, turn text not null, done integer not null, "heldUntil" bigint not null,
        primary key ("userId", turn))`,
]
