import { isShared } from '@advocate-diary/domain/caseRules'
import type { Case } from '@advocate-diary/domain/model'
import type { Diary } from '@/src/data/diary'

type ClientCard = NonNullable<Case['clientCard']>

/** By title. */
export function sharedCasesOf({ rows }: Diary, userId: string): Case[] {
    return rows
        .all('cases')
        .filter((matter) => matter.ownerId === userId && isShared(matter))
        .sort((a, b) => (a.title < b.title ? -1 : 1))
}

/** A leaver's shared cases, but for those whose number and court the user already has. */
export function casesToCopy(diary: Diary, leaverId: string): Case[] {
    const keyOf = ({ caseNumber, courtId }: Case): string => `${courtId} ${caseNumber}`
    const own = diary.rows.all('cases').filter(({ ownerId, deletedAt }) => ownerId === diary.userId && !deletedAt)
    const known = new Set(own.map(keyOf))
    return sharedCasesOf(diary, leaverId).filter((matter) => !known.has(keyOf(matter)))
}

/** New ids for copies of these cases. Cases with the same card get one client, who may be one that the user has. */
export function copiesOf(diary: Diary, cases: readonly Case[]): { caseId: string; id: string; clientId?: string }[] {
    const keyOf = ({ name, phone, email }: ClientCard): string => JSON.stringify([name, phone, email])
    const clients = diary.rows.all('clients').filter(({ deletedAt }) => !deletedAt)
    const clientIds = new Map(clients.map((client) => [keyOf(client), client.id]))
    const clientIdFor = (card: ClientCard): string => {
        const id = clientIds.get(keyOf(card)) ?? diary.newId()
        clientIds.set(keyOf(card), id)
        return id
    }
    return cases.map(({ id, clientCard }) => ({
        caseId: id,
        id: diary.newId(),
        clientId: clientCard ? clientIdFor(clientCard) : undefined,
    }))
}
