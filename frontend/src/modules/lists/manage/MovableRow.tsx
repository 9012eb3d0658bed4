import type { ListItem } from '@advocate-diary/domain/model'
import { memo, type ReactNode } from 'react'
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native'
import { useReorderableDrag } from 'react-native-reorderable-list'
import { size, space } from '@/src/constants/metrics'
import { AppText } from '../../kit/AppText'
import { Icon } from '../../kit/Icon'
import { Row } from '../../kit/Row'

type Props = { item: ListItem; place: number; picked: boolean; onPick: (id: string) => void }

export const MovableRow = memo(function MovableRow({ item, place, picked, onPick }: Props): ReactNode {
    const drag = useReorderableDrag()
    // Screen readers and keyboards use the move buttons, so the handle is hidden from them.
    const handle = (
        <View
            aria-hidden
            testID="drag-handle"
            style={[styles.handle, Platform.OS === 'web' && inBrowser]}
            onStartShouldSetResponder={() => true}
            onResponderGrant={() => drag()}
        >
            <Icon name="bars" />
        </View>
    )
    return (
        <Row
            label={item.label}
            name={`${place}. ${item.label}`}
            leading={
                <AppText variant="detail" tone="secondary" style={styles.place}>
                    {place}
                </AppText>
            }
            mark="tick"
            checked={picked}
            highlighted={picked}
            trailing={handle}
            onPress={() => onPick(item.id)}
        />
    )
})

// A browser would otherwise take the finger's movement for a scroll, and cancel the drag.
const inBrowser = { touchAction: 'none' } as ViewStyle

const styles = StyleSheet.create({
    place: { minWidth: space.section, marginRight: -space.sm, textAlign: 'right' },
    handle: {
        width: size.target,
        alignSelf: 'stretch',
        alignItems: 'center',
        justifyContent: 'center',
        cursor: 'pointer',
    },
})
