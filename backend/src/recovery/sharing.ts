import { isRecorded, isShared } from '@advocate-diary/domain/caseRules'
import type { Case, Hearing } from '@advocate-diary/domain/model'
import type { Reader } from '@advocate-diary/domain/operations/operation'
import type { SettledRow } from '@advocate-diary/domain/operations/settle'
import { batchesOf } from '../db/tables'
import { reviseMember } from '../firms/reviseMember'
import type { Commit } from '../store/commitRequest'
import { sendParts, sharedCasesOf } from '../store/followSharing'
import { oneOf } from '../store/scope'
import { unshareCases } from '../store/unshareCases'

/**
 * Keeps rows that are being put back from sharing a case. One that the server has as private stays so. Any other keeps
 * its mark only under a pause, which begins now if the user shares nothing yet, so that they are shown it first.
 */
export async function keepUnshared({ ledger, scope, actor }: Commit, settled: readonly SettledRow[]): Promise<void> {
    const cases = settled.filter(({ entity }) => entity === 'cases') as { before?: Case; row: Case }[]
    for (const { before, row } of cases) if (before?.visibility === 'private') row.visibility = 'private'
    const opening = cases.filter(({ before, row }) => isShared(row) && !(before && isShared(before)))
    const { memberId } = scope.viewer
    if (opening.length === 0 || (await scope.get('members', memberId))?.sharingPaused) return
    if ((await sharedCasesOf(ledger, actor.userId)).length > 0) {
        for (const { row } of opening) row.visibility = 'private'
    } else await reviseMember(ledger, memberId, { sharingPaused: true }, Date.parse(actor.now))
}

/** Takes off the hearings that are being put back whoever could no longer see them, which tells their owner. */
export async function endStrayAttending(
    { scope }: Commit,
    settled: readonly SettledRow[],
    stored: Reader,
): Promise<void> {
    const hearings = settled.flatMap(({ entity, row }) => (entity === 'hearings' ? (row as Hearing) : []))
    const attended = hearings.filter((hearing) => hearing.attendingId && !isRecorded(hearing))
    if (attended.length === 0) return
    const cases = new Map(settled.flatMap(({ entity, row }) => (entity === 'cases' ? [[row.id, row as Case]] : [])))
    const members = (await scope.select('members')).filter(({ status }) => status === 'active')
    for (const hearing of attended) {
        const matter = cases.get(hearing.caseId) ?? stored.get('cases', hearing.caseId)
        if (matter && isShared(matter) && members.some(({ userId }) => userId === hearing.attendingId)) continue
        Object.assign(hearing, { attendingId: null, formerAttendingId: hearing.attendingId })
    }
}

/** Shares again the cases that the user has been shown and keeps. Their other shared cases turn private. */
export async function resumeSharing({ ledger, scope, actor }: Commit, caseIds: readonly string[]): Promise<void> {
    const { memberId } = scope.viewer
    if (!(await scope.get('members', memberId))?.sharingPaused) return
    const chosen = new Set(caseIds)
    const shared = (await sharedCasesOf(ledger, actor.userId)).map(({ id }) => id)
    const kept = shared.filter((id) => chosen.has(id))
    // Deleted cases too, which were not shown and would be shared again on being restored.
    const marked = await ledger.db
        .selectFrom('cases')
        .select('id')
        .where('firmId', '=', ledger.firmId)
        .where('ownerId', '=', actor.userId)
        .where('visibility', '=', 'firm')
        .execute()
    await unshareCases(
        ledger,
        scope,
        marked.flatMap(({ id }) => (chosen.has(id) ? [] : id)),
        actor.now,
    )
    await reviseMember(ledger, memberId, { sharingPaused: false }, Date.parse(actor.now))
    for (const batch of batchesOf(kept)) await ledger.renumber('cases', oneOf('id', batch))
    await sendParts(ledger, kept)
}
