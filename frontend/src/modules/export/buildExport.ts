import { shelve } from '@advocate-diary/domain/lists/shelves'
import JSZip from 'jszip'
import type { Diary } from '@/src/data/diary'
import { unsentOf } from '@/src/data/edits/editQueue'

type OnProgress = (share: number) => void

/** The screen gets a turn after this much work. */
const TURN_MS = 50
/** The server cannot say beforehand how much will come. */
const BYTES_A_HEARING = 160

async function filesFromServer({ api, rows }: Diary, onProgress: OnProgress): Promise<JSZip> {
    const expected = BYTES_A_HEARING * (rows.all('hearings').length + 1)
    const files = await api.call<ArrayBuffer>('GET', '/export/files', {
        responseType: 'arraybuffer',
        onDownloadProgress: ({ loaded }) => onProgress(Math.min(loaded / expected, 1)),
    })
    return JSZip.loadAsync(new Uint8Array(files))
}

async function filesFromDevice(diary: Diary, onProgress: OnProgress): Promise<JSZip> {
    const { EXPORT_FILE_COUNT, exportFiles } = await import('@/src/data/largeTools')
    const files = new Map<string, string[]>()
    for (const { name, text } of exportFiles(await diary.exported())) {
        shelve(files, name, text)
        onProgress(Math.min(files.size / EXPORT_FILE_COUNT, 1))
        await new Promise((resolve) => setTimeout(resolve))
    }
    const zip = new JSZip()
    for (const [name, texts] of files)
        zip.file(name, new TextEncoder().encode(texts.join('')), { createFolders: false })
    return zip
}

/** JSZip waits by `setImmediate`, which on a phone lets neither a tap nor a frame through. So it is paused. */
function packed(zip: JSZip, onProgress: OnProgress): Promise<Uint8Array> {
    const stream = zip.generateInternalStream({
        type: 'uint8array',
        compression: 'DEFLATE',
        compressionOptions: { level: 1 },
        // Otherwise it reports nothing until a whole file is done.
        streamFiles: true,
    })
    let turnEnds = Date.now() + TURN_MS
    return stream.accumulate(({ percent }) => {
        if (Date.now() < turnEnds) return
        turnEnds = Number.POSITIVE_INFINITY
        stream.pause()
        onProgress(percent / 100)
        setTimeout(() => {
            turnEnds = Date.now() + TURN_MS
            stream.resume()
        })
    })
}

/** The zip of all the user's data. Progress runs from 0 to 1. */
export async function buildExport(diary: Diary, onProgress: OnProgress): Promise<Uint8Array> {
    await diary.sync()
    // Noted before the download, which may miss an edit that is sent while it runs.
    const { edits, serverLacks } = diary.state.get()
    const unsent = unsentOf(edits).map(({ name, input, refusal }) => ({ name, input, refusal }))
    // The server's files come compressed, which leaves little to do here.
    const [filesOf, part] = serverLacks ? [filesFromDevice, 0.4] : [filesFromServer, 0.9]
    const zip = await filesOf(diary, (share) => onProgress(part * share))
    if (unsent.length > 0) zip.file('unsent-edits.json', JSON.stringify(unsent, null, 2))
    return packed(zip, (share) => onProgress(part + (1 - part) * share))
}
