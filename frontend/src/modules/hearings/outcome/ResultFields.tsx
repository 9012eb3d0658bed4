import { shortDate } from '@advocate-diary/domain/dates/display'
import { type ReactNode, type Ref, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, type TextInput, View } from 'react-native'
import { space } from '@/src/constants/metrics'
import { HearingDateField } from '@/src/modules/dates/HearingDateField'
import { usePainted } from '@/src/modules/dates/plain/usePainted'
import { AppText } from '@/src/modules/kit/AppText'
import { Banner } from '@/src/modules/kit/Banner'
import { Segments } from '@/src/modules/kit/Segments'
import { ListField } from '@/src/modules/lists/field/ListField'
import type { OutcomeView } from './outcomeDraft'
import type { OutcomeForm } from './useOutcomeForm'

const STATES = ['done', 'adjourned'] as const
const ENDINGS = ['awaited', 'reserved', 'disposed'] as const

type Props = { view: OutcomeView; form: OutcomeForm; dateRef: Ref<TextInput> }

/** Everything in an outcome but its notes. */
export function ResultFields({ view, form, dateRef }: Props): ReactNode {
    const { t } = useTranslation()
    const { hearing, matter, scheduled, superseded } = view
    const { draft, errors, change } = form
    // Choosing an ending starts the date afresh, with any half-typed text gone.
    const [endingsChosen, setEndingsChosen] = useState(0)
    // The lists are slow to draw and lie below the weeks, so the weeks show first.
    const listsShown = usePainted(true)
    const endings = ENDINGS.filter((ending) => !superseded || ending !== 'disposed')
    const waits = draft.ending === 'awaited' || draft.ending === 'reserved'
    const choices = <Id extends string>(ids: readonly Id[]) => ids.map((id) => ({ id, label: t(`hearings.${id}`) }))
    const cancelled = scheduled.map(({ date }) => shortDate(date, hearing.date))
    return (
        <>
            <View style={styles.next}>
                <HearingDateField
                    key={endingsChosen}
                    label={t('hearings.nextDate')}
                    open
                    after={form.heardOn}
                    courtId={view.court?.id}
                    fixed={view.fixedDate}
                    value={draft.nextDate}
                    error={errors.nextDate}
                    inputRef={dateRef}
                    onChange={form.changeDate}
                    onProblem={form.setDateProblem}
                    onSubmit={form.submit}
                />
                <Segments
                    label={t('hearings.noNextDate')}
                    choices={choices(endings)}
                    value={draft.ending === 'nextDate' ? null : draft.ending}
                    onChange={(ending) => {
                        setEndingsChosen(endingsChosen + 1)
                        change({ ending, nextDate: null })
                    }}
                />
                {waits && !superseded && scheduled.length === 0 && (
                    <AppText variant="caption" tone="secondary">
                        {t('hearings.awaitedHint')}
                    </AppText>
                )}
                {draft.ending === 'disposed' && cancelled.length > 0 && (
                    <Banner
                        tone="warning"
                        message={t('hearings.disposalCancels', {
                            count: cancelled.length,
                            dates: cancelled.join('; '),
                        })}
                    />
                )}
            </View>
            <Segments
                label={t('hearings.result')}
                choices={choices(STATES)}
                value={draft.state}
                onChange={(state) => change({ state })}
            />
            {listsShown && !superseded && (
                <ListField
                    kind="stage"
                    label={t('hearings.stage')}
                    value={draft.stageId}
                    error={errors.stageId}
                    caseTypeId={matter.caseTypeId}
                    followsId={matter.stageId}
                    onChange={(stageId) => change({ stageId })}
                />
            )}
            {listsShown && draft.ending === 'nextDate' && (
                <ListField
                    kind="purpose"
                    label={t('hearings.nextPurpose')}
                    value={draft.purposeId}
                    error={errors.nextPurposeId}
                    caseTypeId={matter.caseTypeId}
                    followsId={hearing.purposeId}
                    onChange={(purposeId) => change({ purposeId })}
                />
            )}
        </>
    )
}

const styles = StyleSheet.create({ next: { gap: space.sm } })
