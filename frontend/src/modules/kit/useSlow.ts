import { useEffect, useState } from 'react'

const SLOW_AFTER_MS = 400

/** Whether a wait has lasted long enough for a spinner, which would only flicker in a quick one. */
export function useSlow(waiting: boolean): boolean {
    const [slow, setSlow] = useState(false)
    useEffect(() => {
        if (!waiting) return
        const timer = setTimeout(() => setSlow(true), SLOW_AFTER_MS)
        return () => {
            clearTimeout(timer)
            setSlow(false)
        }
    }, [waiting])
    return slow
}
