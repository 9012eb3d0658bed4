import { FlatList } from 'react-native'

export { reorderItems } from 'react-native-reorderable-list/src/utils'

export const useReorderableDrag = () => () => undefined
export const useIsActive = () => false

/** A plain list. A test drags with `fireEvent(screen.getByTestId('drag-list'), 'reorder', { from, to })`. */
export default function DragList(props) {
    return <FlatList {...props} testID="drag-list" />
}
