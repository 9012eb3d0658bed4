import { isDerivedId } from '../../hearings/otherDates'
import { LIMITS } from '../../limits'
import { Holders } from '../../lists/holders'
import { shelvedBy } from '../../lists/shelves'
import { LIST_KINDS } from '../../model'
import { unknownId } from '../../refusal'
import { sortLabels } from '../../text/naturalOrder'
import { additionWrites, lastOrderIn } from '../lists/addListItems'
import { type Actor, alreadyMade, create, defineOperation, named, type Reader, update, type Write } from '../operation'
import { settleWrites } from '../settle'
import type { NewClient, NewLabel } from './entries'
import { entryShapes } from './entryShapes'
import { knownCaseWrites } from './knownCase'
import { newCaseWrites } from './newCase'

/** A court without a complex is put into that of the alike one that joins it. */
function placingWrites(labels: readonly NewLabel[], rows: Reader): Write[] {
    return labels.flatMap(({ mergedIntoId, complexId }) => {
        const keeper = complexId ? rows.get('listItems', mergedIntoId ?? '') : undefined
        if (!keeper || keeper.complexId) return []
        return new Holders(rows, rows.listOf('court')).of({ ...keeper, complexId })
            ? []
            : update('listItems', keeper.id, { complexId })
    })
}

/** Gives courts their places from A to Z, after the list's. They keep their turns, which decide who joins whom. */
function withOrders(courts: readonly NewLabel[], rows: Reader): (NewLabel & { order?: number })[] {
    const first = lastOrderIn(rows.listOf('court')) + 1
    const orders = new Map(sortLabels(courts).map(({ id }, at) => [id, first + at]))
    return courts.map((court) => ({ ...court, order: orders.get(court.id) }))
}

function labelWrites(labels: readonly NewLabel[], rows: Reader): Write[] {
    const added = [...shelvedBy(labels, ({ kind }) => kind)].flatMap(([kind, items]) =>
        additionWrites(kind, kind === 'court' ? withOrders(items, rows) : items, rows, { adopt: true }),
    )
    const standing = new Set(
        added.flatMap(({ id, mode, fields }) => (mode === 'create' && !fields.mergedIntoId ? id : [])),
    )
    const changed = labels.flatMap(({ id, aliases, mergedIntoId }) => {
        const item = rows.get('listItems', id)
        if (!item) return mergedIntoId && standing.has(id) ? update('listItems', id, { mergedIntoId }) : []
        if (!aliases) return update('listItems', id, { archived: false })
        return update('listItems', id, {
            aliases: [...new Set([...item.aliases, ...aliases])].slice(0, LIMITS.aliases),
        })
    })
    return [...added, ...changed, ...placingWrites(labels, rows)]
}

function clientWrite({ id, name, phone, email }: NewClient, rows: Reader, actor: Actor): Write {
    if (!rows.get('clients', id)) return create('clients', id, { name, phone, email })
    const client = named(rows, 'clients', id, actor, 'id')
    return update('clients', id, { phone: client.phone ? undefined : phone, email: client.email ? undefined : email })
}

export const importCases = defineOperation({
    name: 'importCases',
    summary: 'Add a file’s cases with their labels and clients, and check the known ones against it',
    method: 'POST',
    path: '/cases/import',
    input: (s) => s.z.object({ ...entryShapes(s), today: s.date, updatedAt: s.updatedAt }),
    reads: ({ labels, clients, added, known }) => ({
        cases: [...added, ...known].map(({ id }) => id),
        clients: [...clients.map(({ id }) => id), ...[...added, ...known].map(({ fields }) => fields.clientId)],
        lists: LIST_KINDS,
        listItems: labels.map(({ id }) => id),
    }),
    apply({ labels, clients, added, known, today, updatedAt }, rows, actor) {
        const ids = [
            ...clients.map(({ id }) => id),
            ...[...added, ...known].flatMap(({ id, hearingId }) => [id, hearingId]),
        ]
        const reserved = [...labels, ...clients].some(
            ({ id }) => isDerivedId(id) && !rows.get('listItems', id) && !rows.get('clients', id),
        )
        if (reserved || new Set(ids).size < ids.length) throw unknownId('id')
        const lists = labelWrites(labels, rows)
        const over = (base: Reader, writes: readonly Write[]): Reader =>
            writes.length > 0 ? settleWrites(writes, updatedAt, base, actor).after : base
        const listed = known.length > 0 ? over(rows, lists) : rows
        const setting = { rows: listed, today, updatedAt, after: (writes: readonly Write[]) => over(listed, writes) }
        const outcomeAt = new Date(updatedAt).toISOString()
        return [
            ...lists,
            ...clients.map((client) => clientWrite(client, rows, actor)),
            ...added.flatMap((entry) =>
                alreadyMade(rows, 'cases', entry.id, actor) ? [] : newCaseWrites(entry, outcomeAt),
            ),
            ...known.flatMap((entry) =>
                knownCaseWrites(entry, named(rows, 'cases', entry.id, actor, 'known'), setting),
            ),
        ]
    },
})
