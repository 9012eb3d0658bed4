import { activeItems } from '@advocate-diary/domain/lists/choices'
import { byCourtOrder } from '@advocate-diary/domain/lists/keeper'
import { proposedCodes } from '@advocate-diary/domain/lists/shortCodes'
import { updateListItems } from '@advocate-diary/domain/operations/lists/updateListItems'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList } from 'react-native'
import type { Diary } from '@/src/data/diary'
import { useDiary, useRows } from '@/src/data/hooks/useDiary'
import { ActionButton } from '../../kit/ActionButton'
import { EmptyLine } from '../../kit/EmptyLine'
import { GroupItem } from '../../kit/Group'
import { Panel } from '../../kit/Panel'
import { Row } from '../../kit/Row'
import { useTicks } from '../../kit/useTicks'
import { useSave } from '../../sync/useSave'
import { labelOf } from '../listItems'

function proposalsOf({ rows }: Diary): { id: string; code: string; label: string }[] {
    const courts = activeItems(rows.listOf('court')).sort(byCourtOrder(rows))
    const codes = proposedCodes(courts, rows.listOf('complex'))
    return courts.flatMap(({ id }) => {
        const code = codes.get(id)
        return code ? { id, code, label: labelOf(rows, id) } : []
    })
}

/** Proposes a code for each court without one, to accept together. */
export function ShortCodesPanel({ onClose }: { onClose: () => void }): ReactNode {
    const { t } = useTranslation()
    const diary = useDiary()
    const { save, busy } = useSave()
    const proposals = useRows(['listItems'], proposalsOf)
    const { ticked: declined, toggle, tickOnly: declineOnly } = useTicks()
    const items = proposals.flatMap(({ id, code }) => (declined.has(id) ? [] : { id, code }))
    const count = items.length
    const frame = { title: t('lists.menu.codes'), onClose }
    if (proposals.length === 0 && !busy) {
        return (
            <Panel {...frame}>
                <EmptyLine message={t('lists.noCodes')} />
            </Panel>
        )
    }

    const accept = async (): Promise<void> => {
        if (await save(() => diary.perform(updateListItems, { items }), t('lists.didCode', { count }))) onClose()
    }
    const footer = (
        <ActionButton label={t('lists.acceptCodes', { count })} disabled={count === 0} busy={busy} onPress={accept} />
    )
    return (
        <Panel {...frame} fill subtitle={t('lists.codesNote')} footer={footer}>
            <FlatList
                data={proposals}
                extraData={declined}
                windowSize={7}
                ListHeaderComponent={
                    <Row
                        label={t('lists.allCodes')}
                        value={t('lists.tickedOf', { count, total: proposals.length })}
                        mark="checkbox"
                        checked={count === proposals.length}
                        onPress={() => declineOnly(count === proposals.length ? items.map(({ id }) => id) : [])}
                    />
                }
                renderItem={({ item: { id, code, label } }) => (
                    <GroupItem first={false} last={false}>
                        <Row
                            label={code}
                            detail={label}
                            mark="checkbox"
                            checked={!declined.has(id)}
                            onPress={() => toggle(id)}
                        />
                    </GroupItem>
                )}
            />
        </Panel>
    )
}
