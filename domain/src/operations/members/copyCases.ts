import type { Case, Hearing } from '../../model'
import { unknownId } from '../../refusal'
import { derivedId } from '../derivedId'
import { alreadyMade, create, defineOperation, type Reader, type Write } from '../operation'

/** The same on the device and in the backend. It passes for a random id, as version 5 marks an outcome's hearing. */
function idOfCopy(caseId: string, id: string): string {
    const derived = derivedId(`${caseId} ${id}`)
    return `${derived.slice(0, 14)}4${derived.slice(15)}`
}

/** Each hearing's new id. One that an outcome made still follows from that outcome's, so that it can be corrected. */
function hearingIds(caseId: string, hearings: readonly Hearing[]): Map<string | null, string> {
    const next = new Map(hearings.map(({ id }) => [id, derivedId(id)]))
    const derived = new Set(next.values())
    const ids = new Map<string | null, string>()
    for (const first of hearings.filter(({ id }) => !derived.has(id))) {
        let copy = idOfCopy(caseId, first.id)
        for (let id = first.id; next.has(id); id = next.get(id) as string) {
            ids.set(id, copy)
            copy = derivedId(copy)
        }
    }
    return ids
}

function copyWrites(source: Case, caseId: string, clientId: string | null, rows: Reader): Write[] {
    const hearings = rows.hearingsOf(source.id).filter(({ hidden }) => !hidden)
    const ids = hearingIds(caseId, hearings)
    const unattended = { caseId, attendingId: null, formerAttendingId: null }
    return [
        create('cases', caseId, { ...source, clientId, visibility: 'private', madePrivateAt: null }),
        ...hearings.map((hearing) =>
            create('hearings', ids.get(hearing.id) as string, {
                ...hearing,
                ...unattended,
                nextHearingId: ids.get(hearing.nextHearingId),
            }),
        ),
        ...rows
            .partsOf('deadlines', source.id)
            .filter(({ deletedAt }) => !deletedAt)
            .map((deadline) => create('deadlines', idOfCopy(caseId, deadline.id), { ...deadline, caseId })),
    ]
}

export const copyCases = defineOperation({
    name: 'copyCases',
    summary:
        'Copy the shared cases of a user who has left into one’s own diary. A new `clientId` is made from the card',
    method: 'POST',
    path: '/cases/copy',
    input: (s) =>
        s.z.object({
            leaverId: s.id,
            copies: s.many(s.z.object({ caseId: s.id, id: s.newId, clientId: s.newId.nullish() })),
            updatedAt: s.updatedAt,
        }),
    reads: ({ leaverId, copies }) => ({
        users: [leaverId],
        cases: copies.flatMap(({ caseId, id }) => [caseId, id]),
        clients: copies.map(({ clientId }) => clientId),
        lists: ['court', 'caseType', 'stage', 'purpose'],
    }),
    apply({ leaverId, copies }, rows, actor) {
        const leaver = rows.all('members').find(({ userId }) => userId === leaverId)
        if (leaver?.status !== 'removed') throw unknownId('leaverId')
        const made = new Set<string>()
        const isNew = (entity: 'cases' | 'clients', id: string): boolean =>
            !made.has(id) && !alreadyMade(rows, entity, id, actor) && Boolean(made.add(id))
        return copies.flatMap(({ caseId, id, clientId }) => {
            if (!isNew('cases', id)) return []
            const source = rows.get('cases', caseId)
            if (source?.ownerId !== leaverId) throw unknownId('caseId')
            const { clientCard } = source
            if (!clientCard || !clientId) return copyWrites(source, id, null, rows)
            const client = isNew('clients', clientId) ? [create('clients', clientId, clientCard)] : []
            return [...client, ...copyWrites(source, id, clientId, rows)]
        })
    },
})
