import { expect, test } from 'vitest'
import { addDays } from '../../dates/days'
import { listOf } from '../../lists/__tests__/listOf'
import { readerOf } from '../../lists/keeper'
import { DEFAULTS } from '../../records/table'
import { closedDays } from '../closedDays'
import { patternName } from '../names'

const items = listOf(
    { label: 'Civil', kind: 'complex' },
    { label: 'Old civil', kind: 'complex', mergedIntoId: 'Civil' },
    { label: 'Criminal', kind: 'complex' },
    { label: 'ADJ', complexId: 'Civil' },
    { label: 'CJM', complexId: 'Criminal' },
    'High Court',
)
const SATURDAYS = { weekday: 6, weeks: [2, 4] }
const on = (startsOn, endsOn = startsOn) => ({ startsOn, endsOn })

function calendarOf(closures, leaves = []) {
    const rows = { closures, leaves }
    return closedDays({
        ...readerOf(items),
        all: (entity) => rows[entity].map((row, id) => ({ ...DEFAULTS[entity], id, ...row })),
    })
}

const why = ({ closed }) => closed.map(({ label, complex }) => (complex ? `${label} in ${complex.label}` : label))
const closedCourts = (dayOf, date) =>
    ['ADJ', 'CJM', 'High Court'].filter((court) => dayOf(date, court).closed.length > 0)

test('second and fourth Saturdays are counted within each month', () => {
    const dayOf = calendarOf([SATURDAYS])
    const days = Array.from({ length: 61 }, (_, at) => addDays('2027-05-01', at))
    expect(days.flatMap((date) => why(dayOf(date)).map((label) => `${date} ${label}`))).toEqual([
        '2027-05-08 Second Saturday',
        '2027-05-22 Fourth Saturday',
        '2027-06-12 Second Saturday',
        '2027-06-26 Fourth Saturday',
    ])
})

test('a vacation closes its complex alone, from its first day to its last, through merges', () => {
    const dayOf = calendarOf([{ ...on('2027-06-01', '2027-06-30'), complexId: 'Old civil', reason: 'Vacation' }])
    const dates = ['2027-05-31', '2027-06-01', '2027-06-30', '2027-07-01']
    expect(dates.map((date) => closedCourts(dayOf, date))).toEqual([[], ['ADJ'], ['ADJ'], []])
    expect(why(dayOf('2027-06-15'))).toEqual(['Vacation in Civil'])
})

test('an exception opens a day for the firm or for one complex', () => {
    const dayOf = calendarOf([
        SATURDAYS,
        { ...on('2027-05-08'), sitting: true, complexId: 'Criminal' },
        { ...on('2027-06-12'), sitting: true },
        { ...on('2027-06-01', '2027-06-30'), complexId: 'Civil' },
    ])
    expect(closedCourts(dayOf, '2027-05-08')).toEqual(['ADJ', 'High Court'])
    expect(closedCourts(dayOf, '2027-06-12')).toEqual(['ADJ'])
    expect(['CJM', 'ADJ'].map((court) => dayOf('2027-06-12', court).sitting)).toEqual([true, false])
})

test('a complex that sits through a vacation keeps its Sundays, second Saturdays and holidays', () => {
    const may = on('2027-05-03', '2027-05-29')
    const dayOf = calendarOf([SATURDAYS, may, on('2027-05-12'), { ...may, sitting: true, complexId: 'Criminal' }])
    expect(closedCourts(dayOf, '2027-05-10')).toEqual(['ADJ', 'High Court'])
    for (const date of ['2027-05-08', '2027-05-12']) expect(closedCourts(dayOf, date), date).toContain('CJM')
    expect(dayOf('2027-05-09', 'CJM').sitting).toBe(false)
})

test('leave is told apart from a closed day, and what was removed counts for nothing', () => {
    const deletedAt = '2027-01-01T00:00:00Z'
    const dayOf = calendarOf(
        [{ weekday: 1, deletedAt }],
        [
            { ...on('2027-05-03'), reason: 'Wedding' },
            { ...on('2027-05-04'), deletedAt },
        ],
    )
    expect(dayOf('2027-05-03')).toMatchObject({ closed: [], leave: { reason: 'Wedding' } })
    expect(dayOf('2027-05-04').leave).toBeUndefined()
})

test.each([
    [0, [], 'Every Sunday'],
    [6, [4, 2], 'Second and fourth Saturday'],
    [6, [1, 3, 5], 'First, third and fifth Saturday'],
])('weekday %i in weeks %j is %s', (weekday, weeks, name) => expect(patternName(weekday, weeks)).toBe(name))
