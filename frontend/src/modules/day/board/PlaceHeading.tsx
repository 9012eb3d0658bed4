import { memo, type ReactNode } from 'react'
import { Platform, StyleSheet } from 'react-native'
import { size, space, textStyles } from '@/src/constants/metrics'
import { i18n } from '@/src/locales/i18n'
import { PlainText, PlainView } from '@/src/modules/dates/plain/plainParts'
import { usePalette } from '@/src/modules/kit/appearance'
import { spokenFacts } from '@/src/modules/kit/facts'
import { type BoardControls, COURT_BREAK } from './boardControls'
import type { Place } from './boardLines'
import { SmallButton } from './SmallButton'

const HEIGHT = 30
const WHO_ATTENDS = i18n.t('colleagues.whoAttends')
const NOT_SITTING = i18n.t('hearings.notSitting')

type Props = { place: Place; dense: boolean; inFirm: boolean; controls: BoardControls }

/** What can be done for all of a court's or a complex's hearings at once. */
export function PlaceButtons({ place, dense, inFirm, controls }: Props): ReactNode {
    if (place.waiting.length === 0) return null
    const hearings = place.waiting.map(({ hearing }) => hearing)
    return (
        <>
            {inFirm && (
                <SmallButton
                    icon="user-o"
                    name={spokenFacts(WHO_ATTENDS, place.label)}
                    dense={dense}
                    style={styles.button}
                    onPress={() => controls.nameAttending(hearings)}
                />
            )}
            {place.kind === 'court' && (
                <SmallButton
                    icon="calendar-times-o"
                    name={spokenFacts(NOT_SITTING, place.label)}
                    dense={dense}
                    style={styles.button}
                    onPress={() => controls.adjourn(place)}
                />
            )}
        </>
    )
}

export const PlaceHeading = memo(function PlaceHeading(props: Props): ReactNode {
    const { kind, name, note, entries, dealtWith } = props.place
    const palette = usePalette()
    const ground =
        kind === 'complex'
            ? { backgroundColor: palette.page }
            : { backgroundColor: palette.surface, borderColor: palette.border, borderTopWidth: COURT_BREAK }
    return (
        <PlainView style={[styles.heading, kind === 'complex' && styles.sticks, props.dense && styles.dense, ground]}>
            <PlainText
                role="heading"
                aria-level={kind === 'court' && entries[0]?.court?.complexId ? 3 : 2}
                style={[styles[kind], { color: kind === 'court' ? palette.info : palette.text }]}
            >
                {name}
            </PlainText>
            <PlainText numberOfLines={1} style={[styles.note, { color: palette.secondary }]}>
                {note}
            </PlainText>
            <PlainText
                style={[styles.count, { color: dealtWith === entries.length ? palette.accent : palette.secondary }]}
            >
                {i18n.t('hearings.courtProgress', { recorded: dealtWith, total: entries.length })}
            </PlainText>
            <PlaceButtons {...props} />
        </PlainView>
    )
})

const styles = StyleSheet.create({
    heading: {
        position: 'relative',
        flexShrink: 0,
        flexDirection: 'row',
        alignItems: 'center',
        minHeight: HEIGHT,
        paddingLeft: space.sm,
        zIndex: 2,
    },
    sticks: { ...Platform.select<object>({ web: { position: 'sticky', top: 0, zIndex: 10 } }) },
    dense: { minHeight: 26 },
    complex: { ...textStyles.label, flexShrink: 1, fontWeight: '600' },
    court: { ...textStyles.caption, flexShrink: 1, fontWeight: '600' },
    note: { ...textStyles.caption, flex: 1, paddingLeft: space.xs },
    count: { ...textStyles.caption, flexShrink: 0, paddingRight: space.sm },
    // A button keeps its full size by reaching over the margins of the rows around it.
    button: { marginVertical: (HEIGHT - size.target) / 2 },
})
