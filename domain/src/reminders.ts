import { addDays } from './dates/days'
import type { DeadlineEntry } from './deadlines'
import { isInDiaryOf, isListed, type Listed, type ListedRows, tentativeHearings } from './hearings/listed'
import { openReportOn } from './hearings/reports'
import { shelvedBy } from './lists/shelves'
import { type ShownName, shownNames } from './lists/shownNames'
import type { Case, Hearing, Settings } from './model'
import type { Reader } from './operations/operation'

/** When a day's hearings that have no outcome are reminded of. */
export const OUTCOME_TIME = '18:00'

/** Its words name no party and quote no note, because a reminder shows on a locked screen. */
export interface Reminder {
    about: 'dates' | 'outcomes'
    /** The day of the hearings and deadlines. */
    day: string
    givenOn: string
    time: string
    title: string
    body: string
}

/** What a user's reminders are made from. */
export interface Agenda {
    userId: string
    settings: Pick<Settings, 'reminderTime' | 'dayBefore' | 'outcomeReminder'>
    /** These may include colleagues' hearings. */
    scheduled: readonly Hearing[]
    deadlines: readonly DeadlineEntry[]
    rows: ListedRows & Pick<Reader, 'partsOf' | 'listOf'>
}

interface Reminded {
    hearing: Listed
    caseNumber: string
    court: ShownName
}

const DOUBTS = { clash: 'in a clash', report: 'to confirm' }

function doubtsAbout(all: readonly Reminded[]): string[] {
    return Object.entries(DOUBTS).flatMap(([kind, words]) => {
        const count = all.filter(({ hearing }) => hearing.tentative === kind).length
        if (count === 0) return []
        return all.length === 1 ? words : `${count} ${words}`
    })
}

function hearingWords(all: readonly Reminded[]): string {
    const [first] = all
    if (!first) return ''
    const courts = new Set(all.map(({ court }) => court.full)).size
    const what = all.length === 1 ? first.caseNumber : `${all.length} hearings`
    return [`${what} in ${courts === 1 ? first.court.full : `${courts} courts`}`, ...doubtsAbout(all)].join(', ')
}

function deadlineWords([first, ...others]: readonly DeadlineEntry[]): string {
    if (!first) return ''
    return others.length === 0 ? `A deadline in ${first.matter.caseNumber}` : `${others.length + 1} deadlines`
}

function remindedOf({ userId, scheduled, rows }: Agenda, today: string): Reminded[] {
    const nameOf = shownNames([...rows.listOf('court'), ...rows.listOf('complex')])
    return [...scheduled, ...tentativeHearings(rows)]
        .filter((hearing) => hearing.date >= today && isInDiaryOf(hearing, userId) && isListed(hearing, rows))
        .map((hearing) => {
            const { caseNumber, courtId } = rows.get('cases', hearing.caseId) as Case
            return { hearing, caseNumber, court: nameOf(courtId) }
        })
}

function lacksOutcome(hearing: Listed, rows: Agenda['rows']): boolean {
    return !hearing.tentative && (hearing.time ?? '') < OUTCOME_TIME && !openReportOn(rows, hearing)
}

/** The reminders to give today and later, earliest first: for each day, on its eve, its morning and its evening. */
export function remindersFor(agenda: Agenda, today: string): Reminder[] {
    const { reminderTime: time, dayBefore, outcomeReminder } = agenda.settings
    const hearings = shelvedBy(remindedOf(agenda, today), ({ hearing }) => hearing.date)
    const deadlines = shelvedBy(agenda.deadlines, ({ deadline }) => deadline.dueOn)
    const reminders: Reminder[] = []
    for (const day of new Set([...hearings.keys(), ...deadlines.keys()])) {
        const listed = hearings.get(day) ?? []
        const heading = listed.length > 0 ? 'In court' : 'Due'
        const body = [hearingWords(listed), deadlineWords(deadlines.get(day) ?? [])].filter(Boolean).join('. ')
        const onTheDay: Reminder = { about: 'dates', day, givenOn: day, time, title: `${heading} today`, body }
        reminders.push(onTheDay)
        if (dayBefore) reminders.push({ ...onTheDay, givenOn: addDays(day, -1), title: `${heading} tomorrow` })
        const unrecorded = hearingWords(listed.filter(({ hearing }) => lacksOutcome(hearing, agenda.rows)))
        if (outcomeReminder && unrecorded) {
            reminders.push({
                ...onTheDay,
                about: 'outcomes',
                time: OUTCOME_TIME,
                title: 'No outcome yet',
                body: unrecorded,
            })
        }
    }
    const turnOf = ({ givenOn, time, day, about }: Reminder): string => givenOn + time + day + about
    return reminders.filter(({ givenOn }) => givenOn >= today).sort((a, b) => (turnOf(a) < turnOf(b) ? -1 : 1))
}
