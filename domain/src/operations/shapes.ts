import { z } from 'zod'
import { isDate } from '../dates/days'
import { LIMITS } from '../limits'
import { CASE_STATUSES, CLIENT_SIDES, HEARING_STATES, LIST_KINDS, VISIBILITIES } from '../model'
import { Refusal } from '../refusal'
import { labelKey } from '../text/labelKey'

const REQUIRED = 'This is required.'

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

const caseFields = {
    caseNumber: filled(LIMITS.label),
    title: filled(LIMITS.title),
    courtId: id,
    caseTypeId: orEmpty(id),
    stageId: orEmpty(id),
    clientId: orEmpty(id),
    clientSide: z.enum(CLIENT_SIDES).nullable(),
    opposingParty: orEmpty(text(LIMITS.title)),
    opposingLawyerName: orEmpty(text(LIMITS.label)),
    opposingLawyerPhone: orEmpty(text(LIMITS.label)),
    filingDate: orEmpty(date),
    status: z.enum(CASE_STATUSES),
    visibility: z.enum(VISIBILITIES),
    notes,
}

const hearingFields = {
    date,
    time: orEmpty(time),
    itemNumber: orEmpty(text(20)),
    purposeId: orEmpty(id),
    state: z.enum(HEARING_STATES),
    outcome: orEmpty(text(LIMITS.notes)),
}

const clientFields = {
    name: filled(LIMITS.label),
    phone: orEmpty(phone),
    email: orEmpty(email),
    address: orEmpty(text(LIMITS.title)),
    notes,
}

const listItemFields = {
    label,
    code: orEmpty(text(LIMITS.label)),
    note: orEmpty(text(LIMITS.title)),
    group: orEmpty(text(LIMITS.label)),
    aliases: many(label, LIMITS.aliases),
    order: z.int().min(-1e9).max(1e9),
    archived: z.boolean(),
}

/** The rules of every input, declared once for forms and the API. Load this file lazily on a device. */
export const shapes = {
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
    notes,
    /** An edit's stamp. Left out, it means now. */
    updatedAt: instant.default(() => new Date().toISOString()),
    listKind: z.enum(LIST_KINDS),
    caseFields: z.object(caseFields),
    hearingFields: z.object(hearingFields),
    clientFields: z.object(clientFields),
    listItemFields: z.object(listItemFields),
}

export type Shapes = typeof shapes

/** Each faulty field with its first message. */
// fallow-ignore-next-line unused-export -- forms reach it through a lazy import
export function faultsIn(error: z.ZodError | undefined): Record<string, string> {
    const fields: Record<string, string> = {}
    for (const issue of error?.issues.slice(0, 50) ?? []) fields[issue.path.join('.') || 'body'] ??= issue.message
    return fields
}

/** The clean value, or a 422 that names the faulty fields. */
export function parseOrRefuse<T>(shape: z.ZodType<T>, value: unknown): T {
    const result = shape.safeParse(value)
    if (result.success) return result.data
    const fields = faultsIn(result.error)
    throw new Refusal(422, 'invalid', Object.values(fields)[0] ?? REQUIRED, fields)
}
