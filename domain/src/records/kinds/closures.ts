import { LIMITS } from '../../limits'
import { deletedAt, field, flag, optional, optionalListItem, text, withDefault } from '../fields'
import { defineRecord } from '../record'

const reason = optional((s) => s.text(LIMITS.label))

/** Days on which courts do not sit: a weekday, a range of dates, or a weekday within a range. */
export const closures = defineRecord({
    parent: 'firm',
    seenBy: 'firm',
    fields: {
        /** Null for all the firm's courts. */
        complexId: optionalListItem('complex'),
        /** 0 for Sunday to 6 for Saturday. */
        weekday: withDefault(
            field('int', (s) => s.z.int().min(0).max(6).nullable()),
            null,
        ),
        /** Which of a month's such weekdays, as 2 for the second Saturday. None means every one. */
        weeks: withDefault(
            field('json', (s) => s.many(s.z.int().min(1).max(5), 5)),
            [],
        ),
        startsOn: optional((s) => s.date),
        endsOn: optional((s) => s.date),
        /** An exception: the courts sit on these dates after all. */
        sitting: flag(false),
        reason,
        deletedAt,
    },
    unmade: {},
    listed: { orderBy: ['sitting'], filters: ['complexId'] },
})

/** A user's own days away, which no colleague sees. */
export const leaves = defineRecord({
    parent: 'user',
    seenBy: 'owner',
    fields: { startsOn: text((s) => s.date), endsOn: text((s) => s.date), reason, deletedAt },
    unmade: {},
    listed: { orderBy: ['startsOn'] },
})
