import { starterItems } from '@advocate-diary/domain/lists/starter'
import { expect, test } from 'vitest'
import { ecourtsFile } from '../ecourtsFile'
import { CITY_CASES, Practice } from '../practice'

const today = '2027-03-10'
const listItems = ['caseType', 'stage', 'purpose'].flatMap((kind) =>
    starterItems('IN', kind).map((item, order) => ({ ...item, id: `${kind}${order}`, kind, order })),
)
const generate = (size) => [...new Practice({ today, ...size }, { firmId: 'f', ownerId: 'u', listItems }).rows()]

const city = generate({ cases: CITY_CASES })
const of = (wanted) => city.filter(({ entity }) => entity === wanted).map(({ row }) => row)
const median = (numbers) => numbers.sort((a, b) => a - b)[Math.floor(numbers.length / 2)]
const distinct = (values) => new Set(values).size
const repeated = (values) => values.filter((value) => values.indexOf(value) !== values.lastIndexOf(value))
const courts = of('listItems').filter(({ kind }) => kind === 'court')

test('the city practice has 210 long labels in 64 complexes, eight of which stand in several', () => {
    const labels = courts.map(({ label }) => label)
    expect([labels.length, distinct(courts.map(({ complexId }) => complexId))]).toEqual([210, 64])
    expect([distinct(repeated(labels)), repeated(labels).length]).toEqual([8, 22])
    expect(median(labels.map(({ length }) => length))).toBeCloseTo(47, -0.7)
})

test('its busy day has 31 hearings in 22 courts of six complexes', () => {
    const listed = new Set(of('hearings').flatMap(({ date, caseId }) => (date === today ? caseId : [])))
    const sitting = courts.filter((court) =>
        of('cases').some(({ id, courtId }) => listed.has(id) && courtId === court.id),
    )
    expect([listed.size, sitting.length, distinct(sitting.map(({ complexId }) => complexId))]).toEqual([31, 22, 6])
    expect(distinct(of('hearings').map(({ id }) => id))).toBe(10 * CITY_CASES)
})

test('its eCourts file has 631 live cases, with a median gap near 46 days, and one in seven travelling together', () => {
    const entries = JSON.parse(ecourtsFile({ cases: CITY_CASES, today })).map((entry) => JSON.parse(entry))
    const live = entries.filter((entry) => !entry.date_of_decision)
    expect([distinct(entries.map(({ cino }) => cino)), live.length]).toEqual([CITY_CASES, 631])
    expect(live.every((entry) => entry.date_last_list < today && entry.date_next_list >= today)).toBe(true)
    const gaps = live.map((entry) => (Date.parse(entry.date_next_list) - Date.parse(entry.date_last_list)) / 86_400_000)
    expect(median(gaps)).toBeCloseTo(46, -1)
    const listings = live.map((entry) => `${entry.court_no_desg_name} ${entry.date_last_list} ${entry.date_next_list}`)
    expect(repeated(listings).length / live.length).toBeCloseTo(0.13, 1)
})

test('the seed decides the rows', () => {
    expect(generate({ cases: 5, seed: 3 })).toEqual(generate({ cases: 5, seed: 3 }))
    expect(generate({ cases: 5, seed: 3 })).not.toEqual(generate({ cases: 5, seed: 4 }))
})
