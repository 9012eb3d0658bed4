import type { Case, Fields, Hearing, Visibility } from '@advocate-diary/domain/model'

export type CaseValues = Omit<
    Fields<'cases'>,
    'deletedAt' | 'madePrivateAt' | 'undoneAt' | 'courtId' | 'otherNumbers'
> & {
    /** As typed. */
    otherNumbers: string
    courtId: string | null
    nextDate: string | null
    nextPurposeId: string | null
}

/** The form's values before the user changes any: those of the case and its next hearing, or blanks. */
export function valuesOf(matter: Case | undefined, next: Hearing | undefined, visibility: Visibility): CaseValues {
    return {
        cnr: matter?.cnr ?? null,
        otherNumbers: matter?.otherNumbers.join(', ') ?? '',
        caseNumber: matter?.caseNumber ?? '',
        title: matter?.title ?? '',
        courtId: matter?.courtId ?? null,
        caseTypeId: matter?.caseTypeId ?? null,
        stageId: matter?.stageId ?? null,
        clientId: matter?.clientId ?? null,
        clientSide: matter?.clientSide ?? null,
        opposingParty: matter?.opposingParty ?? null,
        opposingLawyerName: matter?.opposingLawyerName ?? null,
        opposingLawyerPhone: matter?.opposingLawyerPhone ?? null,
        filingDate: matter?.filingDate ?? null,
        status: matter?.status ?? 'open',
        visibility: matter?.visibility ?? visibility,
        notes: matter?.notes ?? '',
        nextDate: next?.date ?? null,
        nextPurposeId: next?.purposeId ?? null,
    }
}
