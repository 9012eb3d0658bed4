import { shortDate } from '@advocate-diary/domain/dates/display'
import type { Case, Hearing } from '@advocate-diary/domain/model'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDiary } from '@/src/data/hooks/useDiary'
import { useToday } from '@/src/data/hooks/useToday'
import { nextHearingAmong } from '@/src/data/rows/caseHearings'
import { DateField } from '@/src/modules/dates/DateField'
import { ActionButton } from '../../kit/ActionButton'
import { Panel } from '../../kit/Panel'
import { TextField } from '../../kit/TextField'
import { TimeField } from '../../kit/TimeField'
import { useTouched } from '../../kit/useTouched'
import { ListField } from '../../lists/field/ListField'
import { checkFields } from '../../sync/checkFields'
import { useSave } from '../../sync/useSave'
import { addOrMoveHearing, cancelAfterAsking, changeHearing, hearingValuesOf } from './saveHearing'

type Props = { matter: Case; hearings: readonly Hearing[]; hearingId?: string; onClose: () => void }

/** Adds a hearing, or changes, cancels or brings back one that has no outcome. */
export function HearingPanel({ matter, hearings, hearingId, onClose }: Props): ReactNode {
    const { t } = useTranslation()
    const diary = useDiary()
    const today = useToday()
    const hearing = hearings.find(({ id }) => id === hearingId)
    const { values, changes, set } = useTouched(hearingValuesOf(hearing))
    const [problem, setProblem] = useState<string | null>(null)
    const { save, errors, setErrors, busy } = useSave()
    const dirty = Object.keys(changes).length > 0 || !!problem
    const cancelled = hearing?.state === 'cancelled'

    const submit = async (): Promise<void> => {
        if (hearing && !cancelled && !dirty) return onClose()
        const valid = await save(() =>
            checkFields((shapes) => shapes.hearingFields.partial(), values, { date: problem }),
        )
        const { date } = values
        if (!valid || !date) return
        const work = hearing
            ? () =>
                  changeHearing(diary, hearing, changes.date ? { ...changes, itemNumber: values.itemNumber } : changes)
            : await addOrMoveHearing(diary, matter, nextHearingAmong(hearings, today), { ...values, date })
        if (work && (await save(work, t('cases.hearingSaved', { date: shortDate(date) })))) onClose()
    }
    const cancel = async (): Promise<void> => {
        const work = hearing && (await cancelAfterAsking(diary, hearing))
        if (work && (await save(work, t('cases.hearingCancelled')))) onClose()
    }
    return (
        <Panel
            title={t(hearing ? 'cases.editHearing' : 'cases.addHearing')}
            subtitle={matter.caseNumber}
            dirty={dirty}
            onClose={onClose}
            footer={
                <ActionButton
                    label={t(cancelled ? 'cases.scheduleAgain' : 'cases.save')}
                    busy={busy}
                    onPress={submit}
                />
            }
        >
            <DateField
                label={t('cases.field.date')}
                value={values.date}
                error={errors.date ?? errors.state}
                onProblem={setProblem}
                onChange={(date) => {
                    set('date', date)
                    if (hearing?.itemNumber) set('itemNumber', date === hearing.date ? hearing.itemNumber : null)
                    setErrors({})
                }}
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
                value={values.itemNumber ?? ''}
                error={errors.itemNumber}
                autoComplete="off"
                keyboardType="numbers-and-punctuation"
                onChangeText={(text) => set('itemNumber', text)}
            />
            {hearing && !cancelled && <ActionButton kind="danger" label={t('cases.cancelHearing')} onPress={cancel} />}
        </Panel>
    )
}
