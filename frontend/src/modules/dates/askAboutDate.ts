import { isRecorded } from '@advocate-diary/domain/caseRules'
import { localDate } from '@advocate-diary/domain/dates/days'
import { longDate, shortDate } from '@advocate-diary/domain/dates/display'
import { doubtAbout, type GivenDate, previousHearingDate } from '@advocate-diary/domain/dates/hearingDates'
import { otherDatesOf } from '@advocate-diary/domain/hearings/otherDates'
import type { Hearing } from '@advocate-diary/domain/model'
import type { Diary } from '@/src/data/diary'
import { i18n } from '@/src/locales/i18n'
import { ask } from '@/src/modules/kit/ask'
import { spanText } from './spanText'

/** The user's go-ahead. */
interface Agreed {
    /** The case's coming hearing that is to take the date, in place of a new one. */
    move?: Hearing
    /** The case's due hearing, whose outcome the date is. */
    follows?: Hearing
}

async function confirms(title: string, message: string, label: string): Promise<boolean> {
    return (await ask({ title, message, choices: [{ id: 'yes', label }] })) !== null
}

async function isSureOf(given: GivenDate, today: string, previous?: string): Promise<boolean> {
    const doubt = doubtAbout(given, today, previous)
    if (!doubt) return true
    const facts = {
        date: longDate(given.date),
        previous: previous && longDate(previous),
        span: spanText(today, given.date),
    }
    const message = i18n.t(`hearings.ask.${doubt === 'far' || doubt === 'past' ? 'date' : doubt}Message`, facts)
    return confirms(i18n.t(`hearings.ask.${doubt}Title`, facts), message, i18n.t('hearings.ask.saveDate'))
}

/** Asks whether `other` takes the date. `caseNumber` is for a screen that deals with several cases. */
export async function moveOrKeep(
    other: Hearing | undefined,
    date: string,
    caseNumber?: string,
    message = 'hearings.ask.moveMessage',
): Promise<Agreed | null> {
    if (!other) return {}
    const title = caseNumber ? 'hearings.ask.moveNamedTitle' : 'hearings.ask.moveTitle'
    const answer = await ask({
        title: i18n.t(title, { caseNumber, from: shortDate(other.date) }),
        message: i18n.t(message, { to: shortDate(date) }),
        choices: [
            { id: 'move', label: i18n.t('hearings.ask.move') },
            { id: 'keep', label: i18n.t('hearings.ask.keepBoth') },
        ],
    })
    return answer && (answer === 'move' ? { move: other } : {})
}

/** A hearing that is due stays on its day, so "moving" it gives it the date as its outcome. */
async function adjournOrKeep(due: Hearing | undefined, date: string): Promise<Agreed | null> {
    const answer = await moveOrKeep(due, date, undefined, 'hearings.ask.dueMessage')
    return answer && { follows: answer.move }
}

/**
 * Asks what must be asked before a hearing is saved for a date. Null means that the user went back.
 * A new case has no `caseId`, and `hearing` is given where an existing one is being changed.
 */
export async function askAboutDate(
    diary: Diary,
    given: GivenDate & { caseId?: string; hearing?: Hearing },
): Promise<Agreed | null> {
    const { date, hearing, caseId = hearing?.caseId } = given
    const stands = hearing && hearing.state !== 'cancelled'
    if (stands && hearing.date === date) return {}
    const today = localDate(Date.now())
    const hearings = caseId ? diary.rows.hearingsOf(caseId) : []
    if (!(await isSureOf(given, today, previousHearingDate(hearings, today, hearing)))) return null
    if (stands) return {}
    const { due, toCome } = otherDatesOf(hearings, date, today)
    const coming = await moveOrKeep(toCome, date)
    const settled = coming && (await adjournOrKeep(hearing ? undefined : due, date))
    return settled && { ...coming, ...settled }
}

/**
 * The same before outcomes are saved for some hearings of one day, with or without a new next date.
 * It gives, by each hearing's id, the id of the case's later hearing that is to move to that date.
 */
export async function askAboutOutcomes(
    diary: Diary,
    heard: readonly Hearing[],
    next: GivenDate | null,
): Promise<Map<string, string> | null> {
    const today = localDate(Date.now())
    const early = heard.find((one) => one.date > today && !isRecorded(one))
    if (early) {
        const message = i18n.t('hearings.ask.earlyMessage', {
            date: longDate(early.date),
            span: spanText(today, early.date),
        })
        if (!(await confirms(i18n.t('hearings.ask.earlyTitle'), message, i18n.t('hearings.ask.recordNow')))) return null
    }
    const moves = new Map<string, string>()
    if (!next || heard.length === 0) return moves
    if (!(await isSureOf(next, today))) return null
    for (const hearing of heard.filter(({ ownerId }) => ownerId === diary.userId)) {
        const { toCome } = otherDatesOf(diary.rows.hearingsOf(hearing.caseId), next.date, today, hearing)
        const caseNumber = heard.length > 1 ? diary.rows.get('cases', hearing.caseId)?.caseNumber : undefined
        const agreed = await moveOrKeep(toCome, next.date, caseNumber)
        if (!agreed) return null
        if (agreed.move) moves.set(hearing.id, agreed.move.id)
    }
    return moves
}
