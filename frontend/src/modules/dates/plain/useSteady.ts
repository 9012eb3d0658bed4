import { useCallback, useLayoutEffect, useRef } from 'react'

/** A function that never changes and calls the latest `handler`, so that a hundred memoised cells stay as they are. */
export function useSteady<Value>(handler: (value: Value) => void): (value: Value) => void {
    const latest = useRef(handler)
    useLayoutEffect(() => {
        latest.current = handler
    })
    return useCallback((value: Value) => latest.current(value), [])
}
