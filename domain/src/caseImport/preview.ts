import type { Row } from '../csv/row'
import type { Mends } from './caseRow'
import { readRows } from './cells/readRows'
import type { Locale } from './cells/rowDates'
import type { Layout } from './columns/layout'
import { FILE_LIMITS, tooManyRows } from './files/limits'
import type { PlanChoices, Target } from './plan/fields'
import { type Plan, planImport } from './plan/plan'

export interface Answers extends PlanChoices {
    mends?: Mends
}

export interface Preview extends Plan {
    /** The rows that are not cases. */
    leftOut: Row[]
}

/** About how often `previewCases` yields for each row. */
export const STEPS_PER_ROW = 6

/** Reads a sheet's rows as cases, and matches them to the diary. */
export function* previewCases(layout: Layout, target: Target & Locale, answers: Answers): Generator<void, Preview> {
    const { rows, leftOut } = yield* readRows(layout, answers.mends ?? {}, target)
    if (rows.length > FILE_LIMITS.cases) throw tooManyRows()
    return { ...(yield* planImport(rows, Boolean(layout.sheet.fixed), target, answers)), leftOut }
}
