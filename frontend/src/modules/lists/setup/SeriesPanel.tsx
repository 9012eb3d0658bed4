import { type CourtSeries, courtSeries } from '@advocate-diary/domain/lists/series'
import type { ListDraft } from '@advocate-diary/domain/model'
import { Refusal } from '@advocate-diary/domain/refusal'
import { plainText } from '@advocate-diary/domain/text/labelKey'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { space } from '@/src/constants/metrics'
import { useRows } from '@/src/data/hooks/useDiary'
import { Field } from '../../kit/Field'
import { Panel } from '../../kit/Panel'
import { Pill, PillRow } from '../../kit/Pill'
import { Row } from '../../kit/Row'
import { Segments } from '../../kit/Segments'
import { TextField } from '../../kit/TextField'
import { ComplexField } from '../field/ComplexField'
import { judgeOf, LISTS } from '../field/prepared'
import { useLabel } from '../useLabel'
import { AddFooter } from './AddFooter'
import { PreviewSection } from './PreviewSection'
import { standingOf } from './standingOf'
import { useAddDrafts } from './useAddDrafts'

type Typed = Record<'name' | 'from' | 'to' | 'place', string> & Pick<CourtSeries, 'numerals'>

const BLANK: Typed = { name: '', from: '1', to: '', place: '', numerals: 'arabic' }
const USUAL_NAMES = ['district', 'civil', 'magistrate'] as const

function seriesOf(typed: Typed): { drafts: ListDraft[]; problems: Partial<Record<string, string>> } {
    try {
        const range = { from: Number(plainText(typed.from)), to: Number(plainText(typed.to)) }
        return { drafts: courtSeries({ ...typed, ...range }), problems: {} }
    } catch (error) {
        if (error instanceof Refusal) return { drafts: [], problems: error.fields ?? {} }
        throw error
    }
}

export function SeriesPanel({ onClose }: { onClose: () => void }): ReactNode {
    const { t } = useTranslation()
    const [typed, setTyped] = useState(BLANK)
    const [tried, setTried] = useState(false)
    const [complexId, setComplexId] = useState<string | null>(null)
    const complex = useLabel(complexId) || undefined
    const judge = useRows(LISTS, judgeOf, 'court')
    const { add, ...adding } = useAddDrafts('court', onClose)
    const { drafts, problems } = seriesOf(typed)
    const judged = drafts.map((draft) => ({ draft, found: judge(draft.label, complexId) }))
    const missing = judged.filter(({ found }) => found.verdict !== 'same')
    const listed = drafts.filter((_draft, at) => judged[at]?.found.verdict === 'same')

    const submit = (): void => {
        setTried(true)
        if (missing.length > 0) add(missing.map(({ draft }) => ({ ...draft, complex })))
    }
    const input = (field: 'name' | 'from' | 'to' | 'place', label: string): ReactNode => (
        <TextField
            label={label}
            value={typed[field]}
            error={tried ? problems[field] : null}
            inputMode={field === 'from' || field === 'to' ? 'numeric' : 'text'}
            autoCapitalize="words"
            onChangeText={(text) => setTyped({ ...typed, [field]: text })}
            onSubmitEditing={submit}
        />
    )
    const allListed = drafts.length > 0 && missing.length === 0
    return (
        <Panel
            title={t('listField.series')}
            dirty={Boolean(typed.name || typed.place) && !allListed}
            onClose={onClose}
            footer={<AddFooter {...adding} count={missing.length} disabled={allListed} onPress={submit} />}
        >
            <View>
                {input('name', t('listField.seriesName'))}
                <PillRow>
                    {USUAL_NAMES.map((key) => t(`listField.seriesName.${key}`)).map((name) => (
                        <Pill
                            key={name}
                            label={name}
                            selected={name === typed.name}
                            onPress={() => setTyped({ ...typed, name })}
                        />
                    ))}
                </PillRow>
            </View>
            <View style={styles.range}>
                <View style={styles.number}>{input('from', t('listField.seriesFrom'))}</View>
                <View style={styles.number}>{input('to', t('listField.seriesTo'))}</View>
            </View>
            {input('place', t('listField.seriesPlace'))}
            <ComplexField value={complexId} onChange={setComplexId} />
            <Field label={t('listField.seriesNumerals')}>
                <Segments
                    label={t('listField.seriesNumerals')}
                    choices={[
                        { id: 'arabic', label: t('listField.seriesArabic') },
                        { id: 'roman', label: t('listField.seriesRoman') },
                    ]}
                    value={typed.numerals}
                    onChange={(numerals) => setTyped({ ...typed, numerals })}
                />
            </Field>
            <PreviewSection
                heading={t('listField.fresh', { total: missing.length })}
                entries={missing}
                firstRows={2}
                rowOf={({ draft, found }) => <Row key={draft.label} label={draft.label} detail={standingOf(found)} />}
            />
            <PreviewSection
                heading={t('listField.existing', { total: listed.length })}
                entries={listed}
                firstRows={2}
                rowOf={({ label }) => <Row key={label} label={label} />}
            />
        </Panel>
    )
}

const styles = StyleSheet.create({ range: { flexDirection: 'row', gap: space.md }, number: { flex: 1 } })
