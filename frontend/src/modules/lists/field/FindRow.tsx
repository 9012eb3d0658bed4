import { type ComponentProps, type ReactNode, useEffect, useRef } from 'react'
import { Platform, View } from 'react-native'
import { Row } from '../../kit/Row'

/** A row that scrolls into view when the arrow keys reach it. */
export function FindRow(props: ComponentProps<typeof Row>): ReactNode {
    const view = useRef<View>(null)
    useEffect(() => {
        if (!props.highlighted || Platform.OS !== 'web') return
        const element = view.current as unknown as HTMLElement
        element.scrollIntoView({ block: 'nearest' })
    }, [props.highlighted])
    return (
        <View ref={view} aria-current={props.highlighted}>
            <Row {...props} />
        </View>
    )
}
