import { Refusal } from '@advocate-diary/domain/refusal'
import { type Dispatch, type SetStateAction, useCallback, useEffect, useRef, useState } from 'react'
import { loadShapes, type Saved } from '@/src/data/diary'
import { i18n } from '@/src/locales/i18n'
import { dismissFailure, notify } from '../kit/notify'

const RULES_AFTER_MS = 200

export type FieldErrors = Record<string, string>

interface Saver {
    /** Resolves to whether the work succeeded. `done` is then shown, with Undo if the work gave a `Saved`. */
    save(work: () => Promise<unknown>, done?: string): Promise<boolean>
    errors: FieldErrors
    setErrors: Dispatch<SetStateAction<FieldErrors>>
    busy: boolean
}

function messageOf(error: unknown): string {
    return error instanceof Refusal ? error.message : i18n.t('sync.failed')
}

export function reportFailure(error: unknown): void {
    notify(messageOf(error), { tone: 'error' })
}

export function reportDone(done: string, result: unknown): void {
    const { undo } = (result ?? {}) as Partial<Saved>
    const onPress = (): void => void undo?.().then(() => notify(i18n.t('sync.undone')), reportFailure)
    notify(done, undo && { action: { label: i18n.t('sync.undo'), onPress } })
}

/** Runs a form's save once at a time, and turns a refusal into errors at its fields. */
export function useSave(): Saver {
    const [errors, setErrors] = useState<FieldErrors>({})
    const [busy, setBusy] = useState(false)
    const running = useRef(false)
    // A save needs the input rules, so they are fetched once the form has drawn, before the signal can drop.
    useEffect(() => {
        const timer = setTimeout(() => loadShapes().catch(() => undefined), RULES_AFTER_MS)
        return () => clearTimeout(timer)
    }, [])
    const save = useCallback(async (work: () => Promise<unknown>, done?: string): Promise<boolean> => {
        if (running.current) return false
        running.current = true
        setBusy(true)
        dismissFailure()
        try {
            const result = await work()
            setErrors({})
            if (done) reportDone(done, result)
            return true
        } catch (error) {
            setErrors((error instanceof Refusal && error.fields) || {})
            reportFailure(error)
            return false
        } finally {
            running.current = false
            setBusy(false)
        }
    }, [])
    return { save, errors, setErrors, busy }
}
