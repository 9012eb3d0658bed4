import { gapsOf } from '@advocate-diary/domain/caseRules'
import { clockTime, longDate, shortDate } from '@advocate-diary/domain/dates/display'
import type { Case, Hearing } from '@advocate-diary/domain/model'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { space } from '@/src/constants/metrics'
import type { Diary } from '@/src/data/diary'
import { useDiary, useDiaryValue, useRows } from '@/src/data/hooks/useDiary'
import { useToday } from '@/src/data/hooks/useToday'
import { nextHearingAmong, waitText } from '@/src/data/rows/caseHearings'
import { i18n } from '@/src/locales/i18n'
import { advocateName } from '../../firm/members'
import { AppText } from '../../kit/AppText'
import { Banner } from '../../kit/Banner'
import { joinFacts } from '../../kit/facts'
import { useNotSynced } from '../../sync/useNotSynced'

/** A phone's header cuts off a longer case number. */
const HEADER_HOLDS = 24

type Props = { matter: Case; hearings: readonly Hearing[] }

function Standing({ matter, hearings }: Props): ReactNode {
    const { t } = useTranslation()
    const today = useToday()
    const next = nextHearingAmong(hearings, today)
    const ended = matter.status !== 'open' && t(`cases.status.${matter.status}`)
    if (!next) {
        return (
            <AppText bold tone={ended ? 'secondary' : 'warning'}>
                {ended || waitText(matter, hearings, today)}
            </AppText>
        )
    }
    const overdue = next.date < today
    const when = t(overdue ? 'cases.outcomeDueFor' : 'cases.nextOn', { date: longDate(next.date) })
    return (
        <AppText bold tone={overdue ? 'warning' : 'accent'}>
            {joinFacts(ended, when, next.time && clockTime(next.time))}
        </AppText>
    )
}

/** What the timeline leaves out until the owner has chosen or confirmed it. */
function unsettledNotes({ rows }: Diary, caseId: string): string[] {
    const isOpen = ({ status }: { status: string }): boolean => status === 'open'
    const note = (kind: string, date: string | null): string =>
        date ? i18n.t(`cases.unsettled.${kind}Date`, { date: shortDate(date) }) : i18n.t(`cases.unsettled.${kind}`)
    const clashes = rows.partsOf('clashes', caseId).filter(isOpen)
    const reports = rows.partsOf('reports', caseId).filter(isOpen)
    return [
        ...new Set([
            ...clashes.map(({ date }) => note('clash', date)),
            ...reports.map(({ nextDate }) => note('report', nextDate)),
        ]),
    ]
}

/** The parties, where the case stands, and whatever the reader should know first. */
export function CaseSummary({ matter, hearings }: Props): ReactNode {
    const { t } = useTranslation()
    const diary = useDiary()
    const own = matter.ownerId === diary.userId
    const owner = useDiaryValue(() => advocateName(diary, matter.ownerId))
    const notSynced = useNotSynced().has(matter.id)
    const unsettled = useRows(['clashes', 'reports'], unsettledNotes, matter.id)
    const review = own ? { label: t('sync.review'), onPress: () => router.navigate('/attention') } : undefined
    const gaps = gapsOf(matter, hearings).map((gap) => t(`cases.gap.${gap}`))
    return (
        <View style={styles.summary}>
            {matter.caseNumber.length > HEADER_HOLDS && (
                <AppText selectable bold tone="secondary">
                    {matter.caseNumber}
                </AppText>
            )}
            <AppText selectable variant={matter.title.length > 80 ? 'heading' : 'title'}>
                {matter.title}
            </AppText>
            <Standing matter={matter} hearings={hearings} />
            {own && gaps.length > 0 && (
                <AppText variant="detail" tone="secondary">
                    {t('cases.missing', { fields: gaps.join(', ') })}
                </AppText>
            )}
            {!own && <Banner message={t('cases.colleagues', { name: owner || t('cases.aColleague') })} />}
            {unsettled.length > 0 && <Banner tone="warning" message={unsettled.join(' ')} action={review} />}
            {notSynced && <Banner tone="warning" message={t('cases.notSyncedNote')} />}
        </View>
    )
}

const styles = StyleSheet.create({ summary: { gap: space.sm } })
