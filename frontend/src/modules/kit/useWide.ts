import { useWindowDimensions } from 'react-native'
import { size } from '@/src/constants/metrics'

/** True from tablet width. */
export function useWide(): boolean {
    return useWindowDimensions().width >= size.tablet
}
