import { weekdayOf } from '@advocate-diary/domain/dates/days'
import { shortDate } from '@advocate-diary/domain/dates/display'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useHolidays } from '@/src/data/hooks/useHolidays'
import { Banner } from '@/src/modules/kit/Banner'

/** Says when a date is a public holiday or a Sunday. It never blocks, as some courts sit then. */
export function ClosedDayWarning({ date }: { date: string }): ReactNode {
    const { t } = useTranslation()
    const name = useHolidays(date)[date]
    if (!name && weekdayOf(date) !== 0) return null
    const message = name ? t('calendar.warnHoliday', { date: shortDate(date), name }) : t('calendar.warnSunday')
    return <Banner tone="warning" message={message} />
}
