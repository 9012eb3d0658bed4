import FontAwesome from '@expo/vector-icons/FontAwesome'
import type { ReactNode } from 'react'
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native'
import { size } from '@/src/constants/metrics'
import { PlainButton, PlainText } from '@/src/modules/dates/plain/plainParts'
import { usePalette } from '@/src/modules/kit/appearance'
import type { IconName } from '@/src/modules/kit/Icon'
import { DENSE } from './boardControls'

type Props = {
    icon: IconName
    name: string
    dense: boolean
    expanded?: boolean
    style?: StyleProp<ViewStyle>
    onPress: () => void
}

/** A quiet icon button in a row or a heading. It draws the bare glyph, of the font that the screen's icons load. */
export function SmallButton({ icon, name, dense, expanded, style, onPress }: Props): ReactNode {
    return (
        <PlainButton
            name={name}
            expanded={expanded}
            onPress={onPress}
            style={[styles.button, dense && styles.dense, style]}
        >
            <PlainText aria-hidden maxFontSizeMultiplier={1} style={[styles.glyph, { color: usePalette().secondary }]}>
                {String.fromCodePoint(Number(FontAwesome.glyphMap[icon]))}
            </PlainText>
        </PlainButton>
    )
}

const styles = StyleSheet.create({
    button: {
        flexShrink: 0,
        width: size.target,
        height: size.target,
        alignItems: 'center',
        justifyContent: 'center',
        outlineOffset: -2,
    },
    glyph: { fontFamily: FontAwesome.getFontFamily(), fontSize: 17 },
    dense: { width: DENSE, height: DENSE },
})
