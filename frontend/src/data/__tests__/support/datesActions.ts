import { isRecorded, isScheduled, isShared } from '@advocate-diary/domain/caseRules'
import { addDays } from '@advocate-diary/domain/dates/days'
import { otherDatesOf } from '@advocate-diary/domain/hearings/otherDates'
import { openReportOn } from '@advocate-diary/domain/hearings/reports'

const byId = (a, b) => (a.id < b.id ? -1 : 1)
const isOpen = ({ status }) => status === 'open'
const on = (row, input) => row && { id: row.id, ...input(row) }

/** The simulated users' edits of hearings, clashes and reports. */
export function simulatedDates({ diary, pick, chance, today, mark, id, mine }) {
    const { rows, userId } = diary
    const someDay = (from) => addDays(from, pick([1, 7, 14, 30]))
    // No screen dates a case that it knows to be deleted.
    const live = (entity) => mine(entity).filter((row) => !rows.get('cases', row.caseId ?? row.id)?.deletedAt)
    // Devices must often meet on one hearing, so most edits go to a user's first two cases.
    const busyCases = () => (chance(0.7) ? live('cases').slice(0, 2) : live('cases'))
    const hearingsIn = (cases) => cases.flatMap((matter) => rows.hearingsOf(matter.id)).sort(byId)
    const onHearing = (test, input) =>
        on(pick(hearingsIn(busyCases()).filter((one) => !one.hidden && test(one))), input)
    const answers = (caseId, date, recording) => {
        const { due, toCome } = otherDatesOf([...rows.hearingsOf(caseId)].sort(byId), date, today, recording)
        return { moveHearingId: chance(0.5) ? toCome?.id : undefined, followsHearingId: due?.id }
    }
    const result = (hearing) => ({
        state: pick(['done', 'adjourned']),
        outcome: chance(0.7) ? mark() : undefined,
        ...(chance(0.2) ? { ending: pick(['awaited', 'reserved', 'disposed']) } : { nextDate: someDay(hearing.date) }),
    })
    return {
        createHearing: [
            4,
            () => {
                const [caseId, date] = [pick(busyCases())?.id, someDay(today)]
                return (
                    caseId && { id, caseId, date, time: pick([null, null, '10:30', '14:00']), ...answers(caseId, date) }
                )
            },
        ],
        updateHearing: [
            6,
            () =>
                onHearing(chance(0.7) ? isScheduled : Boolean, (hearing) =>
                    pick([
                        { itemNumber: '7', passedOver: chance(0.5) },
                        { date: someDay(hearing.date), state: isScheduled(hearing) ? undefined : 'scheduled' },
                        { date: someDay(today), state: 'scheduled' },
                        { outcome: mark() },
                    ]),
                ),
        ],
        cancelHearing: [2, () => onHearing(isScheduled, () => ({}))],
        recordOutcome: [
            14,
            () =>
                onHearing(chance(0.75) ? isScheduled : isRecorded, (hearing) => {
                    if (isRecorded(hearing) && chance(0.2))
                        return { state: 'adjourned', ending: hearing.ending ?? undefined }
                    const given = result(hearing)
                    return { ...given, ...(given.nextDate && answers(hearing.caseId, given.nextDate, hearing)) }
                }),
        ],
        adjournHearings: [
            2,
            () => {
                const scheduled = live('hearings').filter(isScheduled)
                const date = pick(scheduled)?.date
                const hearings = scheduled.flatMap((one) => (one.date === date ? { id: one.id } : []))
                return date && { date, hearings, nextDate: chance(0.8) ? someDay(date) : null }
            },
        ],
        removeOutcome: [2, () => onHearing(isRecorded, () => ({}))],
        resolveClash: [
            4,
            () => on(pick(mine('clashes').filter(isOpen)), () => ({ keep: pick(['diary', 'clash', 'both']) })),
        ],
        shareCases: [
            2,
            () => ({
                caseIds: mine('cases').flatMap((matter) => (chance(0.5) ? matter.id : [])),
                visibility: pick(['private', 'firm', 'firm', 'firm']),
            }),
        ],
        assignHearings: [
            2,
            () => {
                const hearings = live('hearings').filter((one) => isScheduled(one) && chance(0.4))
                const unshared = hearings.filter(({ caseId }) => !isShared(rows.get('cases', caseId)))
                return {
                    hearingIds: hearings.map((one) => one.id),
                    attendingId: pick(rows.all('members').sort(byId))?.userId ?? null,
                    shareCaseIds: unshared.map(({ caseId }) => caseId),
                }
            },
        ],
        reportHearing: [
            4,
            () => {
                const theirs = rows.all('cases').filter(({ ownerId }) => ownerId !== userId)
                const hearing = pick(hearingsIn(theirs).filter(isScheduled).slice(0, 3))
                const earlier = hearing && openReportOn(rows, hearing, userId)
                return hearing && { id: earlier?.id ?? id, hearingId: hearing.id, ...result(hearing) }
            },
        ],
        confirmReport: [
            3,
            () => on(pick(mine('reports').filter(isOpen)), () => (chance(0.2) ? { outcome: mark() } : {})),
        ],
        dismissReport: [1, () => on(pick(mine('reports').filter(isOpen)), () => ({}))],
    }
}
