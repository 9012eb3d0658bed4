import { blanksFilled } from '@advocate-diary/domain/lists/blanks'
import type { ListKind } from '@advocate-diary/domain/model'
import { mergeListItems } from '@advocate-diary/domain/operations/lists/mergeListItems'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDiary } from '@/src/data/hooks/useDiary'
import { ActionButton } from '../../kit/ActionButton'
import { AppText } from '../../kit/AppText'
import { joinFacts } from '../../kit/facts'
import { Panel } from '../../kit/Panel'
import { PanelRows } from '../../kit/PanelRows'
import { Row } from '../../kit/Row'
import { useSave } from '../../sync/useSave'
import { labelOf } from '../listItems'
import { ItemRow } from './ItemRow'
import { UsageNote } from './UsageNote'
import { usageText, useUsage } from './usage'

const LISTED = 30

type Props = {
    kind: ListKind
    /** The first is kept, unless the user picks another. */
    ids: readonly string[]
    /** Why the merge is offered, where the user did not ask for it. */
    reason?: string
    onClose: () => void
    onMerged: () => void
}

/** Shows what a merge will do, and does it. */
export function MergePanel({ kind, ids, reason, onClose, onMerged }: Props): ReactNode {
    const { t } = useTranslation()
    const diary = useDiary()
    const { save, errors, busy } = useSave()
    const [keptId, setKeptId] = useState(ids[0])
    const before = useUsage(kind)
    const after = useUsage(kind, ids)
    const items = ids.flatMap((id) => diary.rows.get('listItems', id) ?? [])
    const kept = items.find(({ id }) => id === keptId)
    const [first] = ids
    if (!kept || !first) return null

    const others = items.filter((item) => item !== kept)
    const names = {
        count: others.length,
        label: labelOf(diary.rows, others[0]?.id),
        kept: labelOf(diary.rows, kept.id),
    }
    const merge = async (): Promise<void> => {
        const write = () => diary.perform(mergeListItems, { ids: others.map(({ id }) => id), mergedIntoId: kept.id })
        if (await save(write, t('lists.didMerge', names))) onMerged()
    }
    const { code, group, note } = { ...kept, ...blanksFilled(kept, others) }
    const [error] = Object.values(errors)
    return (
        <Panel
            title={t('lists.mergeTitle', { count: items.length })}
            subtitle={reason}
            onClose={onClose}
            footer={<ActionButton label={t('lists.merge')} busy={busy} onPress={merge} />}
        >
            <PanelRows heading={t('lists.keepWhich')}>
                {items.slice(0, LISTED).map((item) => (
                    <ItemRow
                        key={item.id}
                        item={item}
                        usage={usageText(before.get(item.id))}
                        mark="tick"
                        checked={item === kept}
                        onPress={setKeptId}
                    />
                ))}
                {items.length > LISTED && (
                    <Row tone="secondary" label={t('lists.andMore', { count: items.length - LISTED })} />
                )}
            </PanelRows>
            <PanelRows heading={t('lists.afterMerge')} footnote={<UsageNote kind={kind} />}>
                <Row label={names.kept} detail={joinFacts(code, group, note, usageText(after.get(first)))} />
            </PanelRows>
            <AppText variant="detail">
                {t(kind === 'complex' ? 'lists.mergeComplexes' : 'lists.mergeEffect', names)}
            </AppText>
            {!!error && (
                <AppText role="alert" variant="detail" tone="error">
                    {error}
                </AppText>
            )}
        </Panel>
    )
}
