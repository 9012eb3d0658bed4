import { hash } from 'node:crypto'
import { notesOf } from '@advocate-diary/domain/operations/rules/clashes'
import { changedFields, type SettledRow } from '@advocate-diary/domain/operations/settle'

export function markOfNotes(notes: string): string {
    return `#${hash('sha256', notes, 'base64url').slice(0, 12)}`
}

/** The fields that an edit changed, and a mark of the notes that it replaced, by which a put back knows them as seen. */
export function editedFields({ entity, before, row }: SettledRow): string[] {
    const notes = notesOf(entity, before)
    return [...changedFields(before, row), ...(notes && notes !== notesOf(entity, row) ? [markOfNotes(notes)] : [])]
}
