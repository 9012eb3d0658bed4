import { isScheduled } from '@advocate-diary/domain/caseRules'
import { fillCases } from '@advocate-diary/domain/operations/imports/fillCases'
import { labelKey } from '@advocate-diary/domain/text/labelKey'
import { type ReactNode, useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDiary } from '@/src/data/hooks/useDiary'
import type { DiaryRows } from '@/src/data/rows/tables'
import { ActionButton } from '../kit/ActionButton'
import { AppText } from '../kit/AppText'
import { EmptyLine } from '../kit/EmptyLine'
import { FormPanel } from '../kit/FormPanel'
import { joinFacts } from '../kit/facts'
import { GroupList } from '../kit/GroupList'
import { Page } from '../kit/Page'
import { Pill, PillRow } from '../kit/Pill'
import { Row } from '../kit/Row'
import { SearchBox } from '../kit/SearchBox'
import { useTicks } from '../kit/useTicks'
import { labelOf, shortLabelOf } from '../lists/listItems'
import { useSave } from '../sync/useSave'
import { type Detail, DetailField } from './DetailField'
import type { Entry } from './entries'

type Candidate = Entry & { id: string; facts: string; words: string }

const DETAILS: Detail[] = ['clientId', 'stageId', 'caseTypeId', 'opposingLawyerName']

function candidateOf(entry: Entry, rows: DiaryRows): Candidate {
    const { id, caseNumber, title, courtId } = entry.matter
    const purpose = labelOf(rows, rows.hearingsOf(id).find(isScheduled)?.purposeId)
    const facts = joinFacts(shortLabelOf(rows, courtId), purpose)
    return { ...entry, id, facts, words: [caseNumber, title, facts, labelOf(rows, courtId)].map(labelKey).join() }
}

type PanelProps = { detail: Detail; caseIds: string[]; onClose: (saved: boolean) => void }

function FillPanel({ detail, caseIds, onClose }: PanelProps): ReactNode {
    const { t } = useTranslation()
    const diary = useDiary()
    const { save, errors, busy } = useSave()
    const [value, setValue] = useState<string | null>(null)
    const count = caseIds.length
    const onPress = async (): Promise<void> => {
        const done = t('incomplete.filled', { count, label: t(`incomplete.gap.${detail}`) })
        if (value?.trim() && (await save(() => diary.perform(fillCases, { caseIds, [detail]: value }), done)))
            onClose(true)
    }
    return (
        <FormPanel
            title={t('incomplete.setFor', { count, action: t(`incomplete.set.${detail}`) })}
            dirty={!!value}
            busy={busy}
            submit={{ label: t('incomplete.save'), disabled: !value?.trim(), onPress }}
            onClose={() => onClose(false)}
        >
            <DetailField
                detail={detail}
                value={value}
                error={Object.values(errors)[0]}
                onChange={setValue}
                onSubmit={onPress}
            />
        </FormPanel>
    )
}

/** Selects among the cases that lack a detail, and gives it to them all. */
export function FillMany({ entries, onDone }: { entries: readonly Entry[]; onDone: () => void }): ReactNode {
    const { t } = useTranslation()
    const { rows } = useDiary()
    const candidates = useMemo(() => entries.map((entry) => candidateOf(entry, rows)), [entries, rows])
    const lacking = (wanted: Detail): Candidate[] => candidates.filter(({ gaps }) => gaps.includes(wanted))
    const [detail, setDetail] = useState(() => DETAILS.find((each) => lacking(each).length > 0) ?? 'clientId')
    const [query, setQuery] = useState('')
    const [filling, setFilling] = useState<string[]>()
    const { ticked, toggle, tickOnly } = useTicks()
    const sought = query.split(' ').map(labelKey)
    const shown = lacking(detail).filter(({ words }) => sought.every((word) => words.includes(word)))
    const chosen = lacking(detail).flatMap(({ id }) => (ticked.has(id) ? id : []))
    const allTicked = shown.length > 0 && shown.every(({ id }) => ticked.has(id))
    const action = t(`incomplete.set.${detail}`)
    const top = (
        <>
            <PillRow scroll>
                {DETAILS.map((each) => (
                    <Pill
                        key={each}
                        label={t(`incomplete.without.${each}`, { shown: lacking(each).length })}
                        selected={each === detail}
                        onPress={() => setDetail(each)}
                    />
                ))}
            </PillRow>
            <SearchBox label={t('incomplete.narrow')} value={query} onChangeText={setQuery} />
            {shown.length > 0 && (
                <Row
                    mark="checkbox"
                    label={t('incomplete.selectAll')}
                    value={String(shown.length)}
                    checked={allTicked}
                    onPress={() => tickOnly(allTicked ? [] : [...chosen, ...shown.map(({ id }) => id)])}
                />
            )}
        </>
    )
    const footer = (
        <ActionButton
            label={chosen.length > 0 ? t('incomplete.setFor', { count: chosen.length, action }) : action}
            disabled={chosen.length === 0}
            onPress={() => setFilling(chosen)}
        />
    )
    return (
        <Page
            fill
            title={t('incomplete.title')}
            action={{ label: t('kit.done'), onPress: onDone }}
            top={top}
            footer={footer}
        >
            <GroupList
                items={shown}
                empty={<EmptyLine message={t(query ? 'incomplete.noMatch' : 'incomplete.noneLack')} />}
                row={({ id, matter, facts }) => (
                    <Row
                        mark="checkbox"
                        label={matter.caseNumber}
                        detail={matter.title}
                        checked={ticked.has(id)}
                        onPress={() => toggle(id)}
                    >
                        <AppText variant="detail" tone="secondary">
                            {facts}
                        </AppText>
                    </Row>
                )}
            />
            {filling && (
                <FillPanel
                    detail={detail}
                    caseIds={filling}
                    onClose={(saved) => {
                        setFilling(undefined)
                        if (saved) tickOnly([])
                    }}
                />
            )}
        </Page>
    )
}
