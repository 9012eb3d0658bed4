import { randomUUID } from 'node:crypto'
import { defaultTimeZone } from '@advocate-diary/domain/countries'
import { addDays, dateIn } from '@advocate-diary/domain/dates/days'
import { starterItems } from '@advocate-diary/domain/lists/starter'
import type { Firm } from '@advocate-diary/domain/model'
import { additionWrites } from '@advocate-diary/domain/operations/lists/addListItems'
import type { Write } from '@advocate-diary/domain/operations/operation'
import { settleWrites } from '@advocate-diary/domain/operations/settle'
import { Refusal } from '@advocate-diary/domain/refusal'
import { TRIAL_DAYS } from '@advocate-diary/domain/subscription'
import type { NewFirm, User } from '@advocate-diary/domain/wire'
import type { Db } from '../db/tables'
import type { Services } from '../services'
import { withLedgers } from '../store/ledger'
import { LoadedRows } from '../store/loadedRows'
import { enterFirm, lockPlaces } from './enterFirm'

/** Courts are left out: each advocate appears in a few of thousands. */
function starterWrites(countryCode: string): Write[] {
    return (['caseType', 'stage', 'purpose'] as const).flatMap((kind) => {
        const items = starterItems(countryCode, kind).map((item) => ({ ...item, id: randomUUID() }))
        return additionWrites(kind, items, new LoadedRows())
    })
}

/** An address gets one trial, so a later firm of theirs has what is left of it. */
async function endOfEarlierTrial(db: Db, ownerId: string): Promise<string | undefined> {
    const owned = db
        .selectFrom('members')
        .innerJoin('firms', 'firms.id', 'members.firmId')
        .select('trialEndsAt')
        .where('userId', '=', ownerId)
        .where('role', '=', 'owner')
    return (await owned.orderBy('trialEndsAt').executeTakeFirst())?.trialEndsAt
}

export function createFirm({ db, now }: Services, user: User, given: NewFirm): Promise<Firm> {
    const time = now()
    const createdAt = new Date(time).toISOString()
    const { name, countryCode, displayName, starterLists = true } = given
    const timeZone = given.timeZone ?? defaultTimeZone(countryCode)
    return withLedgers(db, async (lock, trx) => {
        const places = await lockPlaces(trx, lock, user)
        if (places.some(({ status }) => status === 'active')) {
            throw new Refusal(409, 'already_in_firm', 'You are already in a firm.')
        }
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
            chosenPlan: null,
            trialEndsAt: (await endOfEarlierTrial(trx, user.id)) ?? addDays(dateIn(timeZone, time), TRIAL_DAYS),
            createdAt,
        }
        const actor = { userId: user.id, firmId: firm.id, now: createdAt }
        const lists = settleWrites(starterLists ? starterWrites(countryCode) : [], createdAt, new LoadedRows(), actor)
        const ledger = await lock(firm.id)
        await ledger.store([
            { entity: 'firms', before: undefined, row: firm, stamps: { '*': time }, changed: true },
            ...lists.rows,
        ])
        await enterFirm(lock, places, { user, firmId: firm.id, role: 'owner', name: displayName }, time)
        return firm
    })
}
