import { isRecorded, isScheduled } from '@advocate-diary/domain/caseRules'
import { addDays } from '@advocate-diary/domain/dates/days'
import { simulatedDeadlines } from '@advocate-diary/domain/operations/deadlines/__tests__/simulatedDeadlines'
import { nextHearingIdFor } from '@advocate-diary/domain/operations/hearings/nextHearing'

const LABELS = ['ADJ 1', 'A.D.J. 1', 'ADJ 2', 'ADJ 11', 'Family Court', 'FAMILY COURT', 'High Court', 'JMFC', 'DRT']

/**
 * For each operation's name, how often a simulated user does it and with what input. An input of undefined means
 * that the device has nothing to do it to.
 */
export function simulatedEdits({ diary, pick, chance, today, mark }) {
    const { rows } = diary
    const mine = (entity) =>
        rows
            .all(entity)
            .filter(({ ownerId }) => ownerId === diary.userId)
            .sort((a, b) => (a.id < b.id ? -1 : 1))
    const courts = () =>
        rows
            .listOf('court')
            .map(({ id }) => id)
            .sort()
    const scheduledIn = (caseId) =>
        rows
            .hearingsOf(caseId)
            .filter(isScheduled)
            .map(({ id }) => id)
    const on = (row, input) => row && { id: row.id, ...input(row) }
    const onCase = (input) => on(pick(mine('cases')), input)
    const onCourt = (input) => on(rows.get('listItems', pick(courts())), input)
    const someDay = (from) => addDays(from, pick([1, 7, 14, 30]))
    const id = diary.newId()
    return {
        createCase: [
            3,
            () => ({
                id,
                caseNumber: mark(),
                title: mark(),
                courtId: pick(courts()),
                clientId: pick(mine('clients'))?.id,
                nextHearing: { id: diary.newId(), date: someDay(today) },
            }),
        ],
        updateCase: [
            12,
            // Devices must often meet on one field, so half the notes go to one case.
            () =>
                chance(0.3)
                    ? on(mine('cases')[0], () => ({ notes: mark() }))
                    : onCase(() =>
                          pick([
                              { notes: mark() },
                              { visibility: pick(['private', 'firm']) },
                              { clientId: pick(mine('clients'))?.id ?? null, stageId: pick(rows.listOf('stage')).id },
                          ]),
                      ),
        ],
        closeCase: [1, () => onCase((matter) => ({ cancelHearingIds: scheduledIn(matter.id) }))],
        reopenCase: [
            1,
            () =>
                onCase((matter) => ({
                    restoreHearingIds: rows
                        .hearingsOf(matter.id)
                        .filter((one) => one.cancelledWithCase)
                        .map((one) => one.id),
                })),
        ],
        deleteCase: [1, () => onCase(() => ({}))],
        restoreCase: [2, () => on(pick(mine('cases').filter(({ deletedAt }) => deletedAt)), () => ({}))],
        transferCases: [
            1,
            () => ({
                caseIds: mine('cases')
                    .filter(() => chance(0.3))
                    .map((one) => one.id),
                courtId: pick(courts()),
            }),
        ],
        createHearing: [1, () => ({ id, caseId: pick(mine('cases'))?.id, date: someDay(today) })],
        updateHearing: [
            3,
            () =>
                on(pick(mine('hearings')), (hearing) =>
                    pick([{ itemNumber: '7' }, { date: someDay(hearing.date) }, { outcome: mark() }]),
                ),
        ],
        cancelHearing: [1, () => on(pick(mine('hearings').filter(isScheduled)), () => ({}))],
        recordOutcome: [
            14,
            () =>
                on(pick(mine('hearings').filter(chance(0.8) ? isScheduled : isRecorded)), (hearing) => {
                    const given = { state: pick(['done', 'adjourned']), outcome: mark() }
                    if (chance(0.15))
                        return { ...given, disposed: chance(0.5), cancelHearingIds: scheduledIn(hearing.caseId) }
                    const nextDate = someDay(hearing.date)
                    return { ...given, nextDate, nextHearingId: nextHearingIdFor(hearing, nextDate, rows) }
                }),
        ],
        adjournHearings: [
            2,
            () => {
                const date = pick(mine('hearings').filter(isScheduled))?.date
                const hearings = mine('hearings').flatMap((one) => (one.date === date ? { id: one.id } : []))
                return date && { date, hearings, nextDate: chance(0.8) ? someDay(date) : null }
            },
        ],
        removeOutcome: [2, () => on(pick(mine('hearings').filter(isRecorded)), () => ({}))],
        ...simulatedDeadlines({ id, mine, pick, chance, today, mark }),
        createClient: [1, () => ({ id, name: mark() })],
        updateClient: [2, () => on(pick(mine('clients')), () => ({ name: mark() }))],
        deleteClient: [1, () => on(pick(mine('clients')), () => ({}))],
        agreeFee: [1, () => ({ caseId: pick(mine('cases'))?.id, amountMinor: pick([100, 5_000]), currency: 'INR' })],
        updateAgreement: [1, () => on(pick(mine('feeAgreements')), () => ({ amountMinor: 700 }))],
        deleteAgreement: [1, () => on(pick(mine('feeAgreements')), () => ({}))],
        createPayment: [2, () => ({ id, caseId: pick(mine('cases'))?.id, amountMinor: 100, receivedOn: today })],
        updatePayment: [1, () => on(pick(mine('feePayments')), () => ({ note: mark() }))],
        deletePayment: [1, () => on(pick(mine('feePayments')), () => ({}))],
        renameMember: [1, () => ({ id: diary.member.id, displayName: pick(['Asha', 'Kiran']) })],
        addListItem: [2, () => ({ id, kind: 'court', label: pick(LABELS) })],
        addListItems: [
            1,
            () => ({ kind: 'court', items: [id, diary.newId()].map((each) => ({ id: each, label: pick(LABELS) })) }),
        ],
        updateListItem: [
            2,
            () =>
                onCourt(() =>
                    pick([{ label: pick(LABELS) }, { mergedIntoId: pick(courts()) }, { mergedIntoId: null }]),
                ),
        ],
        mergeListItems: [1, () => ({ ids: [pick(courts())], mergedIntoId: pick(courts()) })],
        archiveListItem: [1, () => onCourt(() => ({}))],
        archiveListItems: [1, () => ({ ids: [pick(courts())], archived: chance(0.5) })],
        reorderList: [
            1,
            () => ({
                kind: 'court',
                ids: courts()
                    .filter(() => chance(0.7))
                    .reverse(),
            }),
        ],
        updateSettings: [1, () => ({ dayBefore: chance(0.5) })],
    }
}
