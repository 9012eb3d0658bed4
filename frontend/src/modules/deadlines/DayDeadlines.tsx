import { type DeadlineEntry, deadlinesOfDay } from '@advocate-diary/domain/deadlines'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { space } from '@/src/constants/metrics'
import type { Diary } from '@/src/data/diary'
import { useRows } from '@/src/data/hooks/useDiary'
import { useToday } from '@/src/data/hooks/useToday'
import { AppText } from '../kit/AppText'
import { joinFacts } from '../kit/facts'
import { Group } from '../kit/Group'
import { Icon } from '../kit/Icon'
import { Tappable } from '../kit/Tappable'
import { DeadlineRow, dueOf } from './DeadlineRow'

function shownOn({ rows }: Diary, date: string, today: string, ownerId: string | null): DeadlineEntry[] {
    return deadlinesOfDay(rows, date, today, ownerId)
}

type Props = { date: string; ownerId: string | null; onOpenCase: (caseId: string) => void }

/** The deadlines that belong above a day's hearings, folded into one line that names the soonest. A null owner is the whole firm. */
export function DayDeadlines({ date, ownerId, onOpenCase }: Props): ReactNode {
    const { t } = useTranslation()
    const today = useToday()
    const entries = useRows(['deadlines', 'cases'], shownOn, date, today, ownerId)
    const [open, setOpen] = useState(false)
    const [first] = entries
    if (!first) return null
    const { text: due, tone } = dueOf(first.deadline, today)
    const line = joinFacts(
        t('deadlines.count', { count: entries.length }),
        due,
        first.deadline.text,
        first.matter.caseNumber,
    )
    return (
        <Group>
            <Tappable role="button" name={line} selected={open} style={styles.line} onPress={() => setOpen(!open)}>
                <Icon name="flag" size={16} tone={tone} />
                <AppText variant="label" tone={tone} numberOfLines={1} style={styles.text}>
                    {open ? t('deadlines.count', { count: entries.length }) : line}
                </AppText>
                <Icon name={open ? 'angle-up' : 'angle-down'} />
            </Tappable>
            {open &&
                entries.map(({ deadline, matter }) => (
                    <DeadlineRow
                        key={deadline.id}
                        deadline={deadline}
                        about={joinFacts(matter.caseNumber, matter.title)}
                        onPress={() => onOpenCase(matter.id)}
                    />
                ))}
        </Group>
    )
}

const styles = StyleSheet.create({
    line: { flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: 44, paddingHorizontal: space.gutter },
    text: { flex: 1 },
})
