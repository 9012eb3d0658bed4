import { File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'

/** Hands a file to the user: the share sheet on a phone, a download on the web. */
export async function shareFile(name: string, mimeType: string, content: string | Uint8Array): Promise<void> {
    const file = new File(Paths.cache, name)
    file.create({ overwrite: true })
    file.write(content)
    // The file stays in the cache: on Android the receiving app may read it after the sheet has closed.
    await shareAsync(file.uri, { mimeType, dialogTitle: name })
}
