import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Group } from '../../kit/Group'
import { Panel } from '../../kit/Panel'
import { Pill } from '../../kit/Pill'
import { Row } from '../../kit/Row'
import type { Choice } from '../../kit/Segments'

type PillProps = { label: string; value: string | undefined; onPress: () => void }

export function FilterPill({ label, value, onPress }: PillProps): ReactNode {
    const { t } = useTranslation()
    const name = t('cases.filterBy', { label, value: value ?? t('cases.any') })
    return <Pill label={value ?? label} name={name} icon="angle-down" selected={!!value} onPress={onPress} />
}

type Props = {
    label: string
    choices: readonly Choice[]
    value: string | undefined
    onChoose: (id: string | undefined) => void
}

/** A filter with a few choices, and "Any". */
export function ChoicePill({ label, choices, value, onChoose }: Props): ReactNode {
    const { t } = useTranslation()
    const [open, setOpen] = useState(false)
    const choose = (id: string | undefined): void => {
        setOpen(false)
        onChoose(id)
    }
    return (
        <>
            <FilterPill
                label={label}
                value={choices.find(({ id }) => id === value)?.label}
                onPress={() => setOpen(true)}
            />
            <Panel visible={open} title={label} onClose={() => setOpen(false)}>
                <Group>
                    {[{ id: undefined, label: t('cases.any') }, ...choices].map((choice) => (
                        <Row
                            key={choice.id ?? ''}
                            label={choice.label}
                            mark="tick"
                            checked={choice.id === value}
                            onPress={() => choose(choice.id)}
                        />
                    ))}
                </Group>
            </Panel>
        </>
    )
}
