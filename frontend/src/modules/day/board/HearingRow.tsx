import { memo, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { size, space, textStyles } from '@/src/constants/metrics'
import type { Palette } from '@/src/constants/palette'
import { i18n } from '@/src/locales/i18n'
import { PlainButton, PlainText, PlainView } from '@/src/modules/dates/plain/plainParts'
import { usePalette } from '@/src/modules/kit/appearance'
import { joinFacts, spokenFacts } from '@/src/modules/kit/facts'
import { type BoardControls, type BoardLayout, COURT_BREAK, DENSE, hasColumns, ROW_HEIGHTS } from './boardControls'
import { type BoardHearing, previousText } from './boardLines'
import { HearingBrief } from './HearingBrief'
import { ItemNumber } from './ItemNumber'
import { OUTCOME_WIDTH, OutcomeButton } from './OutcomeButton'
import { PlaceButtons } from './PlaceHeading'
import { SmallButton } from './SmallButton'

/** About what a phone's row holds on a line of small text. */
const LINE_LETTERS = 42
const BRIEF = i18n.t('hearings.brief')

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
    return !!mark && <PlainText style={[styles.bold, { color: palette.warning }]}>{`${mark} · `}</PlainText>
}

function factsInLines({ line, layout }: Props, mark: string, previous: string, palette: Palette): ReactNode {
    const { entry, court, business, time } = line
    const compact = layout === 'compact'
    const businessLines = joinFacts(mark, time, business).length > LINE_LETTERS ? 2 : 1
    const narrowed = compact && styles.besideButtons
    return (
        <>
            <PlainText style={[styles.detail, styles.bold, { color: palette.text }]}>
                {entry.matter.caseNumber}
                {court.entries.length === 1 && (
                    <PlainText
                        style={[styles.caption, styles.bold, { color: palette.info }]}
                    >{`  ${court.name}`}</PlainText>
                )}
            </PlainText>
            <PlainText
                numberOfLines={compact ? 1 : undefined}
                style={[styles.detail, narrowed, { color: palette.text }]}
            >
                {entry.matter.title}
            </PlainText>
            <PlainText
                numberOfLines={compact ? businessLines : undefined}
                style={[styles.caption, narrowed, { color: palette.secondary }]}
            >
                {marked(mark, palette)}
                {joinFacts(business, time, previous)}
            </PlainText>
        </>
    )
}

function factsInColumns({ line }: Props, mark: string, previous: string, palette: Palette): ReactNode {
    const { entry, business, time } = line
    return (
        <>
            <PlainText style={[styles.detail, styles.bold, styles.number, { color: palette.text }]}>
                {entry.matter.caseNumber}
            </PlainText>
            <PlainText numberOfLines={1} style={[styles.detail, styles.title, { color: palette.text }]}>
                {entry.matter.title}
            </PlainText>
            <PlainText numberOfLines={2} style={[styles.caption, styles.business, { color: palette.secondary }]}>
                {marked(mark, palette)}
                {joinFacts(business, time)}
            </PlainText>
            <PlainText style={[styles.caption, styles.previous, { color: palette.secondary }]}>{previous}</PlainText>
        </>
    )
}

/** In columns, a court is named once, beside its first hearing. */
function CourtCell({ line: { court, firstInCourt }, layout, inFirm, controls }: Props): ReactNode {
    const palette = usePalette()
    return (
        <PlainView style={styles.court}>
            {firstInCourt && (
                <>
                    <PlainText style={[styles.caption, styles.bold, styles.courtName, { color: palette.info }]}>
                        {court.name}
                    </PlainText>
                    <PlaceButtons place={court} dense={layout === 'dense'} inFirm={inFirm} controls={controls} />
                </>
            )}
        </PlainView>
    )
}

/** A day has dozens of these, so each is built of plain parts, and subscribes to nothing. */
export const HearingRow = memo(function HearingRow(props: Props): ReactNode {
    const { line, layout, briefShown, controls } = props
    const { hearing, matter } = line.entry
    const palette = usePalette()
    const columns = hasColumns(layout)
    const mark = joinFacts(line.mark, props.notSynced && i18n.t('hearings.notSynced'))
    const previous = previousText(line.entry)
    const ownCourt = line.court.entries.length === 1 && line.court.name
    const facts = (
        <PlainButton
            name={joinFacts(
                matter.caseNumber,
                !columns && ownCourt,
                matter.title,
                mark,
                line.business,
                line.time,
                previous,
            )}
            onPress={() => controls.openCase(matter.id)}
            style={[styles.facts, factStyles[layout]]}
        >
            {(columns ? factsInColumns : factsInLines)(props, mark, previous, palette)}
        </PlainButton>
    )
    const ground = {
        backgroundColor: props.selected ? palette.wash : palette.surface,
        borderTopWidth: ownCourt && !columns ? COURT_BREAK : 1,
        borderTopColor: line.firstInCourt && (columns || ownCourt) ? palette.border : palette.fill,
    }
    return (
        <>
            <PlainView testID="hearing-row" style={[styles.row, layout === 'stacked' && styles.wraps, ground]}>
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
                    name={spokenFacts(BRIEF, matter.caseNumber)}
                    dense={layout === 'dense'}
                    expanded={briefShown}
                    style={layout === 'compact' && styles.briefButton}
                    onPress={() => controls.toggleBrief(hearing.id)}
                />
                <OutcomeButton line={line} layout={layout} controls={controls} />
            </PlainView>
            {briefShown && <HearingBrief line={line} inFirm={props.inFirm} controls={controls} />}
        </>
    )
})

const factStyles = StyleSheet.create({
    dense: { flexDirection: 'row', alignItems: 'center', gap: space.sm, minHeight: DENSE },
    columns: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
    compact: { minHeight: ROW_HEIGHTS.compact, paddingVertical: 3 },
    stacked: { flexBasis: '100%', paddingVertical: space.xs },
})

const styles = StyleSheet.create({
    row: {
        position: 'relative',
        flexShrink: 0,
        flexDirection: 'row',
        alignItems: 'center',
        paddingHorizontal: space.xs,
    },
    wraps: { flexWrap: 'wrap', paddingBottom: space.xs },
    facts: { flexGrow: 1, flexShrink: 1, flexBasis: 0, minHeight: size.target, paddingLeft: 6, outlineOffset: -2 },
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
