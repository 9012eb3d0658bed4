import { addDays } from './dates/days'
import type { Case, Rows } from './model'
import type { Reader } from './operations/operation'

/** Today shows a deadline from this many days before. */
const NOTICE_DAYS = 7

export type Deadline = Rows['deadlines']

export interface DeadlineEntry {
    deadline: Deadline
    matter: Case
}

interface DeadlineRows extends Pick<Reader, 'get'> {
    all(entity: 'deadlines'): Deadline[]
}

function soonestFirst(a: Deadline, b: Deadline): number {
    return a.dueOn + a.id < b.dueOn + b.id ? -1 : 1
}

/** A case's deadlines, ticked ones too, soonest first. */
export function deadlinesOfCase(rows: Pick<Reader, 'partsOf'>, caseId: string): Deadline[] {
    return rows
        .partsOf('deadlines', caseId)
        .filter(({ deletedAt }) => !deletedAt)
        .sort(soonestFirst)
}

/** The unticked deadlines of undeleted cases, soonest first. A null owner is the whole firm. */
export function openDeadlines(rows: DeadlineRows, ownerId: string | null): DeadlineEntry[] {
    const open = rows.all('deadlines').filter(({ done, deletedAt }) => !done && !deletedAt)
    return open.sort(soonestFirst).flatMap((deadline) => {
        const matter = rows.get('cases', deadline.caseId)
        return matter?.deletedAt === null && (ownerId ?? matter.ownerId) === matter.ownerId ? { deadline, matter } : []
    })
}

/** Those that fall due in these days, both included. */
export function deadlinesBetween(
    rows: DeadlineRows,
    from: string,
    to: string,
    ownerId: string | null,
): DeadlineEntry[] {
    return openDeadlines(rows, ownerId).filter(({ deadline }) => deadline.dueOn >= from && deadline.dueOn <= to)
}

/** What a day's list shows: those due that day, and on today's also the overdue and the coming week's. */
export function deadlinesOfDay(
    rows: DeadlineRows,
    date: string,
    today: string,
    ownerId: string | null,
): DeadlineEntry[] {
    return date === today
        ? deadlinesBetween(rows, '', addDays(today, NOTICE_DAYS), ownerId)
        : deadlinesBetween(rows, date, date, ownerId)
}
