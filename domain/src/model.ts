// A date is `YYYY-MM-DD`, a time is `HH:mm` and an instant is ISO 8601 in UTC. An empty optional field is null.

export const LIST_KINDS = ['court', 'caseType', 'stage', 'purpose'] as const
export const CASE_STATUSES = ['open', 'disposed', 'closed'] as const
export const CLIENT_SIDES = ['petitioner', 'respondent', 'other'] as const
export const VISIBILITIES = ['private', 'firm'] as const
export const HEARING_STATES = ['scheduled', 'done', 'adjourned', 'cancelled'] as const
export const SUBSCRIPTION_STATES = ['trial', 'active', 'past_due', 'expired'] as const

export type ListKind = (typeof LIST_KINDS)[number]
export type CaseStatus = (typeof CASE_STATUSES)[number]
export type Visibility = (typeof VISIBILITIES)[number]
export type SubscriptionState = (typeof SUBSCRIPTION_STATES)[number]

interface Stored {
    id: string
    /** The row's number in its firm's change feed; 0 until the backend has it. */
    seq: number
    updatedAt: string
}

interface InFirm extends Stored {
    firmId: string
}

interface Owned extends InFirm {
    /** A user's id. */
    ownerId: string
}

export interface Firm extends Stored {
    name: string
    countryCode: string
    timeZone: string
    ownerId: string
    plan: string
    subscriptionState: SubscriptionState
    /** The trial's last day. */
    trialEndsAt: string
    createdAt: string
}

export interface Member extends InFirm {
    userId: string | null
    email: string
    displayName: string
    role: 'owner' | 'member'
    status: 'invited' | 'active' | 'removed'
}

export interface Case extends Owned {
    caseNumber: string
    title: string
    courtId: string
    caseTypeId: string | null
    stageId: string | null
    clientId: string | null
    clientSide: (typeof CLIENT_SIDES)[number] | null
    opposingParty: string | null
    opposingLawyerName: string | null
    opposingLawyerPhone: string | null
    filingDate: string | null
    status: CaseStatus
    visibility: Visibility
    notes: string
    incomplete: boolean
    /** The last day on which the diary needs this case at hand. It decides what a device loads first. */
    activeUntil: string
    deletedAt: string | null
    /** Only on a colleague's case, in place of the client's row. */
    clientCard?: Pick<Client, 'name' | 'phone' | 'email'> | null
}

export interface Hearing extends Owned {
    caseId: string
    date: string
    time: string | null
    itemNumber: string | null
    purposeId: string | null
    state: (typeof HEARING_STATES)[number]
    outcome: string | null
    /** The stamp of the latest recording or removal of an outcome. */
    outcomeAt: string | null
    nextHearingId: string | null
    /** The court and stage of the day, once recorded. Until then the case's apply. */
    courtId: string | null
    stageId: string | null
    /** Cancelled by closing or disposing of the case, so Reopen offers it back. */
    cancelledWithCase: boolean
}

export interface Client extends Owned {
    name: string
    phone: string | null
    email: string | null
    address: string | null
    notes: string
    deletedAt: string | null
}

export interface ListItem extends InFirm {
    kind: ListKind
    label: string
    order: number
    archived: boolean
    code: string | null
    note: string | null
    group: string | null
    aliases: string[]
    mergedIntoId: string | null
    /** Merged because its label was taken when it was added, so a rename frees it. */
    mergedOnAdd: boolean
}

export type ListDraft = Pick<ListItem, 'label'> & Partial<Pick<ListItem, 'code' | 'note' | 'group' | 'aliases'>>

/** Its id is the case's. */
export interface FeeAgreement extends Owned {
    caseId: string
    amountMinor: number
    currency: string
    notes: string
    deletedAt: string | null
}

export interface FeePayment extends Owned {
    caseId: string
    amountMinor: number
    receivedOn: string
    mode: string
    note: string
    deletedAt: string | null
}

export interface Message extends Owned {
    caseId: string
    clientId: string
    channel: 'sms' | 'email'
    body: string
    to: string
    state: 'queued' | 'sent' | 'failed'
    error: string | null
    providerId: string | null
    createdAt: string
}

/** Its id is the user's. */
export interface Settings extends Owned {
    reminderTime: string
    dayBefore: boolean
    emailReminder: boolean
    feeModule: boolean
    defaultVisibility: Visibility
}

export interface Rows {
    firms: Firm
    members: Member
    settings: Settings
    listItems: ListItem
    clients: Client
    cases: Case
    hearings: Hearing
    feeAgreements: FeeAgreement
    feePayments: FeePayment
    messages: Message
}

export type Entity = keyof Rows
export type AnyRow = Rows[Entity]

/** The rows that hang on a case, and go with it. */
export const CASE_PARTS = ['hearings', 'feeAgreements', 'feePayments', 'messages'] as const

/** What an operation may set: all but what `settle` and the backend fill in. */
export type Fields<E extends Entity> = Omit<Rows[E], keyof Owned | 'incomplete' | 'activeUntil' | 'clientCard'>

export const DEFAULT_SETTINGS: Fields<'settings'> = {
    reminderTime: '08:00',
    dayBefore: true,
    emailReminder: false,
    feeModule: false,
    defaultVisibility: 'private',
}

/** The field of a case that points into each list. Purposes belong to hearings. */
export const CASE_LIST_FIELDS = { court: 'courtId', caseType: 'caseTypeId', stage: 'stageId' } as const
