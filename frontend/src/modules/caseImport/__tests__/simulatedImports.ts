import { isScheduled } from '@advocate-diary/domain/caseRules'

const lastAdded = new WeakMap()

/** The simulation's inputs for the operations of an import. */
export function simulatedImports({ diary, pick, chance, today, mark, mine, courts, someDay }) {
    const laterRow = ({ caseId, date }) => ({
        id: caseId,
        hearingId: diary.newId(),
        fields: {},
        lastDate: chance(0.7) ? date : undefined,
        nextDate: someDay(date),
    })
    return {
        importCases: [
            2,
            () => {
                const fields = { caseNumber: mark(), title: mark(), courtId: pick(courts()), visibility: 'private' }
                const added = [{ id: diary.newId(), hearingId: diary.newId(), fields, nextDate: someDay(today) }]
                const hearing = pick(mine('hearings').filter(isScheduled))
                lastAdded.set(diary, added)
                return { today, added, known: hearing ? [laterRow(hearing)] : [] }
            },
        ],
        undoImport: [1, () => ({ added: lastAdded.get(diary) })],
        fillCases: [
            1,
            () => ({
                caseIds: mine('cases').flatMap(({ id }) => (chance(0.3) ? id : [])),
                stageId: pick(diary.rows.listOf('stage'))?.id,
            }),
        ],
    }
}
