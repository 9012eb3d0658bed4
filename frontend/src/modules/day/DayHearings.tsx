import { isRecorded } from '@advocate-diary/domain/caseRules'
import type { CourtDay } from '@advocate-diary/domain/dayList'
import { type ReactElement, type ReactNode, useEffect, useMemo, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Platform, SectionList, StyleSheet, useWindowDimensions, View } from 'react-native'
import { size, space } from '@/src/constants/metrics'
import { useDiary } from '@/src/data/hooks/useDiary'
import { OutcomePanel } from '@/src/modules/hearings/OutcomePanel'
import { AppText } from '@/src/modules/kit/AppText'
import { usePalette } from '@/src/modules/kit/appearance'
import { IconButton } from '@/src/modules/kit/IconButton'
import { ReminderBanner } from '@/src/modules/reminders/ReminderBanner'
import { LastSynced } from '@/src/modules/sync/LastSynced'
import { SyncNotices } from '@/src/modules/sync/SyncNotices'
import { useCanEdit } from '@/src/modules/sync/useCanEdit'
import { useNotSynced } from '@/src/modules/sync/useNotSynced'
import { HearingRow } from './HearingRow'
import { NotSittingPanel } from './NotSittingPanel'
import { useDayKeys } from './useDayKeys'

/** No row is lower than this, so a window's height tells how many fill it. */
const LOWEST_ROW = 56
/** A usual day in full, with its headings. */
const WHOLE_DAY = 50

function CourtHeading({ court, entries, onNotSitting }: CourtDay & { onNotSitting: () => void }): ReactNode {
    const { userId } = useDiary()
    const adjournable =
        useCanEdit() && entries.some(({ hearing }) => !isRecorded(hearing) && hearing.ownerId === userId)
    const { t } = useTranslation()
    const recorded = entries.filter(({ hearing }) => isRecorded(hearing)).length
    return (
        <View style={[styles.court, { backgroundColor: usePalette().page }]}>
            <View style={styles.courtName}>
                <AppText role="heading" aria-level={2} variant="label" bold>
                    {court?.label ?? t('hearings.unknownCourt')}
                </AppText>
                {!!court?.note && (
                    <AppText variant="caption" tone="secondary" numberOfLines={1}>
                        {court.note}
                    </AppText>
                )}
            </View>
            <AppText
                variant="label"
                tone={recorded === entries.length ? 'accent' : 'secondary'}
                style={!adjournable && styles.end}
            >
                {t('hearings.courtProgress', { recorded, total: entries.length })}
            </AppText>
            {adjournable && (
                <IconButton
                    icon="calendar-times-o"
                    tone="secondary"
                    name={`${t('hearings.notSitting')}, ${court?.label}`}
                    onPress={onNotSitting}
                />
            )}
        </View>
    )
}

type Props = {
    date: string
    day: CourtDay[]
    wide: boolean
    /** Scrolls with the list in place of the notices, and stays as the date changes. */
    header?: ReactElement
    empty: ReactElement
    openCaseId: string | null
    onOpen: (caseId: string) => void
}

/** A day's hearings under their courts, and the outcome that is being recorded. */
export function DayHearings({ date, day, wide, header, empty, openCaseId, onOpen }: Props): ReactNode {
    const { height } = useWindowDimensions()
    const notSynced = useNotSynced()
    const { courts, keys } = useDayKeys(day)
    const sections = useMemo(
        () => courts.map((one) => ({ ...one, key: one.court?.id ?? '', data: one.entries })),
        [courts],
    )
    const [notSitting, setNotSitting] = useState<{ courtId: string | undefined }>()
    const [recording, setRecording] = useState<string | null>(null)

    // When the panel closes, Enter is ready to open the next hearing that needs an outcome.
    const lastRecording = useRef<string | null>(null)
    useEffect(() => {
        if (Platform.OS === 'web' && !recording && lastRecording.current) keys.focusOutcome(lastRecording.current)
        lastRecording.current = recording
    }, [recording, keys])

    return (
        <>
            <SectionList
                key={header ? undefined : date}
                sections={sections}
                keyExtractor={({ hearing }) => hearing.id}
                // One screenful is drawn at once, and the rest of the day just after.
                initialNumToRender={Math.ceil(height / LOWEST_ROW)}
                maxToRenderPerBatch={WHOLE_DAY}
                stickySectionHeadersEnabled
                removeClippedSubviews={false}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={{ paddingHorizontal: wide ? space.gutter : space.sm }}
                renderSectionHeader={({ section }) => (
                    <CourtHeading
                        court={section.court}
                        entries={section.entries}
                        onNotSitting={() => setNotSitting({ courtId: section.court?.id })}
                    />
                )}
                renderItem={({ item, index, section }) => (
                    <HearingRow
                        {...item}
                        first={index === 0}
                        last={index === section.data.length - 1}
                        wide={wide}
                        selected={item.matter.id === openCaseId}
                        notSynced={notSynced.has(item.matter.id)}
                        keys={keys}
                        onOpen={onOpen}
                        onOutcome={setRecording}
                    />
                )}
                ListHeaderComponentStyle={styles.notices}
                ListHeaderComponent={
                    header ?? (
                        <>
                            <SyncNotices />
                            <ReminderBanner />
                        </>
                    )
                }
                ListEmptyComponent={empty}
                ListFooterComponentStyle={styles.foot}
                ListFooterComponent={LastSynced}
            />
            {notSitting && (
                <NotSittingPanel {...notSitting} date={date} day={day} onClose={() => setNotSitting(undefined)} />
            )}
            {recording && <OutcomePanel hearingId={recording} onClose={() => setRecording(null)} />}
        </>
    )
}

const styles = StyleSheet.create({
    notices: { gap: space.sm },
    court: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.sm,
        minHeight: size.target,
        paddingLeft: space.sm,
    },
    courtName: {
        flex: 1,
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'baseline',
        columnGap: space.sm,
        paddingVertical: space.sm,
    },
    end: { paddingRight: space.sm },
    foot: { paddingVertical: space.section },
})
