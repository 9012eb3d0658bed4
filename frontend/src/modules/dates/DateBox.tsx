import { writesMonthFirst } from '@advocate-diary/domain/countries'
import { longDate, shortDate } from '@advocate-diary/domain/dates/display'
import { lacksYear, readTypedDate, type YearRule } from '@advocate-diary/domain/dates/typed'
import { type ReactNode, type Ref, useEffect, useEffectEvent, useLayoutEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, StyleSheet, type TextInput, View } from 'react-native'
import { size, space } from '@/src/constants/metrics'
import { useDiaryValue } from '@/src/data/hooks/useDiary'
import { useToday } from '@/src/data/hooks/useToday'
import { AppText } from '@/src/modules/kit/AppText'
import { usePalette } from '@/src/modules/kit/appearance'
import { useInputLook } from '@/src/modules/kit/Field'
import { IconButton } from '@/src/modules/kit/IconButton'
import { selectOnFocus } from '@/src/modules/kit/selectOnFocus'
import { TextBox } from '@/src/modules/kit/TextBox'

export type DateBoxProps = {
    label: string
    value: string | null
    /** Gets null while the text is empty or is not a date. `inferred` says that it was typed without a year. */
    onChange: (date: string | null, inferred: boolean) => void
    /** Says why the text is not a date, so that the form can block its save. */
    onProblem?: (message: string | null) => void
    /** The date must be later than this one. */
    after?: string
    error?: string | null
    onSubmit?: () => void
    inputRef?: Ref<TextInput>
}

type Props = DateBoxProps & {
    yearRule: YearRule
    periodsFrom: string | undefined
    /** The start of the range that this date ends. Nothing else, such as midnight, changes a date once it is typed. */
    rangeStart?: string
    /** Grows with each date that is tapped, which replaces what was typed. */
    picks: number
    /** What the button in the box does to the calendar. */
    calendar: 'show' | 'hide'
    onCalendar: () => void
    beside?: ReactNode
}

type Typed = { text: string; date: string | null; problem: string | null; inferred: boolean }

/** The box in which a date is typed, with the date spelled out beside its label. */
export function DateBox(props: Props): ReactNode {
    const { label, value, onChange, onProblem, after, onSubmit, inputRef, yearRule, periodsFrom, picks, calendar } =
        props
    const { t } = useTranslation()
    const today = useToday()
    const countryCode = useDiaryValue((_, diary) => diary.firm.countryCode)
    const example = t(writesMonthFirst(countryCode) ? 'hearings.dateExampleMonthFirst' : 'hearings.dateExample')
    const [typed, setTyped] = useState<Typed | null>(null)
    const [typing, setTyping] = useState(false)

    const problem = typed?.problem ?? null
    const report = useEffectEvent((message: string | null) => onProblem?.(message))
    // Before the next key, or a quick Enter would meet the problem of half a date.
    useLayoutEffect(() => void report(problem), [problem])

    const read = (text: string): Pick<Typed, 'date' | 'problem'> => {
        const { date, problem: fault } = readTypedDate(text, { countryCode, today, periodsFrom, ...yearRule })
        if (!date) return { date: null, problem: fault === 'empty' ? null : t(`hearings.date.${fault}`, { example }) }
        if (after && date <= after)
            return { date: null, problem: t('hearings.dateTooEarly', { date: shortDate(after) }) }
        return { date, problem: null }
    }
    const reading = (text: string): Typed => ({ ...read(text), text, inferred: lacksYear(text, countryCode) })
    const take = (text: string): void => {
        const next = reading(text)
        setTyped(next)
        if (next.date !== value || (next.date && next.inferred !== typed?.inferred)) onChange(next.date, next.inferred)
    }

    // Only a change from outside replaces the text. In a phone's panel, `value` comes a render after each key.
    const { rangeStart } = props
    const [last, setLast] = useState({ value, picks, rangeStart })
    if (last.value !== value || last.picks !== picks || last.rangeStart !== rangeStart) {
        setLast({ value, picks, rangeStart })
        if (typed?.date !== value || last.picks !== picks) setTyped(null)
        else if (last.rangeStart !== rangeStart) setTyped(reading(typed.text))
    }
    // The end of a range follows its start, also where the start is typed second.
    const followStart = useEffectEvent(() => typed && typed.date !== value && onChange(typed.date, typed.inferred))
    useEffect(() => void followStart(), [rangeStart])

    // Half a date is not yet a mistake.
    const error = (typing ? null : problem) ?? props.error
    const look = useInputLook(error)
    return (
        <View style={styles.whole}>
            <View style={styles.labels}>
                <AppText variant="label" tone="secondary">
                    {label}
                </AppText>
                {!!value && (
                    <AppText variant="label" bold>
                        {longDate(value)}
                    </AppText>
                )}
            </View>
            <View style={styles.line}>
                <View style={styles.box}>
                    <TextBox
                        ref={inputRef}
                        aria-label={label}
                        aria-invalid={!!error}
                        value={typed?.text ?? (value ? shortDate(value) : '')}
                        placeholder={t('hearings.datePlaceholder', { example })}
                        placeholderTextColor={usePalette().secondary}
                        keyboardType="numbers-and-punctuation"
                        autoComplete="off"
                        autoCorrect={false}
                        {...selectOnFocus()}
                        blurOnSubmit={!onSubmit}
                        onChangeText={(text) => {
                            setTyping(true)
                            take(text)
                        }}
                        onBlur={() => setTyping(false)}
                        onSubmitEditing={() => {
                            setTyping(false)
                            onSubmit?.()
                        }}
                        style={[look, styles.input]}
                    />
                    <View style={styles.toggle}>
                        <IconButton
                            icon={calendar === 'hide' ? 'angle-up' : 'calendar'}
                            name={t(`hearings.${calendar}Calendar`, { label })}
                            onPress={() => {
                                Keyboard.dismiss()
                                props.onCalendar()
                            }}
                        />
                    </View>
                </View>
                {props.beside}
            </View>
            {!!error && (
                <AppText role="alert" variant="detail" tone="error">
                    {error}
                </AppText>
            )}
        </View>
    )
}

const styles = StyleSheet.create({
    whole: { gap: space.xs },
    labels: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.sm },
    line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
    box: { flex: 2 },
    input: { paddingRight: size.target },
    toggle: { position: 'absolute', top: 0, right: 0, bottom: 0, justifyContent: 'center' },
})
