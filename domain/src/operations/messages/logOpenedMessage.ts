import { alreadyMade, create, defineOperation, named } from '../operation'

/** An edit, because a phone's own SMS app works with no connection to the server. */
export const logOpenedMessage = defineOperation({
    name: 'logOpenedMessage',
    summary: 'Log a message that was opened in one of the user’s own apps. Nothing is sent, and no limit applies',
    method: 'POST',
    path: '/messages/opened',
    input: (s) => s.fieldsOf('messages', ['typed']).extend({ id: s.newId, caseId: s.id, updatedAt: s.updatedAt }),
    reads: ({ id, caseId, clientId }) => ({ messages: [id], cases: [caseId], clients: [clientId] }),
    apply({ id, updatedAt, ...message }, rows, actor) {
        named(rows, 'cases', message.caseId, actor, 'caseId')
        named(rows, 'clients', message.clientId, actor, 'clientId')
        if (alreadyMade(rows, 'messages', id, actor)) return []
        return [create('messages', id, { ...message, state: 'queued', viaDevice: true, createdAt: updatedAt })]
    },
    reply: ({ id }, rows) => rows.get('messages', id),
})
