import { isRecorded } from '@advocate-diary/domain/caseRules'
import { shortDate } from '@advocate-diary/domain/dates/display'
import { type ReactNode, useEffect, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { Platform, StyleSheet, type TextInput } from 'react-native'
import { size } from '@/src/constants/metrics'
import { useRows } from '@/src/data/hooks/useDiary'
import { useToday } from '@/src/data/hooks/useToday'
import { ActionButton } from '@/src/modules/kit/ActionButton'
import { Panel } from '@/src/modules/kit/Panel'
import { TextField } from '@/src/modules/kit/TextField'
import { useCanEdit } from '@/src/modules/sync/useCanEdit'
import { joinFacts } from '../kit/facts'
import { type OutcomeView, outcomeViewOf } from './outcome/outcomeDraft'
import { ResultFields } from './outcome/ResultFields'
import { useOutcomeForm } from './outcome/useOutcomeForm'

function OutcomeEditor({ view, onClose }: { view: OutcomeView; onClose: () => void }): ReactNode {
    const { t } = useTranslation()
    const { hearing, matter } = view
    const today = useToday()
    const form = useOutcomeForm(view, onClose)
    const disabled = !useCanEdit(matter.ownerId)
    const recorded = isRecorded(hearing)
    const notesOnly = recorded && view.superseded
    const dateRef = useRef<TextInput>(null)

    // At a computer the date can be typed at once. On a touch screen a keyboard would cover the quick dates.
    useEffect(() => {
        if (Platform.OS === 'web' && !window.matchMedia('(pointer: coarse)').matches) dateRef.current?.focus()
    }, [])

    const title = notesOnly ? 'hearings.outcomeNotes' : recorded ? 'hearings.correct' : 'hearings.record'
    const day = hearing.date !== today && shortDate(hearing.date, today)
    return (
        <Panel
            title={t(title)}
            subtitle={joinFacts(day, matter.caseNumber, matter.title)}
            dirty={form.dirty}
            faultAtTop={form.errors.nextDate ? form.errors : undefined}
            onClose={onClose}
            footer={
                <ActionButton label={t('hearings.save')} disabled={disabled} busy={form.busy} onPress={form.submit} />
            }
        >
            {!notesOnly && <ResultFields view={view} form={form} dateRef={dateRef} />}
            <TextField
                label={t('hearings.notes')}
                placeholder={t('hearings.notesPlaceholder')}
                hint={notesOnly ? t('hearings.notesOnly') : undefined}
                multiline
                value={form.draft.notes}
                error={form.errors.outcome}
                onChangeText={(notes) => form.change({ notes })}
                style={!notesOnly && styles.notes}
            />
            {recorded && !notesOnly && (
                <ActionButton kind="danger" label={t('hearings.remove')} disabled={disabled} onPress={form.remove} />
            )}
        </Panel>
    )
}

/** Records, corrects or removes one hearing's outcome. */
export function OutcomePanel({ hearingId, onClose }: { hearingId: string; onClose: () => void }): ReactNode {
    const view = useRows(['hearings', 'cases', 'listItems'], outcomeViewOf, hearingId)
    return view ? <OutcomeEditor key={hearingId} view={view} onClose={onClose} /> : null
}

const styles = StyleSheet.create({ notes: { minHeight: size.target } })
