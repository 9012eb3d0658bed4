import type { Diary } from '@/src/data/diary'
import { dropDraft, keepDraft, readDraft } from '../drafts'

const START = 'notes/'

/** `over` is the hearing's notes as the user saw them. */
export function keepNotes(diary: Diary, hearingId: string, typed: string, over: string): void {
    keepDraft(diary, START + hearingId, JSON.stringify({ typed, over }))
}

/** The notes that were being typed. Any that the hearing has gained since come first, so that a save loses neither. */
export async function readNotes(diary: Diary, hearingId: string, stored: string): Promise<string | undefined> {
    const draft = await readDraft(diary, START + hearingId)
    if (!draft) return undefined
    const { typed, over }: Record<'typed' | 'over', string> = JSON.parse(draft)
    return stored === over || typed.includes(stored) ? typed : `${stored}\n${typed}`
}

export function dropNotes(diary: Diary, hearingId: string): void {
    dropDraft(diary, START + hearingId)
}
