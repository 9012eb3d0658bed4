import type { Diary } from '@/src/data/diary'
import { i18n } from '@/src/locales/i18n'
import { labelOf } from '@/src/modules/lists/listItems'
import { advocateName } from '../firm/members'
import { joinFacts } from '../kit/facts'
import type { Period } from './hearingList'
import type { PageHeading } from './listPage'

/** A list made while the diary is still loading says so in its name and on each page. */
export function headingFor(diary: Diary, { from, to, courtId }: Period, ownerId: string | null): PageHeading {
    const partial = diary.state.get().loading !== null
    const title = i18n.t(from === to ? 'printing.fileDay' : 'printing.filePeriod', { from, to })
    const only = courtId && i18n.t('printing.only', { court: labelOf(diary.rows, courtId) })
    return {
        title: partial ? i18n.t('printing.filePartial', { title }) : title,
        owner: joinFacts(ownerId ? diary.member.displayName : diary.firm.name, only),
        advocateOf: ownerId ? undefined : (userId) => advocateName(diary, userId),
        notice: partial ? i18n.t('printing.partial') : undefined,
    }
}
