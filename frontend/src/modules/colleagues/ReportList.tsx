import { shortDate } from '@advocate-diary/domain/dates/display'
import { shelvedBy } from '@advocate-diary/domain/lists/shelves'
import type { Report } from '@advocate-diary/domain/model'
import { dismissReport } from '@advocate-diary/domain/operations/reports/dismissReport'
import { seenOf } from '@advocate-diary/domain/operations/witness'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useDiary, useRows } from '@/src/data/hooks/useDiary'
import { useToday } from '@/src/data/hooks/useToday'
import { OutcomePanel } from '@/src/modules/hearings/OutcomePanel'
import { ActionButton } from '@/src/modules/kit/ActionButton'
import { AppText } from '@/src/modules/kit/AppText'
import { agreesTo } from '@/src/modules/kit/ask'
import { joinFacts, spokenFacts } from '@/src/modules/kit/facts'
import { Group } from '@/src/modules/kit/Group'
import { Row } from '@/src/modules/kit/Row'
import { labelOf } from '@/src/modules/lists/listItems'
import { useCanEdit } from '@/src/modules/sync/useCanEdit'
import { useSave } from '@/src/modules/sync/useSave'
import { colleagueName } from './attendingFact'
import { confirmAfterAsking, type ReportView, reportViewsOf, resultText } from './reports'

const ANSWERS = ['dismiss', 'change', 'confirm'] as const

type RowProps = {
    view: ReportView
    disabled: boolean
    on: Record<(typeof ANSWERS)[number], (view: ReportView) => void>
}

function ReportRow({ view, disabled, on }: RowProps): ReactNode {
    const { t } = useTranslation()
    const diary = useDiary()
    const { report, matter, doubt, changeable } = view
    return (
        <Row label={joinFacts(matter.caseNumber, resultText(report.ending, report.nextDate))} detail={matter.title}>
            <AppText variant="detail" tone="secondary">
                {joinFacts(
                    t('colleagues.reportedBy', { name: colleagueName(diary, report.reporterId) }),
                    t(`hearings.${report.state}`),
                    ...new Set([labelOf(diary.rows, report.stageId), labelOf(diary.rows, report.nextPurposeId)]),
                )}
            </AppText>
            {!!report.outcome && <AppText variant="detail">{report.outcome}</AppText>}
            {!!doubt && (
                <AppText variant="detail" tone="warning">
                    {doubt}
                </AppText>
            )}
            <View style={styles.answers}>
                {ANSWERS.filter((answer) => changeable || answer !== 'change').map((answer) => (
                    <ActionButton
                        key={answer}
                        kind="text"
                        label={t(`colleagues.${answer}`)}
                        name={spokenFacts(t(`colleagues.${answer}`), matter.caseNumber)}
                        disabled={disabled}
                        onPress={() => on[answer](view)}
                    />
                ))}
            </View>
        </Row>
    )
}

/** The reports that wait for the user, a day at a time, to confirm together or answer one by one. */
export function ReportList({ reports }: { reports: readonly Report[] }): ReactNode {
    const { t } = useTranslation()
    const diary = useDiary()
    const { save, busy } = useSave()
    const disabled = !useCanEdit() || busy
    const views = useRows(['hearings', 'cases', 'members', 'listItems'], reportViewsOf, reports)
    const today = useToday()
    const [changing, setChanging] = useState<ReportView>()
    const confirm = async (...chosen: ReportView[]): Promise<void> => {
        const work = await confirmAfterAsking(diary, chosen, today)
        if (work) await save(work, t('colleagues.confirmed', { count: chosen.length }))
    }
    const dismiss = async ({ report: { id, caseId, reporterId, nextDate } }: ReportView): Promise<void> => {
        const seen = seenOf(diary.rows, caseId)
        const facts = { name: colleagueName(diary, reporterId), date: nextDate && shortDate(nextDate) }
        const message = t(nextDate ? 'colleagues.dismissMessageDate' : 'colleagues.dismissMessage', facts)
        if (await agreesTo(t('colleagues.dismiss'), { title: t('colleagues.dismissTitle'), message })) {
            await save(() => diary.perform(dismissReport, { id, seen }), t('colleagues.dismissed'))
        }
    }
    const plain = views.filter(({ doubt }) => !doubt)
    const marked = views.length - plain.length
    return (
        <>
            {plain.length > 1 && (
                <ActionButton
                    label={marked > 0 ? t('colleagues.confirmOthers', { count: marked }) : t('colleagues.confirmAll')}
                    disabled={disabled}
                    busy={busy}
                    onPress={() => confirm(...plain)}
                />
            )}
            {[...shelvedBy(views, ({ report }) => report.heardOn)].map(([day, ofDay]) => (
                <Group key={day} heading={t('colleagues.reports', { date: shortDate(day) })}>
                    {ofDay.map((view) => (
                        <ReportRow
                            key={view.report.id}
                            view={view}
                            disabled={disabled}
                            on={{ confirm, dismiss, change: setChanging }}
                        />
                    ))}
                </Group>
            ))}
            {changing && <OutcomePanel hearingId={changing.hearing.id} onClose={() => setChanging(undefined)} />}
        </>
    )
}

const styles = StyleSheet.create({ answers: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' } })
