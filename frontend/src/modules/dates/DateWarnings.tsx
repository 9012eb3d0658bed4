import { shortDate } from '@advocate-diary/domain/dates/display'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { space } from '@/src/constants/metrics'
import { useDiary } from '@/src/data/hooks/useDiary'
import { AppText } from '@/src/modules/kit/AppText'
import { Icon } from '@/src/modules/kit/Icon'
import { spanText } from './spanText'
import { useCalendarDay } from './useCalendarDays'

type Props = { date: string; today: string; courtId: string | undefined }

/** Says when a hearing's date is past, or one on which the court or the user may be away. It never blocks. */
export function DateWarnings({ date, today, courtId }: Props): ReactNode {
    const { t } = useTranslation()
    const { holiday, sunday, closures, leave } = useCalendarDay(date, useDiary().userId, courtId)
    const warnings = [
        date < today && t('calendar.warnPast', { span: spanText(date, today) }),
        holiday && t('calendar.warnHoliday', { date: shortDate(date), name: holiday }),
        !holiday && sunday && t('calendar.warnSunday'),
        !sunday && closures.length > 0 && t('calendar.warnClosed', { reasons: closures.join('; ') }),
        leave && t('calendar.warnLeave'),
    ].filter(Boolean)
    if (warnings.length === 0) return null
    return (
        <View role="status" style={styles.warning}>
            <Icon name="exclamation-triangle" size={14} tone="warning" />
            <AppText variant="label" tone="warning" style={styles.words}>
                {[...warnings, t('calendar.checkDate')].join(' ')}
            </AppText>
        </View>
    )
}

const styles = StyleSheet.create({
    warning: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
    words: { flex: 1 },
})
