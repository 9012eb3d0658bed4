import { KEPT_DELETED_DAYS } from '@advocate-diary/domain/caseRules'
import { addDays, localDate } from '@advocate-diary/domain/dates/days'
import { shortDate } from '@advocate-diary/domain/dates/display'
import type { Case } from '@advocate-diary/domain/model'
import { restoreCase } from '@advocate-diary/domain/operations/cases/restoreCase'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import type { Diary } from '@/src/data/diary'
import { useDiary, useRows } from '@/src/data/hooks/useDiary'
import { ActionButton } from '../kit/ActionButton'
import { EmptyLine } from '../kit/EmptyLine'
import { joinFacts } from '../kit/facts'
import { GroupList } from '../kit/GroupList'
import { Page } from '../kit/Page'
import { Row } from '../kit/Row'
import { useCanEdit } from '../sync/useCanEdit'
import { useSave } from '../sync/useSave'

type Deleted = Case & { deletedAt: string }

function deletedCases({ rows }: Diary): Deleted[] {
    const deleted = rows.all('cases').filter((matter): matter is Deleted => matter.deletedAt !== null)
    return deleted.sort((a, b) => (a.deletedAt > b.deletedAt ? -1 : 1))
}

export function DeletedCasesScreen(): ReactNode {
    const { t } = useTranslation()
    const diary = useDiary()
    const canEdit = useCanEdit()
    const { save } = useSave()
    const cases = useRows(['cases'], deletedCases)
    const row = ({ id, caseNumber, title, deletedAt }: Deleted): ReactNode => {
        const date = shortDate(addDays(localDate(Date.parse(deletedAt)), KEPT_DELETED_DAYS))
        const restore = (): unknown =>
            save(async () => void (await diary.perform(restoreCase, { id })), t('cases.restored'))
        return (
            <Row
                label={caseNumber}
                detail={joinFacts(title, t('cases.goneOn', { date }))}
                trailing={
                    <ActionButton
                        kind="text"
                        label={t('cases.restore')}
                        name={`${t('cases.restore')} ${caseNumber}`}
                        disabled={!canEdit}
                        onPress={restore}
                    />
                }
            />
        )
    }
    return (
        <Page fill title={t('cases.recentlyDeleted')} back="/cases">
            <GroupList
                items={cases}
                row={row}
                empty={<EmptyLine message={t('cases.noneDeleted', { days: KEPT_DELETED_DAYS })} />}
            />
        </Page>
    )
}
