import { Platform } from 'react-native'
import { phone } from '../phone'

/** React Native's Share. Android answers "shared" as soon as the sheet opens, whatever the user then does. */
export default {
    dismissedAction: 'dismissedAction',
    async share({ message }) {
        if (!phone.dismissesSheets) phone.sharedTexts.push(message)
        return { action: phone.dismissesSheets && Platform.OS === 'ios' ? 'dismissedAction' : 'sharedAction' }
    },
}
