import type { AnyRow, Entity, Rows } from '@advocate-diary/domain/model'

/** A flag is stored as 0 or 1 and a list as JSON, which both databases treat alike. */
export type ColumnKind = 'text' | 'text?' | 'int' | 'flag' | 'list'

export type DbRecord = Record<string, unknown>

const STORED = { id: 'text', seq: 'int', updatedAt: 'text' } as const
const IN_FIRM = { ...STORED, firmId: 'text' } as const
const OWNED = { ...IN_FIRM, ownerId: 'text' } as const

/** Each entity's table has its name and these columns. Rows come before the rows that point at them. */
export const COLUMNS: { [E in Entity]: Record<Exclude<keyof Rows[E], 'clientCard'>, ColumnKind> } = {
    firms: {
        ...STORED,
        name: 'text',
        countryCode: 'text',
        timeZone: 'text',
        ownerId: 'text',
        plan: 'text',
        subscriptionState: 'text',
        trialEndsAt: 'text',
        createdAt: 'text',
    },
    members: { ...IN_FIRM, userId: 'text?', email: 'text', displayName: 'text', role: 'text', status: 'text' },
    settings: {
        ...OWNED,
        reminderTime: 'text',
        dayBefore: 'flag',
        emailReminder: 'flag',
        feeModule: 'flag',
        defaultVisibility: 'text',
    },
    listItems: {
        ...IN_FIRM,
        kind: 'text',
        label: 'text',
        order: 'int',
        archived: 'flag',
        code: 'text?',
        note: 'text?',
        group: 'text?',
        aliases: 'list',
        mergedIntoId: 'text?',
        mergedOnAdd: 'flag',
    },
    clients: {
        ...OWNED,
        name: 'text',
        phone: 'text?',
        email: 'text?',
        address: 'text?',
        notes: 'text',
        deletedAt: 'text?',
    },
    cases: {
        ...OWNED,
        caseNumber: 'text',
        title: 'text',
        courtId: 'text',
        caseTypeId: 'text?',
        stageId: 'text?',
        clientId: 'text?',
        clientSide: 'text?',
        opposingParty: 'text?',
        opposingLawyerName: 'text?',
        opposingLawyerPhone: 'text?',
        filingDate: 'text?',
        status: 'text',
        visibility: 'text',
        notes: 'text',
        incomplete: 'flag',
        activeUntil: 'text',
        deletedAt: 'text?',
    },
    hearings: {
        ...OWNED,
        caseId: 'text',
        date: 'text',
        time: 'text?',
        itemNumber: 'text?',
        purposeId: 'text?',
        state: 'text',
        outcome: 'text?',
        outcomeAt: 'text?',
        nextHearingId: 'text?',
        courtId: 'text?',
        stageId: 'text?',
        cancelledWithCase: 'flag',
    },
    feeAgreements: {
        ...OWNED,
        caseId: 'text',
        amountMinor: 'int',
        currency: 'text',
        notes: 'text',
        deletedAt: 'text?',
    },
    feePayments: {
        ...OWNED,
        caseId: 'text',
        amountMinor: 'int',
        receivedOn: 'text',
        mode: 'text',
        note: 'text',
        deletedAt: 'text?',
    },
    messages: {
        ...OWNED,
        caseId: 'text',
        clientId: 'text',
        channel: 'text',
        body: 'text',
        to: 'text',
        state: 'text',
        error: 'text?',
        providerId: 'text?',
        createdAt: 'text',
    },
}

export const ENTITIES = Object.keys(COLUMNS) as Entity[]

export function perEntity<T>(make: (entity: Entity) => T): Record<Entity, T> {
    return Object.fromEntries(ENTITIES.map((entity) => [entity, make(entity)])) as Record<Entity, T>
}

export function hasColumn(entity: Entity, column: string): boolean {
    return column in COLUMNS[entity]
}

function columnsOfKind(entity: Entity, wanted: ColumnKind): string[] {
    return Object.entries(COLUMNS[entity]).flatMap(([name, kind]) => (kind === wanted ? name : []))
}

export const COLUMN_NAMES = perEntity((entity) => Object.keys(COLUMNS[entity]))
const FLAGS = perEntity((entity) => columnsOfKind(entity, 'flag'))
const LISTS = perEntity((entity) => columnsOfKind(entity, 'list'))

/** Converts in place, as a feed page does this a thousand times. */
export function toRow<E extends Entity>(entity: E, record: DbRecord): Rows[E] {
    for (const name of FLAGS[entity]) record[name] = record[name] === 1
    for (const name of LISTS[entity]) record[name] = JSON.parse(record[name] as string)
    return record as unknown as Rows[E]
}

export function toRecord(entity: Entity, row: AnyRow): DbRecord {
    const record: DbRecord = {}
    for (const name of COLUMN_NAMES[entity]) record[name] = row[name as keyof AnyRow]
    for (const name of FLAGS[entity]) record[name] = record[name] ? 1 : 0
    for (const name of LISTS[entity]) record[name] = JSON.stringify(record[name])
    return record
}
