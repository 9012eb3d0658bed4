import { clockTime, longDate, shortDate } from '@advocate-diary/domain/dates/display'
import type { CourtDay, DayEntry } from '@advocate-diary/domain/dayList'
import { i18n } from '@/src/locales/i18n'
import { businessOf, byComplex, endingText, markOf, peopleOf } from '../hearings/listWords'
import { joinFacts } from '../kit/facts'
import type { PageHeading } from './headingFor'
import { hearingsIn } from './hearingList'

function hearingLine(entry: DayEntry, { ownerId, advocateOf }: PageHeading): string {
    const { hearing, matter, nextDate } = entry
    const facts = joinFacts(
        hearing.itemNumber && i18n.t('printing.item', { number: hearing.itemNumber }),
        hearing.time && clockTime(hearing.time),
        matter.caseNumber,
        matter.title,
        businessOf(entry),
        peopleOf(hearing, ownerId, advocateOf),
        markOf(hearing),
        endingText(entry),
        nextDate && i18n.t('printing.next', { date: shortDate(nextDate, hearing.date) }),
    )
    return `- ${facts}`
}

/** A day's list as plain text for a message. It leaves the diary, so it holds no note of any kind. */
export function listText(date: string, courts: CourtDay[], heading: PageHeading): string {
    const parts = byComplex(courts).map((complex) => [
        complex.name,
        ...complex.courts.flatMap(({ court, entries }) => [
            heading.courtOf(court, 'full'),
            ...entries.map((entry) => hearingLine(entry, heading)),
        ]),
    ])
    const top = [
        longDate(date),
        joinFacts(heading.owner, i18n.t('hearings.count', { count: hearingsIn([{ courts }]) })),
        heading.notice,
    ]
    return [top, ...parts].map((lines) => lines.filter(Boolean).join('\n')).join('\n\n')
}
