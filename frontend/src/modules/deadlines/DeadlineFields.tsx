import { addDays } from '@advocate-diary/domain/dates/days'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { space } from '@/src/constants/metrics'
import { DateField } from '../dates/DateField'
import { Pill, PillRow } from '../kit/Pill'
import { TextField } from '../kit/TextField'
import type { DeadlineDraft } from './useDeadlineDraft'

/** The periods that orders give most, in days. */
const PERIODS = [7, 14, 28, 30]

export function DeadlineFields({ draft, onSubmit }: { draft: DeadlineDraft; onSubmit?: () => void }): ReactNode {
    const { t } = useTranslation()
    const { from, values, errors, set } = draft
    return (
        <>
            <TextField
                label={t('deadlines.text')}
                placeholder={t('deadlines.textExample')}
                value={values.text}
                error={errors.text}
                autoFocus={!values.text}
                autoComplete="off"
                onChangeText={(text) => set('text', text)}
            />
            <View style={{ gap: space.xs }}>
                <DateField
                    label={t('deadlines.dueOn')}
                    from={from}
                    value={values.dueOn || null}
                    error={errors.dueOn || null}
                    onChange={(date) => set('dueOn', date ?? '')}
                    onProblem={draft.setProblem}
                    onSubmit={onSubmit}
                />
                <PillRow>
                    {PERIODS.map((days) => {
                        const period =
                            days % 7 ? t('deadlines.days', { days }) : t('deadlines.weeks', { count: days / 7 })
                        const date = addDays(from, days)
                        return (
                            <Pill
                                key={days}
                                label={period}
                                name={t('deadlines.dueIn', { period })}
                                selected={date === values.dueOn}
                                onPress={() => set('dueOn', date)}
                            />
                        )
                    })}
                </PillRow>
            </View>
        </>
    )
}
