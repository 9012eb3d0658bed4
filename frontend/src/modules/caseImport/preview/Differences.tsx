import type { Side } from '@advocate-diary/domain/caseImport/plan/fields'
import type { PlannedCase } from '@advocate-diary/domain/caseImport/plan/plan'
import { shortDate } from '@advocate-diary/domain/dates/display'
import { memo, type ReactElement, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { space } from '@/src/constants/metrics'
import { useDiary } from '@/src/data/hooks/useDiary'
import { useToday } from '@/src/data/hooks/useToday'
import { Field } from '../../kit/Field'
import { joinFacts, spokenFacts } from '../../kit/facts'
import { PanelRows } from '../../kit/PanelRows'
import { Row } from '../../kit/Row'
import { Segments } from '../../kit/Segments'
import { labelOf } from '../../lists/listItems'
import type { Asking } from './asking'
import { LongGroup } from './LongGroup'

function Difference({ planned, answers, onChange }: Asking & { planned: PlannedCase }): ReactNode {
    const { t } = useTranslation()
    const today = useToday()
    const { row, matter, comparison } = planned
    if (!matter || !comparison) return null
    const { contradicts } = comparison.verdict
    const { nextDate, ending } = row.dates
    const sides = (values: Record<Side, string>): { id: Side; label: string }[] =>
        (['diary', 'file'] as const).map((id) => ({ id, label: t(`caseImport.side.${id}`, { value: values[id] }) }))
    const unbroken = (day: string): string => shortDate(day, today).replaceAll(' ', '\u00a0')
    const dates = sides({
        diary: contradicts ? unbroken(contradicts.date) : t(`caseImport.state.${matter.status}`),
        file: nextDate ? unbroken(nextDate) : t(`caseImport.state.${ending ?? 'awaited'}`),
    })
    const [date, court] = [t('caseImport.role.nextDate'), t('caseImport.role.court')]
    return (
        <View>
            <Row label={matter.caseNumber} detail={matter.title === matter.caseNumber ? null : matter.title} />
            <View style={styles.fields}>
                {contradicts !== undefined && (
                    <Field label={date}>
                        <Segments<Side | 'both'>
                            label={spokenFacts(date, matter.caseNumber)}
                            choices={nextDate ? [...dates, { id: 'both', label: t('caseImport.side.both') }] : dates}
                            value={answers.dates?.[row.line] ?? (nextDate ? 'both' : 'diary')}
                            onChange={(side) =>
                                onChange({
                                    ...answers,
                                    dates: { ...answers.dates, [row.line]: side === 'both' ? undefined : side },
                                })
                            }
                        />
                    </Field>
                )}
                {comparison.courts && (
                    <PanelRows heading={court}>
                        {sides(comparison.courts).map(({ id, label }) => (
                            <Row
                                key={id}
                                mark="tick"
                                label={label}
                                checked={id === (answers.courts?.[row.line] ?? 'diary')}
                                onPress={() => onChange({ ...answers, courts: { ...answers.courts, [row.line]: id } })}
                            />
                        ))}
                    </PanelRows>
                )}
            </View>
        </View>
    )
}

/** Where the file contradicts the diary, and where it may mean a case that the diary has in another court. */
export const Differences = memo(function Differences({
    cases,
    ...asking
}: Asking & { cases: readonly PlannedCase[] }): ReactNode {
    const { t } = useTranslation()
    const { rows } = useDiary()
    const { answers, onChange } = asking
    const dated = cases.filter(({ comparison }) => comparison?.verdict.contradicts !== undefined)
    const differing = [...new Set([...dated, ...cases.filter(({ comparison }) => comparison?.courts)])]
    const twinRow = ({ row: { line, title, court }, twin }: PlannedCase): ReactElement => (
        <Row
            key={line}
            mark="checkbox"
            label={t('caseImport.twin', { caseNumber: twin?.caseNumber })}
            detail={[
                t('caseImport.side.diary', { value: joinFacts(twin?.title, labelOf(rows, twin?.courtId)) }),
                t('caseImport.side.file', { value: joinFacts(title, court ?? t('caseImport.noCourt')) }),
            ].join('\n')}
            checked={answers.twins?.[line]}
            onPress={() => onChange({ ...answers, twins: { ...answers.twins, [line]: !answers.twins?.[line] } })}
        />
    )
    return (
        <>
            <LongGroup
                heading={t('caseImport.differences')}
                footnote={dated.length > 0 ? t('caseImport.differencesHow') : undefined}
                items={differing}
                row={(planned) => <Difference key={planned.row.line} planned={planned} {...asking} />}
            />
            <LongGroup
                heading={t('caseImport.twins')}
                footnote={t('caseImport.twinsHow')}
                items={cases.filter(({ twin }) => twin)}
                row={twinRow}
            />
        </>
    )
})

const styles = StyleSheet.create({
    fields: { gap: space.sm, paddingHorizontal: space.gutter, paddingBottom: space.gutter },
})
