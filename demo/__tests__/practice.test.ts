import { starterItems } from '@advocate-diary/domain/lists/starter'
import { expect, test } from 'vitest'
import { Practice } from '../practice'

const today = '2027-03-10'
const listItems = ['caseType', 'stage', 'purpose'].flatMap((kind) =>
    starterItems('IN', kind).map((item, order) => ({ ...item, id: `${kind}${order}`, kind, order })),
)
const generate = (size) => [...new Practice({ today, ...size }, { firmId: 'f', ownerId: 'u', listItems }).rows()]

test('a large practice has 600 open cases, ten hearings a case, and 25 today in six courts', () => {
    const rows = generate({ cases: 2_000 })
    const of = (wanted) => rows.filter(({ entity }) => entity === wanted).map(({ row }) => row)
    const todays = new Set(of('hearings').flatMap(({ date, caseId }) => (date === today ? caseId : [])))
    expect(of('cases').filter(({ status }) => status === 'open')).toHaveLength(600)
    expect(new Set(of('hearings').map(({ id }) => id)).size).toBe(20_000)
    expect(todays.size).toBe(25)
    expect(new Set(of('cases').flatMap(({ id, courtId }) => (todays.has(id) ? courtId : []))).size).toBe(6)
})

test('the seed decides the rows', () => {
    expect(generate({ cases: 5, seed: 3 })).toEqual(generate({ cases: 5, seed: 3 }))
    expect(generate({ cases: 5, seed: 3 })).not.toEqual(generate({ cases: 5, seed: 4 }))
})
