import { shelve, shelvedBy } from '../../lists/shelves'
import type { Client } from '../../model'
import type { NewClient } from '../../operations/imports/entries'
import { labelKey } from '../../text/labelKey'
import type { CaseRow } from '../caseRow'

/** The user's clients, with those that a file adds. Two of one name are one person unless their phones differ. */
export class Clients {
    /** New clients, and what existing ones gain. */
    readonly entries = new Map<string, NewClient>()
    private readonly byName: Map<string, NewClient[]>
    private readonly newId: () => string

    constructor(own: readonly Client[], newId: () => string) {
        this.byName = shelvedBy(
            own.map((client) => ({ ...client })),
            ({ name }) => labelKey(name),
        )
        this.newId = newId
    }

    idOf(given: NonNullable<CaseRow['client']>): string {
        const named = this.byName.get(labelKey(given.name)) ?? []
        const by = given.phone ? 'phone' : 'email'
        const possible = named.filter((client) => !client[by] || !given[by])
        const client =
            named.find((each) => given[by] && each[by] === given[by]) ??
            (possible.length === 1 ? possible[0] : possible.find(({ phone, email }) => !phone && !email)) ??
            this.add(given.name)
        for (const field of ['phone', 'email'] as const) {
            if (client[field] || !given[field]) continue
            client[field] = given[field]
            const { id, name } = client
            this.entries.set(id, { id, name, ...this.entries.get(id), [field]: given[field] })
        }
        return client.id
    }

    private add(name: string): NewClient {
        const client = { id: this.newId(), name }
        shelve(this.byName, labelKey(name), client)
        this.entries.set(client.id, client)
        return client
    }
}
