import type { Case, Hearing, Rows } from './model'
import type { Reader } from './operations/operation'

/** A finished case stays among those loaded first for this long after its last hearing. */
export const RECENT_DAYS = 30

/** A deleted case can be restored for this long. */
export const KEPT_DELETED_DAYS = 30

const NEEDED_FIELDS = ['caseTypeId', 'stageId', 'clientId', 'opposingLawyerName'] as const

export type Gap = (typeof NEEDED_FIELDS)[number] | 'nextHearing'

export function isScheduled(hearing: Hearing): boolean {
    return hearing.state === 'scheduled'
}

export function isRecorded(hearing: Hearing): boolean {
    return hearing.state === 'done' || hearing.state === 'adjourned'
}

/** Scheduled or recorded. */
export function isStanding(hearing: Hearing): boolean {
    return hearing.state !== 'cancelled'
}

/** What makes a case incomplete. An overdue hearing still counts as its next one. */
export function gapsOf(matter: Case, hearings: readonly Hearing[]): Gap[] {
    const gaps: Gap[] = NEEDED_FIELDS.filter((field) => !matter[field])
    if (matter.status === 'open' && !hearings.some(isScheduled)) gaps.push('nextHearing')
    return gaps
}

/** The fields of a case that follow from its other fields, its hearings and its deadlines. */
export function derivedFields(
    matter: Case,
    hearings: readonly Hearing[],
    deadlines: readonly Rows['deadlines'][] = [],
): Pick<Case, 'incomplete' | 'activeUntil'> {
    const running =
        matter.status === 'open' ||
        hearings.some(isScheduled) ||
        deadlines.some(({ done, deletedAt }) => !done && !deletedAt)
    const lastDate = hearings.reduce((last, { date }) => (date > last ? date : last), '0001-01-01')
    return { incomplete: gapsOf(matter, hearings).length > 0, activeUntil: running ? '9999-12-31' : lastDate }
}

/** Whether another hearing of the case has an outcome on a later day. */
export function hasLaterOutcome(hearing: Hearing, hearings: readonly Hearing[]): boolean {
    return hearings.some((other) => isRecorded(other) && other.date > hearing.date)
}

/** Whether colleagues see this case. */
export function isShared(matter: Pick<Case, 'visibility' | 'deletedAt'>): boolean {
    return matter.visibility === 'firm' && matter.deletedAt === null
}

/** The client's own row on the user's case, or the card on a colleague's. */
export function clientOf(rows: Pick<Reader, 'get'>, matter: Case): Case['clientCard'] {
    return matter.clientCard ?? (matter.clientId ? rows.get('clients', matter.clientId) : undefined)
}
