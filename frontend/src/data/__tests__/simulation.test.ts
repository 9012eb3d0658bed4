import crypto from 'node:crypto'
import { syncBuiltinESMExports } from 'node:module'
import { freshDatabase } from '@advocate-diary/backend/__tests__/harness'
import { forkStandIn } from '@advocate-diary/backend/__tests__/processes'
import { startStandIn } from '@advocate-diary/backend/standIn'
import fc from 'fast-check'
import { expect, onTestFinished, test } from 'vitest'
import { expectSoundAtRest } from './support/atRest'
import { loseEverything } from './support/disasters'
import { Simulation } from './support/simulation'

// The full-size run is `SIMULATION_RUNS=180 npx vitest run simulation`.
const RUNS = Number(process.env.SIMULATION_RUNS ?? 5)
const FIRST_SEED = Number(process.env.SIMULATION_SEED ?? 1)
const STEPS = 400

function makeIdsWith(randomUUID) {
    Object.assign(crypto, { randomUUID })
    syncBuiltinESMExports()
}

function randomFrom(seed) {
    const numbers = fc.sample(fc.noBias(fc.infiniteStream(fc.noBias(fc.nat()))), { seed, numRuns: 1 })[0]
    return (bound) => numbers.next().value % bound
}

test('three users on five unreliable devices lose nothing and leak nothing', { timeout: RUNS * 120_000 }, async () => {
    const clock = {}
    const options = { ...(await freshDatabase()), now: () => clock.time ?? 0 }
    // On PostgreSQL, two backend processes share the database.
    const servers = [await startStandIn(options)]
    if (options.databaseUrl) servers.push(await forkStandIn(servers[0], options))
    onTestFinished(() => Promise.all(servers.map((server) => server.close())))
    onTestFinished(makeIdsWith.bind(null, crypto.randomUUID))
    const spareBackups = []
    const total = { operations: 0, losses: 0 }
    for (let seed = FIRST_SEED; seed < FIRST_SEED + RUNS; seed++) {
        Object.assign(clock, { time: Date.parse('2027-03-01T04:00:00Z'), fast: false })
        await loseEverything(servers[0])
        const simulation = new Simulation(servers, clock, randomFrom(seed), spareBackups)
        // The backend's ids come from the seed too, so that a failure can be run again.
        makeIdsWith(new Simulation(servers, clock, randomFrom(-seed)).newId)
        try {
            await simulation.open()
            for (let step = 0; step < STEPS; step++) await simulation.step()
            await simulation.rest()
            await expectSoundAtRest(simulation)
        } catch (error) {
            throw Object.assign(error, { message: `With SIMULATION_SEED=${seed}: ${error.message}` })
        }
        spareBackups.push(...simulation.backups)
        total.operations += simulation.operations
        total.losses += simulation.losses.count
    }
    console.info(`${total.operations} saved operations and ${total.losses} lost histories in ${RUNS} runs`)
    expect(total.operations).toBeGreaterThan(RUNS * 50)
})
