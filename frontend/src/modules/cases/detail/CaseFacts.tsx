import { shortDate } from '@advocate-diary/domain/dates/display'
import { itemOf } from '@advocate-diary/domain/lists/keeper'
import type { Case } from '@advocate-diary/domain/model'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useDiaryValue } from '@/src/data/hooks/useDiary'
import { AppText } from '../../kit/AppText'
import { joinFacts } from '../../kit/facts'
import { Group } from '../../kit/Group'
import { Row } from '../../kit/Row'
import { useLabel } from '../../lists/useLabel'

/** They can be selected, for pasting into the court's site. */
function NumbersRow({ label, numbers }: { label: string; numbers: readonly string[] }): ReactNode {
    return (
        <Row label={label}>
            <AppText selectable tone="secondary">
                {joinFacts(...numbers)}
            </AppText>
        </Row>
    )
}

export function CaseFacts({ matter }: { matter: Case }): ReactNode {
    const { t } = useTranslation()
    const court = useDiaryValue((_, diary) => itemOf(diary.rows, matter.courtId))
    const courtName = useLabel(matter.courtId)
    const complex = useLabel(court?.complexId)
    const caseType = useLabel(matter.caseTypeId)
    const stage = useLabel(matter.stageId)
    return (
        <Group>
            <Row
                icon="university"
                label={courtName}
                detail={joinFacts(!courtName.endsWith(`(${complex})`) && complex, court?.note)}
            />
            {!!caseType && <Row label={t('cases.list.caseType')} value={caseType} />}
            {!!stage && <Row label={t('cases.list.stage')} value={stage} />}
            {!!matter.cnr && <NumbersRow label={t('cases.field.cnr')} numbers={[matter.cnr]} />}
            {matter.otherNumbers.length > 0 && (
                <NumbersRow label={t('cases.field.otherNumbers')} numbers={matter.otherNumbers} />
            )}
            {!!matter.filingDate && <Row label={t('cases.field.filingDate')} value={shortDate(matter.filingDate)} />}
        </Group>
    )
}

export function CaseNotes({ matter }: { matter: Case }): ReactNode {
    const { t } = useTranslation()
    if (!matter.notes) return null
    return (
        <Group padded heading={t('cases.field.notes')}>
            <AppText selectable>{matter.notes}</AppText>
        </Group>
    )
}
