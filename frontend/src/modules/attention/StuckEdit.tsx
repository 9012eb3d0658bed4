import { shortDate } from '@advocate-diary/domain/dates/display'
import { DELETED } from '@advocate-diary/domain/deletion'
import { currencyOf, formatMoney } from '@advocate-diary/domain/money'
import { reportHearing } from '@advocate-diary/domain/operations/reports/reportHearing'
import { router } from 'expo-router'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { space } from '@/src/constants/metrics'
import type { Edit } from '@/src/data/edits/editQueue'
import { useDiary } from '@/src/data/hooks/useDiary'
import { ActionButton } from '@/src/modules/kit/ActionButton'
import { agreesTo } from '@/src/modules/kit/ask'
import { joinFacts } from '@/src/modules/kit/facts'
import { Group } from '@/src/modules/kit/Group'
import { Row } from '@/src/modules/kit/Row'
import { labelOf } from '@/src/modules/lists/listItems'
import { useSave } from '@/src/modules/sync/useSave'
import { ChangeEditPanel } from './ChangeEditPanel'
import { caseOf, type TypedField, typedFields } from './typedFields'

/** An edit that the backend refused, with what was typed, or one that waits behind it. */
export function StuckEdit({ edit }: { edit: Edit }): ReactNode {
    const { t } = useTranslation()
    const diary = useDiary()
    const { save, busy } = useSave()
    const [changing, setChanging] = useState(false)
    const matter = caseOf(edit, diary.rows)
    const deleted = edit.refusal?.code === DELETED
    const unshared = edit.name === reportHearing.name && edit.refusal?.status === 404
    const { ending, heardOn } = edit.input
    const day = typeof heardOn === 'string' && t('clashes.heardOn', { date: shortDate(heardOn) })
    const own = typedFields(edit.input)
    const fields = [...own, ...typedFields((edit.input.nextHearing ?? {}) as Edit['input'])]
    const shown = ({ kind, value }: TypedField): string => {
        if (kind === 'flag') return t(value ? 'sync.yes' : 'sync.no')
        const { countryCode } = diary.firm
        if (typeof value === 'number') return formatMoney(value, currencyOf(countryCode), countryCode)
        if (typeof value !== 'string') return t('sync.empty')
        if (kind === 'date') return shortDate(value)
        if (kind === 'client') return diary.rows.get('clients', value)?.name ?? ''
        return kind === 'text' || kind === 'money' ? value : labelOf(diary.rows, value)
    }
    const discard = async (): Promise<void> => {
        if (await agreesTo(t('sync.discard'), { title: t('sync.discardTitle'), message: t('sync.discardMessage') })) {
            await save(() => diary.discard(edit.id))
        }
    }
    return (
        <>
            <Group heading={joinFacts(t([`sync.edit.${edit.name}`, 'sync.edit']), day)}>
                <Row
                    icon={edit.refusal ? 'exclamation-circle' : 'clock-o'}
                    tone={edit.refusal ? 'error' : 'secondary'}
                    label={unshared ? t('colleagues.notShared') : (edit.refusal?.message ?? t('sync.held'))}
                />
                {matter && (
                    <Row
                        label={matter.caseNumber}
                        detail={matter.title}
                        mark="chevron"
                        onPress={() => router.push(`/cases/${matter.id}`)}
                    />
                )}
                {typeof ending === 'string' && ending !== 'nextDate' && (
                    <Row label={t('sync.field.ending')} detail={t(`clashes.ending.${ending}`)} />
                )}
                {fields
                    .filter(({ value }) => value !== false)
                    .map((field) => (
                        <Row key={field.name} label={t(`sync.field.${field.name}`)} detail={shown(field)} />
                    ))}
                {edit.refusal && (
                    <View style={styles.actions}>
                        <ActionButton
                            kind="text"
                            label={t(deleted ? 'cases.restoreAndSave' : 'sync.retry')}
                            busy={busy}
                            onPress={() => save(() => diary.retry(edit.id, deleted ? { ifDeleted: 'restore' } : {}))}
                        />
                        {own.length > 0 && (
                            <ActionButton kind="text" label={t('sync.change')} onPress={() => setChanging(true)} />
                        )}
                        <ActionButton kind="danger" label={t('sync.discard')} onPress={discard} />
                    </View>
                )}
            </Group>
            {changing && <ChangeEditPanel edit={edit} onClose={() => setChanging(false)} />}
        </>
    )
}

const styles = StyleSheet.create({
    actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: space.sm, padding: space.sm },
})
