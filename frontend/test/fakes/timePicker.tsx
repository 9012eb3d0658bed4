import { View } from 'react-native'

/** A test picks by firing the picker's own event on `screen.getByTestId('time-picker')`. */
export default function TimePicker(props) {
    return <View {...props} testID="time-picker" />
}
