import { addDays } from '@advocate-diary/domain/dates/days'
import { nearestTo } from '@advocate-diary/domain/dates/typed'
import { type ReactNode, useState } from 'react'
import { View } from 'react-native'
import { useToday } from '@/src/data/hooks/useToday'
import { DateBox, type DateBoxProps } from './DateBox'
import { MonthGrid } from './MonthGrid'

type Props = DateBoxProps & {
    /** A date typed without a year is the first from this day on, and periods count from it. Today by default. */
    from?: string
    /** A date typed without a year is the latest that is not in the future. */
    past?: boolean
    /** A date typed without a year is the nearest, in the past or the future. */
    near?: boolean
}

/** Any date but a hearing's: typed, or picked from the month grid. */
export function DateField({ from, past, near, ...box }: Props): ReactNode {
    const today = useToday()
    const [picking, setPicking] = useState(false)
    const [picks, setPicks] = useState(0)
    const start = from ?? today
    const ahead = near ? nearestTo(start) : { after: addDays(start, -1) }
    const pick = (date: string): void => {
        setPicking(false)
        setPicks(picks + 1)
        box.onChange(date, false)
    }
    return (
        <View>
            <DateBox
                {...box}
                yearRule={past ? { notAfter: today } : ahead}
                periodsFrom={past ? undefined : start}
                rangeStart={from}
                picks={picks}
                calendar={picking ? 'hide' : 'show'}
                onCalendar={() => setPicking(!picking)}
            />
            {picking && <MonthGrid value={box.value} onChoose={pick} />}
        </View>
    )
}
