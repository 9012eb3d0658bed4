import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDiary } from '@/src/data/hooks/useDiary'
import { DateField } from '../dates/DateField'
import { ActionButton } from '../kit/ActionButton'
import { agreesTo } from '../kit/ask'
import { FormPanel } from '../kit/FormPanel'
import { Segments } from '../kit/Segments'
import { TextField } from '../kit/TextField'
import { ComplexField } from '../lists/field/ComplexField'
import { useSave } from '../sync/useSave'
import { AffectedHearings } from './AffectedHearings'
import { type DaysOff, daysText, removeDaysOff, saveDaysOff } from './daysOff'
import { WeeklyFields } from './WeeklyFields'

const SATURDAY = 6

type Props = {
    initial: DaysOff
    onSaved: (days: DaysOff) => void
    onOpenCase: (caseId: string) => void
    onClose: () => void
}

/** Adds or changes closed days, a working day or a leave, and shows the hearings that fall in it meanwhile. */
export function DaysOffPanel({ initial, onSaved, onOpenCase, onClose }: Props): ReactNode {
    const { t } = useTranslation()
    const diary = useDiary()
    const { save, errors, setErrors, busy } = useSave()
    const [days, setDays] = useState(initial)
    const [problems, setProblems] = useState<Record<string, string>>({})
    const { sort, stored } = days
    const weekly = days.weekday !== null
    const dirty = days !== initial

    const change = (changes: Partial<DaysOff>): void => {
        setDays((earlier) => ({ ...earlier, ...changes }))
        setErrors({})
    }
    const submit = async (): Promise<void> => {
        if (!weekly && Object.values(problems).some(Boolean)) return setErrors(problems)
        if (await save(() => saveDaysOff(diary, days), t(`closures.saved.${sort}`))) onSaved(days)
    }
    const remove = async (): Promise<void> => {
        const question = {
            title: t('closures.removeTitle', { days: initial.reason ?? daysText(initial) }),
            message: t('closures.removeMessage'),
        }
        if (!(await agreesTo(t('closures.remove'), question))) return
        if (await save(() => removeDaysOff(diary, initial), t('closures.removed'))) onClose()
    }
    const dateField = (name: 'startsOn' | 'endsOn', from?: string): ReactNode => (
        <DateField
            label={t(`closures.${name}`)}
            value={days[name]}
            from={from}
            error={errors[name]}
            onChange={(date) => change({ [name]: date })}
            onProblem={(problem) => setProblems((earlier) => ({ ...earlier, [name]: problem ?? '' }))}
            onSubmit={submit}
        />
    )
    return (
        <FormPanel
            title={t(`closures.form.${sort}`)}
            dirty={dirty}
            busy={busy}
            submit={{ label: t('closures.save'), onPress: submit }}
            onClose={onClose}
        >
            {sort === 'closed' && !stored && (
                <Segments
                    label={t('closures.when')}
                    choices={[
                        { id: 'dates', label: t('closures.dates') },
                        { id: 'weekly', label: t('closures.weekly') },
                    ]}
                    value={weekly ? 'weekly' : 'dates'}
                    onChange={(id) =>
                        change(
                            id === 'weekly'
                                ? { weekday: SATURDAY, startsOn: null, endsOn: null }
                                : { weekday: null, weeks: [] },
                        )
                    }
                />
            )}
            {weekly && <WeeklyFields days={days} onChange={change} />}
            {!weekly && dateField('startsOn')}
            {!weekly && dateField('endsOn', days.startsOn ?? undefined)}
            {sort !== 'leave' && (
                <ComplexField
                    value={days.complexId}
                    none={t('closures.allCourts')}
                    error={errors.complexId}
                    onChange={(complexId) => change({ complexId })}
                />
            )}
            <TextField
                label={t('closures.reason')}
                value={days.reason ?? ''}
                error={errors.reason}
                onChangeText={(reason) => change({ reason })}
                onSubmitEditing={submit}
            />
            {stored && <ActionButton kind="plain" icon="trash-o" label={t('closures.remove')} onPress={remove} />}
            <AffectedHearings days={days} onOpen={dirty ? undefined : onOpenCase} />
        </FormPanel>
    )
}
