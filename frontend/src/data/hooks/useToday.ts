import { localDate } from '@advocate-diary/domain/dates/days'
import { useSyncExternalStore } from 'react'
import { AppState } from 'react-native'

function today(): string {
    return localDate(Date.now())
}

// A look at the turn of each minute also catches a sleep, or a change of clock or time zone.
function watchDate(onChange: () => void): () => void {
    let timer: ReturnType<typeof setTimeout>
    const wait = (): void => {
        timer = setTimeout(
            () => {
                onChange()
                wait()
            },
            60_000 - (Date.now() % 60_000),
        )
    }
    wait()
    const foreground = AppState.addEventListener('change', onChange)
    return () => {
        clearTimeout(timer)
        foreground.remove()
    }
}

/** The device's date, read again at midnight and on return to the foreground. */
export function useToday(): string {
    return useSyncExternalStore(watchDate, today)
}
