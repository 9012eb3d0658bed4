import { expect, test } from 'vitest'
import { addDays } from '../days'
import { doubtAbout, previousHearingDate } from '../hearingDates'

const TODAY = '2027-01-09'

test('a new date follows the latest hearing that is recorded or past', () => {
    const hearings = [
        { date: '2026-11-02', state: 'done' },
        { date: '2026-12-14', state: 'scheduled' },
        { date: '2027-01-04', state: 'cancelled' },
        { date: TODAY, state: 'scheduled' },
        { date: '2027-01-27', state: 'scheduled' },
    ]
    expect(previousHearingDate(hearings, TODAY)).toBe('2026-12-14')
    expect(previousHearingDate(hearings, TODAY, hearings[4])).toBe('2026-12-14')
    expect(previousHearingDate(hearings, TODAY, hearings[1])).toBe('2026-11-02')
    expect(previousHearingDate(hearings.slice(2), TODAY)).toBeUndefined()
})

test.each([
    [180, true, undefined],
    [181, false, 'far'],
    [-30, true, undefined],
    [-31, true, 'past'],
    [-400, false, undefined],
])('%i days on, with the year inferred: %s, is doubted as %s', (days, inferred, doubt) =>
    expect(doubtAbout({ date: addDays(TODAY, days), inferred }, TODAY, undefined)).toBe(doubt),
)

test('a date on or before the hearing that led to it is doubted', () => {
    expect(doubtAbout({ date: '2027-01-04' }, TODAY, '2027-01-05')).toBe('before')
    expect(doubtAbout({ date: '2027-01-05' }, TODAY, '2027-01-05')).toBe('sameDay')
    expect(doubtAbout({ date: '2027-01-06' }, TODAY, '2027-01-05')).toBeUndefined()
})
