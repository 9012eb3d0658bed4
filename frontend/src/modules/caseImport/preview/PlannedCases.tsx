import type { PlannedCase } from '@advocate-diary/domain/caseImport/plan/plan'
import type { Preview } from '@advocate-diary/domain/caseImport/preview'
import { memo, type ReactElement, type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { space } from '@/src/constants/metrics'
import { useToday } from '@/src/data/hooks/useToday'
import { AppText } from '../../kit/AppText'
import { joinFacts } from '../../kit/facts'
import { Row } from '../../kit/Row'
import { Segments } from '../../kit/Segments'
import { describe } from './describe'
import { LongGroup } from './LongGroup'

const KINDS = ['new', 'changed', 'unchanged', 'doubtful'] as const

type Kind = (typeof KINDS)[number]

function casesOf(cases: readonly PlannedCase[], kind: Kind): PlannedCase[] {
    return cases.filter(({ standing, row }) => (kind === 'doubtful' ? row.doubts.length > 0 : standing === kind))
}

/** An unchanged case whose row says something that is not taken. */
function isSetAside({ matter, comparison }: PlannedCase): boolean {
    return Boolean(matter?.deletedAt ?? comparison?.verdict.known)
}

export const Counts = memo(function Counts({ cases }: { cases: readonly PlannedCase[] }): ReactNode {
    const { t } = useTranslation()
    const counts = KINDS.map((kind) =>
        t(`caseImport.count.${kind}`, { shown: casesOf(cases, kind).length.toLocaleString('en') }),
    )
    return (
        <AppText role="status" variant="label" bold centred>
            {joinFacts(...counts)}
        </AppText>
    )
})

/** Every row of the file, and what becomes of it. */
export const PlannedCases = memo(function PlannedCases({
    preview: { cases, leftOut },
}: {
    preview: Preview
}): ReactNode {
    const { t } = useTranslation()
    const today = useToday()
    const [chosen, setChosen] = useState<Kind>()
    const kinds = KINDS.filter((each) => casesOf(cases, each).length > 0)
    const kind = kinds.find((each) => each === chosen) ?? kinds[0]
    const caseRow = (planned: PlannedCase): ReactElement => {
        const { line, caseNumber, cnr, title, court, place } = planned.row
        return (
            <Row key={line} label={caseNumber ?? cnr ?? t('caseImport.noNumber')} detail={title}>
                <AppText variant="detail" tone="secondary">
                    {joinFacts(t('caseImport.row', { line }), court ?? t('caseImport.noCourt'), court && place)}
                </AppText>
                <AppText variant="label">{describe(planned, today)}</AppText>
            </Row>
        )
    }
    return (
        <>
            <LongGroup heading={t('caseImport.setAside')} items={cases.filter(isSetAside)} row={caseRow} />
            <LongGroup
                heading={t('caseImport.leftOut')}
                items={leftOut}
                row={({ line, cells }) => (
                    <Row key={line} label={joinFacts(...cells).slice(0, 200)} value={t('caseImport.row', { line })} />
                )}
            />
            {kind && (
                <View style={styles.list}>
                    {kinds.length > 1 && (
                        <Segments
                            label={t('caseImport.rows')}
                            choices={kinds.map((id) => ({ id, label: t(`caseImport.kind.${id}`) }))}
                            value={kind}
                            onChange={setChosen}
                        />
                    )}
                    <LongGroup
                        key={kind}
                        heading={kinds.length > 1 ? undefined : t(`caseImport.kind.${kind}`)}
                        items={casesOf(cases, kind)}
                        row={caseRow}
                    />
                </View>
            )}
        </>
    )
})

const styles = StyleSheet.create({ list: { gap: space.sm } })
