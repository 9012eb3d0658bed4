import { LIMITS } from '../../limits'
import { choice, field, flag, lasting, managed, optional, optionalListItem, text, withDefault } from '../fields'
import { LIST_KINDS } from '../listKinds'
import { defineRecord } from '../record'

export const listItems = defineRecord({
    parent: 'firm',
    seenBy: 'firm',
    fields: {
        kind: lasting(choice(LIST_KINDS)),
        label: text((s) => s.label),
        order: field('int', (s) => s.z.int().min(-1e9).max(1e9)),
        archived: flag(false),
        code: optional((s) => s.text(LIMITS.label)),
        note: optional((s) => s.text(LIMITS.title)),
        group: optional((s) => s.text(LIMITS.label)),
        aliases: withDefault(
            field('json', (s) => s.many(s.label, LIMITS.aliases)),
            [],
        ),
        /** Only on a court. A complex's aliases hold its CNR prefixes. */
        complexId: optionalListItem('complex'),
        mergedIntoId: managed(optional((s) => s.id)),
        /** Merged because its label was taken when it was added, so a rename frees it. */
        mergedOnAdd: managed(flag(false)),
        /** Its adding was undone. It stays, archived, only for the cases that took it meanwhile. */
        undone: managed(flag(false)),
    },
    unmade: { archived: true, undone: true },
    listed: { orderBy: ['kind', 'order'], filters: ['kind'] },
})
