import { shortDate } from '@advocate-diary/domain/dates/display'
import type { Case, Hearing } from '@advocate-diary/domain/model'
import { cancelHearing } from '@advocate-diary/domain/operations/hearings/cancelHearing'
import { createHearing } from '@advocate-diary/domain/operations/hearings/createHearing'
import { updateHearing } from '@advocate-diary/domain/operations/hearings/updateHearing'
import type { Diary, Saved } from '@/src/data/diary'
import { i18n } from '@/src/locales/i18n'
import { agreesTo, ask } from '../../kit/ask'

type HearingValues = Pick<Hearing, 'time' | 'itemNumber' | 'purposeId'> & { date: string | null }

/** The write that the user agreed to, or nothing if they backed out. */
type Agreed = (() => Promise<Saved>) | undefined

export function hearingValuesOf(hearing: Hearing | undefined): HearingValues {
    const { date = null, time = null, itemNumber = null, purposeId = null } = hearing ?? {}
    return { date, time, itemNumber, purposeId }
}

/** Writes only what changed. A cancelled hearing is scheduled again. */
export function changeHearing(diary: Diary, hearing: Hearing, changes: Partial<HearingValues>): Promise<Saved> {
    const state = hearing.state === 'cancelled' ? 'scheduled' : undefined
    return diary.perform(updateHearing, { ...changes, id: hearing.id, state, date: changes.date ?? undefined })
}

/** A new date usually replaces the one already fixed, so where there is one the user is asked. */
export async function addOrMoveHearing(
    diary: Diary,
    matter: Case,
    scheduled: Hearing | undefined,
    values: HearingValues & { date: string },
): Promise<Agreed> {
    const add = (): Promise<Saved> => diary.perform(createHearing, { ...values, id: diary.newId(), caseId: matter.id })
    if (!scheduled) return add
    const answer = await ask({
        title: i18n.t('cases.moveTitle', { from: shortDate(scheduled.date) }),
        message: i18n.t('cases.moveMessage', { to: shortDate(values.date) }),
        choices: [
            { id: 'move', label: i18n.t('cases.move') },
            { id: 'add', label: i18n.t('cases.keepBoth') },
        ],
    })
    if (answer !== 'move') return answer ? add : undefined
    const filled = Object.fromEntries(Object.entries(values).filter(([, value]) => value))
    return () => changeHearing(diary, scheduled, filled)
}

export async function cancelAfterAsking(diary: Diary, { id, date }: Hearing): Promise<Agreed> {
    const agreed = await agreesTo(i18n.t('cases.cancelHearing'), {
        title: i18n.t('cases.cancelTitle', { date: shortDate(date) }),
        message: i18n.t('cases.cancelMessage'),
        cancelLabel: i18n.t('cases.keepHearing'),
    })
    return agreed ? () => diary.perform(cancelHearing, { id }) : undefined
}
