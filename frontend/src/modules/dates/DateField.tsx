import { writesMonthFirst } from '@advocate-diary/domain/countries'
import { addDays } from '@advocate-diary/domain/dates/days'
import { longDate, shortDate } from '@advocate-diary/domain/dates/display'
import { readTypedDate } from '@advocate-diary/domain/dates/typed'
import { type ReactNode, type Ref, useEffectEvent, useLayoutEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, StyleSheet, TextInput, View } from 'react-native'
import { size, space } from '@/src/constants/metrics'
import { useDiaryValue } from '@/src/data/hooks/useDiary'
import { useToday } from '@/src/data/hooks/useToday'
import { usePalette } from '@/src/modules/kit/appearance'
import { Field, useInputLook } from '@/src/modules/kit/Field'
import { IconButton } from '@/src/modules/kit/IconButton'
import { selectOnFocus } from '@/src/modules/kit/selectOnFocus'
import { MonthGrid } from './MonthGrid'

const HALF_YEAR_DAYS = 183

type Props = {
    label: string
    value: string | null
    /** Gets null while the text is empty or is not a date. */
    onChange: (date: string | null) => void
    /** Says why the text is not a date, so that the form can block its save. */
    onProblem?: (message: string | null) => void
    /** The date must be later than this one, and takes a missing year from it. */
    after?: string
    /** A date typed without a year is the latest that is not in the future. */
    past?: boolean
    /** A date typed without a year is the nearest, in the past or the future. */
    near?: boolean
    error?: string | null
    onSubmit?: () => void
    inputRef?: Ref<TextInput>
}

type Typed = { text: string; date: string | null; problem: string | null }

/** A date that is typed or picked from the month grid, and spelled out beneath. */
export function DateField({
    label,
    value,
    onChange,
    onProblem,
    after,
    past,
    near,
    error,
    onSubmit,
    inputRef,
}: Props): ReactNode {
    const { t } = useTranslation()
    const palette = usePalette()
    const today = useToday()
    const countryCode = useDiaryValue((_, diary) => diary.firm.countryCode)
    const example = t(writesMonthFirst(countryCode) ? 'hearings.dateExampleMonthFirst' : 'hearings.dateExample')
    const [typed, setTyped] = useState<Typed | null>(null)
    const [typing, setTyping] = useState(false)
    const [picking, setPicking] = useState(false)
    // A date chosen some other way replaces what was typed.
    if (typed && typed.date !== value) setTyped(null)

    const problem = typed?.problem ?? null
    const report = useEffectEvent((message: string | null) => onProblem?.(message))
    // Before the next key, or a quick Enter would meet the problem of half a date.
    useLayoutEffect(() => void report(problem), [problem])

    const read = (text: string): Typed => {
        const span = past ? { notAfter: today } : { after: after ?? addDays(today, near ? -HALF_YEAR_DAYS : -1) }
        const { date, problem: fault } = readTypedDate(text, { countryCode, ...span })
        if (!date)
            return { text, date: null, problem: fault === 'empty' ? null : t(`hearings.date.${fault}`, { example }) }
        if (after && date <= after)
            return { text, date: null, problem: t('hearings.dateTooEarly', { date: shortDate(after) }) }
        return { text, date, problem: null }
    }
    const type = (text: string): void => {
        const next = read(text)
        setTyped(next)
        setTyping(true)
        if (next.date !== value) onChange(next.date)
    }
    const pick = (date: string): void => {
        setPicking(false)
        onChange(date)
    }
    const submit = (): void => {
        setTyping(false)
        onSubmit?.()
    }

    // Half a date is not yet a mistake.
    const shownError = (typing ? null : problem) ?? error
    const look = useInputLook(shownError)
    return (
        <View style={styles.whole}>
            <Field label={label} error={shownError} hint={value ? longDate(value) : undefined}>
                <View>
                    <TextInput
                        ref={inputRef}
                        aria-label={label}
                        aria-invalid={!!shownError}
                        value={typed?.text ?? (value ? shortDate(value) : '')}
                        placeholder={t('hearings.datePlaceholder', { example })}
                        placeholderTextColor={palette.secondary}
                        keyboardType="numbers-and-punctuation"
                        autoComplete="off"
                        autoCorrect={false}
                        {...selectOnFocus()}
                        blurOnSubmit={!onSubmit}
                        onChangeText={type}
                        onBlur={() => setTyping(false)}
                        onSubmitEditing={submit}
                        style={[look, styles.input]}
                    />
                    <View style={styles.toggle}>
                        <IconButton
                            icon={picking ? 'angle-up' : 'calendar'}
                            name={t(picking ? 'hearings.hideCalendar' : 'hearings.showCalendar', { label })}
                            onPress={() => {
                                Keyboard.dismiss()
                                setPicking(!picking)
                            }}
                        />
                    </View>
                </View>
            </Field>
            {picking && <MonthGrid value={value} after={after} onChoose={pick} />}
        </View>
    )
}

const styles = StyleSheet.create({
    whole: { gap: space.xs },
    input: { paddingRight: size.target },
    toggle: { position: 'absolute', top: 0, right: 0, bottom: 0, justifyContent: 'center' },
})
