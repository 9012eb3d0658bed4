import { isRecorded } from '../../caseRules'
import { defineOperation, named, update } from '../operation'
import { precedenceOf } from '../precedence'
import { attendingWrite } from './attending'
import { reached } from './reached'

export const assignHearings = defineOperation({
    name: 'assignHearings',
    summary: 'Name the colleague who attends these hearings, sharing the cases named for that. Recorded ones are left',
    method: 'POST',
    path: '/hearings/assign',
    input: (s) =>
        s.z.object({
            hearingIds: s.many(s.id),
            attendingId: s.orEmpty(s.id),
            shareCaseIds: s.many(s.id).default([]),
            updatedAt: s.updatedAt,
        }),
    reads: ({ hearingIds, attendingId, shareCaseIds }) => ({
        hearings: hearingIds,
        cases: shareCaseIds,
        users: [attendingId],
    }),
    apply({ hearingIds, attendingId, shareCaseIds, updatedAt }, rows, actor) {
        const precedence = precedenceOf(rows, updatedAt)
        const shared = { visibility: 'firm' } as const
        const toShare = new Set(shareCaseIds.map((id) => named(rows, 'cases', id, actor, 'shareCaseIds').id))
        const assigned = hearingIds.flatMap((id) => {
            const hearing = reached(named(rows, 'hearings', id, actor, 'hearingIds'), rows)
            const matter = {
                ...named(rows, 'cases', hearing.caseId, actor, 'hearingIds'),
                ...(toShare.has(hearing.caseId) && shared),
            }
            return isRecorded(hearing) ? [] : attendingWrite(hearing, matter, attendingId, rows, precedence)
        })
        return [...Array.from(toShare, (id) => update('cases', id, shared)), ...assigned]
    },
})
