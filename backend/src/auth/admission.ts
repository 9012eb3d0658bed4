import { Refusal } from '@advocate-diary/domain/refusal'
import type { Services } from '../services'

async function checkListed(
    { db, invitedOnly }: Services,
    email: string,
    tables: readonly ('admissions' | 'members' | 'users')[],
): Promise<void> {
    if (!invitedOnly) return
    for (const table of tables) {
        if (await db.selectFrom(table).select('email').where('email', '=', email).executeTakeFirst()) return
    }
    const message = 'This server is by invitation. Ask your firm to invite you, or whoever runs it to admit you.'
    throw new Refusal(403, 'invited_only', message)
}

export function checkMaySignIn(services: Services, email: string): Promise<void> {
    return checkListed(services, email, ['users', 'members', 'admissions'])
}

export function checkMayMakeFirm(services: Services, email: string): Promise<void> {
    return checkListed(services, email, ['admissions'])
}
