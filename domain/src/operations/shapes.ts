import { z } from 'zod'
import { LIST_KINDS } from '../model'
import { shapeOfFields } from '../records/recordShapes'
import { REQUIRED, valueShapes } from '../records/valueShapes'
import { Refusal } from '../refusal'

/** The rules of every input, declared once for forms and the API. Load this file lazily on a device. */
export const shapes = {
    ...valueShapes,
    fieldsOf: shapeOfFields,
    /** An edit's stamp. Left out, it means now. */
    updatedAt: valueShapes.instant.default(() => new Date().toISOString()),
    seen: z.string().optional().describe('Set by the app: what its device had seen. Leave it out'),
    listKind: z.enum(LIST_KINDS),
    caseFields: shapeOfFields('cases', ['typed']),
    hearingFields: shapeOfFields('hearings', ['typed']),
    clientFields: shapeOfFields('clients', ['typed']),
    listItemFields: shapeOfFields('listItems', ['typed']),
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
