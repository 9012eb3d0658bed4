import type { Case, Rows } from '../../model'
import type { FileFields } from '../../operations/imports/entries'
import type { Reader } from '../../operations/operation'
import type { CaseRow } from '../caseRow'
import type { Clients } from './clients'
import type { Labels } from './labels'

export type Side = 'file' | 'diary'

/** The user's answers to what a preview asks. Rows go by their line. */
export interface PlanChoices {
    /** The keys of alike labels that stay separate. */
    apart?: ReadonlySet<string>
    /** The rows that are the diary's case of that number, though in another court. */
    twins?: Readonly<Record<number, boolean>>
    dates?: Readonly<Record<number, Side | undefined>>
    courts?: Readonly<Record<number, Side>>
}

/** The diary that a file is matched to. */
export interface Target {
    rows: Reader & { all<E extends 'cases' | 'clients'>(entity: E): Rows[E][] }
    userId: string
    today: string
    visibility: Case['visibility']
    newId: () => string
}

export interface Planning extends Target {
    choices: PlanChoices
    labels: Labels
    clients: Clients
}

/** The fields that a row has, with ids for its labels and its client. Its court is left to the caller. */
export function fieldsOf(row: CaseRow, { labels, clients }: Planning): FileFields {
    const { caseNumber, title, cnr, clientSide, opposingParty, opposingLawyerName, opposingLawyerPhone } = row
    const fields = {
        ...{ caseNumber, title, cnr, clientSide, opposingParty, opposingLawyerName, opposingLawyerPhone },
        filingDate: row.filingDate,
        notes: row.notes,
        otherNumbers: row.otherNumbers.length > 0 && row.otherNumbers,
        caseTypeId: row.caseType && labels.idOf('caseType', row.caseType),
        stageId: row.stage && labels.idOf('stage', row.stage),
        clientId: row.client && clients.idOf(row.client),
    }
    return Object.fromEntries(Object.entries(fields).filter(([, value]) => value))
}
