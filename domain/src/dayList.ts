import { isRecorded, isStanding } from './caseRules'
import { isInDiaryOf, isListed, type Listed, type ListedRows, tentativeHearings } from './hearings/listed'
import { endingOf, nextDateOf } from './hearings/timeline'
import { byCourtOrder, complexOf, itemOf } from './lists/keeper'
import type { Case, Ending, Hearing, ListItem } from './model'
import { plainText } from './text/labelKey'

export interface DayRows extends ListedRows {
    hearingsOn(date: string): readonly Hearing[]
}

/** One line of a day's list. List items are read through their merges. */
export interface DayEntry {
    hearing: Listed
    matter: Case
    court: ListItem | undefined
    stage: ListItem | undefined
    purpose: ListItem | undefined
    previousDate: string | null
    /** Null until it is recorded. */
    ending: Ending | null
    /** Once it is recorded, the date of the case's next hearing that is not cancelled. */
    nextDate: string | null
}

export interface CourtDay {
    complex?: ListItem
    court: ListItem | undefined
    entries: DayEntry[]
}

/** A day's hearings and tentative dates in a user's diary, in no order. A null user is the whole firm. */
export function hearingsListedOn(rows: DayRows, date: string, userId: string | null): Listed[] {
    return [...rows.hearingsOn(date), ...tentativeHearings(rows, date)].filter(
        (hearing) => (userId === null || isInDiaryOf(hearing, userId)) && isListed(hearing, rows),
    )
}

function previousDateOf(hearing: Hearing, hearings: readonly Hearing[]): string | null {
    let previous = ''
    for (const other of hearings) {
        if (other.date < hearing.date && other.date > previous && isStanding(other)) previous = other.date
    }
    return previous || null
}

export function dayEntry(rows: Pick<DayRows, 'get' | 'hearingsOf'>, hearing: Listed, matter: Case): DayEntry {
    // A later transfer or change of stage must not rewrite a day that is already recorded.
    const day = isRecorded(hearing) ? hearing : matter
    const hearings = rows.hearingsOf(matter.id)
    return {
        hearing,
        matter,
        court: itemOf(rows, day.courtId ?? matter.courtId),
        stage: itemOf(rows, day.stageId),
        purpose: itemOf(rows, hearing.purposeId),
        previousDate: previousDateOf(hearing, hearings),
        ending: endingOf(hearing, matter, hearings),
        nextDate: nextDateOf(hearing, hearings),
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

/** A day's hearings under their courts: by complex, then by court, then by time, then by item number. */
export function dayList(rows: DayRows, date: string, userId: string | null): CourtDay[] {
    const byCourt = new Map<ListItem | undefined, DayEntry[]>()
    for (const hearing of hearingsListedOn(rows, date, userId)) {
        const entry = dayEntry(rows, hearing, rows.get('cases', hearing.caseId) as Case)
        const entries = byCourt.get(entry.court)
        if (entries) entries.push(entry)
        else byCourt.set(entry.court, [entry])
    }
    const inOrder = byCourtOrder(rows)
    return [...byCourt]
        .map(([court, entries]) => ({
            complex: complexOf(rows, court),
            court,
            entries: inCallingOrder(entries),
        }))
        .sort((a, b) => (a.court && b.court ? inOrder(a.court, b.court) : a.court ? -1 : 1))
}
