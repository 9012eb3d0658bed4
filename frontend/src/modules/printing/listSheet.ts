import type { CsvCell } from '@advocate-diary/domain/csv/write'
import type { CourtDay, DayEntry } from '@advocate-diary/domain/dayList'
import { i18n } from '@/src/locales/i18n'
import { endingText, markOf } from '../hearings/listWords'
import type { PageHeading } from './headingFor'
import type { ListedDay } from './hearingList'

type Columns = Record<string, (entry: DayEntry & Pick<CourtDay, 'complex'>, heading: PageHeading) => CsvCell>

const COLUMNS: Columns = {
    date: ({ hearing }) => hearing.date,
    court: ({ court }) => court?.label,
    time: ({ hearing }) => hearing.time,
    item: ({ hearing }) => hearing.itemNumber,
    caseNumber: ({ matter }) => matter.caseNumber,
    parties: ({ matter }) => matter.title,
    stage: ({ stage }) => stage?.label,
    purpose: ({ purpose }) => purpose?.label,
    previous: ({ previousDate }) => previousDate,
    next: (entry) => entry.nextDate ?? endingText(entry),
    outcome: ({ hearing }) => hearing.outcome,
}

/** Each is added only to a list in which some row fills it. */
const FURTHER_COLUMNS: Columns = {
    advocate: ({ matter }, { ownerId, advocateOf }) => (matter.ownerId === ownerId ? null : advocateOf(matter.ownerId)),
    attending: ({ hearing }, { advocateOf }) => hearing.attendingId && advocateOf(hearing.attendingId),
    complex: ({ complex }) => complex?.label,
    remark: (entry) => markOf(entry.hearing) || (entry.nextDate && endingText(entry)),
}

/** The CSV's header and rows: one hearing a row, in the printed order. */
export function listSheet(days: readonly ListedDay[], heading: PageHeading): [string[], CsvCell[][]] {
    const listed = days.flatMap(({ courts }) =>
        courts.flatMap(({ complex, entries }) => entries.map((entry) => ({ ...entry, complex }))),
    )
    const filled = Object.entries(FURTHER_COLUMNS).filter(([, cell]) => listed.some((entry) => cell(entry, heading)))
    const columns = [...Object.entries(COLUMNS), ...filled]
    return [
        columns.map(([name]) => i18n.t(`printing.column.${name}`)),
        listed.map((entry) => columns.map(([, cell]) => cell(entry, heading))),
    ]
}
