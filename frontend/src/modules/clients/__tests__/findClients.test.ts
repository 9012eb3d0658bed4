import { expect, test } from 'vitest'
import { Tables } from '@/src/data/rows/tables'
import { findableClients, findClients } from '../findClients'

const rows = new Tables()
for (const client of [
    { name: 'Anil Rao', phone: '+919876543210' },
    { name: 'Rao & Sons', email: 'accounts@example.com' },
    { name: 'राम' },
    { name: 'José Rao', deletedAt: '2027-01-01T00:00:00Z' },
]) {
    rows.put('clients', client.name, { id: client.name, phone: null, email: null, deletedAt: null, ...client })
}

test.each([
    ['', ['Anil Rao', 'Rao & Sons', 'राम']],
    ['rao', ['Rao & Sons', 'Anil Rao']],
    ['RAO, anil', ['Anil Rao']],
    ['098765 43210', ['Anil Rao']],
    ['accounts@example', ['Rao & Sons']],
    ['राम', ['राम']],
    ['रामा', []],
])('“%s” finds %j', (text, names) => {
    expect(findClients(findableClients({ rows }), text).map(({ name }) => name)).toEqual(names)
})
