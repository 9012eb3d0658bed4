import type { ComponentProps, ReactNode } from 'react'
import { useMaskedInputProps } from 'react-native-mask-input'
import { TextField } from '../kit/TextField'

type Props = Omit<ComponentProps<typeof TextField>, 'value' | 'onChange' | 'onChangeText'> & {
    value: string | null
    /** Gets the number as typed, which `checkPhone` turns into E.164. */
    onChange: (typed: string | null) => void
}

// Lengths and groupings differ by country, so the mask only keeps out what no number holds.
function phoneMask(text = ''): RegExp[] {
    return text.split('').map(() => /[\p{Nd}+()\s/,-]/u)
}

export function PhoneField({ value, onChange, ...field }: Props): ReactNode {
    const masked = useMaskedInputProps({
        value: value ?? '',
        mask: phoneMask,
        onChangeText: (text) => onChange(text || null),
    })
    return (
        <TextField
            {...field}
            value={masked.value}
            onChangeText={masked.onChangeText}
            keyboardType="phone-pad"
            autoComplete="off"
        />
    )
}
