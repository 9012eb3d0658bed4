import type { Client } from '@advocate-diary/domain/model'
import { labelKey, wordsOf } from '@advocate-diary/domain/text/labelKey'
import type { Diary } from '@/src/data/diary'

export interface FindableClient {
    client: Client
    nameKey: string
    key: string
}

/** The user's clients by name, each with the text that a search scans. */
export function findableClients(diary: Pick<Diary, 'rows'>): FindableClient[] {
    return diary.rows
        .all('clients')
        .filter((client) => !client.deletedAt)
        .map((client) => {
            const nameKey = labelKey(client.name)
            // The 0 lets a number be typed with its trunk prefix.
            const phones = client.phone ? `${client.phone} 0${client.phone.slice(-10)}` : ''
            return { client, nameKey, key: `${nameKey} ${phones} ${labelKey(client.email ?? '')}` }
        })
        .sort((a, b) => (a.nameKey < b.nameKey ? -1 : 1))
}

/** Those whose name, phone or e-mail holds every word typed. Names that start with the text come first. */
export function findClients(clients: readonly FindableClient[], text: string): Client[] {
    const words = wordsOf(text)
    const start = labelKey(text)
    const found = clients.filter(({ key }) => words.every((word) => key.includes(word)))
    return [
        ...found.filter(({ nameKey }) => nameKey.startsWith(start)),
        ...found.filter(({ nameKey }) => !nameKey.startsWith(start)),
    ].map(({ client }) => client)
}
