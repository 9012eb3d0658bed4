import { setStringAsync } from 'expo-clipboard'

export async function shareText(text: string): Promise<'shared' | 'copied' | 'dismissed'> {
    if (!(await setStringAsync(text))) throw new Error('The browser refused to copy.')
    return 'copied'
}
