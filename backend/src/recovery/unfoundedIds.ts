import { isDerivedId } from '@advocate-diary/domain/hearings/otherDates'
import type { Entity, Fields } from '@advocate-diary/domain/model'
import { freeId } from '@advocate-diary/domain/operations/derivedId'
import { reportName } from '@advocate-diary/domain/operations/reports/reported'
import { clashId } from '@advocate-diary/domain/operations/rules/clashes'
import { CASE_PARTS } from '@advocate-diary/domain/records/table'
import type { LoadedRows } from '../store/loadedRows'
import type { Copy } from './copies'

type Source = Pick<Copy, 'entity' | 'id' | 'fields'>

/** The kinds of row that operations make from this one, each with the name that its id is derived from. */
function offspringOf({ entity, id, fields }: Source, reports: readonly Copy[]): Map<string, Entity> {
    const names = new Map<string, Entity>()
    if (entity === 'reports') names.set(reportName(id), 'reports')
    if (entity === 'hearings' || entity === 'clashes') names.set(id, 'hearings')
    for (const { fields: report } of entity === 'hearings' ? reports : []) {
        if (report.caseId === fields.caseId) names.set(reportName(id, report.reporterId as string), 'reports')
    }
    return names
}

function needsSource({ entity, id, fields }: Copy): boolean {
    return isDerivedId(id) && !(entity === 'clashes' && id === clashId(fields as Fields<'clashes'>))
}

/** The new rows with a derived id that does not follow, step by step, from a row of their own case. */
export function withUnfoundedIds(made: readonly Copy[], rows: LoadedRows): Copy[] {
    const unfounded = new Map(made.filter(needsSource).map((copy) => [copy.id, copy]))
    const reports = [...unfounded.values()].filter(({ entity }) => entity === 'reports')
    const stored = CASE_PARTS.flatMap((entity) =>
        rows.all(entity).map(({ id, caseId }) => ({ entity, id, fields: { caseId } })),
    )
    const used = new Set([...stored, ...made].map(({ id }) => id))
    const sources: Source[] = [...stored, ...made.filter(({ id }) => !unfounded.has(id))]
    // A row that proves to follow from a source is one in turn.
    for (const source of sources) {
        for (const [name, entity] of offspringOf(source, reports)) {
            freeId(name, (id) => {
                const copy = unfounded.get(id)
                if (copy?.entity === entity && copy.fields.caseId === source.fields.caseId) {
                    unfounded.delete(id)
                    sources.push(copy)
                }
                return used.has(id)
            })
        }
    }
    return [...unfounded.values()]
}
