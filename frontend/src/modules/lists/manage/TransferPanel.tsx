import { itemOf } from '@advocate-diary/domain/lists/keeper'
import type { Case, ListItem } from '@advocate-diary/domain/model'
import { transferCases } from '@advocate-diary/domain/operations/cases/transferCases'
import { sortNaturally } from '@advocate-diary/domain/text/naturalOrder'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList, StyleSheet, View } from 'react-native'
import { space } from '@/src/constants/metrics'
import type { Diary } from '@/src/data/diary'
import { useDiary, useRows } from '@/src/data/hooks/useDiary'
import { casesMatching } from '@/src/data/rows/caseFilters'
import { ActionButton } from '../../kit/ActionButton'
import { AppText } from '../../kit/AppText'
import { EmptyLine } from '../../kit/EmptyLine'
import { GroupItem } from '../../kit/Group'
import { Panel } from '../../kit/Panel'
import { Row } from '../../kit/Row'
import { useTicks } from '../../kit/useTicks'
import { useSave } from '../../sync/useSave'
import { ListField } from '../field/ListField'
import { labelOf } from '../listItems'

function ownOpenCases(diary: Diary, courtId: string): Case[] {
    return sortNaturally(
        casesMatching(diary, { status: 'open', courtId }).filter(({ ownerId }) => ownerId === diary.userId),
        ({ caseNumber }) => caseNumber,
    )
}

type Props = { court: ListItem; onClose: () => void; onMoved: () => void }

export function TransferPanel({ court, onClose, onMoved }: Props): ReactNode {
    const { t } = useTranslation()
    const diary = useDiary()
    const { save, errors, setErrors, busy } = useSave()
    const cases = useRows(['cases', 'listItems'], ownOpenCases, court.id)
    const allIds = cases.map(({ id }) => id)
    const { ticked, toggle, tickOnly } = useTicks(allIds)
    const [courtId, setCourtId] = useState<string | null>(null)
    const caseIds = allIds.filter((id) => ticked.has(id))
    const count = caseIds.length
    const frame = {
        title: t('lists.transferOpen'),
        subtitle: t('lists.transferFrom', { label: labelOf(diary.rows, court.id) }),
        onClose,
    }
    if (cases.length === 0) {
        return (
            <Panel {...frame}>
                <EmptyLine message={t('lists.nothingToTransfer')} />
            </Panel>
        )
    }

    const transfer = async (): Promise<void> => {
        const to = itemOf(diary.rows, courtId)
        if (!to || to.id === court.id) return setErrors({ courtId: t('lists.pickOtherCourt') })
        const write = () => diary.perform(transferCases, { caseIds, courtId: to.id })
        if (await save(write, t('lists.didTransfer', { count, label: labelOf(diary.rows, to.id) }))) onMoved()
    }
    const choose = (id: string | null): void => {
        setCourtId(id)
        setErrors({})
    }
    const footer = (
        <ActionButton label={t('lists.transfer', { count })} disabled={count === 0} busy={busy} onPress={transfer} />
    )
    return (
        <Panel {...frame} fill footer={footer}>
            <View style={styles.target}>
                <ListField
                    required
                    kind="court"
                    label={t('lists.transferTo')}
                    value={courtId}
                    error={errors.courtId}
                    onChange={choose}
                />
                <AppText variant="caption" tone="secondary">
                    {t('lists.transferNote')}
                </AppText>
            </View>
            <FlatList
                data={cases}
                extraData={ticked}
                windowSize={7}
                ListHeaderComponent={
                    <Row
                        label={t('lists.allOwnCases')}
                        value={t('lists.tickedOf', { count, total: cases.length })}
                        mark="checkbox"
                        checked={count === cases.length}
                        onPress={() => tickOnly(count === cases.length ? [] : allIds)}
                    />
                }
                renderItem={({ item }) => (
                    <GroupItem first={false} last={false}>
                        <Row
                            label={item.caseNumber}
                            detail={item.title}
                            mark="checkbox"
                            checked={ticked.has(item.id)}
                            onPress={() => toggle(item.id)}
                        />
                    </GroupItem>
                )}
            />
        </Panel>
    )
}

const styles = StyleSheet.create({
    target: { gap: space.xs, paddingHorizontal: space.gutter, paddingBottom: space.sm },
})
