import { shortDate } from '@advocate-diary/domain/dates/display'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { corner, space } from '@/src/constants/metrics'
import { AppText } from '@/src/modules/kit/AppText'
import { usePalette } from '@/src/modules/kit/appearance'
import { spokenFacts } from '@/src/modules/kit/facts'
import { Tappable } from '@/src/modules/kit/Tappable'
import type { QuickDate } from './quickDates'

type Props = QuickDate & { day: string; chosen: boolean; onChoose: (date: string) => void }

/** A likely next date, and why it is likely. */
export function QuickTile({ reason, date, load, day, chosen, onChoose }: Props): ReactNode {
    const { t } = useTranslation()
    const palette = usePalette()
    const why = t(`hearings.quick.${reason}`)
    const when = shortDate(date, day)
    const ground = chosen
        ? { backgroundColor: palette.strongWash, borderColor: palette.accent }
        : { borderColor: palette.border }
    return (
        <Tappable
            role="button"
            name={spokenFacts(why, when, t('hearings.count', { count: load }))}
            selected={chosen}
            onPress={() => onChoose(date)}
            style={[styles.tile, ground]}
        >
            <AppText variant="caption" bold centred tone={chosen ? 'text' : 'accent'}>
                {why}
            </AppText>
            <AppText variant="label" bold centred>
                {when}
            </AppText>
        </Tappable>
    )
}

const styles = StyleSheet.create({ tile: { flex: 1, padding: space.xs, borderWidth: 1, borderRadius: corner.control } })
