import { shortDate } from '@advocate-diary/domain/dates/display'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { corner, size, space, textStyles } from '@/src/constants/metrics'
import type { Tone } from '@/src/constants/palette'
import { i18n } from '@/src/locales/i18n'
import { PlainButton, PlainText } from '@/src/modules/dates/plain/plainParts'
import { endingText } from '@/src/modules/hearings/listWords'
import { usePalette } from '@/src/modules/kit/appearance'
import { spokenFacts } from '@/src/modules/kit/facts'
import { type BoardControls, type BoardLayout, DENSE } from './boardControls'
import { type BoardHearing, isWithinYear } from './boardLines'

export const OUTCOME_WIDTH = 72
const RECORD = i18n.t('hearings.record')

interface Face {
    name: string
    /** Said quietly before the label. Without it, the button still asks for something. */
    result?: string
    label: string
    tone: Tone
}

function faceOf({ entry, report }: BoardHearing, layout: BoardLayout): Face {
    const { hearing, matter } = entry
    const outcome = entry.ending ? { ...entry, state: hearing.state } : report
    if (!outcome) {
        const label = hearing.tentative ? i18n.t('hearings.settleDate') : RECORD
        return { name: spokenFacts(label, matter.caseNumber), label, tone: 'accent' }
    }
    const { nextDate } = outcome
    const state = i18n.t(report ? 'hearings.reported' : `hearings.${outcome.state}`)
    const ending = endingText(outcome)
    const briefly = layout === 'compact' && outcome.ending === 'reserved' ? i18n.t('hearings.reservedShort') : ending
    return {
        name: spokenFacts(
            i18n.t('hearings.correct'),
            matter.caseNumber,
            state,
            nextDate ? briefly : ending,
            nextDate && shortDate(nextDate, hearing.date),
        ),
        result: (nextDate && briefly) || state,
        label: nextDate
            ? shortDate(
                  nextDate,
                  layout === 'compact' && isWithinYear(hearing.date, nextDate) ? nextDate : hearing.date,
              )
            : briefly,
        tone: nextDate || outcome.ending === 'disposed' ? 'text' : 'warning',
    }
}

type Props = { line: BoardHearing; layout: BoardLayout; controls: BoardControls }

/** "Record outcome", and afterwards the result, which opens its correction. An unsettled date leads to its choice. */
export function OutcomeButton({ line, layout, controls }: Props): ReactNode {
    const palette = usePalette()
    const { id, tentative } = line.entry.hearing
    const { name, result, label, tone } = faceOf(line, layout)
    const disabled = !line.recordable && !tentative
    const compact = layout === 'compact'
    return (
        <PlainButton
            ref={(button) => controls.outcomeRef(line.entry.hearing, line.recordable ? button : null)}
            name={name}
            disabled={disabled}
            onPress={() => (tentative ? router.push('/attention') : controls.record(id))}
            style={[styles.button, styles[layout], disabled && !result && styles.faint]}
        >
            <PlainText
                maxFontSizeMultiplier={layout === 'stacked' ? undefined : 1.15}
                style={[
                    styles.face,
                    compact && styles.compactFace,
                    { color: palette[tone] },
                    !result && { backgroundColor: palette.wash },
                ]}
            >
                {!!result && (
                    <PlainText style={[styles.result, { color: palette.secondary }]}>
                        {result + (compact ? '\n' : ' · ')}
                    </PlainText>
                )}
                {label}
            </PlainText>
        </PlainButton>
    )
}

const styles = StyleSheet.create({
    button: { minHeight: size.target, justifyContent: 'center', borderRadius: corner.control, outlineOffset: -2 },
    dense: { width: 180, minHeight: DENSE },
    columns: { width: 150 },
    // Laid over the row's corner, so that the row's first line has the full width.
    compact: {
        position: 'absolute',
        right: space.xs,
        bottom: 0,
        width: OUTCOME_WIDTH,
        justifyContent: 'flex-end',
        paddingBottom: 3,
    },
    stacked: { flexGrow: 1, flexShrink: 1 },
    faint: { opacity: 0.5 },
    face: {
        ...textStyles.label,
        fontWeight: '600',
        paddingVertical: space.hair,
        borderRadius: corner.control,
        overflow: 'hidden',
        textAlign: 'center',
    },
    compactFace: { fontSize: textStyles.caption.fontSize, lineHeight: 14 },
    result: { fontWeight: '400' },
})
