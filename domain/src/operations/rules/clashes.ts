import { isScheduled, isStanding } from '../../caseRules'
import { isListed } from '../../hearings/listed'
import type { Case, Entity, Fields, Hearing } from '../../model'
import { derivedId } from '../derivedId'
import type { Draft } from '../draft'
import { reachedBy } from '../hearings/reached'
import { dateClash } from '../hearings/reschedule'
import { clash, create, force, type Reader, type Write } from '../operation'
import { wasGiven } from './status'

type Loss = Fields<'clashes'>

/** The dates that this edit took away unseen, or gave to a deleted case. */
function lostDates(draft: Draft): Write[] {
    const { precedence } = draft
    const unseen = draft
        .rowsOf('hearings')
        .flatMap(({ before }) => (before && isScheduled(before) ? before : []))
        .filter(({ id }) => precedence.missed('hearings', id, 'state'))
    const hidden = draft.casesTouched().flatMap(({ id, deletedAt }) => {
        if (!deletedAt) return []
        const deletedNow = !draft.base.get('cases', id)?.deletedAt
        return draft
            .hearingsOf(id)
            .filter(isScheduled)
            .filter((one) => (deletedNow ? precedence.missed('hearings', one.id, 'state') : wasGiven(draft, one)))
    })
    return [...unseen, ...hidden].map(dateClash)
}

/** Notes that were written for a row. */
export interface Notes {
    entity: Entity
    id: string
    notes: string | null | undefined
}

/** The text that is kept as a clash if it gives way: a case's notes, or a hearing's. */
export function notesOf(entity: Entity, fields: object | undefined): Notes['notes'] {
    if (entity === 'cases') return (fields as Case | undefined)?.notes
    return entity === 'hearings' ? (fields as Hearing | undefined)?.outcome : undefined
}

/** A clash for these notes, unless the diary shows them. */
export function notesClash({ entity, id, notes }: Notes, rows: Reader): Write[] {
    if (!notes) return []
    if (entity === 'cases') return notes === rows.get('cases', id)?.notes ? [] : [clash({ caseId: id, notes })]
    const hearing = reachedBy(id, rows)
    if (!hearing || (notes === hearing.outcome && !hearing.hidden)) return []
    return [clash({ caseId: hearing.caseId, hearingId: hearing.id, notes })]
}

/** The notes that this edit wrote in vain, and those that it replaced unseen. */
function lostNotes(draft: Draft, writes: readonly Write[]): Write[] {
    const { precedence } = draft
    if (!precedence.judged) return []
    const replaced = (entity: Entity, field: string): Notes[] =>
        draft
            .rowsOf(entity)
            .filter(({ row }) => precedence.missed(entity, row.id, field))
            .map(({ before, row }) => ({ entity, id: row.id, notes: notesOf(entity, before) }))
    return [
        ...writes.map(({ entity, id, fields }) => ({ entity, id, notes: notesOf(entity, fields) })),
        ...replaced('cases', 'notes'),
        ...replaced('hearings', 'outcome'),
    ].flatMap((notes) => notesClash(notes, draft))
}

/** Whether the diary lacks this date or ending. */
function differs({ caseId, hearingId, date, ending }: Loss, draft: Draft): boolean {
    if (date) return !draft.hearingsOf(caseId).some((one) => one.date === date && isListed(one, draft))
    const hearing = hearingId ? draft.get('hearings', hearingId) : undefined
    if (!ending || ending === 'nextDate') return false
    if (!hearing) return draft.get('cases', caseId)?.status === 'open'
    return ending === 'cancelled' ? isStanding(hearing) : ending !== hearing.ending
}

/** One clash for each date and ending, with the notes of the same hearing beside it. */
function gathered(losses: readonly Loss[], draft: Draft): Loss[] {
    const results = new Map<string, Loss>()
    const texts = new Map<string, Loss>()
    for (const loss of losses) {
        const key = `${loss.caseId} ${loss.date ?? `${loss.hearingId} ${loss.ending}`}`
        if (loss.notes) texts.set(`${loss.caseId} ${loss.hearingId} ${loss.notes}`, loss)
        else if (!results.has(key) && differs(loss, draft)) results.set(key, { ...loss })
    }
    const outcomes = new Map([...results.values()].flatMap((loss) => (loss.state ? [[loss.hearingId, loss]] : [])))
    const alone = [...texts.values()].filter(({ hearingId, notes }) => {
        const outcome = outcomes.get(hearingId)
        if (outcome) outcome.notes = notes
        return !outcomes.delete(hearingId)
    })
    return [...results.values(), ...alone]
}

export function clashId({ caseId, hearingId, ending, date, notes }: Loss): string {
    return derivedId(JSON.stringify([caseId, hearingId, ending, date, notes]))
}

export function storeLosses(draft: Draft): void {
    for (const loss of gathered(draft.losses, draft)) {
        const { status } = loss
        const id = clashId(loss)
        draft.write(draft.get('clashes', id) ? force('clashes', id, { status }) : create('clashes', id, loss))
    }
}

/** Stores whatever gave way as clashes, and closes those that the diary has come to agree with. */
export function keepClashes(draft: Draft, writes: readonly Write[]): void {
    for (const write of [...lostDates(draft), ...lostNotes(draft, writes)]) draft.write(write)
    for (const open of draft.casesTouched().flatMap(({ id }) => draft.partsOf('clashes', id))) {
        if (open.status !== 'open' || open.notes || differs(open, draft)) continue
        draft.write(force('clashes', open.id, { status: 'withdrawn' }))
    }
    storeLosses(draft)
}
