import { type ComponentProps, memo, type ReactNode } from 'react'
import { IconButton } from '@/src/modules/kit/IconButton'
import { useSteady } from './useSteady'

const Drawn = memo(IconButton)

/** An icon button that is not drawn again when only its action changes, as it does with each day and month. */
export function SteadyIconButton(props: ComponentProps<typeof IconButton>): ReactNode {
    return <Drawn {...props} onPress={useSteady<void>(props.onPress)} />
}
