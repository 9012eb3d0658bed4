import type { Case } from '@advocate-diary/domain/model'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useDiaryValue } from '@/src/data/hooks/useDiary'
import { HearingDateField } from '../../dates/HearingDateField'
import { ActionButton } from '../../kit/ActionButton'
import { Banner } from '../../kit/Banner'
import { Panel } from '../../kit/Panel'
import { TextField } from '../../kit/TextField'
import { TimeField } from '../../kit/TimeField'
import { ListField } from '../../lists/field/ListField'
import { useHearingForm } from './useHearingForm'

type Props = { matter: Case; hearingId?: string; onClose: () => void }

/** Adds a hearing, or changes, cancels or brings back one that has no outcome. */
export function HearingPanel({ matter, hearingId, onClose }: Props): ReactNode {
    const { t } = useTranslation()
    const hearing = useDiaryValue((_, diary) => diary.rows.get('hearings', hearingId ?? ''))
    const form = useHearingForm(matter, hearing)
    const { values, errors, set } = form
    const cancelled = hearing?.state === 'cancelled'
    const closeAfter = async (work: Promise<boolean>): Promise<void> => {
        if (await work) onClose()
    }
    const submit = (): Promise<void> => closeAfter(form.submit())
    return (
        <Panel
            title={t(hearing ? 'cases.editHearing' : 'cases.addHearing')}
            subtitle={matter.caseNumber}
            dirty={form.dirty}
            faultAtTop={errors.date ? errors : undefined}
            onClose={onClose}
            footer={
                <ActionButton
                    label={t(cancelled ? 'cases.scheduleAgain' : 'cases.save')}
                    busy={form.busy}
                    onPress={submit}
                />
            }
        >
            {cancelled && matter.status !== 'open' && <Banner message={t('cases.schedulingReopens')} />}
            <HearingDateField
                open={!hearing}
                label={t('cases.field.date')}
                caseId={matter.id}
                courtId={matter.courtId}
                hearing={hearing}
                value={values.date}
                error={errors.date ?? errors.state}
                onProblem={form.setProblem}
                onChange={form.setDate}
                onSubmit={submit}
            />
            <ListField
                kind="purpose"
                label={t('cases.list.purpose')}
                value={values.purposeId}
                error={errors.purposeId}
                caseTypeId={matter.caseTypeId}
                onChange={(id) => set('purposeId', id)}
            />
            <TimeField
                clearable
                label={t('cases.field.time')}
                value={values.time}
                error={errors.time}
                onChange={(time) => set('time', time)}
            />
            <TextField
                label={t('cases.field.itemNumber')}
                value={form.itemNumber}
                error={errors.itemNumber}
                autoComplete="off"
                keyboardType="numbers-and-punctuation"
                onChangeText={form.setItemNumber}
            />
            {hearing && !cancelled && (
                <ActionButton
                    kind="danger"
                    label={t('cases.cancelHearing')}
                    onPress={() => closeAfter(form.cancel(hearing))}
                />
            )}
        </Panel>
    )
}
