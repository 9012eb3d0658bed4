import { isScheduled } from '@advocate-diary/domain/caseRules'
import type { CourtDay, DayEntry } from '@advocate-diary/domain/dayList'
import type { ListItem } from '@advocate-diary/domain/model'
import type { DiaryRows } from '@/src/data/rows/tables'
import { i18n } from '@/src/locales/i18n'
import { joinFacts } from '@/src/modules/kit/facts'
import { labelOf, shortLabelOf } from '@/src/modules/lists/listItems'

// The words of a day's list, alike on screen, on paper and in a shared text.

interface ComplexDay {
    id: string | undefined
    /** Empty on a day when no court has a complex. */
    name: string
    courts: CourtDay[]
}

export function byComplex(day: readonly CourtDay[]): ComplexDay[] {
    const complexes = [...new Set(day.map(({ complex }) => complex))]
    return complexes.map((complex) => ({
        id: complex?.id,
        name: complex?.label ?? (complexes.length > 1 ? i18n.t('hearings.otherCourts') : ''),
        courts: day.filter((court) => court.complex === complex),
    }))
}

export function courtName(rows: DiaryRows, court: ListItem | undefined, length: 'short' | 'full'): string {
    if (!court) return i18n.t('hearings.unknownCourt')
    return length === 'short' ? shortLabelOf(rows, court.id) : labelOf(rows, court.id)
}

/** The stage and the purpose, by their codes where they have any, and once where they are the same. */
export function businessOf({ stage, purpose }: DayEntry): string {
    return joinFacts(stage?.code ?? stage?.label, purpose?.label !== stage?.label && (purpose?.code ?? purpose?.label))
}

/** Whose case it is and who attends, leaving out the user whose list this is. */
export function peopleOf(
    { ownerId, attendingId, state }: DayEntry['hearing'],
    userId: string | null,
    nameOf: (userId: string) => string | undefined,
): string {
    const attending = attendingId && attendingId !== userId && nameOf(attendingId)
    return joinFacts(
        ownerId !== userId && nameOf(ownerId),
        attending && i18n.t(state === 'scheduled' ? 'colleagues.attends' : 'colleagues.attended', { name: attending }),
    )
}

/** How a recorded hearing ended. Empty where its next date says it all. */
export function endingText({ ending, nextDate }: Pick<DayEntry, 'ending' | 'nextDate'>): string {
    if (ending === 'reserved' || ending === 'disposed') return i18n.t(`hearings.${ending}`)
    if (!ending || nextDate) return ''
    return i18n.t(ending === 'awaited' ? 'hearings.awaited' : 'hearings.noNextDate')
}

/** What sets a listed hearing apart: that its date is not settled, or that it was passed over. */
export function markOf(hearing: DayEntry['hearing']): string {
    if (hearing.tentative) return i18n.t(`hearings.tentative.${hearing.tentative}`)
    return hearing.passedOver && isScheduled(hearing) ? i18n.t('hearings.passedOver') : ''
}
