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
}

export function Segments<Id extends string>({ label, choices, value, onChange }: Props<Id>): ReactNode {
    const palette = usePalette()
    const chosen = { backgroundColor: palette.strongWash, borderColor: palette.accent }
    return (
        <View role="radiogroup" aria-label={label} style={[styles.track, { backgroundColor: palette.fill }]}>
            {choices.map((choice, at) => (
                <Tappable
                    key={choice.id}
                    role="radio"
                    name={choice.label}
                    checked={choice.id === value}
                    onPress={() => onChange(choice.id)}
                    style={[styles.segment, choice.id === value && chosen]}
                >
                    {at > 0 && value !== choice.id && value !== choices[at - 1]?.id && (
                        <View style={[styles.divider, { backgroundColor: palette.disabled }]} />
                    )}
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
    divider: { position: 'absolute', top: space.md, bottom: space.md, left: -1, width: 1 },
    segment: { flex: 1, padding: space.xs, borderWidth: 1, borderColor: 'transparent', borderRadius: corner.control },
})
