import type { DayEntry } from '@advocate-diary/domain/dayList'
import { i18n } from '@/src/locales/i18n'

/** How a recorded hearing ended, in words. Empty where its next date says it all. */
export function endingText({ ending, nextDate }: Pick<DayEntry, 'ending' | 'nextDate'>): string {
    if (ending === 'reserved' || ending === 'disposed') return i18n.t(`hearings.${ending}`)
    if (!ending || nextDate) return ''
    return i18n.t(ending === 'awaited' ? 'hearings.awaited' : 'hearings.noNextDate')
}
