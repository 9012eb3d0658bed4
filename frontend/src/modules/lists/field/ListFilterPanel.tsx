import { itemOf } from '@advocate-diary/domain/lists/keeper'
import type { ListKind } from '@advocate-diary/domain/model'
import { type ReactNode, useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDiary, useDiaryValue, useRows } from '@/src/data/hooks/useDiary'
import { ActionButton } from '../../kit/ActionButton'
import { joinFacts } from '../../kit/facts'
import { Panel } from '../../kit/Panel'
import { SearchedChoices } from '../../kit/SearchedChoices'
import { labelOf } from '../listItems'
import { LISTS, wholeFinderOf } from './prepared'

type Props = {
    kind: ListKind
    value: string | undefined
    onChoose: (id: string | undefined) => void
    onClose: () => void
}

export function ListFilterPanel({ kind, value, onChoose, onClose }: Props): ReactNode {
    const { t } = useTranslation()
    const { rows } = useDiary()
    const find = useRows(LISTS, wholeFinderOf, kind)
    const chosenId = useDiaryValue((_, diary) => itemOf(diary.rows, value)?.id)
    const [text, setText] = useState('')
    const items = useMemo(() => find(text), [find, text])
    return (
        <Panel
            fill
            title={t(`cases.list.${kind}`)}
            onClose={onClose}
            footer={
                !!value && <ActionButton kind="plain" label={t('cases.showAny')} onPress={() => onChoose(undefined)} />
            }
        >
            <SearchedChoices
                label={t('cases.findItem')}
                text={text}
                onChangeText={setText}
                items={items}
                describe={({ label, code, complexId, archived }) => ({
                    label,
                    detail: joinFacts(code, labelOf(rows, complexId), archived && t('cases.archived')),
                })}
                value={chosenId}
                empty={t('cases.noItem')}
                onChoose={onChoose}
            />
        </Panel>
    )
}
