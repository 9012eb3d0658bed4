import { type ComponentProps, type ReactNode, useState } from 'react'
import { FormPanel } from '../kit/FormPanel'
import { TextField } from '../kit/TextField'
import { useSave } from '../sync/useSave'

type Props = {
    title: string
    action: string
    done: string
    field: ComponentProps<typeof TextField>
    onSubmit: (text: string) => Promise<void>
    onClose: () => void
}

export function OneFieldPanel({ title, action, done, field, onSubmit, onClose }: Props): ReactNode {
    const { save, errors, busy } = useSave()
    const [typed, setTyped] = useState<string>()
    const text = typed ?? field.value ?? ''
    const onPress = async (): Promise<void> => {
        if (await save(() => onSubmit(text), done)) onClose()
    }
    return (
        <FormPanel dirty={typed !== undefined} submit={{ label: action, onPress }} {...{ title, busy, onClose }}>
            <TextField
                {...field}
                value={text}
                error={Object.values(errors)[0]}
                autoFocus
                onChangeText={setTyped}
                onSubmitEditing={onPress}
            />
        </FormPanel>
    )
}
