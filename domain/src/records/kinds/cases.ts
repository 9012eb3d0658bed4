import { LIMITS } from '../../limits'
import { cnrShape, otherNumbersShape } from '../caseNumberShapes'
import {
    choice,
    deletedAt,
    derived,
    field,
    lasting,
    listItem,
    notes,
    optional,
    optionalChoice,
    optionalListItem,
    text,
    withDefault,
} from '../fields'
import { defineRecord } from '../record'

export const CASE_STATUSES = ['open', 'disposed', 'closed'] as const
export const CLIENT_SIDES = ['petitioner', 'respondent', 'other'] as const
export const VISIBILITIES = ['private', 'firm'] as const

export const cases = defineRecord({
    parent: 'user',
    seenBy: 'caseReaders',
    fields: {
        caseNumber: text((s) => s.filled(LIMITS.label)),
        /** The court's own id of the case. */
        cnr: optional(cnrShape),
        /** Filing, FIR, file and earlier numbers. */
        otherNumbers: withDefault(field('json', otherNumbersShape), []),
        title: text((s) => s.filled(LIMITS.title)),
        courtId: listItem('court'),
        caseTypeId: optionalListItem('caseType'),
        stageId: optionalListItem('stage'),
        clientId: optional((s) => s.id),
        clientSide: optionalChoice(CLIENT_SIDES),
        opposingParty: optional((s) => s.text(LIMITS.title)),
        opposingLawyerName: optional((s) => s.text(LIMITS.label)),
        opposingLawyerPhone: optional((s) => s.text(LIMITS.label)),
        filingDate: optional((s) => s.date),
        status: withDefault(choice(CASE_STATUSES), 'open'),
        visibility: withDefault(choice(VISIBILITIES), 'private'),
        /** The stamp that the last edit to make it private gave. Only an edit that has seen this one shares it again. */
        madePrivateAt: lasting(optional((s) => s.instant)),
        notes,
        incomplete: derived(field('flag', (s) => s.z.boolean())),
        /** The last day on which the diary needs this case at hand. It decides what a device loads first. */
        activeUntil: derived(text((s) => s.z.string())),
        deletedAt,
        /** Equal to `deletedAt` where undoing an import removed it. */
        undoneAt: lasting(optional((s) => s.instant)),
    },
    unmade: {},
    listed: { orderBy: ['caseNumber'], filters: ['status', 'courtId', 'caseTypeId', 'stageId'] },
})
