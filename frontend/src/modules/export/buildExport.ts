import type { Exported } from '@advocate-diary/domain/exportFiles'
import JSZip from 'jszip'
import type { Diary } from '@/src/data/diary'
import { unsentOf } from '@/src/data/edits/editQueue'

// The time-out covers the whole download, and years of cases are tens of megabytes.
const DOWNLOAD_MS = 10 * 60_000

/** The zip of all the user's data. Progress runs from 0 to 1: a third each to fetch, write and compress. */
export async function buildExport(diary: Diary, onProgress: (share: number) => void): Promise<Uint8Array> {
    await diary.sync()
    // Noted before the download, which may miss an edit that is sent while it runs.
    const unsent = unsentOf(diary.state.get().edits)
    onProgress(0.1)
    const data = await diary.api.call<Exported>('GET', '/export', { timeout: DOWNLOAD_MS })
    const { EXPORT_FILE_COUNT, exportFiles } = await import('@/src/data/csvTools')
    const zip = new JSZip()
    const encoder = new TextEncoder()
    let written = 0
    for (const { name, text } of exportFiles(data)) {
        zip.file(name, encoder.encode(text))
        onProgress((1 + ++written / EXPORT_FILE_COUNT) / 3)
        await new Promise((resolve) => setTimeout(resolve))
    }
    if (unsent.length > 0) {
        zip.file(
            'unsent-edits.json',
            JSON.stringify(
                unsent.map(({ name, input, refusal }) => ({ name, input, refusal })),
                null,
                2,
            ),
        )
    }
    const options = { type: 'uint8array', compression: 'DEFLATE', compressionOptions: { level: 1 } } as const
    return zip.generateAsync(options, ({ percent }) => onProgress((2 + Math.round(percent) / 100) / 3))
}
