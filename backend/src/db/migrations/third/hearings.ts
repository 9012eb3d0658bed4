const ON_CASE = `id text not null primary key, "firmId" text not null references firms (id), seq bigint not null,
    "updatedAt" text not null, stamps text not null, "ownerId" text not null, "caseId" text not null`

/** Only a disposed case's last outcome can have disposed of it. */
export const fillEndings = `update hearings set ending = case
        when "nextHearingId" is not null then 'nextDate'
        when (select c.status from cases c where c.id = hearings."caseId") = 'disposed' and not exists (
            select 1 from hearings later
            where later."caseId" = hearings."caseId" and later.date > hearings.date
                and later.state in ('done', 'adjourned')) then 'disposed'
        else 'awaited' end
    where state in ('done', 'adjourned')`

/** A case with a scheduled hearing is open. This follows `fillEndings`, which reads the status. */
export const openListedCases = `update cases set status = 'open'
    where status <> 'open' and id in (select "caseId" from hearings where state = 'scheduled')`

export const hearings = [
    'alter table cases add column "madePrivateAt" text',
    ...['attendingId', 'formerAttendingId', 'ending', 'joinedToId'].map(
        (name) => `alter table hearings add column "${name}" text`,
    ),
    ...['passedOver', 'imported', 'hidden'].map(
        (name) => `alter table hearings add column "${name}" integer not null default 0`,
    ),
    `alter table hearings add column "movedFrom" text not null default '[]'`,
    fillEndings,
    openListedCases,
    'create index hearings_attending on hearings ("attendingId") where "attendingId" is not null',

    `create table clashes (
        ${ON_CASE}, "hearingId" text, state text, ending text, date text, time text, "purposeId" text, notes text,
        imported integer not null, status text not null)`,
    'create unique index clashes_feed on clashes ("firmId", "ownerId", seq)',
    'create index clashes_case on clashes ("caseId", seq)',

    `create table reports (
        ${ON_CASE}, "hearingId" text not null, "reporterId" text not null, "heardOn" text not null, state text not null,
        ending text not null, "nextDate" text, "nextPurposeId" text, "stageId" text, outcome text, status text not null)`,
    'create unique index reports_feed on reports ("firmId", seq)',
    'create index reports_order on reports ("firmId", "heardOn", id)',
    'create index reports_case on reports ("caseId", seq)',
]
