import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import type { Edit } from '@/src/data/edits/editQueue'
import { useDiary } from '@/src/data/hooks/useDiary'
import { ClientField } from '@/src/modules/clients/ClientField'
import { DateField } from '@/src/modules/dates/DateField'
import { ActionButton } from '@/src/modules/kit/ActionButton'
import { Panel } from '@/src/modules/kit/Panel'
import { Row } from '@/src/modules/kit/Row'
import { TextField } from '@/src/modules/kit/TextField'
import { ListField } from '@/src/modules/lists/field/ListField'
import { useSave } from '@/src/modules/sync/useSave'
import { type TypedField, typedFields } from './typedFields'

/** Changes what was typed in a refused edit, and sends it again. */
export function ChangeEditPanel({ edit, onClose }: { edit: Edit; onClose: () => void }): ReactNode {
    const { t } = useTranslation()
    const diary = useDiary()
    const { save, errors, setErrors, busy } = useSave()
    const [changes, setChanges] = useState<Record<string, unknown>>({})
    const [unread, setUnread] = useState<Record<string, string | null>>({})
    const control = ({ name, kind, value }: TypedField): ReactNode => {
        const onChange = (next: unknown): void => setChanges((earlier) => ({ ...earlier, [name]: next }))
        const error = errors[name] ?? (name in changes ? undefined : edit.refusal?.fields?.[name])
        const field = { label: t(`sync.field.${name}`), error }
        if (kind === 'flag')
            return (
                <Row
                    key={name}
                    label={field.label}
                    mark="switch"
                    checked={Boolean(value)}
                    onPress={() => onChange(!value)}
                />
            )
        // An amount is never the reason for a refusal, and is corrected on its case.
        if (kind === 'money') return null
        const text = value as string | null
        if (kind === 'text') return <TextField key={name} {...field} value={text ?? ''} onChangeText={onChange} />
        if (kind === 'client') return <ClientField key={name} error={error} value={text} onChange={onChange} />
        if (kind !== 'date') return <ListField key={name} {...field} kind={kind} value={text} onChange={onChange} />
        const onProblem = (problem: string | null): void => setUnread((earlier) => ({ ...earlier, [name]: problem }))
        return (
            <DateField
                key={name}
                {...field}
                value={text}
                past={name === 'filingDate'}
                onChange={onChange}
                onProblem={onProblem}
            />
        )
    }
    const send = async (): Promise<void> => {
        const problems = Object.entries(unread).filter((entry): entry is [string, string] => entry[1] !== null)
        if (problems.length > 0) setErrors(Object.fromEntries(problems))
        else if (await save(() => diary.retry(edit.id, changes))) onClose()
    }
    return (
        <Panel
            title={t('sync.change')}
            dirty={Object.keys(changes).length > 0}
            onClose={onClose}
            footer={<ActionButton label={t('sync.saveAndRetry')} busy={busy} onPress={send} />}
        >
            {typedFields({ ...edit.input, ...changes }).map(control)}
        </Panel>
    )
}
