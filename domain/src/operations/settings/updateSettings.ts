import { settings } from '../../records/kinds/settings'
import { defineOperation, type Stamped, update } from '../operation'

/** Nobody has to pay, or be in the firm, to stop the e-mails. */
function stopsMail(input: Stamped & { emailReminder?: boolean }): boolean {
    return input.emailReminder === false && Object.keys(input).filter((name) => name in settings.fields).length === 1
}

export const updateSettings = defineOperation({
    name: 'updateSettings',
    summary: 'Change the user’s settings',
    method: 'PATCH',
    path: '/settings',
    input: (s) => s.fieldsOf('settings', ['typed']).partial().extend({ updatedAt: s.updatedAt }),
    reads: () => ({ settings: true }),
    apply: ({ updatedAt: _, ...fields }, _rows, actor) => [update('settings', actor.userId, fields)],
    whenExpired: stopsMail,
    whenRemoved: stopsMail,
    reply: (_input, rows, actor) => rows.get('settings', actor.userId),
})
