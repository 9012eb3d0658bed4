import { type ComponentProps, type ReactNode, useState } from 'react'
import { FormPanel } from './FormPanel'
import { TextField } from './TextField'

type Props = {
    title: string
    action: string
    /** Its `value` is the text to start from. */
    field: ComponentProps<typeof TextField>
    busy: boolean
    onSubmit: (text: string) => void
    onClose: () => void
}

/** Asks for one line of text. */
export function OneFieldPanel({ action, field, onSubmit, ...panel }: Props): ReactNode {
    const initial = field.value ?? ''
    const [typed, setTyped] = useState<string>()
    const text = typed ?? initial
    const onPress = (): void => onSubmit(text)
    return (
        <FormPanel {...panel} dirty={text !== initial} submit={{ label: action, onPress }}>
            <TextField {...field} value={text} autoFocus onChangeText={setTyped} onSubmitEditing={onPress} />
        </FormPanel>
    )
}
