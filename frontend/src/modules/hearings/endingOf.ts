import { isRecorded } from '@advocate-diary/domain/caseRules'
import type { DayEntry } from '@advocate-diary/domain/dayList'
import { i18n } from '@/src/locales/i18n'

const ENDINGS = { open: 'awaited', disposed: 'disposed', closed: 'noNextDate' } as const

/** What a recorded hearing that gave no date ended in. */
export function endingOf({ hearing, matter, nextDate }: Pick<DayEntry, 'hearing' | 'matter' | 'nextDate'>): string {
    return nextDate || !isRecorded(hearing) ? '' : i18n.t(`hearings.${ENDINGS[matter.status]}`)
}
