import { getDocumentAsync } from 'expo-document-picker'

export async function pickFile(mostBytes: number): Promise<{ name: string; bytes: Uint8Array } | null> {
    // By default the picker first reads the whole file as Base64, however large it is.
    const asset = (await getDocumentAsync({ base64: false })).assets?.[0]
    if (!asset?.file) return null
    URL.revokeObjectURL(asset.uri)
    return { name: asset.name, bytes: new Uint8Array(await asset.file.slice(0, mostBytes).arrayBuffer()) }
}
