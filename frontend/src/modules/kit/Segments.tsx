import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { corner, space } from '@/src/constants/metrics'
import { AppText } from './AppText'
import { usePalette } from './appearance'
import { Tappable } from './Tappable'

export type Choice<Id extends string = string> = { id: Id; label: string }

type Props<Id extends string> = {
    /** The accessible name; wrap in a `Field` to show it too. */
    label: string
    choices: readonly Choice<Id>[]
    value: Id | null
    onChange: (id: Id) => void
    disabled?: boolean
}

export function Segments<Id extends string>({ label, choices, value, onChange, disabled }: Props<Id>): ReactNode {
    const palette = usePalette()
    const chosen = { backgroundColor: palette.strongWash, borderColor: palette.accent }
    return (
        <View role="radiogroup" aria-label={label} style={[styles.track, { backgroundColor: palette.fill }]}>
            {choices.map((choice) => (
                <Tappable
                    key={choice.id}
                    role="radio"
                    name={choice.label}
                    checked={choice.id === value}
                    disabled={disabled}
                    onPress={() => onChange(choice.id)}
                    style={[styles.segment, choice.id === value && chosen]}
                >
                    <AppText variant="label" centred>
                        {choice.label}
                    </AppText>
                </Tappable>
            ))}
        </View>
    )
}

const styles = StyleSheet.create({
    track: { flexDirection: 'row', borderRadius: corner.control },
    segment: { flex: 1, padding: space.xs, borderWidth: 1, borderColor: 'transparent', borderRadius: corner.control },
})
