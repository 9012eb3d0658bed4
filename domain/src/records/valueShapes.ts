import { z } from 'zod'
import { isDate } from '../dates/days'
import { LIMITS } from '../limits'
import { labelKey } from '../text/labelKey'

export const REQUIRED = 'This is required.'

// PostgreSQL cannot store NUL, and neither database keeps half of a surrogate pair.
const UNSTORABLE = /[\0\p{Surrogate}]/u

function text(max: number): z.ZodString {
    return z
        .string({ error: (issue) => (issue.input == null ? REQUIRED : 'This must be text.') })
        .max(max, { error: `Keep this to ${max.toLocaleString('en')} characters or fewer.`, abort: true })
        .refine((value) => !UNSTORABLE.test(value), 'This holds a character that cannot be stored.')
        .trim()
}

function filled(max: number): z.ZodString {
    return text(max).min(1, { error: REQUIRED, abort: true })
}

/** Null, or blank text which becomes null, or a value of this shape. */
function orEmpty(shape: z.ZodType<string, string>): z.ZodType<string | null, string | null> {
    return z
        .string('This must be text.')
        .nullable()
        .transform((value) => value?.trim() || null)
        .pipe(shape.nullable())
}

/** The length is checked first, so that an oversized array is refused before its items are read. */
function many<T extends z.ZodType>(shape: T, max: number = LIMITS.batch): z.ZodType<z.output<T>[], z.input<T>[]> {
    const message = `At most ${max.toLocaleString('en')} can be handled at once.`
    const checked = z.preprocess((value, context) => {
        if (Array.isArray(value) && value.length > max) context.addIssue({ code: 'custom', message })
        return value
    }, z.array(shape).max(max))
    return checked as unknown as z.ZodType<z.output<T>[], z.input<T>[]>
}

const id = z.guid({ error: (issue) => (issue.input ? 'This is not a valid id.' : REQUIRED) }).toLowerCase()
// Version 5 is kept for the hearings that outcomes make, so that nobody can take such an id first.
const newId = id.refine((value) => value[14] !== '5', 'Make ids with a random UUID.')
const date = filled(40).refine(isDate, 'Give a real date, as YYYY-MM-DD.').meta({ format: 'date' })
const time = z.string(REQUIRED).regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Give a time, as HH:mm.')
const instant = z.iso.datetime({ offset: true, error: 'Give an ISO 8601 timestamp.' })
const phone = z.string().regex(/^\+[1-9]\d{6,14}$/, 'Give a phone number with its country code, as +919876543210.')
const email = z.email('Give an e-mail address, as name@example.com.').max(254)
const label = filled(LIMITS.label).refine((value) => labelKey(value) !== '', 'A label needs a letter or a digit.')
const notes = text(LIMITS.notes)
    .nullable()
    .transform((value) => value ?? '')

/** The shapes of single values, from which fields and inputs are built. */
export const valueShapes = {
    z,
    text,
    filled,
    orEmpty,
    many,
    id,
    newId,
    date,
    time,
    instant,
    phone,
    email,
    /** A user's address, which matches whatever its case. */
    userEmail: filled(254).toLowerCase().pipe(email),
    label,
    notes,
}

export type ValueShapes = typeof valueShapes
