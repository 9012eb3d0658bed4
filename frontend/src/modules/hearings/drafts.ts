import type { Diary } from '@/src/data/diary'

// Text that is typed but not yet saved. It is stored with the user's diary, so it outlives the app and not a sign-out.
// A store that fails costs only the draft, so typing carries on.

const PREFIX = 'drafts/'

export function readDraft(diary: Diary, name: string): Promise<string | undefined> {
    return diary.store.get(PREFIX + name).catch(() => undefined)
}

export function keepDraft(diary: Diary, name: string, text: string): void {
    diary.store.set(PREFIX + name, text).catch(() => undefined)
}

export function dropDraft(diary: Diary, name: string): void {
    diary.store.remove([PREFIX + name]).catch(() => undefined)
}

export async function draftNames(diary: Diary, start: string): Promise<string[]> {
    const keys = await diary.store.keys(PREFIX + start).catch(() => [])
    return keys.map((key) => key.slice(PREFIX.length))
}
