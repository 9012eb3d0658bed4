import { LIMITS } from '../../limits'
import { standingItems } from '../../lists/choices'
import { complexIdOf, itemOf } from '../../lists/keeper'
import { COURT_LISTS } from '../../records/listKinds'
import { labelKey } from '../../text/labelKey'
import { defineOperation, update } from '../operation'
import { precedenceOf } from '../precedence'
import { checkListLink } from './checks'
import { oneOfEach } from './consequences'

export const moveCourts = defineOperation({
    name: 'moveCourts',
    summary:
        'Move courts into a complex, or with null out of any. One whose label the complex has is merged into that court',
    method: 'POST',
    path: '/list-items/move',
    input: (s) =>
        s.z.object({ ids: s.many(s.id, LIMITS.listItems), complexId: s.id.nullable(), updatedAt: s.updatedAt }),
    reads: () => ({ lists: COURT_LISTS }),
    apply({ ids, complexId, updatedAt }, rows) {
        for (const id of ids) checkListLink(rows, 'court', id, 'ids')
        checkListLink(rows, 'complex', complexId, 'complexId')
        const named = new Set(ids.map((id) => itemOf(rows, id)?.id))
        const courts = standingItems(rows.listOf('court'))
        // A court that has since been moved elsewhere stays there, and so joins none here.
        const precedence = precedenceOf(rows, updatedAt)
        const moving = courts.filter(({ id }) => named.has(id) && !precedence.losesTo('listItems', id, 'complexId'))
        const moves = moving.map(({ id }) => update('listItems', id, { complexId }))
        if (!complexId) return moves
        const there = courts.filter((court) => complexIdOf(rows, court) === complexIdOf(rows, { complexId }))
        return [...moves, ...oneOfEach([...new Set([...there, ...moving])], ({ label }) => labelKey(label))]
    },
})
