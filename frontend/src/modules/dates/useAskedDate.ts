import { isDate } from '@advocate-diary/domain/dates/days'
import { router, useLocalSearchParams } from 'expo-router'
import { useToday } from '@/src/data/hooks/useToday'

/** The address's `date`. Today is the absence of one, so that the screen follows midnight. */
export function useAskedDate(): { today: string; date: string; goTo: (date: string) => void } {
    const today = useToday()
    const asked = useLocalSearchParams<{ date?: string }>().date
    return {
        today,
        date: typeof asked === 'string' && isDate(asked) ? asked : today,
        goTo: (next) => router.setParams({ date: next === today ? undefined : next }),
    }
}
