import { randomUUID } from 'node:crypto'
import { defaultTimeZone } from '@advocate-diary/domain/countries'
import { addDays, dateIn } from '@advocate-diary/domain/dates/days'
import { starterItems } from '@advocate-diary/domain/lists/starter'
import { DEFAULT_SETTINGS, type Firm, type Member } from '@advocate-diary/domain/model'
import { additionWrites } from '@advocate-diary/domain/operations/lists/addListItems'
import { create, type Write } from '@advocate-diary/domain/operations/operation'
import { type SettledRow, settleWrites } from '@advocate-diary/domain/operations/settle'
import { Refusal } from '@advocate-diary/domain/refusal'
import { TRIAL_DAYS } from '@advocate-diary/domain/subscription'
import type { NewFirm, User } from '@advocate-diary/domain/wire'
import type { Db } from '../db/tables'
import type { Services } from '../services'
import { withLedger } from '../store/ledger'
import { LoadedRows } from '../store/loadedRows'

function newRows(writes: readonly Write[], user: User, firmId: string, now: string): SettledRow[] {
    return settleWrites(writes, now, new LoadedRows(), { userId: user.id, firmId, now }).rows
}

/** The rows that make a user an active member: their place in the firm, and their settings there. */
export function membershipRows(
    user: User,
    firmId: string,
    role: Member['role'],
    now: string,
    name?: string | null,
): SettledRow[] {
    const displayName = name ?? user.email.slice(0, user.email.indexOf('@'))
    const member = create('members', randomUUID(), {
        userId: user.id,
        email: user.email,
        displayName,
        role,
        status: 'active',
    })
    return newRows([member, create('settings', user.id, DEFAULT_SETTINGS)], user, firmId, now)
}

/** Makes the user's other requests wait for this transaction, so that two at once end in one firm. */
export async function lockUser(trx: Db, { id, email }: User): Promise<void> {
    await trx.updateTable('users').set({ email }).where('id', '=', id).execute()
}

/** Courts are left out: each advocate appears in a few of thousands. */
function starterWrites(countryCode: string): Write[] {
    return (['caseType', 'stage', 'purpose'] as const).flatMap((kind) => {
        const items = starterItems(countryCode, kind).map((item) => ({ ...item, id: randomUUID() }))
        return additionWrites(kind, items, new LoadedRows())
    })
}

export function createFirm({ db, now }: Services, user: User, given: NewFirm): Promise<Firm> {
    const time = now()
    const createdAt = new Date(time).toISOString()
    const { name, countryCode } = given
    const timeZone = given.timeZone ?? defaultTimeZone(countryCode)
    const firm: Firm = {
        id: randomUUID(),
        seq: 0,
        updatedAt: createdAt,
        name,
        countryCode,
        timeZone,
        ownerId: user.id,
        plan: 'trial',
        subscriptionState: 'trial',
        trialEndsAt: addDays(dateIn(timeZone, time), TRIAL_DAYS),
        createdAt,
    }
    return withLedger(db, firm.id, async (ledger) => {
        await lockUser(ledger.db, user)
        const active = ledger.db
            .selectFrom('members')
            .select('id')
            .where('userId', '=', user.id)
            .where('status', '=', 'active')
        if (await active.executeTakeFirst()) throw new Refusal(409, 'already_in_firm', 'You are already in a firm.')
        await ledger.store([
            { entity: 'firms', before: undefined, row: firm, stamps: { '*': time }, changed: true },
            ...membershipRows(user, firm.id, 'owner', createdAt, given.displayName),
            ...newRows(starterWrites(countryCode), user, firm.id, createdAt),
        ])
        return firm
    })
}
