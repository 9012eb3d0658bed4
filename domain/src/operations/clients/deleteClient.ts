import type { Case } from '../../model'
import { Refusal } from '../../refusal'
import { defineOperation, target, update } from '../operation'

const NAMED = 3

/** Why a client with these cases cannot be deleted. */
export function stillLinked(cases: readonly Case[]): Refusal {
    const names = cases
        .slice(0, NAMED)
        .map(({ caseNumber, deletedAt }) => (deletedAt ? `${caseNumber} (in Recently deleted)` : caseNumber))
    const more = cases.length > NAMED ? ` and ${cases.length - NAMED} more` : ''
    return new Refusal(
        422,
        'client_linked',
        `This client is linked to ${names.join(', ')}${more}, so cannot be deleted.`,
    )
}

export const deleteClient = defineOperation({
    name: 'deleteClient',
    summary: 'Delete a client who is linked to no case',
    method: 'DELETE',
    path: '/clients/:id',
    input: (s) => s.z.object({ id: s.id, updatedAt: s.updatedAt }),
    reads: ({ id }) => ({ clients: [id], casesOfClients: [id] }),
    apply({ id }, rows, actor) {
        target(rows, 'clients', id, actor)
        const cases = rows.casesOfClient(id)
        if (cases.length > 0) throw stillLinked(cases)
        return [update('clients', id, { deletedAt: actor.now })]
    },
})
