import { z } from 'zod'
import type { Field, Source } from './fields'
import { type Entity, type FieldsFrom, fieldsWhere } from './table'
import { valueShapes } from './valueShapes'

type ShapesOf<Fields extends Record<string, Field>> = { [Name in keyof Fields]: ReturnType<Fields[Name]['rule']> }

/** The declared rules of the fields that these sources set. */
export function shapeOfFields<E extends Entity, From extends Source>(
    entity: E,
    sources: readonly From[],
): z.ZodObject<ShapesOf<FieldsFrom<E, From>>> {
    const fields = fieldsWhere(entity, ({ source }) => sources.includes(source as From))
    const shape = Object.fromEntries(fields.map(([name, { rule }]) => [name, rule(valueShapes)]))
    return z.object(shape) as unknown as z.ZodObject<ShapesOf<FieldsFrom<E, From>>>
}
