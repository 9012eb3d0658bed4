import { existsSync, readFileSync } from 'node:fs'
import { z } from 'zod'
import builtIn from './plans.json'

const PLANS = z.array(
    z.object({
        name: z.string().regex(/^[\p{L}\p{N} +-]{1,60}$/u),
        description: z.string(),
        price: z.string().optional(),
    }),
)

export type Plan = z.output<typeof PLANS>[number]

/** The plans in this file, or the built-in ones where there is none. */
export function readPlans(file?: string): Plan[] {
    if (!file || !existsSync(file)) return builtIn
    try {
        return PLANS.parse(JSON.parse(readFileSync(file, 'utf8')))
    } catch (cause) {
        throw new Error(`${file} must be a JSON array of {name, description, price}.`, { cause })
    }
}
