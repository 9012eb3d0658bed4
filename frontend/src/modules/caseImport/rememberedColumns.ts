import type { ColumnChoices } from '@advocate-diary/domain/caseImport/columns/layout'
import type { Diary } from '@/src/data/diary'
import { readJson } from '@/src/data/storage/stores'

type Remembered = [signature: string, choices: ColumnChoices][]

const KEY = 'imports/columns'
const MOST_KEPT = 20

/** What the user chose for earlier files, by their headings. A store that fails costs only the choices. */
export async function rememberedColumns({ store }: Diary): Promise<Map<string, ColumnChoices>> {
    return new Map(await readJson<Remembered>(store, KEY).catch(() => undefined))
}

export async function rememberColumns(diary: Diary, signature: string, choices: ColumnChoices): Promise<void> {
    if (!signature) return
    const all = await rememberedColumns(diary)
    all.delete(signature)
    all.set(signature, { roles: choices.roles, earlierOrders: { ...choices.earlierOrders, ...choices.orders } })
    await diary.store.set(KEY, JSON.stringify([...all].slice(-MOST_KEPT))).catch(() => undefined)
}
