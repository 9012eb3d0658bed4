import type { ZodNumber, ZodString } from 'zod'
import { LIMITS } from '../limits'
import type { ValueShapes } from './valueShapes'

export function amountShape({ z }: ValueShapes): ZodNumber {
    return z
        .int('Give a whole number of minor units.')
        .min(0, 'An amount cannot be negative.')
        .max(LIMITS.amountMinor, 'This amount is too large.')
}

export function paymentShape(s: ValueShapes): ZodNumber {
    return amountShape(s).min(1, 'A payment must be more than 0.')
}

export function currencyShape({ z }: ValueShapes): ZodString {
    return z.string().regex(/^[A-Z]{3}$/, 'Give a currency code, as INR.')
}
