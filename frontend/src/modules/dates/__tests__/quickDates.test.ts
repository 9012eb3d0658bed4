import { expect, test } from 'vitest'
import { Tables } from '@/src/data/rows/tables'
import { quickDates } from '../quickDates'

test.each([
    ['2027-03-10', '2027-04-10'],
    ['2027-03-11', '2027-04-12'],
])('a month after %s is offered as %s, and never as a Sunday', (day, date) => {
    expect(quickDates({ rows: new Tables(), userId: 'me' }, day).periods.at(-1)).toMatchObject({
        reason: 'month',
        date,
    })
})
