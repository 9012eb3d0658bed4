import { isDate } from '@advocate-diary/domain/dates/days'
import { useLocalSearchParams, useNavigation } from 'expo-router'
import { useEffect, useState } from 'react'
import { useToday } from '@/src/data/hooks/useToday'
import { usePainted } from './plain/usePainted'

type Params = { date?: string }

/** The address's `date`. Today is the absence of one, so that the screen follows midnight. */
export function useAskedDate(): { today: string; date: string; goTo: (date: string) => void } {
    const today = useToday()
    const navigation = useNavigation<{ setParams(params: Params): void }>()
    const params = useLocalSearchParams<Params>()
    // A new address draws every navigator again, so it follows once the new day is on screen.
    const [ahead, setAhead] = useState<Params>()
    if (ahead && ahead.date === params.date) setAhead(undefined)
    const shown = usePainted(ahead)
    useEffect(() => {
        if (ahead && ahead === shown) navigation.setParams(ahead)
    }, [ahead, shown, navigation])

    const asked = (ahead ?? params).date
    return {
        today,
        date: typeof asked === 'string' && isDate(asked) ? asked : today,
        goTo: (next) => setAhead({ date: next === today ? undefined : next }),
    }
}
