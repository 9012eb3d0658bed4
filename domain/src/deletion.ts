import type { ZodEnum, ZodOptional } from 'zod'
import { force, type Reader, type Write } from './operations/operation'
import type { ValueShapes } from './records/valueShapes'
import { Refusal } from './refusal'

export const DELETED = 'deleted'

const NAMES = {
    cases: 'case',
    clients: 'client',
    deadlines: 'deadline',
    feeAgreements: 'agreed fee',
    feePayments: 'payment',
}

/** What an edit does on meeting a deleted record. Left out, it is stored there, and shows once that is restored. */
type IfDeleted = 'refuse' | 'restore' | undefined

export function ifDeletedShape({ z }: ValueShapes): ZodOptional<ZodEnum<{ refuse: 'refuse'; restore: 'restore' }>> {
    return z.enum(['refuse', 'restore']).optional()
}

export function wasDeleted(entity: keyof typeof NAMES): Refusal {
    return new Refusal(409, DELETED, `Not saved: this ${NAMES[entity]} has been deleted.`)
}

/** The writes that bring back a record and its case, where they are deleted and the edit asks for that. */
export function restoring(rows: Reader, entity: keyof typeof NAMES, id: string, ifDeleted: IfDeleted): Write[] {
    const row = rows.get(entity, id)
    if (!row || !ifDeleted) return []
    const ofCase = 'caseId' in row ? restoring(rows, 'cases', row.caseId, ifDeleted) : []
    if (!row.deletedAt) return ofCase
    if (ifDeleted === 'refuse') throw wasDeleted(entity)
    return [...ofCase, force(entity, id, { deletedAt: null })]
}
