import type { Case } from '@advocate-diary/domain/model'
import { copyCases } from '@advocate-diary/domain/operations/members/copyCases'
import { router, useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useDiary, useRows } from '@/src/data/hooks/useDiary'
import { AppText } from '../kit/AppText'
import { useCanEdit } from '../sync/useCanEdit'
import { useSave } from '../sync/useSave'
import { CaseTicks } from './CaseTicks'
import { advocateName } from './members'
import { casesToCopy, copiesOf } from './sharedCases'

export function CopyCasesScreen(): ReactNode {
    const { t } = useTranslation()
    const { leaverId } = useLocalSearchParams<{ leaverId: string }>()
    const diary = useDiary()
    const canEdit = useCanEdit()
    const { save, busy } = useSave()
    const cases = useRows(['cases'], casesToCopy, leaverId)
    const name = useRows(['members'], advocateName, leaverId)
    const copy = async (ticked: Case[]): Promise<void> => {
        const write = async (): Promise<void> =>
            void (await diary.perform(copyCases, { leaverId, copies: copiesOf(diary, ticked) }))
        if (await save(write, t('firm.copied', { count: ticked.length }))) router.dismissTo('/settings/firm')
    }
    return (
        <CaseTicks
            title={t('firm.copyCases')}
            cases={cases}
            actionFor={(ticked) => ({
                label: t('firm.copy', { count: ticked.length }),
                busy,
                disabled: !canEdit || ticked.length === 0,
                onPress: () => copy(ticked),
            })}
        >
            <AppText>{t(cases.length > 0 ? 'firm.copyLead' : 'firm.nothingToCopy', { name })}</AppText>
        </CaseTicks>
    )
}
