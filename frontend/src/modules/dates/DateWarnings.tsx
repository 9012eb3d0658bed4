import { weekdayOf } from '@advocate-diary/domain/dates/days'
import { shortDate } from '@advocate-diary/domain/dates/display'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { space } from '@/src/constants/metrics'
import { useHolidays } from '@/src/data/hooks/useHolidays'
import { AppText } from '@/src/modules/kit/AppText'
import { Icon } from '@/src/modules/kit/Icon'
import { spanText } from './spanText'

type Props = { date: string; today: string; courtId: string | undefined }

/** Says when a hearing's date is past, or a day on which the court may not sit. It never blocks. */
export function DateWarnings({ date, today }: Props): ReactNode {
    const { t } = useTranslation()
    const name = useHolidays(date)[date]
    const warnings = [
        date < today && t('calendar.warnPast', { span: spanText(date, today) }),
        name && t('calendar.warnHoliday', { date: shortDate(date), name }),
        !name && weekdayOf(date) === 0 && t('calendar.warnSunday'),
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
