import { gapsOf } from '@advocate-diary/domain/caseRules'
import { clockTime, longDate } from '@advocate-diary/domain/dates/display'
import type { Case, Hearing } from '@advocate-diary/domain/model'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { space } from '@/src/constants/metrics'
import { useDiary, useDiaryValue } from '@/src/data/hooks/useDiary'
import { useToday } from '@/src/data/hooks/useToday'
import { nextHearingAmong, waitText } from '@/src/data/rows/caseHearings'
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

/** The parties, where the case stands, and whatever the reader should know first. */
export function CaseSummary({ matter, hearings }: Props): ReactNode {
    const { t } = useTranslation()
    const diary = useDiary()
    const own = matter.ownerId === diary.userId
    const owner = useDiaryValue(() => advocateName(diary, matter.ownerId))
    const notSynced = useNotSynced().has(matter.id)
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
            {notSynced && <Banner tone="warning" message={t('cases.notSyncedNote')} />}
        </View>
    )
}

const styles = StyleSheet.create({ summary: { gap: space.sm } })
