import { defineOperation, update } from '../operation'

export const updateSettings = defineOperation({
    name: 'updateSettings',
    summary: 'Change the user’s settings',
    method: 'PATCH',
    path: '/settings',
    input: (s) =>
        s.z
            .object({
                reminderTime: s.time,
                dayBefore: s.z.boolean(),
                emailReminder: s.z.boolean(),
                feeModule: s.z.boolean(),
                defaultVisibility: s.caseFields.shape.visibility,
            })
            .partial()
            .extend({ updatedAt: s.updatedAt }),
    reads: () => ({ settings: true }),
    apply: ({ updatedAt: _, ...fields }, _rows, actor) => [update('settings', actor.userId, fields)],
    // Nobody has to pay to stop the e-mails.
    whenExpired: ({ updatedAt: _, ...fields }) => fields.emailReminder === false && Object.keys(fields).length === 1,
    reply: (_input, rows, actor) => rows.get('settings', actor.userId),
})
