import { memo, type ReactNode } from 'react'
import { Pressable, StyleSheet, Text, View } from 'react-native'
import { size, space, textStyles } from '@/src/constants/metrics'
import type { Palette } from '@/src/constants/palette'
import { i18n } from '@/src/locales/i18n'
import { usePalette } from '@/src/modules/kit/appearance'
import { joinFacts, spokenFacts } from '@/src/modules/kit/facts'
import { type BoardControls, type BoardLayout, DENSE, hasColumns } from './boardControls'
import type { BoardHearing } from './boardLines'
import { HearingBrief } from './HearingBrief'
import { ItemNumber } from './ItemNumber'
import { OUTCOME_WIDTH, OutcomeButton } from './OutcomeButton'
import { PlaceButtons } from './PlaceHeading'
import { SmallButton } from './SmallButton'

/** About what a phone's row holds on a line of small text. */
const LINE_LETTERS = 42

type Props = {
    line: BoardHearing
    layout: BoardLayout
    /** Its case is open beside the list. */
    selected: boolean
    briefShown: boolean
    notSynced: boolean
    inFirm: boolean
    controls: BoardControls
}

function marked(mark: string, palette: Palette): ReactNode {
    return !!mark && <Text style={[styles.bold, { color: palette.warning }]}>{`${mark}  `}</Text>
}

function factsInLines({ line, layout }: Props, mark: string, palette: Palette): ReactNode {
    const { entry, court, business, time, previous } = line
    const compact = layout === 'compact'
    const businessLines = joinFacts(mark, time, business).length > LINE_LETTERS ? 2 : 1
    const narrowed = compact && styles.besideButtons
    return (
        <>
            <Text style={[styles.detail, styles.bold, { color: palette.text }]}>
                {entry.matter.caseNumber}
                {court.entries.length === 1 && <Text style={styles.caption}>{`  ${court.name}`}</Text>}
            </Text>
            <Text numberOfLines={compact ? 1 : undefined} style={[styles.detail, narrowed, { color: palette.text }]}>
                {entry.matter.title}
            </Text>
            <Text
                numberOfLines={compact ? businessLines : undefined}
                style={[styles.caption, narrowed, { color: palette.secondary }]}
            >
                {marked(mark, palette)}
                {joinFacts(time, business, previous)}
            </Text>
        </>
    )
}

function factsInColumns({ line }: Props, mark: string, palette: Palette): ReactNode {
    const { entry, business, time, previous } = line
    return (
        <>
            <Text style={[styles.detail, styles.bold, styles.number, { color: palette.text }]}>
                {entry.matter.caseNumber}
            </Text>
            <Text numberOfLines={1} style={[styles.detail, styles.title, { color: palette.text }]}>
                {entry.matter.title}
            </Text>
            <Text numberOfLines={2} style={[styles.caption, styles.business, { color: palette.secondary }]}>
                {marked(mark, palette)}
                {joinFacts(time, business)}
            </Text>
            <Text style={[styles.caption, styles.previous, { color: palette.secondary }]}>{previous}</Text>
        </>
    )
}

/** In columns, a court is named once, beside its first hearing. */
function CourtCell({ line: { court, firstInCourt }, layout, inFirm, controls }: Props): ReactNode {
    const palette = usePalette()
    return (
        <View style={styles.court}>
            {firstInCourt && (
                <>
                    <Text style={[styles.caption, styles.courtName, { color: palette.text }]}>{court.name}</Text>
                    <PlaceButtons place={court} dense={layout === 'dense'} inFirm={inFirm} controls={controls} />
                </>
            )}
        </View>
    )
}

/** A day has dozens of these, so each is built of the plainest parts, and subscribes to nothing. */
export const HearingRow = memo(function HearingRow(props: Props): ReactNode {
    const { line, layout, briefShown, controls } = props
    const { hearing, matter } = line.entry
    const palette = usePalette()
    const columns = hasColumns(layout)
    const mark = joinFacts(line.mark, props.notSynced && i18n.t('hearings.notSynced'))
    const ownCourt = line.court.entries.length === 1 && line.court.name
    const facts = (
        <Pressable
            role="button"
            aria-label={joinFacts(
                matter.caseNumber,
                matter.title,
                line.business,
                line.time,
                line.previous,
                !columns && ownCourt,
                mark,
            )}
            onPress={() => controls.openCase(matter.id)}
            style={({ pressed }) => [styles.facts, factStyles[layout], pressed && styles.pressed]}
        >
            {(columns ? factsInColumns : factsInLines)(props, mark, palette)}
        </Pressable>
    )
    const ground = {
        backgroundColor: props.selected ? palette.wash : palette.surface,
        borderTopColor: line.firstInCourt && (columns || ownCourt) ? palette.border : palette.fill,
    }
    return (
        <>
            <View testID="hearing-row" style={[styles.row, layout === 'stacked' && styles.wraps, ground]}>
                {columns && <CourtCell {...props} />}
                {layout === 'stacked' && facts}
                <ItemNumber
                    hearing={hearing}
                    caseNumber={matter.caseNumber}
                    editable={line.own}
                    layout={layout}
                    keys={controls}
                />
                {layout !== 'stacked' && facts}
                <SmallButton
                    icon={briefShown ? 'angle-up' : 'angle-down'}
                    name={spokenFacts(i18n.t('hearings.brief'), matter.caseNumber)}
                    dense={layout === 'dense'}
                    expanded={briefShown}
                    style={layout === 'compact' && styles.briefButton}
                    onPress={() => controls.toggleBrief(hearing.id)}
                />
                <OutcomeButton line={line} layout={layout} controls={controls} />
            </View>
            {briefShown && <HearingBrief line={line} inFirm={props.inFirm} controls={controls} />}
        </>
    )
})

const factStyles = StyleSheet.create({
    dense: { flexDirection: 'row', alignItems: 'center', gap: space.sm, minHeight: DENSE },
    columns: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
    compact: { minHeight: 56, paddingVertical: 3 },
    stacked: { flexBasis: '100%', paddingVertical: space.xs },
})

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.xs, borderTopWidth: 1 },
    wraps: { flexWrap: 'wrap', paddingBottom: space.xs },
    facts: { flexGrow: 1, flexShrink: 1, flexBasis: 0, minHeight: size.target, paddingLeft: 6, outlineOffset: -2 },
    pressed: { opacity: 0.6 },
    detail: { ...textStyles.detail, lineHeight: 17 },
    caption: { ...textStyles.caption, lineHeight: 15 },
    bold: { fontWeight: '600' },
    besideButtons: { marginRight: OUTCOME_WIDTH + space.section },
    // Its target lies over the ends of the lines, and only its arrow takes room from them.
    briefButton: { position: 'absolute', right: OUTCOME_WIDTH + space.xs, bottom: 0, paddingLeft: 20, paddingTop: 6 },
    number: { width: 145 },
    title: { flex: 2 },
    business: { flex: 1 },
    previous: { width: 104 },
    court: { width: '22%', flexDirection: 'row', alignItems: 'center', paddingLeft: space.xs },
    courtName: { flex: 1 },
})
