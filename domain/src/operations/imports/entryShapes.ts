import type { ZodType } from 'zod'
import { LIMITS } from '../../limits'
import type { Shapes } from '../shapes'
import type { Entries } from './entries'
import { FILE_ENDINGS } from './judgeDates'

type EntryShapes = { [Name in keyof Entries]: ZodType<Entries[Name]> }

export function entryShapes(s: Shapes): EntryShapes {
    const { z } = s
    const fields = s.caseFields.omit({ status: true, visibility: true }).partial()
    const entry = z.object({
        hearingId: s.newId,
        lastDate: s.date.optional(),
        nextDate: s.date.optional(),
        ending: z.enum(FILE_ENDINGS).optional(),
        result: s.text(LIMITS.title).optional(),
        purposeId: s.id.optional(),
    })
    const label = s.listItemFields.pick({ aliases: true, complexId: true }).partial().extend({
        id: s.id,
        kind: s.listKind,
        label: s.label,
        mergedIntoId: s.id.nullish(),
    })
    const client = s.clientFields
        .pick({ phone: true, email: true })
        .partial()
        .extend({ id: s.id, name: s.clientFields.shape.name })
    const required = s.caseFields.pick({ caseNumber: true, title: true, courtId: true, visibility: true })
    const inOrder = ({ lastDate, nextDate }: { lastDate?: string; nextDate?: string }): boolean =>
        !(lastDate && nextDate && nextDate <= lastDate)
    const outOfOrder = { path: ['nextDate'], error: 'The next date must be after the last.' }
    const added = entry.extend({ id: s.newId, fields: fields.extend(required.shape) })
    const known = entry.extend({
        id: s.id,
        fields,
        courtId: s.id.optional(),
        choice: z.enum(['file', 'diary']).optional(),
    })
    return {
        labels: s.many(label).default([]),
        clients: s.many(client).default([]),
        added: s.many(added.refine(inOrder, outOfOrder)).default([]),
        known: s.many(known.refine(inOrder, outOfOrder)).default([]),
    }
}
