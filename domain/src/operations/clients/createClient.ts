import { alreadyMade, create, defineOperation } from '../operation'

export const createClient = defineOperation({
    name: 'createClient',
    summary: 'Create a client',
    method: 'POST',
    path: '/clients',
    input: (s) =>
        s.clientFields.partial().extend({ id: s.newId, name: s.clientFields.shape.name, updatedAt: s.updatedAt }),
    reads: ({ id }) => ({ clients: [id] }),
    apply: ({ id, name, phone = null, email = null, address = null, notes = '' }, rows, actor) =>
        alreadyMade(rows, 'clients', id, actor)
            ? []
            : [create('clients', id, { name, phone, email, address, notes, deletedAt: null })],
    reply: ({ id }, rows) => rows.get('clients', id),
})
