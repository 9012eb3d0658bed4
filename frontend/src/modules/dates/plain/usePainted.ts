import { startTransition, useEffect, useState } from 'react'

/** The value, once a frame has been drawn with it. What depends on that is drawn in the background. */
export function usePainted<Value>(value: Value): Value | undefined {
    const [painted, setPainted] = useState<Value>()
    useEffect(() => {
        const frame = requestAnimationFrame(() => startTransition(() => setPainted(value)))
        return () => cancelAnimationFrame(frame)
    }, [value])
    return painted
}
