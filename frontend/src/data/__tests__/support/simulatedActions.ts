import { addDays } from '@advocate-diary/domain/dates/days'
import { simulatedDeadlines } from '@advocate-diary/domain/operations/deadlines/__tests__/simulatedDeadlines'
import { simulatedLists } from '@advocate-diary/domain/operations/lists/__tests__/simulatedLists'
import { simulatedImports } from '@/src/modules/caseImport/__tests__/simulatedImports'
import { simulatedDates } from './datesActions'

const LABELS = ['ADJ 1', 'A.D.J. 1', 'ADJ 2', 'ADJ 11', 'Family Court', 'FAMILY COURT', 'High Court', 'JMFC', 'DRT']

/**
 * For each operation's name, how often a simulated user does it and with what input. An input of undefined means
 * that the device has nothing to do it to.
 */
export function simulatedEdits(setting) {
    const { diary, pick, chance, today, mark } = setting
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
    const on = (row, input) => row && { id: row.id, ...input(row) }
    const onCase = (input) => on(pick(mine('cases').filter(({ deletedAt }) => !deletedAt)), input)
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
                              { visibility: pick(['private', 'firm', 'firm']) },
                              { status: pick(['open', 'open', 'disposed']) },
                              { clientId: pick(mine('clients'))?.id ?? null, stageId: pick(rows.listOf('stage')).id },
                          ]),
                      ),
        ],
        closeCase: [1, () => onCase(() => ({}))],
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
        ...simulatedDates({ ...setting, id, mine }),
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
        copyCases: [
            1,
            () => {
                const leavers = rows
                    .all('members')
                    .flatMap(({ userId, status }) => (status === 'removed' ? userId : []))
                const left = rows
                    .all('cases')
                    .filter(({ ownerId }) => ownerId !== diary.userId && leavers.includes(ownerId))
                const source = pick(left.sort((a, b) => (a.id < b.id ? -1 : 1)))
                return (
                    source && { leaverId: source.ownerId, copies: [{ caseId: source.id, id, clientId: diary.newId() }] }
                )
            },
        ],
        logOpenedMessage: [
            1,
            () => ({
                id,
                caseId: pick(mine('cases'))?.id,
                clientId: pick(mine('clients'))?.id,
                channel: 'sms',
                to: '',
                body: mark(),
            }),
        ],
        ...simulatedImports({ ...setting, mine, courts, someDay }),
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
        ...simulatedLists(setting),
        updateSettings: [1, () => ({ dayBefore: chance(0.5) })],
    }
}
