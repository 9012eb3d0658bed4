// A date is `YYYY-MM-DD`, a time is `HH:mm` and an instant is ISO 8601 in UTC. An empty optional field is null.

import type { RowOf, ValuesOf } from './records/record'
import { DEFAULTS, type Entity, type FieldsFrom, type Kinds } from './records/table'

export { CASE_STATUSES, CLIENT_SIDES, VISIBILITIES } from './records/kinds/cases'
export { SUBSCRIPTION_STATES } from './records/kinds/firms'
export { CASE_LISTS, LIST_KINDS, type ListKind } from './records/listKinds'
export type { Entity }

export interface Case extends RowOf<Kinds['cases']> {
    /** Only on a colleague's case, in place of the client's row. */
    clientCard?: Pick<Client, 'name' | 'phone' | 'email'> | null
}

export type Rows = { [E in Entity]: E extends 'cases' ? Case : RowOf<Kinds[E]> }
export type AnyRow = Rows[Entity]

export type Firm = Rows['firms']
export type Member = Rows['members']
export type Settings = Rows['settings']
export type ListItem = Rows['listItems']
export type Client = RowOf<Kinds['clients']>
export type Hearing = Rows['hearings']
export type Clash = Rows['clashes']
export type Report = Rows['reports']
export type FeeAgreement = Rows['feeAgreements']
export type FeePayment = Rows['feePayments']
export type Message = Rows['messages']

export type CaseStatus = Case['status']
export type Ending = NonNullable<Hearing['ending']>
export type Visibility = Case['visibility']
export type SubscriptionState = Firm['subscriptionState']
export type ListDraft = Pick<ListItem, 'label'> & Partial<Pick<ListItem, 'code' | 'note' | 'group' | 'aliases'>>

type Written<E extends Entity> = FieldsFrom<E, 'typed' | 'managed' | 'lasting'>
type Needed<Declared> = { [Name in keyof Declared as Declared[Name] extends { initial: unknown } ? never : Name]: true }

/** What an operation may set: all but what `settle` and the backend fill in. */
export type Fields<E extends Entity> = ValuesOf<Written<E>>

/** What makes a row: the fields without a default, and any of the others. */
export type NewFields<E extends Entity> = Partial<Fields<E>> &
    Pick<Fields<E>, keyof Needed<Written<E>> & keyof Fields<E>>

export const DEFAULT_SETTINGS = DEFAULTS.settings as Fields<'settings'>

/** The field of a case that points into each list. Purposes belong to hearings. */
export const CASE_LIST_FIELDS = { court: 'courtId', caseType: 'caseTypeId', stage: 'stageId' } as const
