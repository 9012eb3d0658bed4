import { type KeyboardEvent, useRef } from 'react'

interface Browsing {
    /** Whether the change that is being reported is only a step through the options. */
    isBrowsing(): boolean
    /** Props for a view around the picker. */
    keys: object
}

/** A browser's closed picker changes its value at each arrow or letter, before the user has chosen. Enter chooses. */
export function useBrowsing(onEnter: (() => void) | undefined): Browsing {
    const byKeys = useRef(false)
    const onKeyDown = (event: KeyboardEvent): void => {
        if ((event.target as Element).tagName !== 'SELECT') return
        if (event.key !== 'Enter') {
            byKeys.current = true
        } else if (onEnter) {
            event.preventDefault()
            onEnter()
        }
    }
    const release = (): void => {
        byKeys.current = false
    }
    return { isBrowsing: () => byKeys.current, keys: { onKeyDown, onPointerDown: release, onBlur: release } }
}
