import fc from 'fast-check'
import { expect, test } from 'vitest'
import { Chambers } from './support/datesChambers'

const RUNS = Number(process.env.DATES_RUNS ?? 40)
const STEPS = 200

test('after each edit no date or note is lost, no day is doubled and status agrees', { timeout: RUNS * 5_000 }, () => {
    let clashes = 0
    const property = fc.property(fc.noBias(fc.infiniteStream(fc.noBias(fc.nat()))), (numbers) => {
        const chambers = new Chambers((bound) => numbers.next().value % bound)
        for (let step = 0; step < STEPS; step++) chambers.step()
        clashes += chambers.backend.all('clashes').length
    })
    fc.assert(property, { seed: 1, numRuns: RUNS })
    expect(clashes).toBeGreaterThan(RUNS)
})
