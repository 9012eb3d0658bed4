/** The simulation's inputs for complexes. */
export function simulatedLists({ diary, pick }) {
    const idsOf = (rows) => rows.map(({ id }) => id).sort()
    const court = () => pick(idsOf(diary.rows.listOf('court')))
    const complex = () => pick([null, ...idsOf(diary.rows.listOf('complex'))])
    return {
        moveCourts: [1, () => ({ ids: [court(), court()], complexId: complex() })],
        updateListItems: [1, () => ({ items: [{ id: court(), note: pick(['Hall 2', 'First floor']) }] })],
    }
}
