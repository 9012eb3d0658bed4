import { WEEK_NAMES } from '@advocate-diary/domain/closures/names'
import moment from 'moment'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ChoicePicker } from '../kit/ChoicePicker'
import { Field } from '../kit/Field'
import { Pill, PillRow } from '../kit/Pill'
import type { DaysOff } from './daysOff'

const WEEKDAYS = moment.weekdays().map((label, weekday) => ({ id: String(weekday), label }))

type Props = { days: DaysOff; onChange: (changes: Partial<DaysOff>) => void }

export function WeeklyFields({ days: { weekday, weeks }, onChange }: Props): ReactNode {
    const { t } = useTranslation()
    const toggle = (week: number): void =>
        onChange({ weeks: weeks.includes(week) ? weeks.filter((other) => other !== week) : [...weeks, week].sort() })
    return (
        <>
            <ChoicePicker
                label={t('closures.weekday')}
                choices={WEEKDAYS}
                value={String(weekday)}
                onChange={(id) => onChange({ weekday: Number(id) })}
            />
            <Field label={t('closures.weeks')}>
                <PillRow>
                    <Pill
                        label={t('closures.everyWeek')}
                        selected={weeks.length === 0}
                        onPress={() => onChange({ weeks: [] })}
                    />
                    {WEEK_NAMES.map((name, at) => (
                        <Pill
                            key={name}
                            label={name}
                            selected={weeks.includes(at + 1)}
                            onPress={() => toggle(at + 1)}
                        />
                    ))}
                </PillRow>
            </Field>
        </>
    )
}
