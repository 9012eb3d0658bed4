import type { Case, Hearing, ListKind } from '@advocate-diary/domain/model'
import type { Edit } from '@/src/data/edits/editQueue'
import type { DiaryRows } from '@/src/data/rows/tables'

/** How each field that a user types or picks is shown and changed. The rest of an input is the device's own. */
const FIELD_KINDS = {
    caseNumber: 'text',
    title: 'text',
    name: 'text',
    label: 'text',
    code: 'text',
    courtId: 'court',
    caseTypeId: 'caseType',
    date: 'date',
    time: 'text',
    itemNumber: 'text',
    nextDate: 'date',
    disposed: 'flag',
    stageId: 'stage',
    purposeId: 'purpose',
    nextPurposeId: 'purpose',
    clientId: 'client',
    opposingParty: 'text',
    opposingLawyerName: 'text',
    opposingLawyerPhone: 'text',
    filingDate: 'date',
    phone: 'text',
    email: 'text',
    address: 'text',
    amountMinor: 'money',
    receivedOn: 'date',
    mode: 'text',
    dueOn: 'date',
    text: 'text',
    outcome: 'text',
    note: 'text',
    notes: 'text',
} as const satisfies Record<string, 'text' | 'date' | 'flag' | 'money' | 'client' | ListKind>

export interface TypedField {
    name: string
    kind: (typeof FIELD_KINDS)[keyof typeof FIELD_KINDS]
    value: string | number | boolean | null
}

export function typedFields(input: Record<string, unknown>): TypedField[] {
    return Object.entries(FIELD_KINDS).flatMap(([name, kind]) =>
        input[name] === undefined ? [] : { name, kind, value: input[name] as TypedField['value'] },
    )
}

/** The case that an edit is about, where there is one. */
export function caseOf({ subjects }: Edit, rows: DiaryRows): Case | undefined {
    const cases = subjects.flatMap((id) => rows.get('cases', id) ?? [])
    return cases.length === 1 ? cases[0] : undefined
}

export function hearingOf({ input }: Edit, rows: DiaryRows): Hearing | undefined {
    return rows.get('hearings', String(input.hearingId ?? input.id))
}
