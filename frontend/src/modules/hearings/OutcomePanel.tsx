import { isRecorded } from '@advocate-diary/domain/caseRules'
import { shortDate } from '@advocate-diary/domain/dates/display'
import { type ReactNode, useEffect, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, type TextInput, View } from 'react-native'
import { size, space } from '@/src/constants/metrics'
import { useDiary, useRows } from '@/src/data/hooks/useDiary'
import { useToday } from '@/src/data/hooks/useToday'
import { DAY_ROWS } from '@/src/modules/dates/dayRows'
import { AddDeadline } from '@/src/modules/deadlines/AddDeadline'
import { advocateName } from '@/src/modules/firm/members'
import { ActionButton } from '@/src/modules/kit/ActionButton'
import { AppText } from '@/src/modules/kit/AppText'
import { joinFacts } from '@/src/modules/kit/facts'
import { Panel } from '@/src/modules/kit/Panel'
import { TextField } from '@/src/modules/kit/TextField'
import { useCanEdit } from '@/src/modules/sync/useCanEdit'
import { hasMouse } from './hasMouse'
import { Companions } from './outcome/Companions'
import { type OutcomeView, outcomeViewOf } from './outcome/outcomeDraft'
import { ResultFields } from './outcome/ResultFields'
import { useOutcomeForm } from './outcome/useOutcomeForm'

/** Says whose word the outcome needs, or came from. */
function ReportLine({ view: { matter, reporting, report } }: { view: OutcomeView }): ReactNode {
    const { t } = useTranslation()
    const diary = useDiary()
    const colleagueId = reporting ? matter.ownerId : report?.reporterId
    if (!colleagueId) return null
    return (
        <AppText variant="caption" tone="secondary" centred>
            {t(reporting ? 'hearings.reportsTo' : 'hearings.reportedBy', { name: advocateName(diary, colleagueId) })}
        </AppText>
    )
}

function OutcomeEditor({ view, onClose }: { view: OutcomeView; onClose: () => void }): ReactNode {
    const { t } = useTranslation()
    const { hearing, matter, reporting } = view
    const today = useToday()
    const form = useOutcomeForm(view, onClose)
    const disabled = !useCanEdit()
    const recorded = isRecorded(hearing)
    const notesOnly = recorded && view.superseded
    const dateRef = useRef<TextInput>(null)

    // At a computer the date can be typed at once. On a touch screen a keyboard would cover the weeks.
    useEffect(() => {
        if (hasMouse()) dateRef.current?.focus()
    }, [])

    const title = notesOnly ? 'hearings.outcomeNotes' : recorded ? 'hearings.correct' : 'hearings.record'
    const day = form.heardOn !== today && shortDate(form.heardOn, today)
    const footer = (
        <>
            <ReportLine view={view} />
            <View style={styles.footer}>
                {!notesOnly && view.companions.length > 0 && (
                    <Companions
                        entries={view.companions}
                        ticked={form.companions.ticked}
                        onToggle={form.companions.toggle}
                    />
                )}
                <ActionButton
                    label={t('hearings.save')}
                    disabled={disabled}
                    busy={form.busy}
                    onPress={form.submit}
                    style={styles.save}
                />
            </View>
        </>
    )
    return (
        <Panel
            tall={!notesOnly}
            title={t(title)}
            subtitle={joinFacts(day, matter.caseNumber, matter.title)}
            dirty={form.dirty}
            faultAtTop={form.errors.nextDate ? form.errors : undefined}
            onClose={form.close}
            footer={footer}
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
            {!notesOnly && !reporting && <AddDeadline draft={form.deadline} />}
            {recorded && !notesOnly && !reporting && (
                <ActionButton kind="danger" label={t('hearings.remove')} disabled={disabled} onPress={form.remove} />
            )}
        </Panel>
    )
}

/** Records, corrects or removes one hearing's outcome. On a colleague's hearing it makes a report. */
export function OutcomePanel({ hearingId, onClose }: { hearingId: string; onClose: () => void }): ReactNode {
    const view = useRows(DAY_ROWS, outcomeViewOf, hearingId)
    return view ? <OutcomeEditor key={hearingId} view={view} onClose={onClose} /> : null
}

const styles = StyleSheet.create({
    notes: { minHeight: size.target },
    footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', gap: space.sm },
    save: { flexGrow: 1, minWidth: 96 },
})
