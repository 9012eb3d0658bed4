import { router } from 'expo-router'
import { memo, type ReactNode, useCallback, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { space } from '@/src/constants/metrics'
import { useDiary } from '@/src/data/hooks/useDiary'
import { PlainIconButton } from '@/src/modules/dates/plain/PlainIconButton'
import { useAskedDate } from '@/src/modules/dates/useAskedDate'
import { useCramped } from '@/src/modules/dates/useCramped'
import { DayDeadlines } from '@/src/modules/deadlines/DayDeadlines'
import { FirmNotices } from '@/src/modules/firm/FirmNotices'
import { useShownOwner, WholeFirmSwitch } from '@/src/modules/firm/WholeFirm'
import { IncompleteButton } from '@/src/modules/incomplete/IncompleteButton'
import { EmptyLine } from '@/src/modules/kit/EmptyLine'
import { Page } from '@/src/modules/kit/Page'
import { ProgressBar } from '@/src/modules/kit/ProgressBar'
import { DayOutputButtons, ExportListButton } from '@/src/modules/printing/PrintButtons'
import { RecoveryNotice } from '@/src/modules/recovery/RecoveryNotice'
import { ReminderBanner } from '@/src/modules/reminders/ReminderBanner'
import { SyncNotices } from '@/src/modules/sync/SyncNotices'
import { useCanEdit } from '@/src/modules/sync/useCanEdit'
import { notifier } from '@/src/platform/notifier'
import { isDealtWith } from './board/boardLines'
import { CaseBeside } from './CaseBeside'
import { DayBar } from './DayBar'
import { DayHearings } from './DayHearings'
import { EmptyDay } from './EmptyDay'
import { LooseEndsLine } from './LooseEndsLine'
import { useDays } from './useDays'
import { useDayShortcuts } from './useShortcuts'

const COLUMNS_FROM = 1100
const WIDEST = 1500
const INCOMPLETE_BUTTON = <IncompleteButton />
/** A browser's reminders matter little, so the word that they are off takes no hearing's place. */
const BROWSER_REMINDERS = !notifier.worksWhenClosed && <ReminderBanner />

/** What every day starts with, and a change of day need not draw again. */
const Notices = memo(function Notices({ today }: { today: string }): ReactNode {
    return (
        <>
            <LooseEndsLine today={today} />
            <RecoveryNotice />
            <SyncNotices />
            <FirmNotices />
            {notifier.worksWhenClosed && <ReminderBanner />}
            <WholeFirmSwitch />
        </>
    )
})

export function TodayScreen(): ReactNode {
    const { t } = useTranslation()
    const diary = useDiary()
    const { today, date, goTo } = useAskedDate()
    useDayShortcuts(date, today, goTo)
    const dayOn = useDays()
    const ownerId = useShownOwner()
    const canEdit = useCanEdit()
    const { width, fontScale } = useWindowDimensions()
    const roomy = width / fontScale >= COLUMNS_FROM
    const cramped = useCramped()
    const [remaining, setRemaining] = useState(false)
    const [chosenCaseId, setChosenCaseId] = useState<string | null>(null)
    const openCaseId = roomy ? chosenCaseId : null

    const openCase = useCallback(
        (id: string): void =>
            roomy ? setChosenCaseId((shown) => (shown === id ? null : id)) : router.push(`/cases/${id}`),
        [roomy],
    )

    const day = dayOn(date)
    const entries = day.flatMap((court) => court.entries)
    const total = entries.length
    const recorded = entries.filter((entry) => isDealtWith(diary, entry)).length
    const begun = total > 0 && (date <= today || recorded > 0)
    const progress = begun ? t('hearings.progress', { recorded, total }) : t('hearings.count', { count: total })
    const left = (
        <>
            {INCOMPLETE_BUTTON}
            <ExportListButton date={date} />
        </>
    )
    const right = (
        <>
            <DayOutputButtons date={date} day={day} />
            <PlainIconButton
                icon="plus"
                name={t('hearings.newCase')}
                disabled={!canEdit}
                onPress={() => router.push('/cases/new')}
            />
        </>
    )
    const bar = (
        <View style={[styles.top, roomy && styles.roomy]}>
            <DayBar
                date={date}
                today={today}
                onChange={goTo}
                remaining={begun ? remaining : undefined}
                onRemaining={setRemaining}
            />
            {total > 0 && <ProgressBar label={progress} value={recorded} total={total} />}
        </View>
    )
    return (
        <CaseBeside caseId={openCaseId} onClose={() => setChosenCaseId(null)}>
            <Page
                fill
                maxWidth={WIDEST}
                title={t(date === today ? 'hearings.title' : 'hearings.dayTitle')}
                subtitle={total > 0 ? progress : undefined}
                left={!cramped && left}
                right={!cramped && right}
            >
                {!cramped && bar}
                <DayHearings
                    date={date}
                    dayOn={dayOn}
                    wide={roomy && !openCaseId}
                    remaining={remaining}
                    header={
                        <View style={[styles.notices, !roomy && styles.inset]}>
                            {/* Large text leaves no room to pin these. */}
                            {cramped && (
                                <View style={styles.buttons}>
                                    {left}
                                    {right}
                                </View>
                            )}
                            {cramped && bar}
                            <Notices today={today} />
                            <DayDeadlines date={date} ownerId={ownerId} onOpenCase={openCase} />
                        </View>
                    }
                    footer={
                        <>
                            {total === 0 && <EmptyDay date={date} today={today} onGo={goTo} />}
                            {remaining && total > 0 && recorded === total && (
                                <EmptyLine
                                    message={t('hearings.noneRemain')}
                                    action={{ label: t('hearings.showAll'), onPress: () => setRemaining(false) }}
                                />
                            )}
                            {BROWSER_REMINDERS}
                        </>
                    }
                    openCaseId={openCaseId}
                    onOpen={openCase}
                />
            </Page>
        </CaseBeside>
    )
}

const styles = StyleSheet.create({
    top: { paddingHorizontal: space.sm, paddingBottom: space.xs },
    roomy: { paddingHorizontal: space.gutter },
    buttons: { flexDirection: 'row', flexWrap: 'wrap' },
    notices: { gap: space.xs },
    inset: { paddingHorizontal: space.sm },
})
