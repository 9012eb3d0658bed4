import { type Notes, notesOf } from '@advocate-diary/domain/operations/rules/clashes'
import { markOfNotes } from '../store/editedFields'
import type { LoadedRows } from '../store/loadedRows'
import type { Copy, Revisions } from './copies'

/** The lost notes of the user's rows that have been edited since without them. Read it before the copies are stored. */
export function notesAtStake(copies: readonly Copy[], rows: LoadedRows, revisions: Revisions, userId: string): Notes[] {
    return copies.flatMap((copy) => {
        const { entity, id, fields, version } = copy
        const notes = notesOf(entity, fields)
        const stored = rows.get(entity, id)
        if (!notes || !stored || !('ownerId' in stored) || stored.ownerId !== userId) return []
        const edited = revisions.edited(copy)
        const wereSeen = notes === notesOf(entity, stored) || edited.has(markOfNotes(notes))
        const hadChanged = edited.has('id') || version > revisions.restoredVersion(copy, stored)
        return edited.size > 0 && hadChanged && !wereSeen ? { entity, id, notes } : []
    })
}
