import { addMonths } from '@advocate-diary/domain/dates/days'
import { monthAndYear } from '@advocate-diary/domain/dates/display'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useDiary } from '@/src/data/hooks/useDiary'
import { useToday } from '@/src/data/hooks/useToday'
import { PlainIconButton } from '@/src/modules/dates/plain/PlainIconButton'
import { AppText } from '@/src/modules/kit/AppText'
import { MonthWeeks } from './MonthWeeks'
import { drawPages } from './plain/pages'
import { usePainted } from './plain/usePainted'
import { useSteady } from './plain/useSteady'
import { WeekdayNames } from './WeekdayNames'

type Props = {
    value: string | null
    onChoose: (date: string) => void
    /** Whose hearings are counted: the user's by default, and with null the whole firm's. */
    ownerId?: string | null
    /** The height for the weeks to fill. With it, each day names its cases. */
    height?: number
}

/** A month, Monday first, with the number of hearings under each day and the closed days shaded. */
export function MonthGrid({ value, onChoose, ownerId, height }: Props): ReactNode {
    const { t } = useTranslation()
    const today = useToday()
    const { userId } = useDiary()
    const [turned, setTurned] = useState({ from: value, months: 0 })
    if (turned.from !== value) setTurned({ from: value, months: 0 })
    const { months } = turned
    const first = `${addMonths(value ?? today, months).slice(0, 7)}-01`
    const painted = usePainted(first)
    const beside = painted ? [addMonths(painted, -1), painted, addMonths(painted, 1)] : []
    const choose = useSteady(onChoose)
    const turn = (by: number): void => setTurned({ from: value, months: months + by })
    return (
        <View>
            <View style={styles.line}>
                <PlainIconButton icon="chevron-left" name={t('hearings.previousMonth')} onPress={() => turn(-1)} />
                <AppText role="heading" aria-level={3} aria-live="polite" bold centred style={styles.share}>
                    {monthAndYear(first)}
                </AppText>
                <PlainIconButton icon="chevron-right" name={t('hearings.nextMonth')} onPress={() => turn(1)} />
            </View>
            <WeekdayNames />
            {drawPages(first, beside, (page) => (
                <MonthWeeks
                    first={page}
                    chosen={value?.startsWith(page.slice(0, 7)) ? value : null}
                    today={today}
                    ownerId={ownerId === undefined ? userId : ownerId}
                    height={height}
                    onChoose={choose}
                />
            ))}
        </View>
    )
}

const styles = StyleSheet.create({
    line: { flexDirection: 'row', alignItems: 'center' },
    share: { flex: 1 },
})
