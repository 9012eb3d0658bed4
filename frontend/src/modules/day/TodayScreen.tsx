import { isRecorded } from '@advocate-diary/domain/caseRules'
import { router } from 'expo-router'
import { type ReactNode, useCallback, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions } from 'react-native'
import { useAskedDate } from '@/src/modules/dates/useAskedDate'
import { WholeFirmSwitch } from '@/src/modules/firm/WholeFirm'
import { IncompleteButton } from '@/src/modules/incomplete/IncompleteButton'
import { IconButton } from '@/src/modules/kit/IconButton'
import { Page } from '@/src/modules/kit/Page'
import { ProgressBar } from '@/src/modules/kit/ProgressBar'
import { ExportListButton, PrintDayButton } from '@/src/modules/printing/PrintButtons'
import { useCanEdit } from '@/src/modules/sync/useCanEdit'
import { CaseBeside } from './CaseBeside'
import { DayBar } from './DayBar'
import { DayHearings } from './DayHearings'
import { EmptyDay } from './EmptyDay'
import { useDay } from './useDay'

const COLUMNS_FROM = 1000
const CASE_BESIDE_FROM = 1100
const WIDEST = 1200

export function TodayScreen(): ReactNode {
    const { t } = useTranslation()
    const { today, date, goTo } = useAskedDate()
    const day = useDay(date)
    const canEdit = useCanEdit()
    const { width } = useWindowDimensions()
    const roomy = width >= CASE_BESIDE_FROM
    const [chosenCaseId, setChosenCaseId] = useState<string | null>(null)
    const openCaseId = roomy ? chosenCaseId : null

    const openCase = useCallback(
        (id: string): void =>
            roomy ? setChosenCaseId((shown) => (shown === id ? null : id)) : router.push(`/cases/${id}`),
        [roomy],
    )

    const entries = day.flatMap((court) => court.entries)
    const total = entries.length
    const recorded = entries.filter(({ hearing }) => isRecorded(hearing)).length
    const counted = date > today && recorded === 0
    const progress = counted ? t('hearings.count', { count: total }) : t('hearings.progress', { recorded, total })
    return (
        <CaseBeside caseId={openCaseId} onClose={() => setChosenCaseId(null)}>
            <Page
                fill
                maxWidth={WIDEST}
                title={t(date === today ? 'hearings.title' : 'hearings.dayTitle')}
                subtitle={total > 0 ? progress : undefined}
                left={
                    <>
                        <IncompleteButton />
                        <ExportListButton date={date} />
                    </>
                }
                right={
                    <>
                        <PrintDayButton date={date} day={day} />
                        <IconButton
                            icon="plus"
                            name={t('hearings.newCase')}
                            disabled={!canEdit}
                            onPress={() => router.push('/cases/new')}
                        />
                    </>
                }
                top={
                    <>
                        <DayBar date={date} today={today} onChange={goTo} />
                        <WholeFirmSwitch />
                        {total > 0 && <ProgressBar label={progress} value={recorded} total={total} />}
                    </>
                }
            >
                <DayHearings
                    date={date}
                    day={day}
                    wide={width >= COLUMNS_FROM && !openCaseId}
                    empty={<EmptyDay date={date} today={today} onGo={goTo} />}
                    openCaseId={openCaseId}
                    onOpen={openCase}
                />
            </Page>
        </CaseBeside>
    )
}
