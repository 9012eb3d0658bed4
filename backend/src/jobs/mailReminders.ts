import { isScheduled } from '@advocate-diary/domain/caseRules'
import { addDays, DAY_MS, dateIn, MINUTE_MS } from '@advocate-diary/domain/dates/days'
import { longDate } from '@advocate-diary/domain/dates/display'
import { openDeadlines } from '@advocate-diary/domain/deadlines'
import type { Settings } from '@advocate-diary/domain/model'
import { writtenAt } from '@advocate-diary/domain/operations/operation'
import { OUTCOME_TIME, type Reminder, remindersFor } from '@advocate-diary/domain/reminders'
import { sql } from 'kysely'
import type { Db } from '../db/tables'
import type { SendMail } from '../mail'
import { neverReached, type SendError } from '../sendError'
import type { Services } from '../services'
import { loadReads } from '../store/loadedRows'
import { oneOf, Scope } from '../store/scope'
import type { Viewer } from '../store/visibility'

/** A process that took a mail and has not reported on it for this long has died. */
const LEASE_MS = 10 * MINUTE_MS
/** The wait after a refusal that the mail server calls permanent, or a silence after which the mail may have gone. */
const LONG_WAIT_MS = 60 * MINUTE_MS

interface Subscriber extends Viewer {
    email: string
    timeZone: string
    reminderTime: string
    stamps: string
}

const timeFormats = new Map<string, Intl.DateTimeFormat>()

/** `YYYY-MM-DD HH:mm` in that zone, which sorts as text. */
function minuteIn(timeZone: string, ms: number): string {
    const format = timeFormats.get(timeZone) ?? new Intl.DateTimeFormat('en-GB', { timeZone, timeStyle: 'short' })
    timeFormats.set(timeZone, format)
    return `${dateIn(timeZone, ms)} ${format.format(ms)}`
}

/** A removed member is reminded until they move to another firm. */
async function subscribers(db: Db): Promise<Subscriber[]> {
    const found = await sql<Subscriber>`
        select m."userId", m."firmId", m.id as "memberId", m.status, m.seq as "memberSeq", m.email,
            f."timeZone", s."reminderTime", s.stamps
        from settings s join firms f on f.id = s."firmId"
            join members m on m."firmId" = s."firmId" and m."userId" = s.id
        where s."emailReminder" = 1 and (m.status = 'active' or m.status = 'removed' and not exists (
            select 1 from members o where o."userId" = m."userId"
                and (o.status = 'active' or o.status = 'removed' and o."updatedAt" > m."updatedAt")))`.execute(db)
    return found.rows
}

/** The rows that can put a date in a diary, as the column of that date and what makes it live. */
const DATED = [
    ['hearings', 'date', sql`r.state = 'scheduled'`],
    ['clashes', 'date', sql`r.status = 'open'`],
    ['reports', 'nextDate', sql`r.status = 'open'`],
    ['deadlines', 'dueOn', sql`r.done = 0`],
] as const

async function remindersOn(db: Db, user: Subscriber, today: string): Promise<Reminder[]> {
    const { userId } = user
    const scope = new Scope(db, user)
    const cases: string[] = []
    for (const [entity, date, live] of DATED) {
        const found = await scope.select(entity, { where: [oneOf(date, [today, addDays(today, 1)]), live] })
        for (const { caseId } of found) cases.push(caseId)
    }
    if (cases.length === 0) return []
    const rows = await loadReads(scope, { cases, lists: ['court', 'complex'], settings: true })
    for (const [entity] of DATED) await rows.load(scope, entity, 'caseId', cases)
    const agenda = {
        rows,
        userId,
        settings: rows.get('settings', userId) as Settings,
        scheduled: rows.all('hearings').filter(isScheduled),
        deadlines: openDeadlines(rows, userId),
    }
    return remindersFor(agenda, today).filter(({ givenOn }) => givenOn === today)
}

/** As on a device, a time that had passed when it was chosen waits for the next day. */
function askedFor(user: Subscriber, { about, givenOn, time }: Reminder): boolean {
    const stamps = JSON.parse(user.stamps)
    const setting = about === 'dates' ? 'reminderTime' : 'outcomeReminder'
    const chosenAt = Math.max(writtenAt(stamps, 'emailReminder'), writtenAt(stamps, setting))
    return minuteIn(user.timeZone, chosenAt) <= `${givenOn} ${time}`
}

/** Resolves to whether the reminder has been mailed, now or earlier, by this process or another. */
async function mailOnce(services: Services, send: SendMail, user: Subscriber, reminder: Reminder): Promise<boolean> {
    const { db, now, log } = services
    const { userId, email } = user
    const turn = `${reminder.givenOn} for ${reminder.about === 'dates' ? reminder.day : reminder.about}`
    const thisTurn = sql<boolean>`"userId" = ${userId} and turn = ${turn}`
    const heldUntil = now() + LEASE_MS
    const taken = await db
        .insertInto('reminderTurns')
        .values({ userId, turn, done: 0, heldUntil })
        .onConflict((conflict) =>
            conflict
                .columns(['userId', 'turn'])
                .doUpdateSet({ heldUntil })
                .where('reminderTurns.done', '=', 0)
                .where('reminderTurns.heldUntil', '<=', now()),
        )
        .returning('turn')
        .executeTakeFirst()
    if (!taken)
        return (await db.selectFrom('reminderTurns').select('done').where(thisTurn).executeTakeFirst())?.done === 1
    const { title, body, day } = reminder
    const text = `${title}, ${longDate(day)}: ${body}\n\nTurn these e-mails off in Advocate Diary's Settings.`
    const result = await send({ to: email, subject: `${title}: ${body}`, text }).then(
        () => ({ done: 1 }),
        (error: SendError) => {
            const { code, responseCode } = error
            log(`A reminder was not mailed (${responseCode ?? code}), and will be tried again.`)
            const passing = responseCode ? responseCode < 500 : neverReached(error)
            return { done: 0, heldUntil: now() + (passing ? 0 : LONG_WAIT_MS) }
        },
    )
    await db.updateTable('reminderTurns').set(result).where(thisTurn).execute()
    return result.done === 1
}

/** Mails the reminders whose time has come today. Those missed while the server was down go late, that same day. */
export async function mailReminders(services: Services, stop?: AbortSignal): Promise<void> {
    const { db, sendMail } = services
    if (!sendMail) return
    const now = services.now()
    await db
        .deleteFrom('reminderTurns')
        .where('heldUntil', '<', now - 2 * DAY_MS)
        .execute()
    const finished = await db.selectFrom('reminderTurns').select(['userId', 'turn']).where('done', '=', 1).execute()
    const done = new Set(finished.map(({ userId, turn }) => userId + turn))
    for (const user of await subscribers(db)) {
        const today = dateIn(user.timeZone, now)
        for (const time of new Set([user.reminderTime, OUTCOME_TIME])) {
            const turn = `${today} ${time}`
            if (stop?.aborted || done.has(user.userId + turn) || turn > minuteIn(user.timeZone, now)) continue
            const due = (await remindersOn(db, user, today)).filter((one) => one.time === time && askedFor(user, one))
            const mailed = await Promise.all(due.map((reminder) => mailOnce(services, sendMail, user, reminder)))
            if (!mailed.every(Boolean)) continue
            await db
                .insertInto('reminderTurns')
                .values({ userId: user.userId, turn, done: 1, heldUntil: now })
                .onConflict((conflict) => conflict.doNothing())
                .execute()
        }
    }
}
