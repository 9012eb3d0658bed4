import type { Member } from '@advocate-diary/domain/model'
import type { Diary } from '@/src/data/diary'
import { i18n } from '@/src/locales/i18n'
import { notify } from '../kit/notify'

/** Invites the address, or mails it again, and says whether a mail went. */
export async function sendInvitation(diary: Diary, email: string): Promise<void> {
    const { unmailed } = await diary.api.call<Member>('POST', '/invitations', { data: { email } })
    await diary.sync()
    if (unmailed) notify(i18n.t('firm.notMailed'), { tone: 'error' })
    else notify(i18n.t('firm.invitationMade'))
}
