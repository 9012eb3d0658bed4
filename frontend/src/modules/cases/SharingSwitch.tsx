import type { Visibility } from '@advocate-diary/domain/model'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import type { Diary } from '@/src/data/diary'
import type { Edit } from '@/src/data/edits/editQueue'
import { useDiaryValue } from '@/src/data/hooks/useDiary'
import { Group } from '../kit/Group'
import { Row } from '../kit/Row'

/** Making a case private takes effect only once the backend has that edit. */
function isSeenByColleagues(diary: Diary, id: string, edits: readonly Edit[]): boolean {
    // An edit that shared it may have arrived there, and not come back yet.
    const shares = ({ input, subjects }: Edit): boolean => input.visibility === 'firm' && subjects.includes(id)
    return diary.syncedRow('cases', id)?.visibility === 'firm' || edits.some(shares)
}

type Props = {
    caseId: string | undefined
    value: Visibility
    onChange: (visibility: Visibility) => void
    disabled?: boolean
}

export function SharingSwitch({ caseId, value, onChange, disabled }: Props): ReactNode {
    const { t } = useTranslation()
    const shared = value === 'firm'
    const stillSeen = useDiaryValue(({ edits }, diary) => !!caseId && isSeenByColleagues(diary, caseId, edits))
    const unshared = stillSeen ? 'cases.privateOnceSynced' : 'cases.private'
    return (
        <Group footnote={t('cases.sharingNote')}>
            <Row
                label={t('cases.share')}
                name={t('cases.share')}
                detail={t(shared ? 'cases.shared' : unshared)}
                mark="switch"
                checked={shared}
                disabled={disabled}
                onPress={() => onChange(shared ? 'private' : 'firm')}
            />
        </Group>
    )
}
