import type { ListItem } from '@advocate-diary/domain/model'
import type { Diary } from '@/src/data/diary'
import { i18n } from '@/src/locales/i18n'
import { labelOf } from '@/src/modules/lists/listItems'
import { advocateName } from '../firm/members'
import { courtName } from '../hearings/listWords'
import { joinFacts } from '../kit/facts'
import type { Period } from './hearingList'

export interface PageHeading {
    /** The document's name, which a browser offers as the PDF's. */
    title: string
    /** Whose list it is, at the top of each page. */
    owner: string
    /** Null in a list of the whole firm, which names each case's advocate. */
    ownerId: string | null
    advocateOf(userId: string): string | undefined
    courtOf(court: ListItem | undefined, length: 'short' | 'full'): string
    /** A warning for each page. */
    notice?: string
}

/** A list made while the diary is still loading says so in its name and on each page. */
export function headingFor(
    diary: Diary,
    { from, to, courtId, complexId }: Period,
    ownerId: string | null,
): PageHeading {
    const partial = diary.state.get().loading !== null
    const title = i18n.t(from === to ? 'printing.fileDay' : 'printing.filePeriod', { from, to })
    const placeId = courtId ?? complexId
    const only = placeId && i18n.t('printing.only', { court: labelOf(diary.rows, placeId) })
    return {
        title: partial ? i18n.t('printing.filePartial', { title }) : title,
        owner: joinFacts(ownerId ? diary.member.displayName : diary.firm.name, only),
        ownerId,
        advocateOf: (userId) => advocateName(diary, userId),
        courtOf: (court, length) => courtName(diary.rows, court, length),
        notice: partial ? i18n.t('printing.partial') : undefined,
    }
}
