import type { Case } from '@advocate-diary/domain/model'
import { type Match, matchesIn } from '@advocate-diary/domain/search/matches'
import type { Sought } from '@advocate-diary/domain/search/query'
import { useTranslation } from 'react-i18next'
import { useDiary, useDiaryValue } from '@/src/data/hooks/useDiary'
import { standingOf } from '@/src/data/rows/caseHearings'
import { joinFacts } from '../../kit/facts'
import { shortLabelOf } from '../../lists/listItems'
import { useLabel } from '../../lists/useLabel'

export interface CaseLine {
    number: string
    title: string
    court: string
    stage: string
    standing: string
    pressing: boolean
    /** Whose it is, or while cases are being selected, who sees it. */
    sharing: string
    /** Why a search found it, where the row does not show that. */
    matched: string
}

/** The texts of a case's row. */
export function useCaseLine(matter: Case, today: string, sought: Sought | undefined, selecting: boolean): CaseLine {
    const { t } = useTranslation()
    const diary = useDiary()
    const court = useDiaryValue(() => shortLabelOf(diary.rows, matter.courtId))
    const said = ({ field, text, similar }: Match): string =>
        joinFacts(
            similar && t('cases.similar'),
            ![matter.caseNumber, matter.title, court].includes(text) &&
                t('cases.matched', { field: t(`cases.field.${field}`), text }),
        )
    const own = matter.ownerId === diary.userId
    return {
        number: matter.caseNumber,
        title: matter.title,
        court,
        stage: useLabel(matter.stageId),
        standing: useDiaryValue(() => standingOf(diary, matter, today).text),
        pressing: useDiaryValue(() => standingOf(diary, matter, today).pressing),
        sharing: joinFacts(
            !own && t('cases.sharedWithYou'),
            own && selecting && t(`cases.visibility.${matter.visibility}`),
        ),
        matched: sought ? joinFacts(...matchesIn(matter, diary.rows, sought).map(said)) : '',
    }
}
