import { isRecorded } from './caseRules'
import { byListOrder, itemOf } from './lists/keeper'
import type { Case, Hearing, ListItem } from './model'
import type { Reader } from './operations/operation'
import { plainText } from './text/labelKey'

export interface DayRows extends Pick<Reader, 'get' | 'hearingsOf'> {
    hearingsOn(date: string): readonly Hearing[]
}

/** One line of a day's list. List items are read through their merges. */
export interface DayEntry {
    hearing: Hearing
    matter: Case
    court: ListItem | undefined
    stage: ListItem | undefined
    purpose: ListItem | undefined
    previousDate: string | null
    /** The date that the outcome gave, unless that hearing has since been cancelled. */
    nextDate: string | null
}

export interface CourtDay {
    court: ListItem | undefined
    entries: DayEntry[]
}

/** A day's hearings in no order, without the cancelled and those of deleted cases. A null owner is the whole firm. */
export function hearingsListedOn(rows: DayRows, date: string, ownerId: string | null): Hearing[] {
    return rows.hearingsOn(date).filter((hearing) => {
        const matter = hearing.state === 'cancelled' ? undefined : rows.get('cases', hearing.caseId)
        return matter?.deletedAt === null && (ownerId === null || matter.ownerId === ownerId)
    })
}

function previousDateOf(hearing: Hearing, rows: DayRows): string | null {
    let previous = ''
    for (const { date, state } of rows.hearingsOf(hearing.caseId)) {
        if (date < hearing.date && date > previous && state !== 'cancelled') previous = date
    }
    return previous || null
}

export function dayEntry(rows: DayRows, hearing: Hearing, matter: Case): DayEntry {
    // A later transfer or change of stage must not rewrite a day that is already recorded.
    const day = isRecorded(hearing) ? hearing : matter
    const next = hearing.nextHearingId ? rows.get('hearings', hearing.nextHearingId) : undefined
    return {
        hearing,
        matter,
        court: itemOf(rows, day.courtId ?? matter.courtId),
        stage: itemOf(rows, day.stageId),
        purpose: itemOf(rows, hearing.purposeId),
        previousDate: previousDateOf(hearing, rows),
        nextDate: next && next.state !== 'cancelled' ? next.date : null,
    }
}

const LAST = '\uffff'

/** Text that sorts its numbers by value, so that item 2 comes before item 10. Empty text comes last. */
function countingKey(text: string | null): string {
    return text ? plainText(text).replace(/\d+/g, (digits) => digits.padStart(20, '0')) : LAST
}

function inCallingOrder(entries: DayEntry[]): DayEntry[] {
    const keyed = entries.map((entry) => {
        const { time, itemNumber, id } = entry.hearing
        return {
            entry,
            key: [time ?? LAST, countingKey(itemNumber), countingKey(entry.matter.caseNumber), id].join('\0'),
        }
    })
    return keyed.sort((a, b) => (a.key < b.key ? -1 : 1)).map(({ entry }) => entry)
}

/** A day's hearings under their courts: in the court list's order, then by time, then by item number. */
export function dayList(rows: DayRows, date: string, ownerId: string | null): CourtDay[] {
    const byCourt = new Map<ListItem | undefined, DayEntry[]>()
    for (const hearing of hearingsListedOn(rows, date, ownerId)) {
        const entry = dayEntry(rows, hearing, rows.get('cases', hearing.caseId) as Case)
        const entries = byCourt.get(entry.court)
        if (entries) entries.push(entry)
        else byCourt.set(entry.court, [entry])
    }
    return [...byCourt]
        .map(([court, entries]) => ({ court, entries: inCallingOrder(entries) }))
        .sort((a, b) => (a.court && b.court ? byListOrder(a.court, b.court) : a.court ? -1 : 1))
}
