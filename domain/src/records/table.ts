import type { Field, Source } from './fields'
import { cases } from './kinds/cases'
import { clashes } from './kinds/clashes'
import { clients } from './kinds/clients'
import { closures, leaves } from './kinds/closures'
import { deadlines } from './kinds/deadlines'
import { feeAgreements, feePayments } from './kinds/fees'
import { firms } from './kinds/firms'
import { hearings } from './kinds/hearings'
import { listItems } from './kinds/listItems'
import { members } from './kinds/members'
import { messages } from './kinds/messages'
import { reports } from './kinds/reports'
import { settings } from './kinds/settings'
import type { ListKind } from './listKinds'
import type { RecordKind } from './record'

/** Rows come before the rows that point at them. */
const KINDS = {
    firms,
    members,
    settings,
    listItems,
    closures,
    leaves,
    clients,
    cases,
    hearings,
    clashes,
    reports,
    deadlines,
    feeAgreements,
    feePayments,
    messages,
}

export type Kinds = typeof KINDS
export type Entity = keyof Kinds
export type CasePart = { [E in Entity]: Kinds[E]['parent'] extends 'case' ? E : never }[Entity]

/** The declarations of the fields that these sources set. */
export type FieldsFrom<E extends Entity, From extends Source> = {
    [Name in keyof Kinds[E]['fields'] as Kinds[E]['fields'][Name] extends { source: From } ? Name : never]: Extract<
        Kinds[E]['fields'][Name],
        Field
    >
}

/** Every kind of record. */
export const RECORDS = KINDS as Record<Entity, RecordKind>

export const ENTITIES = Object.keys(KINDS) as Entity[]

export function perEntity<T>(make: (entity: Entity) => T): Record<Entity, T> {
    return Object.fromEntries(ENTITIES.map((entity) => [entity, make(entity)])) as Record<Entity, T>
}

export function isCasePart(entity: Entity): entity is CasePart {
    return RECORDS[entity].parent === 'case'
}

/** The rows that hang on a case, and go with it. */
export const CASE_PARTS = ENTITIES.filter(isCasePart)

export function isOwned(entity: Entity): boolean {
    return RECORDS[entity].parent === 'user' || isCasePart(entity)
}

/** Whether a row is loaded with its case, so that old ones can come later. All other rows are loaded first. */
export function followsCase(entity: Entity): boolean {
    return entity === 'cases' || isCasePart(entity) || RECORDS[entity].namedByCase !== undefined
}

/** The name in a route or a file, as `fee-payments`. */
export function dashedName(entity: Entity): string {
    return entity.replace(/[A-Z]/g, (capital) => `-${capital.toLowerCase()}`)
}

export function fieldsWhere(entity: Entity, test: (field: Field) => boolean): [string, Field][] {
    return Object.entries(RECORDS[entity].fields).filter(([, field]) => test(field))
}

/** The fields that have a default, with that value. */
export const DEFAULTS = perEntity((entity) =>
    Object.fromEntries(
        fieldsWhere(entity, (field) => 'initial' in field).map(([name, { initial }]) => [name, initial]),
    ),
)

/** The fields that name a list item, with the list. */
export const LIST_LINKS = perEntity((entity) =>
    fieldsWhere(entity, (field) => 'list' in field).map(([name, { list }]) => [name, list as ListKind] as const),
)
