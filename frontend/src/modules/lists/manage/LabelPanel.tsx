import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ActionButton } from '../../kit/ActionButton'
import { Panel } from '../../kit/Panel'
import { TextField } from '../../kit/TextField'

type Props = {
    title: string
    action: string
    initial: string
    hint?: string
    error?: string
    busy: boolean
    onSubmit: (label: string) => void
    onClose: () => void
}

/** Asks for one label. */
export function LabelPanel({ title, action, initial, hint, error, busy, onSubmit, onClose }: Props): ReactNode {
    const { t } = useTranslation()
    const [label, setLabel] = useState(initial)
    const submit = (): void => onSubmit(label)
    const footer = <ActionButton label={action} busy={busy} onPress={submit} />
    return (
        <Panel title={title} dirty={label !== initial} footer={footer} onClose={onClose}>
            <TextField
                autoFocus
                label={t('lists.label')}
                value={label}
                hint={hint}
                error={error}
                onChangeText={setLabel}
                onSubmitEditing={submit}
            />
        </Panel>
    )
}
