import { openURL } from 'expo-linking'
import { Platform } from 'react-native'
import { shareText } from './shareText'

export const isApple: boolean = Platform.OS === 'ios'

/** Opens an `sms:` or `mailto:` address. It rejects on a device that has no app for it. */
export async function openInApp(address: string): Promise<void> {
    await openURL(address)
}

/** Resolves to false if the user dismissed the sheet. Null in a browser that has none. */
export const openShareSheet: ((text: string) => Promise<boolean>) | null = async (text) =>
    (await shareText(text)) === 'shared'
