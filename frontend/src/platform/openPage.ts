import { openURL } from 'expo-linking'

/** Opens, in the browser, a page whose address must first be fetched. */
export async function openPage(fetchUrl: () => Promise<string>): Promise<void> {
    await openURL(await fetchUrl())
}
