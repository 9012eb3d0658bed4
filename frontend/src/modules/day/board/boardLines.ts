import { isScheduled } from '@advocate-diary/domain/caseRules'
import { addMonths } from '@advocate-diary/domain/dates/days'
import { clockTime, shortDate } from '@advocate-diary/domain/dates/display'
import type { CourtDay, DayEntry } from '@advocate-diary/domain/dayList'
import { openReportOn } from '@advocate-diary/domain/hearings/reports'
import type { Report } from '@advocate-diary/domain/model'
import { cutKeepingNumbers } from '@advocate-diary/domain/text/cut'
import type { Diary } from '@/src/data/diary'
import { i18n } from '@/src/locales/i18n'
import { advocateName } from '@/src/modules/firm/members'
import { businessOf, byComplex, courtName, markOf, peopleOf } from '@/src/modules/hearings/listWords'
import { joinFacts } from '@/src/modules/kit/facts'

const HEADING_LETTERS = 42

/** A complex or a court, with its hearings of the day. */
export interface Place {
    kind: 'complex' | 'court'
    key: string
    name: string
    /** The full name, for the names of its buttons. */
    label: string
    note?: string | null
    entries: DayEntry[]
    /** How many of them are recorded or reported. */
    dealtWith: number
    /** The user's own hearings that still need an outcome. */
    waiting: DayEntry[]
}

/** A hearing with all that its row needs of the diary, so that the row only draws. */
export interface BoardHearing {
    kind: 'hearing'
    key: string
    entry: DayEntry
    court: Place
    firstInCourt: boolean
    /** The user may edit it. */
    own: boolean
    /** The user may record, correct or report it. */
    recordable: boolean
    report: Report | undefined
    mark: string
    /** Whose it is or who attends, the stage and the purpose. */
    business: string
    time: string
}

export type BoardLine = Place | BoardHearing

/** Whether its outcome is recorded, or reported and waiting to be confirmed. */
export function isDealtWith({ rows }: Diary, { hearing, ending }: DayEntry): boolean {
    return !!ending || !!openReportOn(rows, hearing)
}

function isOwn(diary: Diary, { hearing }: DayEntry): boolean {
    return hearing.ownerId === diary.userId && !hearing.tentative && !diary.readOnly
}

function tallied(diary: Diary, entries: DayEntry[]): Pick<Place, 'entries' | 'dealtWith' | 'waiting'> {
    return {
        entries,
        dealtWith: entries.filter((entry) => isDealtWith(diary, entry)).length,
        waiting: entries.filter((entry) => isOwn(diary, entry) && isScheduled(entry.hearing)),
    }
}

/** Whether two dates are so near that either needs no year beside the other. */
export function isWithinYear(earlier: string, later: string): boolean {
    return earlier > addMonths(later, -11)
}

export function previousText({ previousDate, hearing }: DayEntry): string {
    if (!previousDate) return ''
    const yearIsPlain = isWithinYear(previousDate, hearing.date)
    return i18n.t('hearings.previous', { date: shortDate(previousDate, yearIsPlain ? previousDate : undefined) })
}

function hearingLine(diary: Diary, entry: DayEntry, court: Place, firstInCourt: boolean): BoardHearing {
    const { hearing } = entry
    const own = isOwn(diary, entry)
    const people = peopleOf(hearing, diary.userId, (userId) => advocateName(diary, userId))
    return {
        kind: 'hearing',
        key: hearing.id,
        entry,
        court,
        firstInCourt,
        own,
        recordable: own || (!diary.readOnly && !hearing.tentative && isScheduled(hearing)),
        report: entry.ending ? undefined : openReportOn(diary.rows, hearing),
        mark: markOf(hearing),
        business: joinFacts(people, businessOf(entry)),
        time: hearing.time ? clockTime(hearing.time) : '',
    }
}

/** A heading has room for more of a label than a row has, unless a code or a town stands in for it. */
function headingOf({ name, label }: Place, court: CourtDay['court']): string {
    return court?.code || label !== court?.label || name === label ? name : cutKeepingNumbers(label, HEADING_LETTERS)
}

function courtLines(diary: Diary, { court, entries }: CourtDay, remaining: boolean, headed: boolean): BoardLine[] {
    const place: Place = {
        kind: 'court',
        key: `court ${court?.id}`,
        name: courtName(diary.rows, court, 'short'),
        label: courtName(diary.rows, court, 'full'),
        note: court?.note,
        ...tallied(diary, entries),
    }
    const shown = remaining ? entries.filter((entry) => !isDealtWith(diary, entry)) : entries
    const lines = shown.map((entry, at) => hearingLine(diary, entry, place, at === 0))
    return headed && entries.length > 1 && lines.length > 0
        ? [{ ...place, name: headingOf(place, court) }, ...lines]
        : lines
}

/** The day from top to bottom. With `courtHeadings`, a court that has several hearings gets a line of its own. */
export function boardLines(diary: Diary, day: CourtDay[], remaining: boolean, courtHeadings: boolean): BoardLine[] {
    return byComplex(day).flatMap(({ id, name, courts }) => {
        const lines = courts.flatMap((court) => courtLines(diary, court, remaining, courtHeadings))
        if (!name || lines.length === 0) return lines
        const tally = tallied(
            diary,
            courts.flatMap(({ entries }) => entries),
        )
        return [{ kind: 'complex' as const, key: `complex ${id}`, name, label: name, ...tally }, ...lines]
    })
}
