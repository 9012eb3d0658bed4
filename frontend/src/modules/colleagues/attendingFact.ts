import { isRecorded } from '@advocate-diary/domain/caseRules'
import type { Hearing } from '@advocate-diary/domain/model'
import type { Diary } from '@/src/data/diary'
import { i18n } from '@/src/locales/i18n'
import { advocateName } from '@/src/modules/firm/members'

export function colleagueName(diary: Diary, userId: string): string {
    return advocateName(diary, userId) ?? i18n.t('colleagues.formerColleague')
}

/** Who attends a hearing, or for whom this user attends it. Empty where its owner goes. */
export function attendingFact(diary: Diary, hearing: Hearing): string {
    const { attendingId, ownerId } = hearing
    if (!attendingId || attendingId === ownerId) return ''
    const name = colleagueName(diary, attendingId)
    if (isRecorded(hearing)) return i18n.t('colleagues.attended', { name })
    if (attendingId !== diary.userId) return i18n.t('colleagues.attends', { name })
    return i18n.t('colleagues.for', { name: colleagueName(diary, ownerId) })
}
