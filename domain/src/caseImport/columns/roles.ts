const DATE_ROLES = ['nextDate', 'lastDate', 'listedOn', 'filingDate', 'decidedOn'] as const

/** What a column can hold, in the order in which they are offered. `extra` goes into the notes with its heading. */
export const ROLES = [
    'caseNumber',
    'caseType',
    'year',
    'cnr',
    'otherNumber',
    'title',
    'petitioner',
    'respondent',
    'court',
    'place',
    'district',
    ...DATE_ROLES,
    'stage',
    'purpose',
    'status',
    'decision',
    'client',
    'phone',
    'email',
    'side',
    'opposingParty',
    'opposingLawyer',
    'opposingPhone',
    'notes',
    'extra',
    'none',
] as const

export type Role = (typeof ROLES)[number]
export type DateRole = (typeof DATE_ROLES)[number]

/** Whether several columns may have this role. */
export function mayRepeat(role: Role): boolean {
    return role === 'otherNumber' || role === 'notes' || role === 'extra' || role === 'none'
}

export function isDateRole(role: Role): role is DateRole {
    return DATE_ROLES.includes(role as DateRole)
}
