import { shortDate } from '@advocate-diary/domain/dates/display'
import { currencyOf, formatMoney } from '@advocate-diary/domain/money'
import { router } from 'expo-router'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { space } from '@/src/constants/metrics'
import { type Edit, stuckEdits } from '@/src/data/edits/editQueue'
import { useDiary, useDiaryValue } from '@/src/data/hooks/useDiary'
import { ActionButton } from '@/src/modules/kit/ActionButton'
import { agreesTo } from '@/src/modules/kit/ask'
import { EmptyLine } from '@/src/modules/kit/EmptyLine'
import { Group } from '@/src/modules/kit/Group'
import { Page } from '@/src/modules/kit/Page'
import { Row } from '@/src/modules/kit/Row'
import { labelOf } from '@/src/modules/lists/listItems'
import { useSave } from '@/src/modules/sync/useSave'
import { ChangeEditPanel } from './ChangeEditPanel'
import { caseOf, type TypedField, typedFields } from './typedFields'

function StuckEdit({ edit }: { edit: Edit }): ReactNode {
    const { t } = useTranslation()
    const diary = useDiary()
    const { save, busy } = useSave()
    const [changing, setChanging] = useState(false)
    const matter = caseOf(edit, diary.rows)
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
            <Group heading={t([`sync.edit.${edit.name}`, 'sync.edit'])}>
                <Row
                    icon={edit.refusal ? 'exclamation-circle' : 'clock-o'}
                    tone={edit.refusal ? 'error' : 'secondary'}
                    label={edit.refusal?.message ?? t('sync.held')}
                />
                {matter && (
                    <Row
                        label={matter.caseNumber}
                        detail={matter.title}
                        mark="chevron"
                        onPress={() => router.push(`/cases/${matter.id}`)}
                    />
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
                            label={t('sync.retry')}
                            busy={busy}
                            onPress={() => save(() => diary.retry(edit.id))}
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

/** The edits that the backend refused, with what was typed, and those that wait behind them. */
export function AttentionScreen(): ReactNode {
    const { t } = useTranslation()
    const edits = stuckEdits(useDiaryValue((state) => state.edits))
    return (
        <Page title={t('sync.attention')} back="/">
            {edits.length === 0 && <EmptyLine message={t('sync.attentionEmpty')} />}
            {edits.map((edit) => (
                <StuckEdit key={edit.id} edit={edit} />
            ))}
        </Page>
    )
}

const styles = StyleSheet.create({
    actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: space.sm, padding: space.sm },
})
