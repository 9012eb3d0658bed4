import type { ChangeEvent, FocusEvent, KeyboardEvent, ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { unstable_createElement as createElement } from 'react-native-web'
import type { PlainButtonProps, PlainInputProps, PlainTextProps, PlainViewProps } from './plainProps'

// Bare elements that take the same styles. The web's View, Text and Pressable each set up responders, layout
// observers and hover listeners, which cost more than all the rest of a change of day.

const STEPS: Record<string, 1 | -1 | undefined> = { Enter: 1, ArrowDown: 1, ArrowUp: -1 }

/** Unlike a View, it holds absolute children only if its style says `position: 'relative'`. */
export function PlainView(props: PlainViewProps): ReactNode {
    return createElement('div', { ...props, style: [styles.view, props.style] })
}

export function PlainText({ numberOfLines, maxFontSizeMultiplier: _, style, ...rest }: PlainTextProps): ReactNode {
    const cut = numberOfLines && (numberOfLines === 1 ? styles.oneLine : styles.twoLines)
    return createElement('span', { ...rest, style: [styles.text, cut, style] })
}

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
    return createElement('button', {
        ref,
        'data-plain': true,
        'aria-label': name,
        'aria-pressed': selected,
        'aria-expanded': expanded,
        'aria-disabled': disabled,
        tabIndex: skipped ? -1 : 0,
        onClick: onPress,
        style: [styles.view, styles.button, style],
        children,
    })
}

export function PlainInput(props: PlainInputProps): ReactNode {
    const { ref, value, placeholder, readOnly, onBlur } = props
    return createElement('input', {
        ref,
        value,
        placeholder,
        readOnly,
        'data-plain': true,
        'aria-label': props.name,
        'aria-invalid': props.invalid,
        enterKeyHint: 'next',
        autoComplete: 'off',
        style: [styles.text, styles.input, props.style],
        onBlur,
        onChange: ({ target }: ChangeEvent<HTMLInputElement>) => props.onChangeText(target.value),
        onFocus({ target }: FocusEvent<HTMLInputElement>): void {
            target.select()
            props.onFocus()
        },
        onKeyDown(event: KeyboardEvent<HTMLInputElement>): void {
            const step = STEPS[event.key]
            if (!step || event.nativeEvent.isComposing) return
            if (props.onStep(step)) event.preventDefault()
            else if (event.key === 'Enter') event.currentTarget.blur()
        },
    })
}

// Some of these are CSS that React Native's types do not know.
const CSS: Record<'view' | 'button' | 'text' | 'input' | 'oneLine' | 'twoLines', object> = {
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
    input: { flexShrink: 0, borderStyle: 'solid' },
    oneLine: { overflow: 'hidden', textOverflow: 'ellipsis', whiteSpace: 'nowrap' },
    twoLines: { overflow: 'hidden', display: '-webkit-box', WebkitBoxOrient: 'vertical', WebkitLineClamp: 2 },
}
const styles = StyleSheet.create(CSS)
