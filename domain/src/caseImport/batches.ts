import type { Entries } from '../operations/imports/entries'

// A character takes at most three bytes, so a batch is far below what a request or a value stored on Android may be.
const BATCH_LENGTH = 200_000

/** Parts a plan into edits. Labels and clients come before the cases that name them. */
export function batchesOf(entries: Entries): Entries[] {
    const batches: Entries[] = []
    let room = 0
    for (const part of ['labels', 'clients', 'known', 'added'] as const) {
        for (const entry of entries[part]) {
            if (room <= 0) {
                batches.push({ labels: [], clients: [], known: [], added: [] })
                room = BATCH_LENGTH
            }
            batches.at(-1)?.[part].push(entry as never)
            room -= JSON.stringify(entry).length
        }
    }
    return batches
}
