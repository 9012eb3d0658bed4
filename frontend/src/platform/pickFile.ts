import { getDocumentAsync } from 'expo-document-picker'
import { File } from 'expo-file-system'

/** Lets the user choose a file, and reads no more than `mostBytes` of it. Null if they cancel. */
export async function pickFile(mostBytes: number): Promise<{ name: string; bytes: Uint8Array } | null> {
    // Android's apps give CSV files many media types, so a filter would grey some out.
    const asset = (await getDocumentAsync()).assets?.[0]
    if (!asset) return null
    const handle = new File(asset.uri).open()
    try {
        return { name: asset.name, bytes: handle.readBytes(Math.min(handle.size ?? mostBytes, mostBytes)) }
    } finally {
        handle.close()
    }
}
