import { shortDate } from '@advocate-diary/domain/dates/display'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDiary, useRows } from '@/src/data/hooks/useDiary'
import { useToday } from '@/src/data/hooks/useToday'
import { AppText } from '../kit/AppText'
import { joinFacts } from '../kit/facts'
import { PanelRows } from '../kit/PanelRows'
import { Row } from '../kit/Row'
import { shortLabelOf } from '../lists/listItems'
import type { DaysOff } from './daysOff'
import { hearingsWithin, WITHIN_ROWS } from './hearingsWithin'

const AT_ONCE = 20

/** The hearings that fall in these days. With `onOpen`, each leads to its case. */
export function AffectedHearings({ days, onOpen }: { days: DaysOff; onOpen?: (caseId: string) => void }): ReactNode {
    const { t } = useTranslation()
    const { rows } = useDiary()
    const today = useToday()
    const entries = useRows(WITHIN_ROWS, hearingsWithin, days, today)
    const [limit, setLimit] = useState(AT_ONCE)
    if (days.sort === 'sitting' || (days.weekday === null && !days.startsOn)) return null
    if (entries.length === 0)
        return (
            <AppText variant="detail" tone="secondary">
                {t('closures.noneWithin')}
            </AppText>
        )
    return (
        <PanelRows heading={t('closures.within', { count: entries.length })}>
            {entries.slice(0, limit).map(({ hearing, matter, court }) => (
                <Row
                    key={`${hearing.id} ${hearing.date}`}
                    label={joinFacts(shortDate(hearing.date, today), matter.caseNumber)}
                    detail={joinFacts(matter.title, shortLabelOf(rows, court?.id))}
                    mark={onOpen && 'chevron'}
                    onPress={onOpen && (() => onOpen(matter.id))}
                />
            ))}
            {entries.length > limit && (
                <Row
                    tone="accent"
                    label={t('listField.showMore', { total: entries.length - limit })}
                    onPress={() => setLimit(limit + 2 * AT_ONCE)}
                />
            )}
        </PanelRows>
    )
}
