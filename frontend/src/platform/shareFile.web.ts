// The browser reads the address some time after the click.
const KEEP_MS = 60_000

export async function shareFile(name: string, mimeType: string, content: string | Uint8Array): Promise<void> {
    const link = document.createElement('a')
    link.href = URL.createObjectURL(new Blob([content as BlobPart], { type: mimeType }))
    link.download = name
    link.click()
    setTimeout(() => URL.revokeObjectURL(link.href), KEEP_MS)
}

/** A download is the user's own file, and the app keeps no copy. */
export function forgetSharedFiles(): void {}
