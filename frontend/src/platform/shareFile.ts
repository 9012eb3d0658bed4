import { Directory, File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'

function sharedFolder(): Directory {
    return new Directory(Paths.cache, 'shared')
}

/** Hands a file to the user: the share sheet on a phone, a download on the web. */
export async function shareFile(name: string, mimeType: string, content: string | Uint8Array): Promise<void> {
    const file = new File(sharedFolder(), name)
    file.create({ overwrite: true, intermediates: true })
    file.write(content)
    // The file stays until sign-out: on Android the receiving app may read it after the sheet has closed.
    await shareAsync(file.uri, { mimeType, dialogTitle: name })
}

/** Deletes the app's own copies of the exports and lists that it handed over. */
export function forgetSharedFiles(): void {
    const folder = sharedFolder()
    if (folder.exists) folder.delete()
}
