import { expect, test } from 'vitest'
import { openDeadlines } from '../deadlines'
import { DEFAULTS, perEntity } from '../records/table'
import { remindersFor } from '../reminders'

const DAY = '2027-03-10'

/** The reminders of a diary whose cases are OS 1 and OS 2 in Hubli's court, and OS 3 in Dharwad's of the same label. */
function remindersOf(given, { userId = 'senior', ...settings } = {}) {
    const fixed = {
        listItems: ['Hubli', 'Dharwad'].flatMap((town) => [
            { id: town, kind: 'complex', label: town },
            { id: `${town} JMFC`, kind: 'court', label: 'JMFC', complexId: town },
        ]),
        cases: ['Hubli', 'Hubli', 'Dharwad'].map((town, at) => ({
            id: String(at + 1),
            caseNumber: `OS ${at + 1}`,
            courtId: `${town} JMFC`,
        })),
    }
    const tables = perEntity((entity) =>
        (given[entity] ?? fixed[entity] ?? []).map((row, at) => ({
            ...DEFAULTS[entity],
            id: `${entity} ${at}`,
            ownerId: 'senior',
            ...row,
        })),
    )
    const partsOf = (entity, id) => tables[entity].filter(({ caseId }) => caseId === id)
    const rows = {
        all: (entity) => tables[entity],
        get: (entity, id) => tables[entity].find((row) => row.id === id),
        listOf: (wanted) => tables.listItems.filter(({ kind }) => kind === wanted),
        hearingsOf: (id) => partsOf('hearings', id),
        partsOf,
    }
    const agenda = {
        rows,
        userId,
        settings: { ...DEFAULTS.settings, ...settings },
        scheduled: tables.hearings,
        deadlines: openDeadlines(rows, userId),
    }
    return remindersFor(agenda, DAY).map(
        ({ givenOn, time, title, body }) => `${givenOn.slice(8)} ${time} ${title}: ${body}`,
    )
}

test('both dates of a clash are reminded, and only the scheduled one is asked for its outcome', () => {
    const diary = {
        hearings: [{ caseId: '1', date: '2027-03-12' }],
        clashes: [{ caseId: '1', date: '2027-03-19', status: 'open' }],
    }
    expect(remindersOf(diary, { dayBefore: false })).toEqual([
        '12 08:00 In court today: OS 1 in JMFC (Hubli)',
        '12 18:00 No outcome yet: OS 1 in JMFC (Hubli)',
        '19 08:00 In court today: OS 1 in JMFC (Hubli), in a clash',
    ])
    expect(remindersOf(diary, { dayBefore: false, outcomeReminder: false })).toHaveLength(2)
})

test('a junior is reminded of what they attend, and the senior of a reported date', () => {
    const diary = {
        hearings: [
            { caseId: '1', date: DAY, attendingId: 'junior' },
            { caseId: '2', date: DAY },
            { caseId: '3', date: DAY, time: '18:30' },
        ],
        reports: [
            { caseId: '1', hearingId: 'hearings 0', reporterId: 'junior', nextDate: '2027-03-11', status: 'open' },
        ],
    }
    expect(remindersOf(diary)).toEqual([
        '10 08:00 In court today: 3 hearings in 2 courts',
        '10 08:00 In court tomorrow: OS 1 in JMFC (Hubli), to confirm',
        '10 18:00 No outcome yet: OS 2 in JMFC (Hubli)',
        '11 08:00 In court today: OS 1 in JMFC (Hubli), to confirm',
    ])
    expect(remindersOf(diary, { userId: 'junior' })).toEqual(['10 08:00 In court today: OS 1 in JMFC (Hubli)'])
})

test('deadlines join their day’s reminder without their text, until they are ticked', () => {
    const deadline = (caseId, dueOn, done = false) => ({ caseId, dueOn, done, text: 'Reply to Rao' })
    const diary = {
        hearings: [{ caseId: '1', date: DAY }],
        deadlines: [
            deadline('1', DAY),
            deadline('2', DAY),
            deadline('3', '2027-03-15'),
            deadline('1', '2027-03-16', true),
        ],
    }
    expect(remindersOf(diary, { outcomeReminder: false })).toEqual([
        '10 08:00 In court today: OS 1 in JMFC (Hubli). 2 deadlines',
        '14 08:00 Due tomorrow: A deadline in OS 3',
        '15 08:00 Due today: A deadline in OS 3',
    ])
})
