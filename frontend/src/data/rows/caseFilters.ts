import { localDate } from '@advocate-diary/domain/dates/days'
import { itemOf } from '@advocate-diary/domain/lists/keeper'
import { CASE_LIST_FIELDS, type Case, type CaseStatus, type ListKind } from '@advocate-diary/domain/model'
import type { Diary } from '@/src/data/diary'
import type { DiaryRows } from '@/src/data/rows/tables'
import { nextHearingOf } from './caseHearings'

/** Each list's filter, by its name in the address of All Cases. */
export const LIST_FILTERS = { ...CASE_LIST_FIELDS, purpose: 'purposeId', complex: 'complexId' } as const

/** In place of an owner's id: "shared with me". */
export const COLLEAGUES = 'colleagues'

export type CaseFilters = { status?: CaseStatus; ownerId?: string } & Partial<
    Record<(typeof LIST_FILTERS)[ListKind], string>
>

/** Every id that stands for the same item as this one, once merges are followed. */
function idsLike(rows: DiaryRows, kind: ListKind, id: string): Set<string | null> {
    const keeper = itemOf(rows, id)
    const alike = rows.listOf(kind).filter((item) => itemOf(rows, item.id) === keeper)
    return new Set(alike.map((item) => item.id))
}

/** A case's stored ids in one list. Its purpose is that of its next hearing. */
export function listIdsOn(rows: DiaryRows, matter: Case, kind: ListKind): (string | null)[] {
    if (kind === 'complex') return [itemOf(rows, matter.courtId)?.complexId ?? null]
    if (kind !== 'purpose') return [matter[CASE_LIST_FIELDS[kind]]]
    return [nextHearingOf({ rows }, matter.id, localDate(Date.now()))?.purposeId ?? null]
}

function listTest(rows: DiaryRows, kind: ListKind, id: string): (matter: Case) => boolean {
    const ids = idsLike(rows, kind, id)
    return (matter) => listIdsOn(rows, matter, kind).some((each) => ids.has(each))
}

/** The undeleted cases that pass every filter, in no order. */
export function casesMatching(diary: Pick<Diary, 'rows' | 'userId'>, filters: CaseFilters): Case[] {
    const { ownerId } = filters
    const owned = (by: string): boolean => (ownerId === COLLEAGUES ? by !== diary.userId : by === ownerId)
    const tests = Object.entries(LIST_FILTERS).flatMap(([kind, name]) => {
        const id = filters[name]
        return id ? [listTest(diary.rows, kind as ListKind, id)] : []
    })
    return diary.rows
        .all('cases')
        .filter(
            (matter) =>
                !matter.deletedAt &&
                (!ownerId || owned(matter.ownerId)) &&
                (!filters.status || matter.status === filters.status) &&
                tests.every((passes) => passes(matter)),
        )
}
