import type { ZodNumber, ZodString } from 'zod'
import { LIMITS } from '../../limits'
import type { Shapes } from '../shapes'

export function amountShape({ z }: Shapes): ZodNumber {
    return z
        .int('Give a whole number of minor units.')
        .min(0, 'An amount cannot be negative.')
        .max(LIMITS.amountMinor, 'This amount is too large.')
}

export function paymentShape(s: Shapes): ZodNumber {
    return amountShape(s).min(1, 'A payment must be more than 0.')
}

export function currencyShape({ z }: Shapes): ZodString {
    return z.string().regex(/^[A-Z]{3}$/, 'Give a currency code, as INR.')
}
