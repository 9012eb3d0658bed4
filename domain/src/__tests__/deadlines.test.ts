import { expect, test } from 'vitest'
import { deadlinesOfDay } from '../deadlines'

const TODAY = '2027-03-10'
const cases = {
    own: { ownerId: 'me', deletedAt: null },
    shared: { ownerId: 'colleague', deletedAt: null },
    deleted: { ownerId: 'me', deletedAt: '2027-03-01T00:00:00Z' },
}
const deadlines = [
    { id: 'in a week', dueOn: '2027-03-17' },
    { id: 'in eight days', dueOn: '2027-03-18' },
    { id: 'overdue', dueOn: '2026-12-01' },
    { id: 'ticked', dueOn: TODAY, done: true },
    { id: 'removed', dueOn: TODAY, deletedAt: '2027-03-01T00:00:00Z' },
    { id: 'a colleague’s', dueOn: TODAY, caseId: 'shared' },
    { id: 'of a deleted case', dueOn: TODAY, caseId: 'deleted' },
]
const rows = { get: (_entity, id = 'own') => cases[id], all: () => deadlines }
const shown = (date, ownerId) => deadlinesOfDay(rows, date, TODAY, ownerId).map(({ deadline }) => deadline.id)

test('today shows a deadline from a week before until it is ticked, and another day only its own', () => {
    expect(shown(TODAY, 'me')).toEqual(['overdue', 'in a week'])
    expect(shown(TODAY, null)).toEqual(['overdue', 'a colleague’s', 'in a week'])
    expect(shown('2027-03-18', 'me')).toEqual(['in eight days'])
})
