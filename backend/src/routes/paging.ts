import { LIMITS } from '@advocate-diary/domain/limits'
import { z } from 'zod'

const LIMIT_RULE = `Give a whole number from 1 to ${LIMITS.feedPage.toLocaleString('en')}.`

export function pagingShape(
    defaultLimit: number,
): z.ZodObject<{ cursor: z.ZodOptional<z.ZodString>; limit: z.ZodType<number> }> {
    const limit = z.coerce.number(LIMIT_RULE).int(LIMIT_RULE).min(1, LIMIT_RULE).max(LIMITS.feedPage, LIMIT_RULE)
    return z.object({ cursor: z.string().optional(), limit: limit.default(defaultLimit) })
}
