import { shortDate } from '@advocate-diary/domain/dates/display'
import type { ComponentProps, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { corner, space } from '@/src/constants/metrics'
import { useRows } from '@/src/data/hooks/useDiary'
import { ClosedDayWarning } from '@/src/modules/dates/ClosedDayWarning'
import { AppText } from '@/src/modules/kit/AppText'
import { usePalette } from '@/src/modules/kit/appearance'
import { Tappable } from '@/src/modules/kit/Tappable'
import { DateField } from './DateField'
import { type QuickDate, quickDates } from './quickDates'

type TileProps = QuickDate & { day: string; chosen: boolean; onChoose: (date: string) => void }

function QuickTile({ reason, date, load, day, chosen, onChoose }: TileProps): ReactNode {
    const { t } = useTranslation()
    const palette = usePalette()
    const why = t(`hearings.quick.${reason}`)
    const when = shortDate(date, day)
    const busy = t('hearings.count', { count: load })
    const quiet = chosen ? 'text' : 'secondary'
    const ground = chosen
        ? { backgroundColor: palette.strongWash, borderColor: palette.accent }
        : { borderColor: palette.border }
    return (
        <Tappable
            role="button"
            name={`${why}, ${when}, ${busy}`}
            selected={chosen}
            onPress={() => onChoose(date)}
            style={[styles.tile, ground]}
        >
            <AppText variant="caption" bold centred tone={chosen ? 'text' : 'accent'}>
                {why}
            </AppText>
            <AppText bold centred>
                {when}
            </AppText>
            <AppText variant="caption" centred tone={quiet}>
                {busy}
            </AppText>
        </Tappable>
    )
}

type Props = Omit<ComponentProps<typeof DateField>, 'after' | 'past'> & {
    /** The day in court, which the next date must follow. */
    day: string
    courtId: string | undefined
    /** A later date that the case already has. */
    fixed?: string
}

/** The next date after a day in court: one tap on a likely date, or the month grid, or typing. */
export function DateChoice({ day, courtId, fixed, ...field }: Props): ReactNode {
    const quick = useRows(['hearings', 'cases', 'listItems'], quickDates, day, courtId, fixed)
    const tiles = (dates: QuickDate[]): ReactNode =>
        dates.length > 0 && (
            <View style={styles.tiles}>
                {dates.map((one) => (
                    <QuickTile
                        key={one.date}
                        {...one}
                        day={day}
                        chosen={one.date === field.value}
                        onChoose={field.onChange}
                    />
                ))}
            </View>
        )
    return (
        <View style={styles.choice}>
            <DateField {...field} after={day} />
            {tiles(quick.recent)}
            {tiles(quick.periods)}
            {!!field.value && <ClosedDayWarning date={field.value} />}
        </View>
    )
}

const styles = StyleSheet.create({
    choice: { gap: space.sm },
    tiles: { flexDirection: 'row', gap: space.sm },
    tile: { flex: 1, padding: space.xs, borderWidth: 1, borderRadius: corner.control },
})
