import { spanBetween } from '@advocate-diary/domain/dates/display'
import { i18n } from '@/src/locales/i18n'

/** "12 days", "7 months" or "45 years". */
export function spanText(one: string, other: string): string {
    const { count, unit } = spanBetween(one, other)
    return i18n.t(`hearings.span.${unit}`, { count })
}
