import { derivedFields, isScheduled } from '@advocate-diary/domain/caseRules'
import type { AnyRow } from '@advocate-diary/domain/model'
import { Draft } from '@advocate-diary/domain/operations/draft'
import { checkIntegrity } from '@advocate-diary/domain/operations/integrity'
import { type Actor, named, type Reader } from '@advocate-diary/domain/operations/operation'
import { precedenceOf } from '@advocate-diary/domain/operations/precedence'
import { joinPutBack } from '@advocate-diary/domain/operations/rules/joining'
import { type SettledRow, sameValue } from '@advocate-diary/domain/operations/settle'
import { isCasePart, LIST_LINKS, RECORDS } from '@advocate-diary/domain/records/table'
import { Refusal, unknownId } from '@advocate-diary/domain/refusal'
import type { Copy } from './copies'

/** The case that a copy is, or hangs on. */
export function caseIdOf({ entity, id, fields }: Copy): string | undefined {
    return entity === 'cases' ? id : isCasePart(entity) ? (fields.caseId as string) : undefined
}

function lay(draft: Draft, { entity, id, version, fields }: Copy): void {
    if (!draft.get(entity, id)) draft.write({ entity, id, fields, mode: 'create' })
    const { before, row, stamps } = draft.open(entity, named(draft, entity, id, draft.actor, 'id'))
    if ('caseId' in row && row.caseId !== fields.caseId) throw unknownId('caseId')
    if ('kind' in row && row.kind !== fields.kind) throw unknownId('id')
    if (!before) stamps['*'] = version
    for (const name in fields) if (!sameValue(row[name as keyof AnyRow], fields[name])) stamps[name] = version
    Object.assign(row, fields, { updatedAt: new Date(version).toISOString() })
}

function checkLinks(draft: Draft, { entity, id, fields }: Copy): void {
    for (const [name, list] of LIST_LINKS[entity]) {
        if (fields[name] && draft.get('listItems', fields[name] as string)?.kind !== list) throw unknownId(name)
    }
    if (!isCasePart(entity)) return
    const matter = named(draft, 'cases', fields.caseId as string, draft.actor, 'caseId')
    if (RECORDS[entity].parentsId && id !== matter.id) throw unknownId('id')
}

/**
 * The copies as whole rows, under the checks of any write. Unlike an edit they keep their versions, and set off none
 * of the rules that the lost server has already applied, except where they meet a date given since.
 */
export function settleCopies(copies: readonly Copy[], rows: Reader, actor: Actor): SettledRow[] {
    const draft = new Draft(rows, actor, precedenceOf(rows, actor.now))
    const isReport = ({ entity }: Copy): boolean => entity === 'reports'
    for (const copy of copies) if (!isReport(copy)) lay(draft, copy)
    checkIntegrity(draft)
    // That check would take a colleague's correction of a report for the owner's own.
    for (const copy of copies.filter(isReport)) lay(draft, copy)
    for (const copy of copies) checkLinks(draft, copy)
    joinPutBack(draft, new Set(copies.flatMap(({ id, fields }) => (fields.date && fields.state ? id : []))))
    for (const caseId of new Set(copies.flatMap((copy) => caseIdOf(copy) ?? []))) {
        const matter = named(draft, 'cases', caseId, actor, 'caseId')
        const hearings = draft.hearingsOf(caseId)
        // A date given since the restore keeps open a case that the lost history had closed.
        const status = rows.get('cases', caseId) && hearings.some(isScheduled) ? 'open' : matter.status
        const derived = {
            status,
            ...derivedFields({ ...matter, status }, hearings, draft.partsOf('deadlines', caseId)),
        }
        const isStale = Object.entries(derived).some(([name, value]) => matter[name as keyof typeof derived] !== value)
        if (isStale) Object.assign(draft.open('cases', matter).row, derived)
    }
    return Array.from(draft.touched.values(), (touched) => ({ ...touched, changed: true }))
}

/** The result, or the refusal that prevents it. */
export function attempt<T>(work: () => T): T | Refusal {
    try {
        return work()
    } catch (error) {
        if (error instanceof Refusal) return error
        throw error
    }
}
