import FontAwesome from '@expo/vector-icons/FontAwesome'
import type { ReactNode } from 'react'
import type { Tone } from '@/src/constants/palette'
import { usePalette } from './appearance'

export type IconName = keyof typeof FontAwesome.glyphMap

type Props = { name: IconName; size?: number; tone?: Tone }

/** Decoration only: the control around it carries the name. */
export function Icon({ name, size = 18, tone = 'secondary' }: Props): ReactNode {
    return <FontAwesome aria-hidden name={name} size={size} color={usePalette()[tone]} />
}
