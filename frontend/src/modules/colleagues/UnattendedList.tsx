import { shortDate } from '@advocate-diary/domain/dates/display'
import type { Hearing } from '@advocate-diary/domain/model'
import { assignHearings } from '@advocate-diary/domain/operations/hearings/assignHearings'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useDiary } from '@/src/data/hooks/useDiary'
import { joinFacts } from '@/src/modules/kit/facts'
import { Group } from '@/src/modules/kit/Group'
import { Row } from '@/src/modules/kit/Row'
import { useCanEdit } from '@/src/modules/sync/useCanEdit'
import { useSave } from '@/src/modules/sync/useSave'
import { colleagueName } from './attendingFact'

/** Tells the owner of hearings that a colleague was to attend and no longer can. */
export function UnattendedList({ hearings }: { hearings: readonly Hearing[] }): ReactNode {
    const { t } = useTranslation()
    const diary = useDiary()
    const { save, busy } = useSave()
    const canEdit = useCanEdit()
    if (hearings.length === 0) return null
    const takeBack = (): Promise<boolean> =>
        save(
            () => diary.perform(assignHearings, { hearingIds: hearings.map(({ id }) => id), attendingId: null }),
            t('colleagues.assignedSelf', { count: hearings.length }),
        )
    return (
        <Group heading={t('colleagues.unattended')} footnote={t('colleagues.noLongerWhy')}>
            {[...hearings]
                .sort((a, b) => (a.date < b.date ? -1 : 1))
                .map(({ id, caseId, date, formerAttendingId }) => (
                    <Row
                        key={id}
                        label={joinFacts(diary.rows.get('cases', caseId)?.caseNumber, shortDate(date))}
                        detail={t('colleagues.noLonger', { name: colleagueName(diary, formerAttendingId ?? '') })}
                        mark="chevron"
                        onPress={() => router.navigate({ pathname: '/', params: { date } })}
                    />
                ))}
            <Row tone="accent" label={t('colleagues.myself')} disabled={!canEdit || busy} onPress={takeBack} />
        </Group>
    )
}
