import { freshDatabase } from '@advocate-diary/backend/__tests__/harness'
import { forkStandIn } from '@advocate-diary/backend/__tests__/processes'
import { startStandIn } from '@advocate-diary/backend/standIn'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { expectSoundAtRest } from './support/atRest'
import { Simulation } from './support/simulation'

// The full-size run is `SIMULATION_RUNS=700 npx vitest run simulation`.
const RUNS = Number(process.env.SIMULATION_RUNS ?? 8)
const STEPS = 500

function randomFrom(seed) {
    const numbers = fc.sample(fc.noBias(fc.infiniteStream(fc.noBias(fc.nat()))), { seed, numRuns: 1 })[0]
    return (bound) => numbers.next().value % bound
}

test('three users on five unreliable devices lose nothing and leak nothing', { timeout: RUNS * 120_000 }, async () => {
    let operations = 0
    const run = fc.asyncProperty(fc.noBias(fc.noShrink(fc.integer())), async (seed) => {
        const clock = { time: Date.parse('2027-03-01T04:00:00Z') }
        const options = { ...(await freshDatabase()), now: () => clock.time }
        // On PostgreSQL, two backend processes share the database.
        const servers = [await startStandIn(options)]
        if (options.databaseUrl) servers.push(await forkStandIn(servers[0], options))
        try {
            const simulation = new Simulation(servers, clock, randomFrom(seed))
            await simulation.open()
            for (let step = 0; step < STEPS; step++) await simulation.step()
            await simulation.rest()
            await expectSoundAtRest(simulation)
            operations += simulation.operations
        } finally {
            await Promise.all(servers.map((server) => server.close()))
        }
    })
    await fc.assert(run, { seed: Number(process.env.SIMULATION_SEED ?? 1), numRuns: RUNS })
    console.info(`${operations} saved operations in ${RUNS} runs`)
    expect(operations).toBeGreaterThan(RUNS * 50)
})
