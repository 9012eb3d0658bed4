import type { Case } from '@advocate-diary/domain/model'
import { updateCase } from '@advocate-diary/domain/operations/cases/updateCase'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useDiary, useDiaryValue } from '@/src/data/hooks/useDiary'
import { PausedSharing } from '../../firm/FirmNotices'
import { useSave } from '../../sync/useSave'
import { SharingSwitch } from '../SharingSwitch'

export function SharingSection({ matter }: { matter: Case }): ReactNode {
    const { t } = useTranslation()
    const diary = useDiary()
    const readOnly = useDiaryValue(() => diary.readOnly)
    const { save } = useSave()
    // An expired plan can still end colleagues' access.
    const allowed = !readOnly || (readOnly === 'expired' && matter.visibility === 'firm')
    return (
        <>
            {matter.visibility === 'firm' && <PausedSharing />}
            <SharingSwitch
                caseId={matter.id}
                value={matter.visibility}
                disabled={!allowed}
                onChange={(visibility) =>
                    save(
                        () => diary.perform(updateCase, { id: matter.id, visibility }),
                        t(visibility === 'firm' ? 'cases.nowShared' : 'cases.nowPrivate'),
                    )
                }
            />
        </>
    )
}
