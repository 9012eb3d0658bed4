// Follows RCTModalHostViewComponentView.mm, which asks iOS once to present or dismiss, and never checks the result.
import { createContext, useContext, useLayoutEffect, useState } from 'react'
import { Platform } from 'react-native'
import { phone } from '../phone'

const Presenter = createContext(undefined)

/** A modal that iOS refuses to present draws nothing. One that it does not dismiss stays in `phone.modals`. */
export default function Modal({ children }) {
    const presenter = useContext(Presenter)
    const [modal] = useState({})
    const [shown] = useState(Platform.OS === 'android' || phone.modals.at(-1) === presenter)
    useLayoutEffect(() => {
        if (Platform.OS === 'android' || !shown) return
        const { modals } = phone
        const place = modals.push(modal) - 1
        // Dismissing a parent closes only what it has presented.
        return () => void (modals[place] === modal && modals.splice(modals.at(-1) === modal ? place : place + 1))
    }, [modal, shown])
    return shown && <Presenter value={modal}>{children}</Presenter>
}
