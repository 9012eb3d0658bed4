import { defineOperation, force, target } from '../operation'
import { precedenceOf } from '../precedence'
import { REPORTED_FIELDS } from './reported'

export const dismissReport = defineOperation({
    name: 'dismissReport',
    summary: 'Set a colleague’s report aside, leaving the case as it is',
    method: 'POST',
    path: '/reports/:id/dismiss',
    input: (s) => s.z.object({ id: s.id, updatedAt: s.updatedAt }),
    reads: ({ id }) => ({ reports: [id] }),
    apply({ id, updatedAt }, rows, actor) {
        const report = target(rows, 'reports', id, actor)
        target(rows, 'cases', report.caseId, actor)
        // A correction that the owner has not read stays for them to read.
        const corrected = precedenceOf(rows, updatedAt).missed('reports', id, ...REPORTED_FIELDS)
        return report.status === 'open' && !corrected ? [force('reports', id, { status: 'dismissed' })] : []
    },
    reply: ({ id }, rows) => rows.get('reports', id),
})
