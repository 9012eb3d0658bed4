import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { corner, size } from '@/src/constants/metrics'
import type { IconName } from '@/src/modules/kit/Icon'
import { PlainButton, PlainIcon } from './plainParts'
import type { PlainButtonProps } from './plainProps'

type Props = Omit<PlainButtonProps, 'children'> & { icon: IconName; quiet?: boolean }

/** An icon button that is cheap to draw again, as it is with each day and month. */
export function PlainIconButton({ icon, quiet, style, ...button }: Props): ReactNode {
    return (
        <PlainButton {...button} style={[styles.button, button.disabled && styles.disabled, style]}>
            <PlainIcon name={icon} size={quiet ? 17 : 20} tone={quiet ? 'secondary' : 'accent'} />
        </PlainButton>
    )
}

const styles = StyleSheet.create({
    button: {
        flexShrink: 0,
        width: size.target,
        height: size.target,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: corner.control,
        outlineOffset: -2,
    },
    disabled: { opacity: 0.45 },
})
