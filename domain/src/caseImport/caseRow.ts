import type { Case, Client } from '../model'
import type { FileDates } from '../operations/imports/judgeDates'
import type { DateCell } from './cells/dates'
import type { Role } from './columns/roles'

type Cause =
    | NonNullable<DateCell['doubt']>
    | 'farOff'
    | 'lastAfterNext'
    | 'lastAhead'
    | 'decidedButListed'
    | 'mayHaveEnded'
    | 'noNumber'
    | 'numberAsDate'
    | 'noTitle'
    | 'noCourt'
    | 'notCnr'
    | 'notPhone'
    | 'roundedPhone'
    | 'notEmail'
    | 'nothingAbove'
    | 'tooLong'
    | 'extraCells'
    | 'repeated'

export interface Doubt {
    line: number
    cause: Cause
    /** The cell to mend, where the doubt is about one. */
    role?: Role
    text: string
}

/** What the user typed over a cell, by its line and role: `12/nextDate`. */
export type Mends = Readonly<Record<string, string>>

type Details = 'cnr' | 'clientSide' | 'opposingParty' | 'opposingLawyerName' | 'opposingLawyerPhone' | 'filingDate'
type Names = 'caseNumber' | 'title' | 'court' | 'place' | 'district' | 'caseType' | 'stage' | 'purpose' | 'notes'

/** One case as a file gives it, whatever the source. Every value is fit to store, and a missing one is null. */
export interface CaseRow extends Pick<Case, Details | 'otherNumbers'>, Record<Names, string | null> {
    line: number
    dates: FileDates
    client: Pick<Client, 'name' | 'phone' | 'email'> | null
    doubts: Doubt[]
}
