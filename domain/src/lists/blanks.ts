import type { ListItem } from '../model'

const DETAILS = ['code', 'note', 'group'] as const

export type Detail = (typeof DETAILS)[number]
type Details = Partial<Pick<ListItem, Detail>>

/** The code, note and group that an item lacks, each from the first of the others that has it. */
export function blanksFilled(item: Details, others: readonly Details[]): Details {
    const filled: Details = {}
    for (const field of DETAILS) {
        const value = others.find((other) => other[field])?.[field]
        if (value && !item[field]) filled[field] = value
    }
    return filled
}

/** The details that both have, and give differently. */
export function differingDetails(item: Details, other: Details): Detail[] {
    return DETAILS.filter((field) => item[field] && other[field] && item[field] !== other[field])
}
