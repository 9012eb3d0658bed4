import { finished } from 'node:stream/promises'
import { constants, crc32, createDeflateRaw } from 'node:zlib'
import type { Piece } from '@advocate-diary/domain/exportFiles'
import { Zip, type ZipInputFile } from 'fflate'

// Each time that a chunk fills, compressing stops until the main thread is free to give it another.
const OPTIONS = { level: constants.Z_BEST_SPEED, chunkSize: 2 * 1024 * 1024 }

/** One file of a zip. Node compresses it on another thread while the next rows are read. */
class Entry implements ZipInputFile {
    readonly filename: string
    readonly compression = 8
    size = 0
    crc = 0
    ondata: ZipInputFile['ondata']
    private readonly deflate = createDeflateRaw(OPTIONS).on('data', (bytes) => this.ondata?.(null, bytes, false))
    private taken: Promise<unknown> = Promise.resolve()

    constructor(filename: string) {
        this.filename = filename
    }

    async write(text: string): Promise<void> {
        // Buffer.from would read the text twice, first for its size.
        const room = Buffer.allocUnsafe(3 * text.length)
        const bytes = room.subarray(0, room.write(text))
        this.size += bytes.length
        this.crc = crc32(bytes, this.crc)
        await this.taken
        this.taken = new Promise((resolve) => this.deflate.write(bytes, resolve))
    }

    async end(): Promise<void> {
        await finished(this.deflate.end())
        this.ondata?.(null, new Uint8Array(), true)
    }
}

/** Streams files as a zip. Each group gives its files a batch of pieces at a time, and they end when it does. */
export async function* compressed(groups: Iterable<AsyncIterable<Piece[]>>): AsyncGenerator<Uint8Array> {
    const ready: Uint8Array[] = []
    const zip = new Zip((error, bytes) => {
        if (error) throw error
        ready.push(bytes)
    })
    for (const group of groups) {
        const entries = new Map<string, Entry>()
        for await (const pieces of group) {
            for (const { name, text } of pieces) {
                const entry = entries.get(name) ?? new Entry(name)
                if (!entries.has(name)) zip.add(entry)
                entries.set(name, entry)
                await entry.write(text)
            }
            yield* ready.splice(0)
        }
        for (const entry of entries.values()) await entry.end()
    }
    zip.end()
    yield* ready
}
