import { derivedFields } from '@advocate-diary/domain/caseRules'
import type { AnyRow } from '@advocate-diary/domain/model'
import { Draft } from '@advocate-diary/domain/operations/draft'
import { checkIntegrity, checkListLink } from '@advocate-diary/domain/operations/integrity'
import { type Actor, named, type Reader } from '@advocate-diary/domain/operations/operation'
import { type SettledRow, sameValue } from '@advocate-diary/domain/operations/settle'
import { isCasePart, isOwned, LIST_LINKS, RECORDS } from '@advocate-diary/domain/records/table'
import { Refusal, unknownId } from '@advocate-diary/domain/refusal'
import type { Copy } from './copies'

/** The case that a copy is, or hangs on. */
export function caseIdOf({ entity, id, fields }: Copy): string | undefined {
    return entity === 'cases' ? id : isCasePart(entity) ? (fields.caseId as string) : undefined
}

function lay(draft: Draft, { entity, id, version, fields }: Copy, actor: Actor): void {
    const { firmId, userId } = actor
    const updatedAt = new Date(version).toISOString()
    if (!draft.get(entity, id)) {
        const owner = isOwned(entity) && { ownerId: userId }
        draft.add(entity, { ...fields, ...owner, id, firmId, seq: 0, updatedAt } as AnyRow, version)
        return
    }
    const { row, stamps } = draft.open(entity, named(draft, entity, id, actor, 'id'))
    if ('caseId' in row && row.caseId !== fields.caseId) throw unknownId('caseId')
    for (const name in fields) if (!sameValue(row[name as keyof AnyRow], fields[name])) stamps[name] = version
    Object.assign(row, fields, { updatedAt })
}

function checkLinks(draft: Draft, { entity, id, fields }: Copy, actor: Actor): void {
    for (const [name, list] of LIST_LINKS[entity]) checkListLink(draft, list, fields[name] as string | null, name)
    if (!isCasePart(entity)) return
    const matter = named(draft, 'cases', fields.caseId as string, actor, 'caseId')
    if (RECORDS[entity].parentsId && id !== matter.id) throw unknownId('id')
}

/**
 * The copies as whole rows, under the checks of any write. Unlike an edit they keep their versions, and set off none
 * of the rules that an edit does, since the lost server has already applied those.
 */
export function settleCopies(copies: readonly Copy[], rows: Reader, actor: Actor): SettledRow[] {
    const draft = new Draft(rows)
    for (const copy of copies) lay(draft, copy, actor)
    for (const copy of copies) checkLinks(draft, copy, actor)
    checkIntegrity(draft, actor)
    for (const caseId of new Set(copies.flatMap((copy) => caseIdOf(copy) ?? []))) {
        const matter = named(draft, 'cases', caseId, actor, 'caseId')
        const derived = derivedFields(matter, draft.hearingsOf(caseId))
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
