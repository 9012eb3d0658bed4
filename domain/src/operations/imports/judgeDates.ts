import { isRecorded, isScheduled } from '../../caseRules'
import type { Case, Clash, Hearing } from '../../model'
import type { Reader } from '../operation'

export const FILE_ENDINGS = ['awaited', 'reserved', 'disposed', 'closed'] as const

/** What a file says of a case's hearings. */
export interface FileDates {
    /** The day on which it was last heard, or decided. */
    lastDate?: string
    nextDate?: string
    /** What followed the last date, in place of a next one. */
    ending?: (typeof FILE_ENDINGS)[number]
    /** The decision, in the file's words. */
    result?: string
}

/** What those dates mean for a case that the diary has. */
export interface Verdict {
    /** The diary has recorded a later hearing than the file knows of. */
    stale?: true
    /** The days that get an outcome, oldest first. Each leads to the next, and the last to `nextDate` or `ending`. */
    heard: string[]
    nextDate?: string
    ending?: FileDates['ending']
    /** The file's next date or decision contradicts this hearing, or with null the case's status. */
    contradicts?: Hearing | null
    /** The file's next date is one that the case has `left`, or that is in a `clash` already. */
    known?: 'left' | 'clash'
}

export function endsCase(ending: FileDates['ending']): ending is 'disposed' | 'closed' {
    return ending === 'disposed' || ending === 'closed'
}

function knownAs(date: string, hearings: readonly Hearing[], clashes: readonly Clash[]): Verdict['known'] {
    const inClash = (status: Clash['status']): boolean =>
        clashes.some((clash) => clash.date === date && clash.status === status)
    if (inClash('open')) return 'clash'
    const hasLeft = ({ hidden, movedFrom, ...hearing }: Hearing): boolean =>
        !hidden && (movedFrom.includes(date) || (hearing.date === date && hearing.state === 'cancelled'))
    return inClash('rejected') || hearings.some(hasLeft) ? 'left' : undefined
}

/** `today` decides what has passed, where the file gives no last date. */
export function judgeDates(matter: Case, file: FileDates, today: string, rows: Reader): Verdict {
    const { lastDate, ending } = file
    const nextDate = ending ? undefined : file.nextDate
    const hearings = [...rows.hearingsOf(matter.id)].sort((a, b) => (a.date < b.date ? -1 : 1))
    const recorded = hearings.filter(isRecorded).at(-1)
    const recordedOn = recorded?.date ?? ''
    if ((lastDate && lastDate < recordedOn) || (nextDate && nextDate <= recordedOn)) return { stale: true, heard: [] }

    const scheduled = hearings.filter(isScheduled)
    const agrees = scheduled.some(({ date }) => date === nextDate)
    const known = nextDate && !agrees ? knownAs(nextDate, hearings, rows.partsOf('clashes', matter.id)) : undefined
    if (known) return { heard: [], known }
    if (matter.status !== 'open')
        return nextDate && nextDate >= today ? { heard: [], contradicts: null } : { heard: [] }

    const hasPassed = ({ date }: Hearing): boolean =>
        lastDate ? date <= lastDate : date < today && (nextDate ? date < nextDate : endsCase(ending))
    const passed = scheduled.filter(hasPassed).map(({ date }) => date)
    const coming = scheduled.find((hearing) => !hasPassed(hearing))
    const heard = [...new Set([...passed, lastDate ?? ''])].filter((date) => date > recordedOn)
    if (endsCase(ending)) {
        // Unless the decision is news, the user gave that date, or reopened the case, in spite of it.
        const inSpite = (coming || recorded?.ending === 'disposed') && !(lastDate && heard.length > 0)
        return inSpite ? { heard: [], contradicts: coming ?? null } : { heard, ending }
    }
    if (agrees || (nextDate && !coming)) return { heard, nextDate }
    if (nextDate) return { heard, nextDate: coming?.date, contradicts: coming }
    // Without a word on what followed it, the last date's hearing still needs its outcome.
    if (!ending && passed.length > 0) return { heard: heard.slice(0, -1), nextDate: heard.at(-1) }
    return coming ? { heard, nextDate: coming.date } : { heard, ending: ending ?? 'awaited' }
}
