import { hasLaterOutcome, isRecorded, isScheduled } from '../../caseRules'
import { LIMITS } from '../../limits'
import type { Case, Clash, Hearing } from '../../model'
import { invalid } from '../../refusal'
import { freeId } from '../derivedId'
import { newHearing } from '../hearings/newHearing'
import { outcomeWrites } from '../hearings/outcome'
import { reachedBy } from '../hearings/reached'
import { removeOutcome } from '../hearings/removeOutcome'
import { reschedule } from '../hearings/reschedule'
import { type Actor, defineOperation, force, type Reader, target, update, type Write } from '../operation'
import { precedenceOf } from '../precedence'

interface Choosing {
    clash: Clash
    matter: Case
    hearing: Hearing | undefined
    /** What the diary has stays beside it. */
    both: boolean
    updatedAt: string
    rows: Reader
}

/** The hearing that a clash is about, unless that has been undone. */
export function hearingOfClash({ hearingId }: Clash, rows: Pick<Reader, 'get'>): Hearing | undefined {
    const hearing = reachedBy(hearingId, rows)
    return hearing?.hidden ? undefined : hearing
}

/** Whether a clash's date, once chosen, is the next date in its hearing's outcome. */
export function isNextDate({ date, state }: Clash, hearing: Hearing, hearings: readonly Hearing[]): boolean {
    const follows = date !== null && date > hearing.date
    return follows && (state !== null || isRecorded(hearing)) && !hasLaterOutcome(hearing, hearings)
}

function notesWrites({ clash, matter, hearing, both }: Choosing): Write[] {
    if (!clash.notes) return []
    // Notes whose hearing is gone are added to the case's own.
    const keeps = both || (clash.hearingId !== null && !hearing)
    const notes = [...new Set([keeps && (hearing ? hearing.outcome : matter.notes), clash.notes])]
        .filter(Boolean)
        .join('\n\n')
    if (notes.length > LIMITS.notes) throw invalid('keep', 'These notes are too long together. Keep one of them.')
    return [hearing ? update('hearings', hearing.id, { outcome: notes }) : update('cases', matter.id, { notes })]
}

function asOutcome({ clash, matter, updatedAt, rows }: Choosing, hearing: Hearing): Write[] {
    const next = reachedBy(hearing.nextHearingId, rows)
    const given = {
        id: hearing.id,
        state: clash.state ?? (hearing.state === 'adjourned' ? 'adjourned' : 'done'),
        ending: clash.ending === 'cancelled' || clash.ending === 'closed' ? undefined : (clash.ending ?? undefined),
        nextDate: clash.date,
        nextPurposeId: clash.purposeId ?? undefined,
        moveHearingId: next && isScheduled(next) ? next.id : undefined,
        updatedAt,
    } as const
    return outcomeWrites(given, hearing, matter, rows)
}

function dateWrites(choosing: Choosing, date: string): Write[] {
    const { clash, matter, hearing, both, updatedAt, rows } = choosing
    const place = { date, time: clash.time ?? undefined, purposeId: clash.purposeId ?? undefined }
    const precedence = precedenceOf(rows, updatedAt)
    const next = reachedBy(hearing?.nextHearingId, rows)
    if (next?.date === date) return reschedule(next, place, precedence)
    if (hearing && !both && isNextDate(clash, hearing, rows.hearingsOf(matter.id))) return asOutcome(choosing, hearing)
    if (hearing && !clash.state && !isRecorded(hearing) && !(both && isScheduled(hearing))) {
        return reschedule(hearing, place, precedence)
    }
    const id = freeId(clash.id, (each) => rows.get('hearings', each) !== undefined)
    return [newHearing(id, { ...place, caseId: matter.id })]
}

function endingWrites(choosing: Choosing, actor: Actor): Write[] {
    const { clash, matter, hearing, updatedAt, rows } = choosing
    const { ending } = clash
    if (!hearing)
        return ending === 'closed' || ending === 'disposed' ? [update('cases', matter.id, { status: ending })] : []
    if (ending !== 'cancelled') return ending ? asOutcome(choosing, hearing) : []
    const { id } = hearing
    return [...removeOutcome.apply({ id, updatedAt }, rows, actor), force('hearings', id, { state: 'cancelled' })]
}

export const resolveClash = defineOperation({
    name: 'resolveClash',
    summary: 'End a clash by keeping what the diary has, what the clash holds, or both',
    method: 'POST',
    path: '/clashes/:id/resolve',
    input: (s) => s.z.object({ id: s.id, keep: s.z.enum(['diary', 'clash', 'both']), updatedAt: s.updatedAt }),
    reads: ({ id }) => ({ clashes: [id] }),
    apply({ id, keep, updatedAt }, rows, actor) {
        const clash = target(rows, 'clashes', id, actor)
        if (clash.status === 'accepted') return []
        if (keep === 'diary') return [force('clashes', id, { status: 'rejected' })]
        const matter = target(rows, 'cases', clash.caseId, actor)
        const choosing = { clash, matter, hearing: hearingOfClash(clash, rows), both: keep === 'both', updatedAt, rows }
        const { date } = clash
        return [
            force('clashes', id, { status: 'accepted' }),
            ...(date ? [update('cases', matter.id, { deletedAt: null }), ...dateWrites(choosing, date)] : []),
            ...(date || choosing.both ? [] : endingWrites(choosing, actor)),
            ...notesWrites(choosing),
        ]
    },
    reply: ({ id }, rows) => rows.get('clashes', id),
})
