/** The simulation's inputs for complexes, closed days and leave. */
export function simulatedLists({ diary, pick, today }) {
    const anyId = (rows) => pick(rows.map(({ id }) => id).sort())
    const court = () => anyId(diary.rows.listOf('court'))
    const complex = () => pick([null, anyId(diary.rows.listOf('complex')) ?? null])
    const on = (entity, input = {}) => {
        const id = anyId(diary.rows.all(entity))
        return id && { id, ...input }
    }
    return {
        moveCourts: [1, () => ({ ids: [court(), court()], complexId: complex() })],
        updateListItems: [1, () => ({ items: [{ id: court(), note: pick(['Hall 2', 'First floor']) }] })],
        createClosure: [1, () => ({ id: diary.newId(), complexId: complex(), weekday: 6, weeks: [2] })],
        updateClosure: [1, () => on('closures', { weeks: pick([[], [2, 4]]) })],
        deleteClosure: [1, () => on('closures')],
        createLeave: [1, () => ({ id: diary.newId(), startsOn: today })],
        updateLeave: [1, () => on('leaves', { reason: pick(['Wedding', 'Travel']) })],
        deleteLeave: [1, () => on('leaves')],
    }
}
