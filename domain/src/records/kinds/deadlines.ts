import { LIMITS } from '../../limits'
import { caseId, deletedAt, flag, text } from '../fields'
import { defineRecord } from '../record'

/** Something to be done by a day, such as filing a reply. It is never a hearing. */
export const deadlines = defineRecord({
    parent: 'case',
    seenBy: 'caseReaders',
    readWithCase: true,
    fields: {
        caseId,
        dueOn: text((s) => s.date),
        text: text((s) => s.filled(LIMITS.title)),
        done: flag(false),
        deletedAt,
    },
    unmade: {},
    listed: { orderBy: ['dueOn'], filters: ['caseId'], period: 'dueOn' },
})
