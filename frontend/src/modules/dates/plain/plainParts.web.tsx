import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { unstable_createElement as createElement } from 'react-native-web'
import type { PlainButtonProps, PlainTextProps, PlainViewProps } from './plainProps'

// Bare elements that take the same styles. The web's View, Text and Pressable each set up responders, layout
// observers and hover listeners, which cost more than all the rest of a change of day.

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

const styles = StyleSheet.create<Record<'view' | 'button' | 'text' | 'oneLine' | 'twoLines', object>>({
    view: {
        display: 'flex',
        flexDirection: 'column',
        position: 'relative',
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
    oneLine: { overflow: 'hidden', textOverflow: 'ellipsis', whiteSpace: 'nowrap' },
    twoLines: { overflow: 'hidden', display: '-webkit-box', WebkitBoxOrient: 'vertical', WebkitLineClamp: 2 },
})
