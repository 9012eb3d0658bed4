import { LIMITS } from '../../limits'
import { deletedAt, notes, optional, text } from '../fields'
import { defineRecord } from '../record'

export const clients = defineRecord({
    parent: 'user',
    seenBy: 'owner',
    namedByCase: 'clientId',
    fields: {
        name: text((s) => s.filled(LIMITS.label)),
        phone: optional((s) => s.phone),
        email: optional((s) => s.email),
        address: optional((s) => s.text(LIMITS.title)),
        notes,
        deletedAt,
    },
    unmade: null,
    listed: { orderBy: ['name'] },
})
