import type { Comparison } from '@advocate-diary/domain/caseImport/plan/comparison'
import type { PlannedCase } from '@advocate-diary/domain/caseImport/plan/plan'
import { shortDate } from '@advocate-diary/domain/dates/display'
import { endsCase, type FileDates } from '@advocate-diary/domain/operations/imports/judgeDates'
import { i18n } from '@/src/locales/i18n'
import { joinFacts } from '../../kit/facts'

function onDates(key: string, dates: readonly (string | undefined)[], today: string): string {
    const shown = dates.flatMap((date) => (date ? shortDate(date, today) : [])).join(', ')
    return shown && i18n.t(`caseImport.fact.${key}`, { dates: shown })
}

function sequel({ nextDate, ending }: FileDates, today: string): string {
    if (nextDate) return onDates(nextDate < today ? 'overdue' : 'next', [nextDate], today)
    return i18n.t(`caseImport.state.${ending ?? 'awaited'}`)
}

function changes({ verdict, scheduled, fills, courts }: Comparison, file: FileDates, today: string): string {
    const { heard, nextDate, ending, known, contradicts } = verdict
    const cancelled = endsCase(ending) ? scheduled.filter((date) => !heard.includes(date)) : []
    const names = fills.map((name) => i18n.t(`caseImport.field.${name}`)).join(', ')
    return joinFacts(
        onDates('heard', heard, today),
        (!!nextDate || heard.length > 0 || endsCase(ending)) && sequel(verdict, today),
        onDates('cancels', cancelled, today),
        known && onDates(known, [file.nextDate], today),
        (contradicts !== undefined || !!courts) && i18n.t('caseImport.fact.differs'),
        names && i18n.t('caseImport.fact.fills', { names }),
    )
}

/** What the import does with a case, in a line. */
export function describe({ row, matter, comparison }: PlannedCase, today: string): string {
    if (!matter) return joinFacts(sequel(row.dates, today), row.purpose ?? row.stage, row.client?.name)
    if (!comparison) return i18n.t('caseImport.fact.deleted')
    return comparison.verdict.stale ? i18n.t('caseImport.fact.stale') : changes(comparison, row.dates, today)
}
