import { useFocusEffect } from 'expo-router'
import { useCallback, useState } from 'react'
import { useDiary } from '@/src/data/hooks/useDiary'

interface ServerFact<Value> {
    /** Undefined while it is being fetched, and null if that failed. */
    value: Value | null | undefined
    refresh(): Promise<void>
}

/** Something that only the server knows, fetched each time that the screen shows. */
export function useServerFact<Value>(path: string): ServerFact<Value> {
    const { api } = useDiary()
    const [value, setValue] = useState<Value | null>()
    const refresh = useCallback(() => api.call<Value>('GET', path).then(setValue, () => setValue(null)), [api, path])
    useFocusEffect(useCallback(() => void refresh(), [refresh]))
    return { value, refresh }
}
