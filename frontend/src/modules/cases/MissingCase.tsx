import type { Case } from '@advocate-diary/domain/model'
import { restoreCase } from '@advocate-diary/domain/operations/cases/restoreCase'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useDiary, useDiaryValue } from '@/src/data/hooks/useDiary'
import type { Action } from '../kit/ActionButton'
import { Banner } from '../kit/Banner'
import { EmptyLine } from '../kit/EmptyLine'
import { Page } from '../kit/Page'
import { Spinner } from '../kit/Spinner'
import { useCanEdit } from '../sync/useCanEdit'
import { useSave } from '../sync/useSave'

function useRestore(deleted: Case | undefined): Action | undefined {
    const { t } = useTranslation()
    const diary = useDiary()
    const canEdit = useCanEdit(deleted?.ownerId)
    const { save } = useSave()
    if (!deleted) return undefined
    const restore = async (): Promise<void> => void (await diary.perform(restoreCase, { id: deleted.id }))
    return { label: t('cases.restore'), disabled: !canEdit, onPress: () => save(restore, t('cases.restored')) }
}

export function DeletedBanner({ matter }: { matter: Case }): ReactNode {
    const { t } = useTranslation()
    return <Banner tone="warning" message={t('cases.isDeleted')} action={useRestore(matter)} />
}

/** Stands in for a case that is still loading, is deleted or is no longer shared. */
export function MissingCase({ deleted }: { deleted?: Case }): ReactNode {
    const { t } = useTranslation()
    const loading = useDiaryValue((state) => state.loading !== null)
    const restore = useRestore(deleted)
    return (
        <Page title={deleted?.caseNumber ?? t('cases.case')} back="/cases">
            {loading && !deleted ? (
                <Spinner />
            ) : (
                <EmptyLine
                    message={t(deleted ? 'cases.isDeleted' : 'cases.notFound')}
                    action={restore ?? { label: t('cases.showAllCases'), onPress: () => router.replace('/cases') }}
                />
            )}
        </Page>
    )
}
