import { isScheduled } from '@advocate-diary/domain/caseRules'
import { clockTime, shortDate } from '@advocate-diary/domain/dates/display'
import type { Case, Hearing } from '@advocate-diary/domain/model'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useToday } from '@/src/data/hooks/useToday'
import { ActionButton } from '../../kit/ActionButton'
import { AppText } from '../../kit/AppText'
import { joinFacts } from '../../kit/facts'
import { Row } from '../../kit/Row'
import { useLabel } from '../../lists/useLabel'

type Props = { matter: Case; hearing: Hearing; editable: boolean; onEdit: () => void; onRecord: () => void }

export function TimelineRow({ matter, hearing, editable, onEdit, onRecord }: Props): ReactNode {
    const { t } = useTranslation()
    const today = useToday()
    const purpose = useLabel(hearing.purposeId)
    const stage = useLabel(hearing.stageId)
    const courtThen = useLabel(hearing.courtId)
    const courtNow = useLabel(matter.courtId)
    const date = shortDate(hearing.date)
    const due = editable && isScheduled(hearing) && hearing.date <= today
    const record = due && (
        <ActionButton
            kind="text"
            label={t('cases.recordOutcome')}
            name={t('cases.recordOutcomeOf', { date })}
            onPress={onRecord}
        />
    )
    return (
        <Row
            label={date}
            tone={hearing.state === 'cancelled' ? 'secondary' : undefined}
            detail={joinFacts(
                hearing.time && clockTime(hearing.time),
                hearing.itemNumber && t('cases.item', { number: hearing.itemNumber }),
                purpose,
                stage !== purpose && stage,
                courtThen !== courtNow && courtThen,
            )}
            value={due ? null : t(`cases.state.${hearing.state}`)}
            mark={editable && !due ? 'chevron' : undefined}
            trailing={record}
            onPress={editable ? onEdit : undefined}
        >
            {!!hearing.outcome && <AppText variant="detail">{hearing.outcome}</AppText>}
        </Row>
    )
}
