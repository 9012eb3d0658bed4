import type { Case } from '@advocate-diary/domain/model'
import { restoreCase } from '@advocate-diary/domain/operations/cases/restoreCase'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useDiary, useDiaryValue } from '@/src/data/hooks/useDiary'
import { EmptyLine } from '../kit/EmptyLine'
import { Page } from '../kit/Page'
import { Spinner } from '../kit/Spinner'
import { useCanEdit } from '../sync/useCanEdit'
import { useSave } from '../sync/useSave'

/** Stands in for a case that is still loading, is deleted or is no longer shared. */
export function MissingCase({ deleted }: { deleted?: Case }): ReactNode {
    const { t } = useTranslation()
    const diary = useDiary()
    const loading = useDiaryValue((state) => state.loading !== null)
    const canEdit = useCanEdit(deleted?.ownerId)
    const { save } = useSave()
    const restore = deleted && {
        label: t('cases.restore'),
        disabled: !canEdit,
        onPress: () =>
            save(async () => void (await diary.perform(restoreCase, { id: deleted.id })), t('cases.restored')),
    }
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
