import { fillSearchKeys } from '../searchKeys'

export const second = [
    `alter table cases add column "searchKey" text not null default ''`,
    `alter table clients add column "searchKey" text not null default ''`,
    fillSearchKeys,
    ...['status', 'courtId', 'caseTypeId', 'stageId'].map(
        (filter) => `create index "cases_by_${filter}" on cases ("firmId", "${filter}", "caseNumber", id)`,
    ),
]
