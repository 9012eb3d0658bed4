import { complexIdOf } from '@advocate-diary/domain/lists/keeper'
import { moveCourts } from '@advocate-diary/domain/operations/lists/moveCourts'
import { labelKey } from '@advocate-diary/domain/text/labelKey'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import type { Diary } from '@/src/data/diary'
import { useDiary, useRows } from '@/src/data/hooks/useDiary'
import { Banner } from '../../kit/Banner'
import { FormPanel } from '../../kit/FormPanel'
import { useSave } from '../../sync/useSave'
import { ListField } from '../field/ListField'
import { itemsOf, labelOf } from '../listItems'

type Props = { ids: string[]; onClose: () => void; onMoved: () => void }

/** How many of these courts would meet one of their own label in the complex. */
function namesakesIn({ rows }: Diary, ids: readonly string[], complexId: string | null): number {
    if (!complexId) return 0
    const moving = new Set(ids)
    const together = itemsOf(rows, 'court').filter(
        (court) => moving.has(court.id) || complexIdOf(rows, court) === complexId,
    )
    return together.length - new Set(together.map(({ label }) => labelKey(label))).size
}

export function MoveCourtsPanel({ ids, onClose, onMoved }: Props): ReactNode {
    const { t } = useTranslation()
    const diary = useDiary()
    const { save, errors, setErrors, busy } = useSave()
    const [complexId, setComplexId] = useState<string | null>(null)
    const namesakes = useRows(['listItems'], namesakesIn, ids, complexId)
    const count = ids.length
    const leaving = !complexId && ids.some((id) => diary.rows.get('listItems', id)?.complexId)

    const move = async (): Promise<void> => {
        if (!complexId && !leaving) return setErrors({ complexId: t('lists.pickComplex') })
        const done = t(leaving ? 'lists.didMoveOut' : 'lists.didMoveInto', {
            count,
            label: labelOf(diary.rows, complexId),
        })
        if (await save(() => diary.perform(moveCourts, { ids, complexId }), done)) onMoved()
    }
    const choose = (id: string | null): void => {
        setComplexId(id)
        setErrors({})
    }
    return (
        <FormPanel
            title={t('lists.moveTitle')}
            dirty={false}
            busy={busy}
            submit={{ label: t(leaving ? 'lists.moveOut' : 'lists.moveCourts', { count }), onPress: move }}
            onClose={onClose}
        >
            <ListField
                kind="complex"
                label={t('lists.complex')}
                value={complexId}
                error={Object.values(errors)[0]}
                onChange={choose}
            />
            {namesakes > 0 && <Banner tone="warning" message={t('lists.namesakes', { count: namesakes })} />}
        </FormPanel>
    )
}
