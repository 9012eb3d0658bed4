import { useWindowDimensions } from 'react-native'

/** Measured in text of the usual size, a narrower screen cannot hold words beside a row's or the header's buttons. */
const CRAMPED_UNDER = 310

/** True on a phone with large text. */
export function useCramped(): boolean {
    const { width, fontScale } = useWindowDimensions()
    return width / fontScale < CRAMPED_UNDER
}
