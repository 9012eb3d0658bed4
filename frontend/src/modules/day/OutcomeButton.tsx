import { isRecorded } from '@advocate-diary/domain/caseRules'
import { shortDate } from '@advocate-diary/domain/dates/display'
import type { DayEntry } from '@advocate-diary/domain/dayList'
import type { ReactNode, Ref } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { corner, space } from '@/src/constants/metrics'
import { endingOf } from '@/src/modules/hearings/endingOf'
import { AppText } from '@/src/modules/kit/AppText'
import { usePalette } from '@/src/modules/kit/appearance'
import { spokenFacts } from '@/src/modules/kit/facts'
import { Icon } from '@/src/modules/kit/Icon'
import { Tappable } from '@/src/modules/kit/Tappable'

export const OUTCOME_WIDTH = 88

type Props = Pick<DayEntry, 'hearing' | 'matter' | 'nextDate'> & {
    wide: boolean
    disabled: boolean
    onPress: () => void
    ref: Ref<View>
}

/** "Record outcome", and afterwards the result, which opens its correction. */
export function OutcomeButton({ hearing, matter, nextDate, wide, ...button }: Props): ReactNode {
    const { t } = useTranslation()
    const palette = usePalette()
    const shape = [styles.button, wide ? styles.wide : styles.corner]
    if (!isRecorded(hearing)) {
        const name = `${t('hearings.record')}, ${matter.caseNumber}`
        return (
            <Tappable {...button} role="button" name={name} style={[shape, { backgroundColor: palette.wash }]}>
                <AppText variant="label" bold centred maxFontSizeMultiplier={1.3} tone="accent">
                    {t('hearings.record')}
                </AppText>
            </Tappable>
        )
    }
    const state = t(`hearings.${hearing.state}`)
    const awaited = !nextDate && matter.status === 'open'
    const next = nextDate ? shortDate(nextDate, hearing.date) : endingOf({ hearing, matter, nextDate })
    const name = spokenFacts(t('hearings.correct'), matter.caseNumber, state, next)
    return (
        <Tappable {...button} role="button" name={name} style={shape}>
            <View style={styles.state}>
                <Icon name="check-circle" size={14} tone="accent" />
                <AppText variant="caption" maxFontSizeMultiplier={1.3} tone="secondary">
                    {state}
                </AppText>
            </View>
            <AppText variant="label" bold centred maxFontSizeMultiplier={1.3} tone={awaited ? 'warning' : 'text'}>
                {next}
            </AppText>
        </Tappable>
    )
}

const styles = StyleSheet.create({
    button: { paddingHorizontal: space.hair, borderRadius: corner.control },
    wide: { width: 140 },
    // Laid over the row's corner, so that the row's last line has the full width.
    corner: { position: 'absolute', top: space.sm, right: space.sm, width: OUTCOME_WIDTH },
    state: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'center', gap: space.xs },
})
