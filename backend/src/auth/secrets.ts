import { createHash } from 'node:crypto'

/** Codes and tokens are stored only in this form. */
export function hashOf(secret: string): string {
    return createHash('sha256').update(secret).digest('base64url')
}
