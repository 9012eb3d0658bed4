import { Share } from 'react-native'

/** Hands text to the user: the share sheet on a phone, the clipboard in a browser. Only iOS reports a dismissal. */
export async function shareText(text: string): Promise<'shared' | 'copied' | 'dismissed'> {
    const { action } = await Share.share({ message: text })
    return action === Share.dismissedAction ? 'dismissed' : 'shared'
}
