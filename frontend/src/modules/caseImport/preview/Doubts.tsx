import type { Doubt } from '@advocate-diary/domain/caseImport/caseRow'
import type { PlannedCase } from '@advocate-diary/domain/caseImport/plan/plan'
import { memo, type ReactElement, type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { space } from '@/src/constants/metrics'
import { AppText } from '../../kit/AppText'
import { joinFacts } from '../../kit/facts'
import { Row } from '../../kit/Row'
import { TextField } from '../../kit/TextField'
import type { Asking } from './asking'
import { LongGroup } from './LongGroup'

type Shown = Doubt & { key: string; about: string; mended?: boolean }

function doubtsIn(cases: readonly PlannedCase[]): Shown[] {
    return cases.flatMap(({ row }) =>
        row.doubts.map((doubt) => ({
            ...doubt,
            key: `${doubt.line}/${doubt.role ?? doubt.cause}`,
            about: joinFacts(row.caseNumber, row.title),
        })),
    )
}

/** Each doubtful cell, in a field that mends it. A mended one keeps its place. */
export const Doubts = memo(function Doubts({
    cases,
    answers,
    onChange,
}: Asking & { cases: readonly PlannedCase[] }): ReactNode {
    const { t } = useTranslation()
    const [touched, setTouched] = useState<Record<string, Shown>>({})
    const shown = new Map([...Object.values(touched), ...doubtsIn(cases)].map((doubt) => [doubt.key, doubt]))
    const mend = (doubt: Shown, text: string): void => {
        setTouched({ ...touched, [doubt.key]: { ...doubt, mended: true } })
        onChange({ ...answers, mends: { ...answers.mends, [doubt.key]: text } })
    }
    const row = (doubt: Shown): ReactElement => {
        const { key, line, role, text, about, mended } = doubt
        const cause = t(mended ? 'caseImport.mended' : `caseImport.doubt.${doubt.cause}`, { text })
        const label = joinFacts(t('caseImport.row', { line }), role && t(`caseImport.role.${role}`))
        const why = (
            <AppText variant="detail" tone={mended ? 'accent' : 'warning'}>
                {cause}
            </AppText>
        )
        if (!role) {
            return (
                <Row key={key} label={label} detail={about}>
                    {why}
                </Row>
            )
        }
        return (
            <View key={key} style={styles.field}>
                <TextField
                    label={label}
                    hint={about}
                    value={answers.mends?.[key] ?? text}
                    autoCorrect={false}
                    onChangeText={(typed) => mend(doubt, typed)}
                />
                {why}
            </View>
        )
    }
    const items = [...shown.values()].sort((a, b) => a.line - b.line || (a.key < b.key ? -1 : 1))
    return <LongGroup heading={t('caseImport.doubts')} footnote={t('caseImport.doubtsHow')} items={items} row={row} />
})

const styles = StyleSheet.create({ field: { gap: space.xs, padding: space.gutter } })
