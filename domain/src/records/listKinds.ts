/** The lists that cases and hearings point into. */
export const CASE_LISTS = ['court', 'caseType', 'stage', 'purpose'] as const
export const LIST_KINDS = [...CASE_LISTS, 'complex'] as const
/** An edit of either reads both, as courts' labels are unique within their complex. */
export const COURT_LISTS = ['court', 'complex'] as const

export type ListKind = (typeof LIST_KINDS)[number]
