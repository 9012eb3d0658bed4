import { daysBetween } from '@advocate-diary/domain/dates/days'
import { shortDate } from '@advocate-diary/domain/dates/display'
import { router } from 'expo-router'
import { type ReactNode, useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { SectionList, StyleSheet, View } from 'react-native'
import { space } from '@/src/constants/metrics'
import { useDiary, useRows } from '@/src/data/hooks/useDiary'
import { useToday } from '@/src/data/hooks/useToday'
import { OutcomePanel } from '../hearings/OutcomePanel'
import { ActionButton } from '../kit/ActionButton'
import { AppText } from '../kit/AppText'
import { EmptyLine } from '../kit/EmptyLine'
import { joinFacts, spokenFacts } from '../kit/facts'
import { Group, GroupHeading, GroupItem } from '../kit/Group'
import { Page } from '../kit/Page'
import { Row } from '../kit/Row'
import { labelOf, shortLabelOf } from '../lists/listItems'
import { useCanEdit } from '../sync/useCanEdit'
import { ENTRY_ROWS, type Entry, incompleteEntries } from './entries'
import { FillMany } from './FillMany'
import { GapEditor } from './GapEditor'

type RowProps = { entry: Entry; today: string; onRecord: (hearingId: string) => void }

function EntryRow({ entry: { matter, overdue, gaps, since, ending }, today, onRecord }: RowProps): ReactNode {
    const { t } = useTranslation()
    const { rows } = useDiary()
    const canEdit = useCanEdit()
    const age = since && t('incomplete.age', { count: Math.max(0, daysBetween(since, today)) })
    const facts = joinFacts(
        overdue && shortDate(overdue.date, today),
        shortLabelOf(rows, matter.courtId),
        labelOf(rows, matter.stageId),
        ending && t(`hearings.${ending}`),
        age,
    )
    const lacks =
        gaps.length > 0 &&
        t('incomplete.lacks', { fields: joinFacts(...gaps.map((gap) => t(`incomplete.gap.${gap}`))) })
    const record = overdue && (
        <ActionButton
            kind="text"
            label={t('incomplete.record')}
            name={`${t('hearings.record')}, ${matter.caseNumber}`}
            disabled={!canEdit}
            onPress={() => onRecord(overdue.id)}
        />
    )
    return (
        <View testID="incomplete-entry">
            <Row
                label={matter.caseNumber}
                detail={matter.title}
                name={spokenFacts(matter.caseNumber, matter.title, facts, lacks)}
                trailing={record}
                onPress={() => router.push(`/cases/${matter.id}`)}
            >
                <AppText variant="detail" tone="secondary">
                    {facts}
                </AppText>
                {lacks && (
                    <AppText variant="label" tone="warning">
                        {lacks}
                    </AppText>
                )}
            </Row>
            {canEdit && gaps.length > 0 && (
                <View style={styles.editors}>
                    {gaps.map((gap) => (
                        <GapEditor key={gap} matter={matter} gap={gap} />
                    ))}
                </View>
            )}
        </View>
    )
}

export function IncompleteScreen(): ReactNode {
    const { t } = useTranslation()
    const today = useToday()
    const canEdit = useCanEdit()
    const entries = useRows([...ENTRY_ROWS, 'listItems'], incompleteEntries, today)
    const [recording, setRecording] = useState<string | null>(null)
    const [selecting, setSelecting] = useState(false)
    const [unfolded, setUnfolded] = useState(false)
    const { overdue, awaiting, missing, finished } = entries
    const cases = useMemo(
        () => [...awaiting, ...missing, ...(unfolded ? finished : [])],
        [awaiting, missing, finished, unfolded],
    )
    if (selecting) return <FillMany entries={cases} onDone={() => setSelecting(false)} />

    const sections = Object.entries(entries).flatMap(([key, all]) =>
        all.length > 0 ? { key, count: String(all.length), data: all === finished && !unfolded ? [] : all } : [],
    )
    const open = awaiting.length + missing.length
    const subtitle = joinFacts(
        overdue.length > 0 && t('incomplete.overdueCount', { count: overdue.length }),
        open > 0 && t('incomplete.caseCount', { count: open }),
    )
    const select =
        canEdit && cases.length > 1 ? { label: t('incomplete.select'), onPress: () => setSelecting(true) } : undefined
    return (
        <Page fill title={t('incomplete.title')} subtitle={subtitle} back="/" action={select}>
            <SectionList
                sections={sections}
                initialNumToRender={8}
                windowSize={7}
                stickySectionHeadersEnabled={false}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.list}
                ListEmptyComponent={<EmptyLine message={t('incomplete.none')} />}
                renderSectionHeader={({ section }) => (
                    <View style={styles.heading}>
                        {section.key === 'finished' ? (
                            <View style={styles.fold}>
                                <Group>
                                    <Row
                                        icon={unfolded ? 'angle-down' : 'angle-right'}
                                        label={t('incomplete.finished')}
                                        value={section.count}
                                        onPress={() => setUnfolded(!unfolded)}
                                    />
                                </Group>
                            </View>
                        ) : (
                            <GroupHeading title={t(`incomplete.${section.key}`)} aside={section.count} />
                        )}
                    </View>
                )}
                renderItem={({ item, index, section }) => (
                    <GroupItem first={index === 0} last={index === section.data.length - 1}>
                        <EntryRow entry={item} today={today} onRecord={setRecording} />
                    </GroupItem>
                )}
            />
            {recording && <OutcomePanel hearingId={recording} onClose={() => setRecording(null)} />}
        </Page>
    )
}

const styles = StyleSheet.create({
    list: { paddingHorizontal: space.gutter, paddingBottom: space.section },
    heading: { paddingTop: space.gutter },
    fold: { paddingBottom: space.sm },
    editors: { gap: space.sm, paddingHorizontal: space.gutter, paddingBottom: space.gutter },
})
