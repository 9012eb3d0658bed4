import { invalid } from '@advocate-diary/domain/refusal'
import type { ZodType } from 'zod'

// A list's cursor needs no signature: a forged one moves only within what its sender may see.

export function packCursor(value: unknown): string {
    return Buffer.from(JSON.stringify(value)).toString('base64url')
}

export function unpackCursor<T>(text: string, shape: ZodType<T>): T {
    try {
        return shape.parse(JSON.parse(Buffer.from(text, 'base64url').toString()))
    } catch {
        throw invalid('cursor', 'Send a cursor exactly as this route gave it.')
    }
}
