import { startTransition, useEffect, useState } from 'react'

/** The value, once a frame has been drawn with it. What depends on that is drawn in the background. */
export function usePainted<Value>(value: Value): Value | undefined {
    const [painted, setPainted] = useState<Value>()
    useEffect(() => {
        let timer: ReturnType<typeof setTimeout> | undefined
        const frame = requestAnimationFrame(() => {
            timer = setTimeout(() => startTransition(() => setPainted(() => value)))
        })
        return () => {
            cancelAnimationFrame(frame)
            clearTimeout(timer)
        }
    }, [value])
    return painted
}
