export const LIST_KINDS = ['court', 'caseType', 'stage', 'purpose'] as const

export type ListKind = (typeof LIST_KINDS)[number]
