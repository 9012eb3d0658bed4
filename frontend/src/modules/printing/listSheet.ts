import type { CsvCell } from '@advocate-diary/domain/csv/write'
import type { DayEntry } from '@advocate-diary/domain/dayList'
import { i18n } from '@/src/locales/i18n'
import { endingOf } from '../hearings/endingOf'
import type { ListedDay } from './hearingList'
import type { PageHeading } from './listPage'

const COLUMNS: Record<string, (entry: DayEntry) => CsvCell> = {
    date: ({ hearing }) => hearing.date,
    court: ({ court }) => court?.label,
    time: ({ hearing }) => hearing.time,
    item: ({ hearing }) => hearing.itemNumber,
    caseNumber: ({ matter }) => matter.caseNumber,
    parties: ({ matter }) => matter.title,
    stage: ({ stage }) => stage?.label,
    purpose: ({ purpose }) => purpose?.label,
    previous: ({ previousDate }) => previousDate,
    next: (entry) => entry.nextDate ?? endingOf(entry),
    outcome: ({ hearing }) => hearing.outcome,
}

/** The CSV's header and rows: one hearing a row, in the printed order. */
export function listSheet(days: readonly ListedDay[], { advocateOf }: PageHeading): [string[], CsvCell[][]] {
    const entries = days.flatMap(({ courts }) => courts.flatMap((court) => court.entries))
    const columns: typeof COLUMNS = { ...COLUMNS }
    if (advocateOf) columns.advocate = ({ matter }) => advocateOf(matter.ownerId)
    const cells = Object.values(columns)
    return [
        Object.keys(columns).map((column) => i18n.t(`printing.column.${column}`)),
        entries.map((entry) => cells.map((cell) => cell(entry))),
    ]
}
