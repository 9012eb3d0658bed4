import { getDocumentAsync } from 'expo-document-picker'

export async function pickFile(mostBytes: number): Promise<{ name: string; bytes: Uint8Array } | null> {
    const file = (await getDocumentAsync({ type: ['.csv', '.tsv', '.txt', 'text/*'] })).assets?.[0]?.file
    return file ? { name: file.name, bytes: new Uint8Array(await file.slice(0, mostBytes).arrayBuffer()) } : null
}
