import { getDocumentAsync } from 'expo-document-picker'
import { File, FileMode } from 'expo-file-system'

let choosing = false

function startOf(file: File, mostBytes: number): Uint8Array {
    // The default mode also writes, which iOS refuses for the copy of a read-only file.
    const handle = file.open(FileMode.ReadOnly)
    try {
        return handle.readBytes(Math.min(handle.size ?? mostBytes, mostBytes))
    } finally {
        handle.close()
    }
}

/** Lets the user choose a file, and reads no more than `mostBytes` of it. Null if they cancel, or are choosing already. */
export async function pickFile(mostBytes: number): Promise<{ name: string; bytes: Uint8Array } | null> {
    if (choosing) return null
    choosing = true
    // Android's apps give CSV files many media types, so a filter would grey some out.
    const { assets } = await getDocumentAsync().finally(() => {
        choosing = false
    })
    if (!assets?.[0]) return null
    const copy = new File(assets[0].uri)
    try {
        return { name: assets[0].name, bytes: startOf(copy, mostBytes) }
    } finally {
        // The picker leaves its copy in the cache, where a file of cases would outlast signing out.
        copy.delete()
    }
}
