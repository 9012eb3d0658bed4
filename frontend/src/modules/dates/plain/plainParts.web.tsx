import FontAwesome from '@expo/vector-icons/FontAwesome'
import { type KeyboardEvent, memo, type ReactNode, type Ref } from 'react'
import { StyleSheet } from 'react-native'
import { unstable_createElement } from 'react-native-web'
import { usePalette } from '@/src/modules/kit/appearance'
import type { PlainButtonProps, PlainIconProps, PlainInputProps, PlainTextProps, PlainViewProps } from './plainProps'

// Bare elements that take the same styles. The web's View, Text and Pressable each set up responders, layout
// observers and hover listeners, which cost more than all the rest of a change of day.

const STEPS: Record<string, 1 | -1 | undefined> = { Enter: 1, ArrowDown: 1, ArrowUp: -1 }

const looks = new Map<string, object>()

/** The class names and inline style for these styles. Hundreds of elements share a few dozen, so each is worked out once. */
function lookOf(...style: unknown[]): object {
    const key = JSON.stringify(style)
    const look = looks.get(key) ?? unstable_createElement('div', { style }).props
    looks.set(key, look)
    return look
}

/** Unlike a View, it holds absolute children only if its style says `position: 'relative'`. */
export function PlainView({ testID, style, ...rest }: PlainViewProps): ReactNode {
    return <div {...rest} {...lookOf(styles.view, style)} data-testid={testID} />
}

export function PlainText({ numberOfLines, maxFontSizeMultiplier: _, style, ...rest }: PlainTextProps): ReactNode {
    const cut = numberOfLines && (numberOfLines === 1 ? styles.oneLine : styles.twoLines)
    return <span {...rest} {...lookOf(styles.text, cut, style)} />
}

/** The bare glyph, of the font that the screen's other icons load. */
export const PlainIcon = memo(function PlainIcon({ name, size, tone }: PlainIconProps): ReactNode {
    return (
        <PlainText aria-hidden style={[styles.glyph, { fontSize: size, color: usePalette()[tone] }]}>
            {String.fromCodePoint(Number(FontAwesome.glyphMap[name]))}
        </PlainText>
    )
})

/** index.html shades it under the pointer and while it is pressed. */
export function PlainButton({
    name,
    selected,
    expanded,
    disabled,
    skipped,
    style,
    ref,
    onPress,
    children,
}: PlainButtonProps): ReactNode {
    return (
        <button
            {...lookOf(styles.view, styles.button, style)}
            ref={ref as Ref<HTMLButtonElement>}
            type="button"
            data-plain
            aria-label={name}
            aria-pressed={selected}
            aria-expanded={expanded}
            aria-disabled={disabled || undefined}
            disabled={disabled}
            tabIndex={skipped ? -1 : 0}
            onClick={onPress}
        >
            {children}
        </button>
    )
}

export function PlainInput(props: PlainInputProps): ReactNode {
    const { ref, name, value, placeholder, invalid, readOnly, style, onChangeText, onFocus, onBlur, onStep } = props
    const onKeyDown = (event: KeyboardEvent<HTMLInputElement>): void => {
        const step = STEPS[event.key]
        if (!step || event.nativeEvent.isComposing) return
        if (onStep(step)) event.preventDefault()
        else if (event.key === 'Enter') event.currentTarget.blur()
    }
    return (
        <input
            {...lookOf(styles.text, styles.input, style)}
            {...{ value, placeholder, readOnly, onBlur, onKeyDown }}
            ref={ref as Ref<HTMLInputElement>}
            data-plain
            aria-label={name}
            aria-invalid={invalid}
            enterKeyHint="next"
            autoComplete="off"
            onChange={({ target }) => onChangeText(target.value)}
            onFocus={({ target }) => {
                target.select()
                onFocus()
            }}
        />
    )
}

// Some of these are CSS that React Native's types do not know.
const CSS: Record<'view' | 'button' | 'text' | 'glyph' | 'input' | 'oneLine' | 'twoLines', object> = {
    view: {
        display: 'flex',
        flexDirection: 'column',
        boxSizing: 'border-box',
        minWidth: 0,
        borderWidth: 0,
        borderStyle: 'solid',
    },
    button: {
        alignItems: 'stretch',
        padding: 0,
        backgroundColor: 'transparent',
        textAlign: 'left',
        touchAction: 'manipulation',
    },
    text: {
        margin: 0,
        minWidth: 0,
        boxSizing: 'border-box',
        fontFamily: 'System',
        whiteSpace: 'pre-wrap',
        wordWrap: 'break-word',
    },
    glyph: { fontFamily: FontAwesome.getFontFamily() },
    input: { flexShrink: 0, borderStyle: 'solid' },
    oneLine: { overflow: 'hidden', textOverflow: 'ellipsis', whiteSpace: 'nowrap' },
    twoLines: { overflow: 'hidden', display: '-webkit-box', WebkitBoxOrient: 'vertical', WebkitLineClamp: 2 },
}
const styles = StyleSheet.create(CSS)
