import { hasLaterOutcome, isRecorded, isScheduled, isStanding } from '../caseRules'
import type { Case, Ending, Hearing } from '../model'

/** A hearing on its day, or the line that it left on a day from which it was moved. */
export type TimelineLine =
    | { kind: 'hearing'; date: string; hearing: Hearing; ending: Ending | null; nextDate: string | null }
    | { kind: 'moved'; date: string; hearing: Hearing; movedTo: string }

export interface Wait {
    ending: 'awaited' | 'reserved'
    since: string
}

/** How a hearing ended; null until it is recorded. For a row stored without its ending, the case tells. */
export function endingOf(hearing: Hearing, matter: Pick<Case, 'status'>, hearings: readonly Hearing[]): Ending | null {
    if (!isRecorded(hearing)) return null
    if (hearing.ending) return hearing.ending
    if (hearing.nextHearingId) return 'nextDate'
    return matter.status === 'disposed' && !hasLaterOutcome(hearing, hearings) ? 'disposed' : 'awaited'
}

/** The date that followed a recorded hearing, however it was entered. */
export function nextDateOf(hearing: Hearing, hearings: readonly Hearing[]): string | null {
    if (!isRecorded(hearing)) return null
    let next: string | null = null
    for (const other of hearings) {
        if (other.date > hearing.date && isStanding(other) && (!next || other.date < next)) next = other.date
    }
    return next
}

/** A case's history, oldest first. An undone action has left nothing in it. */
export function timelineOf(matter: Case, hearings: readonly Hearing[]): TimelineLine[] {
    const shown = hearings.filter(({ hidden }) => !hidden)
    const days = [...new Set(shown.filter(isStanding).map(({ date }) => date))].sort()
    const dayAfter = new Map(days.map((day, at) => [day, days[at + 1]]))
    const lines = shown.flatMap((hearing): TimelineLine[] => {
        const { date, movedFrom } = hearing
        const ending = endingOf(hearing, matter, hearings)
        return [
            ...movedFrom.map(
                (from, at): TimelineLine => ({
                    kind: 'moved',
                    date: from,
                    hearing,
                    movedTo: movedFrom[at + 1] ?? date,
                }),
            ),
            { kind: 'hearing', date, hearing, ending, nextDate: (ending && dayAfter.get(date)) ?? null },
        ]
    })
    const keyOf = ({ date, kind, hearing }: TimelineLine): string =>
        [date, kind === 'moved' ? 0 : 1, hearing.time, hearing.id].join(' ')
    return lines.sort((a, b) => (keyOf(a) < keyOf(b) ? -1 : 1))
}

/** What an open case with no date is waiting for, and since which hearing. */
export function waitOf(matter: Case, hearings: readonly Hearing[]): Wait | undefined {
    if (matter.status !== 'open' || hearings.some(isScheduled)) return undefined
    const [last] = hearings.filter(isRecorded).sort((a, b) => (a.date < b.date ? 1 : -1))
    const ending = last && endingOf(last, matter, hearings)
    return last && (ending === 'awaited' || ending === 'reserved') ? { ending, since: last.date } : undefined
}
