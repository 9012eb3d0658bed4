import type { Entity } from '@advocate-diary/domain/model'
import { createContext, useContext, useMemo, useSyncExternalStore } from 'react'
import { session } from '../device'
import type { Diary } from '../diary'
import type { DiaryState } from '../heldDiary'
import type { SessionState } from '../session'

/** Provided around every signed-in screen, so that one never outlives its diary. */
export const DiaryContext = createContext<Diary | null>(null)

export function useSessionState(): SessionState {
    return useSyncExternalStore(session.state.subscribe, session.state.get)
}

export function useDiary(): Diary {
    const diary = useContext(DiaryContext)
    if (!diary) throw new Error('This screen needs a signed-in diary.')
    return diary
}

/** One value of the diary or its sync state. `pick` must return a stored or primitive value, not a new object. */
export function useDiaryValue<T>(pick: (state: DiaryState, diary: Diary) => T): T {
    const diary = useDiary()
    return useSyncExternalStore(diary.state.subscribe, () => pick(diary.state.get(), diary))
}

/**
 * `select(diary, ...args)`, worked out again only when a row of `entities` or an argument changes.
 * `select` is a function declared outside the component, and takes up to four arguments.
 */
export function useRows<Args extends [unknown?, unknown?, unknown?, unknown?], T>(
    entities: readonly Entity[],
    select: (diary: Diary, ...args: Args) => T,
    ...args: Args
): T {
    const diary = useDiary()
    const version = useDiaryValue(() => diary.rows.version(entities))
    // The rows change in place, so their version is what makes the source new.
    const source = useMemo(() => ({ diary, version }), [diary, version])
    const [a, b, c, d] = args
    return useMemo(() => select(source.diary, ...([a, b, c, d] as unknown as Args)), [source, select, a, b, c, d])
}
