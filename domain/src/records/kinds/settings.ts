import { choice, flag, text, withDefault } from '../fields'
import { defineRecord } from '../record'
import { VISIBILITIES } from './cases'

export const settings = defineRecord({
    parent: 'user',
    seenBy: 'owner',
    parentsId: true,
    fields: {
        reminderTime: withDefault(
            text((s) => s.time),
            '08:00',
        ),
        dayBefore: flag(true),
        outcomeReminder: flag(true),
        emailReminder: flag(false),
        feeModule: flag(false),
        defaultVisibility: withDefault(choice(VISIBILITIES), 'private'),
    },
    unmade: null,
    listed: null,
})
