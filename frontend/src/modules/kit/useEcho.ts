import { createContext, useContext, useLayoutEffect, useReducer } from 'react'

/** How many layers lie between a control and its screen. On a phone, each passes new props on one render later. */
export const LayerDepth = createContext(0)

type Echo<T> = { value: T; renders: number } | null

function nextEcho<T>(echo: Echo<T>, event: Echo<T> | 'drawn'): Echo<T> {
    if (event !== 'drawn') return event
    return echo && echo.renders > 1 ? { ...echo, renders: echo.renders - 1 } : null
}

/**
 * Shows a native control its own change until its owner's answer has come through the layers. It would otherwise put
 * the old value back in between, which moves the cursor and breaks the word that the keyboard is composing.
 */
export function useEcho<T, Given>(value: Given, onChange?: (value: T) => void): [T | Given, (value: T) => void] {
    const renders = useContext(LayerDepth)
    const [echo, report] = useReducer(nextEcho<T>, null)
    useLayoutEffect(() => {
        if (echo) report('drawn')
    }, [echo])
    const change = (next: T): void => {
        if (renders > 0 && value !== undefined) report({ value: next, renders })
        onChange?.(next)
    }
    return [echo ? echo.value : value, change]
}
