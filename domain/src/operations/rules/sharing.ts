import { isRecorded, isShared } from '../../caseRules'
import type { Case } from '../../model'
import type { Draft } from '../draft'
import { force, type Write } from '../operation'

/** Never a value that the case had before, though edits that make it private overtake others and clocks are wrong. */
function nextMadePrivateAt({ madePrivateAt }: Case, claimedAt: string): string {
    if (!madePrivateAt || Date.parse(claimedAt) >= Date.parse(madePrivateAt)) return claimedAt
    return new Date(Date.parse(madePrivateAt) + 1).toISOString()
}

/** A case that was made private is shared again only by an edit that surely came after. */
export function keepPrivate(draft: Draft, writes: readonly Write[]): void {
    const { precedence, base } = draft
    for (const { entity, id, fields } of writes) {
        const before = entity === 'cases' && fields.visibility ? base.get('cases', id) : undefined
        if (!before) continue
        if (fields.visibility === 'private') {
            const madePrivateAt = nextMadePrivateAt(before, precedence.claimedAt)
            draft.write(force('cases', id, { madePrivateAt, visibility: precedence.informed ? 'private' : undefined }))
        } else if (before.visibility === 'private' && before.madePrivateAt) {
            const unsure = precedence.informed
                ? precedence.missed('cases', id, 'madePrivateAt')
                : precedence.doubts('cases', id, 'visibility')
            if (unsure) draft.write(force('cases', id, { visibility: 'private' }))
        }
    }
}

function hasLeft(draft: Draft, userId: string): boolean {
    const memberships = draft.all('members').filter((member) => member.userId === userId)
    return memberships.length > 0 && memberships.every(({ status }) => status !== 'active')
}

/** Nobody attends a case that they cannot see. */
export function endAttending(draft: Draft): void {
    for (const matter of draft.casesTouched()) {
        for (const hearing of draft.hearingsOf(matter.id)) {
            if (!hearing.attendingId || isRecorded(hearing)) continue
            if (isShared(matter) && !hasLeft(draft, hearing.attendingId)) continue
            draft.write(force('hearings', hearing.id, { attendingId: null, formerAttendingId: hearing.attendingId }))
        }
    }
}
