import fc from 'fast-check'
import { expect, test } from 'vitest'
import { addDays, addMonths, dateIn, daysBetween, isDate, localDate, weekdayOf } from '../days'
import { clockTime, longDate, monthAndYear, shortDate, spanBetween } from '../display'
import { lacksYear, nearestTo, readTypedDate } from '../typed'

const india = { countryCode: 'IN', after: '2027-01-06' }

test('days and months are counted by the calendar', () => {
    expect(['2028-02-29', '2027-02-29', '2027-13-01', '2027-3-1'].map(isDate)).toEqual([true, false, false, false])
    expect(addMonths('2027-01-31', 1)).toBe('2027-02-28')
    expect(addMonths('2027-01-15', -2)).toBe('2026-11-15')
    expect(weekdayOf('2027-03-14')).toBe(0)
})

test('an instant has its date by place', () => {
    const instant = Date.parse('2027-03-09T19:00:00Z')
    expect(dateIn('Asia/Kolkata', instant)).toBe('2027-03-10')
    expect(dateIn('America/Los_Angeles', instant)).toBe('2027-03-09')
    expect(localDate(new Date(2027, 2, 10, 0, 30).getTime())).toBe('2027-03-10')
})

test('dates are shown with the weekday and the name of the month', () => {
    expect(longDate('2027-03-14')).toBe('Sunday, 14 March 2027')
    expect(shortDate('2027-03-14', '2027-01-06')).toBe('Sun 14 Mar')
    expect(shortDate('2027-03-14', '2026-12-31')).toBe('Sun 14 Mar 2027')
    expect(monthAndYear('2027-03-14')).toBe('March 2027')
    expect(clockTime('14:30')).toBe('2:30 pm')
})

test.each([
    '14/3',
    '14-03-27',
    '14.3.2027',
    '14 Mar',
    '14mar27',
    'March 14th',
    '14th of March, 2027',
    '2027-03-14',
    '१४/३',
    '140327',
    '14032027',
    '20270314',
    '1403',
    '14.03.2027 (Sun)',
    '14 March, Sunday',
])('%s is 14 March', (text) => expect(readTypedDate(text, india)).toEqual({ date: '2027-03-14' }))

test.each([
    [' ', 'empty'],
    ['14', 'unreadable'],
    ['14/3/202', 'unreadable'],
    ['March 2027', 'unreadable'],
    ['2027-03', 'unreadable'],
    ['14 Ma', 'unreadable'],
    ['1/2/3/4', 'unreadable'],
    ['31/4', 'noSuchDay'],
    ['3/14', 'noSuchDay'],
    ['29/2/27', 'noSuchDay'],
    ['Mon 14 Mar', 'wrongWeekday'],
    ['14.03.2027 (Mon)', 'wrongWeekday'],
    ['143', 'unreadable'],
    ['14327', 'unreadable'],
    ['+1403', 'unreadable'],
    ['3104', 'noSuchDay'],
    ['6w', 'unreadable'],
    ['tomorrow', 'unreadable'],
])('%j is %s', (text, problem) => expect(readTypedDate(text, india)).toEqual({ problem }))

test('the country and the direction settle what the text leaves open', () => {
    expect(readTypedDate('3/4', { ...india, countryCode: 'US' }).date).toBe('2027-03-04')
    expect(readTypedDate('6/1', india).date).toBe('2028-01-06')
    expect(readTypedDate('29/2', india).date).toBe('2028-02-29')
    const filing = { countryCode: 'IN', notAfter: '2027-01-06' }
    expect(['6/1', '7/1', '7/1/98'].map((text) => readTypedDate(text, filing).date)).toEqual([
        '2027-01-06',
        '2026-01-07',
        '1998-01-07',
    ])
})

test.each([
    ['6w', '2027-02-17'],
    ['6 Weeks', '2027-02-17'],
    ['within two weeks', '2027-01-20'],
    ['+21', '2027-01-27'],
    ['30 days', '2027-02-05'],
    ['2m', '2027-03-06'],
    ['+२ months', '2027-03-06'],
    ['tomorrow', '2027-01-10'],
    ['Today ', '2027-01-09'],
    ['2 Mar', '2027-03-02'],
])('three days after a hearing on 6 January, %j is %s', (text, date) =>
    expect(readTypedDate(text, { ...india, today: '2027-01-09', periodsFrom: '2027-01-06' })).toEqual({ date }),
)

test('with nothing to follow, a date without a year is the nearest', () => {
    const context = { countryCode: 'IN', ...nearestTo('2027-01-09') }
    const read = (text) => readTypedDate(text, context).date
    expect(['5/1', '20/12', '1/7', '1/8'].map(read)).toEqual(['2027-01-05', '2026-12-20', '2027-07-01', '2026-08-01'])
    expect(readTypedDate('0314', { ...context, countryCode: 'US' }).date).toBe('2027-03-14')
    expect(['5/1', '0501', 'Tue 5 Jan'].every((text) => lacksYear(text, 'IN'))).toBe(true)
    expect(['5/1/27', '050127', '6w', '2 months', ''].some((text) => lacksYear(text, 'IN'))).toBe(false)
})

test('two digits of a year are read from today, however old the date that is followed', () => {
    const context = { countryCode: 'IN', today: '2027-01-09', after: '2000-01-01' }
    expect(readTypedDate('31/12/27', context).date).toBe('2027-12-31')
})

test('a distance is told in days, months or years', () => {
    const told = (date) => Object.values(spanBetween('2027-01-07', date)).join(' ')
    expect(['2026-12-01', '2027-08-01', '2028-01-07', '2072-03-14'].map(told)).toEqual([
        '37 days',
        '7 months',
        '1 years',
        '45 years',
    ])
})

test('a date that is shown reads back', () => {
    fc.assert(
        fc.property(fc.integer({ min: -20_000, max: 20_000 }), (days) => {
            const date = addDays(india.after, days)
            expect(daysBetween(india.after, date)).toBe(days)
            for (const text of [date, longDate(date), shortDate(date)])
                expect(readTypedDate(text, india)).toEqual({ date })
        }),
        { seed: 3 },
    )
})

test('any text gives a real day or a problem, and a real time or none', () => {
    const number = fc.oneof(fc.nat(32), fc.constantFrom(2, 29, 30, 31, 60, 2027), fc.nat(9_999)).map(String)
    const word = fc.oneof(
        { arbitrary: number, weight: 6 },
        fc.constantFrom('Feb', 'April', 'Mon', 'pm', 'w', 'months', '३१'),
        fc.string({ unit: 'binary' }),
    )
    const text = fc
        .tuple(fc.array(word, { maxLength: 4 }), fc.constantFrom(...'/-.: '))
        .map(([words, mark]) => words.join(mark))
    const property = fc.property(text, fc.constantFrom('IN', 'US'), (typed, countryCode) => {
        const { date, problem } = readTypedDate(typed, { ...india, countryCode, periodsFrom: india.after })
        expect(date ? isDate(date) : Boolean(problem)).toBe(true)
    })
    fc.assert(property, { seed: 3, numRuns: 3_000 })
})
