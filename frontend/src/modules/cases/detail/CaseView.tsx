import { router } from 'expo-router'
import { type ReactNode, useContext, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDiary, useRows } from '@/src/data/hooks/useDiary'
import { caseById, hearingsInOrder } from '@/src/data/rows/caseHearings'
import { FeesSection } from '../../fees/FeesSection'
import { IconButton } from '../../kit/IconButton'
import { Page } from '../../kit/Page'
import { BesideList } from '../../kit/TwoPane'
import { MessageSection } from '../../messages/MessageSection'
import { SyncChip } from '../../sync/SyncChip'
import { useCanEdit } from '../../sync/useCanEdit'
import { DeletedBanner, MissingCase } from '../MissingCase'
import { CaseActions } from './CaseActions'
import { CaseFacts, CaseNotes } from './CaseFacts'
import { CaseSummary } from './CaseSummary'
import { ClientSection, OpposingSection } from './ContactSections'
import { SharingSection } from './SharingSection'
import { Timeline } from './Timeline'

type Props = { caseId: string; onDeleted: () => void; onClose?: () => void }

/** Case Detail, as a screen or in the pane beside a list. */
export function CaseView({ caseId, onDeleted, onClose }: Props): ReactNode {
    const { t } = useTranslation()
    const { userId } = useDiary()
    const besideList = useContext(BesideList)
    const matter = useRows(['cases'], caseById, caseId)
    const hearings = useRows(['hearings'], hearingsInOrder, caseId)
    const canEdit = useCanEdit(matter?.ownerId)
    // A case that is deleted while it is shown stays, so that an open panel keeps what was typed.
    const [wasShown, setWasShown] = useState(false)
    if (matter && !matter.deletedAt && !wasShown) setWasShown(true)
    if (!matter || (matter.deletedAt && !wasShown)) return <MissingCase deleted={matter} />
    const own = matter.ownerId === userId
    const edit = { label: t('cases.edit'), disabled: !canEdit, onPress: () => router.push(`/cases/${caseId}/edit`) }
    return (
        <Page
            title={matter.caseNumber}
            back="/cases"
            left={onClose && <IconButton icon="times" tone="secondary" name={t('cases.hide')} onPress={onClose} />}
            right={!besideList && <SyncChip narrow />}
            action={own ? edit : undefined}
        >
            {!!matter.deletedAt && <DeletedBanner matter={matter} />}
            <CaseSummary matter={matter} hearings={hearings} />
            <CaseFacts matter={matter} />
            <Timeline matter={matter} />
            <ClientSection matter={matter} />
            <OpposingSection matter={matter} />
            <CaseNotes matter={matter} />
            {own && <FeesSection caseId={caseId} />}
            {own && <MessageSection key={matter.id} matter={matter} />}
            {own && <SharingSection matter={matter} />}
            {own && !matter.deletedAt && <CaseActions matter={matter} hearings={hearings} onDeleted={onDeleted} />}
        </Page>
    )
}
