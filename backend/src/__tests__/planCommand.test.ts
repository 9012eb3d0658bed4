import { expect, test, vi } from 'vitest'
import { plan } from '../commands/plan'
import { openFirm } from './harness'

// The command is handed the running backend's database in place of a location.
vi.mock('../db/open', async (original) => ({ ...(await original()), withDatabase: (db, work) => work(db) }))
vi.spyOn(console, 'log').mockImplementation(() => undefined)

const run = ({ db }, ...args) => plan.run(['owner@example.com', ...args], { database: db })

test('a choice of plan is confirmed once, and does not come back after a late payment', async () => {
    const { backend, owner } = await openFirm()
    await owner.ok('POST', '/plan-link')
    await backend.db.updateTable('firms').set({ chosenPlan: 'Monthly' }).execute()
    await run(backend, '--state', 'active')
    expect(await owner.ok('GET', '/entitlement')).toMatchObject({ plan: 'Monthly', state: 'active' })
    await run(backend, '--state', 'active', '--plan', 'Yearly')
    await run(backend, '--state', 'past_due')
    await run(backend, '--state', 'active')
    expect(await owner.ok('GET', '/entitlement')).toMatchObject({ plan: 'Yearly', state: 'active' })
})

test('a trial that has ended is not reported as running', async () => {
    const { backend } = await openFirm()
    await backend.db.updateTable('firms').set({ trialEndsAt: '2020-01-01' }).execute()
    await expect(run(backend, '--state', 'trial')).rejects.toThrow('ended on 2020-01-01')
})
