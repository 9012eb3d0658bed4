import { hash } from 'node:crypto'

/** Codes and tokens are stored only in this form. */
export function hashOf(secret: string): string {
    return hash('sha256', secret, 'base64url')
}
