import type { output, ZodBoolean, ZodEnum, ZodNullable, ZodType } from 'zod'
import type { ListKind } from './listKinds'
import type { ValueShapes } from './valueShapes'

/** A flag is stored as 0 or 1, and a list or an object as JSON, which both databases treat alike. */
export type ColumnKind = 'text' | 'int' | 'flag' | 'json'

/**
 * Who sets a field. Users give `typed` ones. Operations set `managed` ones, which Undo puts back, and `lasting` ones,
 * which it does not. `derived` ones follow from the rest.
 */
export type Source = 'typed' | 'managed' | 'lasting' | 'derived'

/** Takes the shapes as an argument, so that a declaration does not load zod. */
type Rule<Shape extends ZodType> = (shapes: ValueShapes) => Shape

export interface Field<Shape extends ZodType = ZodType, From extends Source = Source> {
    column: ColumnKind
    rule: Rule<Shape>
    source: From
    /** The list whose item it names. */
    list?: ListKind
    /** What a new row gets, and what a row from before the field existed reads as. */
    initial?: unknown
}

type Plain<Shape extends ZodType> = Field<Shape, 'typed'>
type Defaulted<Shape extends ZodType> = Plain<Shape> & { initial: output<Shape> }
type Choice<Value extends string> = ZodEnum<{ [V in Value]: V }>
type OptionalText = Defaulted<ZodType<string | null, string | null>>

export function field<Shape extends ZodType>(column: ColumnKind, rule: Rule<Shape>): Plain<Shape> {
    return { column, rule, source: 'typed' }
}

export function withDefault<Shape extends ZodType>(plain: Plain<Shape>, initial: output<Shape>): Defaulted<Shape> {
    return { ...plain, initial }
}

export function text<Shape extends ZodType<string>>(rule: Rule<Shape>): Plain<Shape> {
    return field('text', rule)
}

export function optional(rule: Rule<ZodType<string, string>>): OptionalText {
    return withDefault(
        field('text', (s) => s.orEmpty(rule(s))),
        null,
    )
}

export function flag(initial: boolean): Defaulted<ZodBoolean> {
    return withDefault(
        field('flag', (s) => s.z.boolean()),
        initial,
    )
}

export function choice<const Value extends string>(values: readonly Value[]): Plain<Choice<Value>> {
    return field('text', (s) => s.z.enum(values) as Choice<Value>)
}

export function optionalChoice<const Value extends string>(
    values: readonly Value[],
): Defaulted<ZodNullable<Choice<Value>>> {
    return withDefault(
        field('text', (s) => choice(values).rule(s).nullable()),
        null,
    )
}

export function listItem(list: ListKind): Plain<ValueShapes['id']> {
    return { ...text((s) => s.id), list }
}

export function optionalListItem(list: ListKind): OptionalText {
    return { ...optional((s) => s.id), list }
}

function setBy<From extends Source>(source: From): <F extends Field>(plain: F) => Omit<F, 'source'> & { source: From } {
    return (plain) => ({ ...plain, source })
}

export const managed = setBy('managed')
export const lasting = setBy('lasting')
export const derived = setBy('derived')

export const notes = withDefault(
    text((s) => s.notes),
    '',
)
export const caseId = lasting(text((s) => s.id))
export const deletedAt = lasting(optional((s) => s.instant))
