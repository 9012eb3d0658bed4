import { useEffect } from 'react'
import { Platform, View } from 'react-native'
import { phone } from '../phone'

/** Android's dialog. Opening it while it shows sets its hands back to `value`. */
export const DateTimePickerAndroid = {
    open(dialog) {
        phone.timeDialog = { ...dialog }
    },
}

/** On iOS, a test picks by firing the picker's own event on `screen.getByTestId('time-picker')`. */
export default function TimePicker(props) {
    const { value, onValueChange, onDismiss } = props
    useEffect(() => {
        if (Platform.OS === 'android') DateTimePickerAndroid.open({ value, onValueChange, onDismiss })
    }, [value, onValueChange, onDismiss])
    return Platform.OS === 'ios' && <View {...props} testID="time-picker" />
}
