import { derivedFields } from '../caseRules'
import type { AnyRow } from '../model'
import { Draft, type Touched } from './draft'
import { checkIntegrity } from './integrity'
import { listConsequences } from './lists/consequences'
import { type Actor, force, type Operation, type Reader, type Stamped, type Write } from './operation'
import { Precedence, precedenceOf } from './precedence'
import { keepClashes } from './rules/clashes'
import { joinHearings } from './rules/joining'
import { checkReporters } from './rules/reports'
import { endAttending, keepPrivate } from './rules/sharing'
import { alignStatus } from './rules/status'
import { tidyHearings } from './rules/tidying'

export interface SettledRow extends Touched {
    /** False where only stamps moved: the backend stores those, but the feed has nothing new to say. */
    changed: boolean
}

export interface Settlement {
    rows: SettledRow[]
    /** The rows as they are afterwards, for the reply. */
    after: Reader
}

export function sameValue(a: unknown, b: unknown): boolean {
    return a === b || (Array.isArray(a) && JSON.stringify(a) === JSON.stringify(b))
}

/** The names of the fields in which a row differs from its earlier self. */
export function changedFields(before: AnyRow | undefined, row: AnyRow): string[] {
    const earlier = (before ?? {}) as Record<string, unknown>
    return Object.entries(row).flatMap(([field, value]) => (sameValue(earlier[field], value) ? [] : field))
}

/** Linking a client that another device deleted brings the client back. */
function restoreLinkedClients(draft: Draft): void {
    for (const { before, row } of draft.rowsOf('cases')) {
        if (row.clientId && row.clientId !== before?.clientId && draft.get('clients', row.clientId)?.deletedAt) {
            draft.write(force('clients', row.clientId, { deletedAt: null }))
        }
    }
}

function deriveCases(draft: Draft): void {
    const ofDeadlines = draft.rowsOf('deadlines').flatMap(({ row }) => draft.get('cases', row.caseId) ?? [])
    for (const matter of [...draft.casesTouched(), ...ofDeadlines]) {
        const derived = derivedFields(matter, draft.hearingsOf(matter.id), draft.partsOf('deadlines', matter.id))
        if (derived.incomplete !== matter.incomplete || derived.activeUntil !== matter.activeUntil) {
            Object.assign(draft.open('cases', matter).row, derived)
        }
    }
}

/** What follows any operation's writes, in this order. */
const RULES: readonly ((draft: Draft, writes: readonly Write[]) => void)[] = [
    checkIntegrity,
    checkReporters,
    restoreLinkedClients,
    tidyHearings,
    joinHearings,
    alignStatus,
    keepPrivate,
    endAttending,
    keepClashes,
    deriveCases,
]

function settleIn(draft: Draft, writes: readonly Write[]): Settlement {
    const { stamp } = draft.precedence
    for (const write of writes) draft.write(write)
    for (const write of listConsequences(draft)) draft.write(write)
    for (const rule of RULES) rule(draft, writes)
    const settled = [...draft.touched.values()].map((touched) => {
        const { before, row } = touched
        const changed = changedFields(before, row).length > 0
        if (changed && stamp > Date.parse(row.updatedAt)) row.updatedAt = new Date(stamp).toISOString()
        return { ...touched, changed }
    })
    return { rows: settled, after: draft }
}

/** Turns writes into whole rows: each field goes to the edit that stands, links are checked, and the rules follow. */
export function settleWrites(writes: readonly Write[], updatedAt: string, rows: Reader, actor: Actor): Settlement {
    return settleIn(new Draft(rows, actor, precedenceOf(rows, updatedAt, actor.now)), writes)
}

/** Runs an operation against `rows` without changing them. Throws a `Refusal` if it cannot be done. */
export function settle<Input extends Stamped>(
    operation: Operation<Input>,
    input: Input,
    rows: Reader,
    actor: Actor,
): Settlement {
    const draft = new Draft(rows, actor, new Precedence(input, rows, actor.now))
    return settleIn(draft, operation.apply(input, draft, actor))
}
