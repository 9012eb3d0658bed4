import { alreadyMade, create, defineOperation } from '../operation'

export const createClient = defineOperation({
    name: 'createClient',
    summary: 'Create a client',
    method: 'POST',
    path: '/clients',
    input: (s) =>
        s.clientFields.partial().extend({ id: s.newId, name: s.clientFields.shape.name, updatedAt: s.updatedAt }),
    reads: ({ id }) => ({ clients: [id] }),
    apply: (input, rows, actor) =>
        alreadyMade(rows, 'clients', input.id, actor) ? [] : [create('clients', input.id, input)],
    reply: ({ id }, rows) => rows.get('clients', id),
})
