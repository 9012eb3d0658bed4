import { Picker } from '@react-native-picker/picker'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Platform, StyleSheet, type TextStyle, View } from 'react-native'
import { space } from '@/src/constants/metrics'
import { ActionButton } from './ActionButton'
import { usePalette } from './appearance'
import { Field, type FieldProps, useInputLook } from './Field'
import { FieldButton } from './FieldButton'
import { Icon } from './Icon'
import { Panel } from './Panel'
import type { Choice } from './Segments'
import { useEcho } from './useEcho'

type Props<Id extends string> = FieldProps & {
    choices: readonly Choice<Id>[]
    value: Id | null
    onChange: (id: Id) => void
    /** Shown while the value is none of the choices. To let users clear it, offer a choice whose id is ''. */
    placeholder?: string
}

export function ChoicePicker<Id extends string>({
    choices,
    value,
    onChange,
    placeholder,
    ...field
}: Props<Id>): ReactNode {
    const { t } = useTranslation()
    const palette = usePalette()
    const look = useInputLook(field.error)
    const [open, setOpen] = useState(false)
    const chosen = choices.find((choice) => choice.id === (value ?? ''))
    const items = chosen ? choices : [{ id: '', label: placeholder ?? t('kit.choose') }, ...choices]
    const [selected, select] = useEcho(chosen?.id ?? '', (id: string) => {
        const picked = choices.find((choice) => choice.id === id)
        if (picked) onChange(picked.id)
    })
    const picker = (
        <Picker<string>
            aria-label={field.label}
            accessibilityLabel={field.label}
            selectedValue={selected}
            onValueChange={select}
            dropdownIconColor={palette.secondary}
            itemStyle={{ color: palette.text }}
            style={
                Platform.OS === 'web'
                    ? [look, inBrowser, { backgroundColor: palette.surface }]
                    : { color: palette.text }
            }
        >
            {items.map((choice) => (
                <Picker.Item key={choice.id} value={choice.id} label={choice.label} />
            ))}
        </Picker>
    )
    if (Platform.OS !== 'ios') {
        return (
            <Field {...field}>
                <View style={Platform.OS === 'android' && [look, { paddingHorizontal: 0 }]}>
                    {picker}
                    {Platform.OS === 'web' && (
                        <View style={styles.arrow}>
                            <Icon name="angle-down" />
                        </View>
                    )}
                </View>
            </Field>
        )
    }
    const close = (): void => setOpen(false)
    return (
        <View>
            <FieldButton {...field} value={chosen?.label} placeholder={placeholder} onPress={() => setOpen(true)} />
            <Panel
                visible={open}
                title={field.label}
                onClose={close}
                footer={<ActionButton label={t('kit.done')} onPress={close} />}
            >
                {picker}
            </Panel>
        </View>
    )
}

// The browser's own arrow touches the border, and a long label runs under it.
const inBrowser = {
    appearance: 'none',
    fontFamily: 'System',
    textOverflow: 'ellipsis',
    paddingRight: space.xl,
} as TextStyle

const styles = StyleSheet.create({
    arrow: {
        position: 'absolute',
        top: 0,
        right: space.md,
        bottom: 0,
        justifyContent: 'center',
        pointerEvents: 'none',
    },
})
