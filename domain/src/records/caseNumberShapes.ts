import type { ZodType } from 'zod'
import { cnrOf } from '../cnr'
import { LIMITS } from '../limits'
import type { ValueShapes } from './valueShapes'

export function cnrShape(s: ValueShapes): ZodType<string, string> {
    return s
        .text(LIMITS.label)
        .transform(cnrOf)
        .pipe(s.z.string('A CNR has 16 letters and digits, as KABC010012342024.'))
}

/** A list, or the numbers as they are typed: with commas, semicolons or line breaks between them. */
export function otherNumbersShape(s: ValueShapes): ZodType<string[], string[] | string | null> {
    const split = (value: unknown): unknown =>
        typeof value === 'string' ? value.split(/[,;\n]/).filter((part) => part.trim()) : (value ?? [])
    return s.z.preprocess(split, s.many(s.filled(LIMITS.label), LIMITS.otherNumbers)) as ZodType<string[], string[]>
}
