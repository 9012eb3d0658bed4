import { type ReactNode, useEffect, useEffectEvent, useId, useSyncExternalStore } from 'react'
import { Modal } from 'react-native'
import { Watched } from '@/src/data/watched'
import { closeOnBack } from './browserExits'
import type { LayerProps } from './layerProps'
import { dropSecondTap } from './secondTap'

const stack = new Watched<{ open: string[] }>({ open: [] })

/** Whether a later layer is open above this one. */
function useCovered(): boolean {
    const id = useId()
    useEffect(() => {
        stack.patch({ open: [...stack.get().open, id] })
        return () => stack.patch({ open: stack.get().open.filter((other) => other !== id) })
    }, [id])
    return useSyncExternalStore(stack.subscribe, () => stack.get().open.slice(0, -1).includes(id))
}

export function Layer({ name, onClose, children }: LayerProps): ReactNode {
    // Each is a dialog of its own, and a screen reader must find only the top one.
    const covered = useCovered()
    const close = useEffectEvent(onClose)
    useEffect(() => closeOnBack(() => close()), [])
    useEffect(() => dropSecondTap, [])
    return (
        <Modal transparent aria-label={name} aria-hidden={covered || undefined} onRequestClose={onClose}>
            {children}
        </Modal>
    )
}

/** In a browser, the document's body is the host. */
export function LayerHost({ children }: { children: ReactNode }): ReactNode {
    return children
}
