import { join } from 'node:path'
import { expect, test, vi } from 'vitest'
import { plan } from '../commands/plan'
import { freshDatabase, openFirm } from './harness'
import { tempFolder } from './processes'

async function openWithCommand() {
    vi.spyOn(console, 'log').mockImplementation(() => undefined)
    const database = { file: join(tempFolder(), 'diary.sqlite'), ...(await freshDatabase()) }
    return { ...(await openFirm(database)), run: (...args) => plan.run(['owner@example.com', ...args], { database }) }
}

test('a choice of plan is confirmed once, and does not come back after a late payment', async () => {
    const { backend, owner, run } = await openWithCommand()
    await owner.ok('POST', '/plan-link')
    await backend.db.updateTable('firms').set({ chosenPlan: 'Monthly' }).execute()
    await run('--state', 'active')
    expect(await owner.ok('GET', '/entitlement')).toMatchObject({ plan: 'Monthly', state: 'active' })
    await run('--state', 'active', '--plan', 'Yearly')
    await run('--state', 'past_due')
    await run('--state', 'active')
    expect(await owner.ok('GET', '/entitlement')).toMatchObject({ plan: 'Yearly', state: 'active' })
})

test('a trial that has ended is not reported as running', async () => {
    const { backend, run } = await openWithCommand()
    await backend.db.updateTable('firms').set({ trialEndsAt: '2020-01-01' }).execute()
    await expect(run('--state', 'trial')).rejects.toThrow('ended on 2020-01-01')
})
