import { LIST_KINDS, type ListItem } from '@advocate-diary/domain/model'
import { additionWrites } from '@advocate-diary/domain/operations/lists/addListItems'
import { type Actor, create, type Reader } from '@advocate-diary/domain/operations/operation'
import { type SettledRow, settleWrites } from '@advocate-diary/domain/operations/settle'

/** Without an order, an item goes to the end of its list. */
export type Arrival = Omit<ListItem, 'order'> & { order?: number }

/** A court is told apart by its complex, so complexes go first. */
const KINDS = [...LIST_KINDS].sort((a, b) => Number(b === 'complex') - Number(a === 'complex'))

/** Adds items from elsewhere to a firm's lists under their own ids. One whose label is taken is merged into its holder. */
export function joinLists(items: readonly Arrival[], lists: Reader, actor: Actor): SettledRow[] {
    const arriving = new Set(items.map(({ id }) => id))
    const hasKeeper = ({ mergedIntoId: id }: Arrival): boolean =>
        id !== null && (arriving.has(id) || lists.get('listItems', id) !== undefined)
    let rows = lists
    return KINDS.flatMap((kind) => {
        const missing = items.filter((item) => item.kind === kind && !lists.get('listItems', item.id))
        const unmerged = missing.filter((item) => !hasKeeper(item))
        const pointers = missing.filter(hasKeeper).map((item) => create('listItems', item.id, { order: 0, ...item }))
        const settled = settleWrites([...additionWrites(kind, unmerged, rows), ...pointers], actor.now, rows, actor)
        rows = settled.after
        return settled.rows
    })
}
