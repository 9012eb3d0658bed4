import type { ComponentProps, ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { PlainIconButton } from '@/src/modules/dates/plain/PlainIconButton'
import { DENSE } from './boardControls'

type Props = ComponentProps<typeof PlainIconButton> & { dense: boolean }

/** A quiet icon button in a row or a heading. */
export function SmallButton({ dense, style, ...button }: Props): ReactNode {
    return <PlainIconButton {...button} quiet style={[dense && styles.dense, style]} />
}

const styles = StyleSheet.create({ dense: { width: DENSE, height: DENSE } })
