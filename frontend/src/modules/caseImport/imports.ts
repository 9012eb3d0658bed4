import { batchesOf } from '@advocate-diary/domain/caseImport/batches'
import type { Locale } from '@advocate-diary/domain/caseImport/cells/rowDates'
import type { Target } from '@advocate-diary/domain/caseImport/plan/fields'
import { listStepsOf, type Receipt, receiptFor, stillUndoable } from '@advocate-diary/domain/caseImport/receipt'
import { daysBetween } from '@advocate-diary/domain/dates/days'
import type { Entries } from '@advocate-diary/domain/operations/imports/entries'
import { importCases } from '@advocate-diary/domain/operations/imports/importCases'
import { undoImport } from '@advocate-diary/domain/operations/imports/undoImport'
import { undo } from '@advocate-diary/domain/operations/undo'
import type { Diary } from '@/src/data/diary'
import { readJson } from '@/src/data/storage/stores'

/** An import made on this device, as far as it got. */
export interface PastImport {
    id: string
    name: string
    date: string
    added: number
    changed: number
    batches: number
}

/** Told the share that is done, from 0 to 1. The work waits for it, so that a screen can paint. */
type Progress = (share: number) => Promise<unknown> | undefined

const LIST = 'imports/list'
const UNDO_DAYS = 7
const LIST_STEPS_AT_ONCE = 2_000

function receiptKeys({ id, batches }: PastImport): string[] {
    return Array.from({ length: batches }, (_, at) => `imports/${id}/${at}`)
}

async function keepOnly({ store }: Diary, test: (past: PastImport) => boolean): Promise<PastImport[]> {
    const all = (await readJson<PastImport[]>(store, LIST)) ?? []
    const kept = all.filter(test)
    if (kept.length < all.length) {
        await store.remove(all.filter((past) => !test(past)).flatMap(receiptKeys))
        await store.set(LIST, JSON.stringify(kept))
    }
    return kept
}

/** The imports that can still be undone, newest first. */
export function recentImports(diary: Diary, today: string): Promise<PastImport[]> {
    return keepOnly(diary, ({ date }) => daysBetween(date, today) <= UNDO_DAYS)
}

export function targetOf(diary: Diary, today: string): Target & Locale {
    const { rows, userId, firm, settings } = diary
    const { countryCode, timeZone } = firm
    return {
        rows,
        userId,
        today,
        countryCode,
        timeZone,
        visibility: settings.defaultVisibility,
        newId: () => diary.newId(),
    }
}

/** Saves a plan as edits. Each one's receipt is stored first, so whatever was saved can be undone. */
export async function saveImport(
    diary: Diary,
    entries: Entries,
    { name, today }: { name: string; today: string },
    onProgress?: Progress,
): Promise<PastImport> {
    const { store, rows, userId } = diary
    const earlier = await recentImports(diary, today)
    const past = { id: diary.newId(), name, date: today, added: 0, changed: 0, batches: 0 }
    const batches = batchesOf(entries)
    for (const batch of batches) {
        await onProgress?.(past.batches / batches.length)
        const saved = JSON.stringify(past.batches > 0 ? [past, ...earlier] : earlier)
        const receipt = receiptFor(batch, today, rows, { userId, firmId: diary.firm.id })
        past.batches++
        past.added += batch.added.length
        past.changed += batch.known.length
        const key = receiptKeys(past).at(-1) as string
        try {
            await store.set(LIST, JSON.stringify([past, ...earlier]))
            await store.set(key, JSON.stringify(receipt))
            await diary.perform(importCases, { ...batch, today })
        } catch (error) {
            await store.remove([key])
            await store.set(LIST, saved)
            throw error
        }
    }
    return past
}

/** Resolves to the number of cases that stay as they are, having been edited since. */
export async function takeBack(diary: Diary, past: PastImport, onProgress?: Progress): Promise<number> {
    const stored = await Promise.all(receiptKeys(past).map((key) => readJson<Receipt>(diary.store, key)))
    const receipts = stored.filter((receipt) => receipt !== undefined).reverse()
    let edited = 0
    for (const [at, receipt] of receipts.entries()) {
        await onProgress?.(at / receipts.length)
        const { kept, ...input } = stillUndoable(receipt, diary.rows)
        edited += kept
        await diary.perform(undoImport, input)
    }
    const steps = listStepsOf(receipts, diary.rows)
    while (steps.length > 0) {
        await diary.perform(undo, { steps: steps.splice(0, LIST_STEPS_AT_ONCE), actionAt: new Date().toISOString() })
    }
    await keepOnly(diary, ({ id }) => id !== past.id)
    return edited
}
