import { useCallback, useLayoutEffect, useRef, useState } from 'react'

export interface Touched<Values> {
    /** What the form shows: the stored values, with the user's changes on top. */
    values: Values
    changes: Partial<Values>
    set<Field extends keyof Values>(field: Field, value: Values[Field]): void
}

/** Keeps only what the user changed, so a field that a sync changes meanwhile is shown and never written back. */
export function useTouched<Values extends object>(stored: Values): Touched<Values> {
    const [changes, setChanges] = useState<Partial<Values>>({})
    const latest = useRef(stored)
    useLayoutEffect(() => {
        latest.current = stored
    })
    const set = useCallback<Touched<Values>['set']>((field, value) => {
        const isStored = value === latest.current[field]
        setChanges((earlier) => {
            const next = { ...earlier, [field]: value }
            if (isStored) delete next[field]
            return next
        })
    }, [])
    return { values: { ...stored, ...changes }, changes, set }
}
