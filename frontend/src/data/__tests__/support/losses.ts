import { isOwned } from '@advocate-diary/domain/records/table'
import { expect } from 'vitest'
import { rootOf } from '../../storage/currentRows'

const REVIVING = ['restoreCase', 'agreeFee', 'resolveClash']

/** Judges what a simulation's restores and lost servers may not do: lose a row, revive one, or share one. */
export class Losses {
    count = 0
    /** For each device, its user's rows and purged ids that its store held when a history was lost. */
    held = new Map()
    /** The ids that some saved edit may have brought back from deletion. */
    revivable = new Set()
    /** For each address whose firm was restored, the cases that its user has shared since. */
    sharedSince = new Map()
    /** Each user id's address. */
    addresses = new Map()

    /** `diaries` are read from the device's store. */
    noteHeld(device, diaries) {
        const known = this.held.get(device) ?? { rows: [], purged: [] }
        for (const { copy, recovery, owner } of diaries) {
            const isOwn = ({ entity, row }) => isOwned(entity) && entity !== 'settings' && row.ownerId === owner.userId
            known.rows.push(...copy.backendRows().filter(isOwn))
            known.purged.push(...recovery.removals.filter(({ entity }) => entity === 'cases'))
        }
        this.held.set(device, known)
    }

    saved({ name, input, subjects }) {
        this.revivable.add(input.clientId)
        for (const step of input.steps ?? []) this.revivable.add(step.before.clientId)
        if (REVIVING.includes(name) || input.restore) for (const id of subjects) this.revivable.add(id)
    }

    pauseSharing(emails) {
        for (const email of emails) this.sharedSince.set(email, new Set())
    }

    allowSharing(email, caseIds) {
        for (const id of caseIds) this.sharedSince.get(email)?.add(id)
    }

    /** The rows of a page of the feed whose owners have not shared them since the restore. */
    leaksIn({ changes }, reader) {
        return changes.filter(({ entity, row }) => {
            const owner = ['cases', 'hearings'].includes(entity) && this.addresses.get(row?.ownerId)
            return owner !== reader && this.sharedSince.get(owner)?.has(rootOf(row)) === false
        })
    }

    expectMadeGood(stored, purgedIds) {
        const found = (entity, id) => stored[entity].find((row) => row.id === id)
        const deleted = []
        for (const { rows, purged } of this.held.values()) {
            const lost = rows.filter(
                ({ entity, row }) =>
                    !purgedIds.has(rootOf(row)) && !(found(entity, row.id)?.updatedAt >= row.updatedAt),
            )
            expect(
                lost.map((one) => [one, found(one.entity, one.row.id)]),
                'lost rows',
            ).toEqual([])
            deleted.push(...purged, ...rows.flatMap(({ entity, row }) => (row.deletedAt ? { entity, id: row.id } : [])))
        }
        const revived = deleted.filter(
            ({ entity, id }) => found(entity, id)?.deletedAt === null && !this.revivable.has(id),
        )
        expect(revived, 'revived rows').toEqual([])
    }
}
