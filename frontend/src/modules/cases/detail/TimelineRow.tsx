import { isScheduled } from '@advocate-diary/domain/caseRules'
import { clockTime, shortDate } from '@advocate-diary/domain/dates/display'
import type { TimelineLine } from '@advocate-diary/domain/hearings/timeline'
import type { Case } from '@advocate-diary/domain/model'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useDiaryValue } from '@/src/data/hooks/useDiary'
import { useToday } from '@/src/data/hooks/useToday'
import { attendingFact } from '../../colleagues/attendingFact'
import { ActionButton } from '../../kit/ActionButton'
import { AppText } from '../../kit/AppText'
import { joinFacts } from '../../kit/facts'
import { Row } from '../../kit/Row'
import { useLabel } from '../../lists/useLabel'
import { useCanEdit } from '../../sync/useCanEdit'

type HearingLine = Extract<TimelineLine, { kind: 'hearing' }>

/** What the hearing was for, and what came of it. */
function useFacts({ hearing, ending, nextDate }: HearingLine, matter: Case): string {
    const { t } = useTranslation()
    const { time, itemNumber, imported } = hearing
    const purpose = useLabel(hearing.purposeId)
    const stage = useLabel(hearing.stageId)
    const courtThen = useLabel(hearing.courtId)
    const courtNow = useLabel(matter.courtId)
    const attending = useDiaryValue((_, diary) => attendingFact(diary, hearing))
    return joinFacts(
        time && clockTime(time),
        itemNumber && t('cases.item', { number: itemNumber }),
        purpose,
        stage !== purpose && stage,
        courtThen !== courtNow && courtThen,
        ending && ending !== 'nextDate' && t(`cases.ending.${ending}`),
        nextDate &&
            t(ending === 'nextDate' ? 'cases.nextOn' : 'cases.thenListed', { date: shortDate(nextDate, hearing.date) }),
        attending,
        imported && t('cases.imported'),
    )
}

type Props = { matter: Case; line: HearingLine; editable: boolean; onEdit: () => void; onRecord: () => void }

export function TimelineRow({ matter, line, editable, onEdit, onRecord }: Props): ReactNode {
    const { t } = useTranslation()
    const { hearing } = line
    const today = useToday()
    const date = shortDate(hearing.date)
    // On a colleague's case, an outcome is sent to them as a report.
    const due = useCanEdit() && isScheduled(hearing) && hearing.date <= today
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
            detail={useFacts(line, matter)}
            value={due ? null : t(`cases.state.${hearing.state}`)}
            mark={editable && !due ? 'chevron' : undefined}
            trailing={record}
            onPress={editable ? onEdit : undefined}
        >
            {!!hearing.outcome && <AppText variant="detail">{hearing.outcome}</AppText>}
        </Row>
    )
}
