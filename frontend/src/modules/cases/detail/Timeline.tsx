import { isRecorded } from '@advocate-diary/domain/caseRules'
import { shortDate } from '@advocate-diary/domain/dates/display'
import { type Deadline, deadlinesOfCase } from '@advocate-diary/domain/deadlines'
import { type TimelineLine, timelineOf } from '@advocate-diary/domain/hearings/timeline'
import type { Case } from '@advocate-diary/domain/model'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import type { Diary } from '@/src/data/diary'
import { useDiary, useRows } from '@/src/data/hooks/useDiary'
import { DeadlinePanel } from '../../deadlines/DeadlinePanel'
import { DeadlineRow } from '../../deadlines/DeadlineRow'
import { OutcomePanel } from '../../hearings/OutcomePanel'
import { Group } from '../../kit/Group'
import { Row } from '../../kit/Row'
import { useCanEdit } from '../../sync/useCanEdit'
import { HearingPanel } from './HearingPanel'
import { TimelineRow } from './TimelineRow'

const FIRST_ROWS = 6

type Line = TimelineLine | { kind: 'deadline'; date: string; deadline: Deadline }
type Open = { panel: 'hearing' | 'deadline'; id?: string } | { panel: 'outcome'; id: string }

function latestFirst({ rows }: Diary, matter: Case): Line[] {
    const deadlines = deadlinesOfCase(rows, matter.id).map(
        (deadline): Line => ({ kind: 'deadline', date: deadline.dueOn, deadline }),
    )
    const lines = [...deadlines, ...timelineOf(matter, rows.hearingsOf(matter.id))]
    return lines.reverse().sort((a, b) => Number(a.date < b.date) - Number(a.date > b.date))
}

/** The case's hearings, their moves and its deadlines. */
export function Timeline({ matter }: { matter: Case }): ReactNode {
    const { t } = useTranslation()
    const own = useDiary().userId === matter.ownerId
    const canEdit = useCanEdit(matter.ownerId)
    const lines = useRows(['hearings', 'deadlines'], latestFirst, matter)
    const [all, setAll] = useState(false)
    const [open, setOpen] = useState<Open | null>(null)
    const close = (): void => setOpen(null)
    const first = lines.filter((line, at) => at < FIRST_ROWS || (line.kind === 'deadline' && !line.deadline.done))
    const row = (line: Line, at: number): ReactNode => {
        if (line.kind === 'deadline') {
            const { id } = line.deadline
            return (
                <DeadlineRow
                    key={id}
                    deadline={line.deadline}
                    onPress={canEdit ? () => setOpen({ panel: 'deadline', id }) : undefined}
                />
            )
        }
        if (line.kind === 'moved') {
            const moved = t('cases.moved', { from: shortDate(line.date), to: shortDate(line.movedTo, line.date) })
            return <Row key={at} tone="secondary" label={moved} />
        }
        const { id } = line.hearing
        return (
            <TimelineRow
                key={id}
                matter={matter}
                line={line}
                editable={canEdit}
                onEdit={() => setOpen({ panel: isRecorded(line.hearing) ? 'outcome' : 'hearing', id })}
                onRecord={() => setOpen({ panel: 'outcome', id })}
            />
        )
    }
    const adding = { tone: 'accent', disabled: !canEdit } as const
    return (
        <View>
            <Group heading={t('cases.hearings')}>
                {own && matter.status === 'open' && (
                    <Row
                        {...adding}
                        icon="plus"
                        label={t('cases.addHearing')}
                        onPress={() => setOpen({ panel: 'hearing' })}
                    />
                )}
                {own && (
                    <Row
                        {...adding}
                        icon="flag-o"
                        label={t('deadlines.add')}
                        onPress={() => setOpen({ panel: 'deadline' })}
                    />
                )}
                {!own && lines.length === 0 && <Row tone="secondary" label={t('cases.noHearings')} />}
                {(all ? lines : first).map(row)}
                {lines.length > first.length && (
                    <Row
                        tone="accent"
                        label={all ? t('cases.showFewer') : t('cases.showAll', { count: lines.length })}
                        onPress={() => setAll(!all)}
                    />
                )}
            </Group>
            {open?.panel === 'outcome' && <OutcomePanel hearingId={open.id} onClose={close} />}
            {open?.panel === 'hearing' && <HearingPanel matter={matter} hearingId={open.id} onClose={close} />}
            {open?.panel === 'deadline' && <DeadlinePanel caseId={matter.id} deadlineId={open.id} onClose={close} />}
        </View>
    )
}
