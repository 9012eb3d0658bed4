import type { Hearing } from '@advocate-diary/domain/model'
import { size } from '@/src/constants/metrics'
import type { Place } from './boardLines'
import type { DayKeys } from './useDayKeys'

/**
 * `columns` is one line a hearing, and `dense` the same at a mouse's size.
 * `compact` is three lines, for a phone, and `stacked` cuts nothing short, for large text.
 */
export type BoardLayout = 'dense' | 'columns' | 'compact' | 'stacked'

/** The height of a row and of its controls in the `dense` layout. */
export const DENSE = 30

/** The rule between two courts. A lone hearing must not read as the last of the court above. */
export const COURT_BREAK = 3

export const ROW_HEIGHTS: Record<BoardLayout, number> = {
    dense: DENSE,
    columns: size.target,
    compact: 56,
    stacked: size.target,
}

export function hasColumns(layout: BoardLayout): boolean {
    return layout === 'dense' || layout === 'columns'
}

/** What the rows ask of the board. It seldom changes, so it leaves them memoised. */
export interface BoardControls extends DayKeys {
    openCase(caseId: string): void
    record(hearingId: string): void
    toggleBrief(hearingId: string): void
    adjourn(court: Place): void
    nameAttending(hearings: Hearing[]): void
}
