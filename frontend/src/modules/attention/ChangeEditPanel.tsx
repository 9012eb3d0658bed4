import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import type { Edit } from '@/src/data/edits/editQueue'
import { useDiary } from '@/src/data/hooks/useDiary'
import { ClientField } from '@/src/modules/clients/ClientField'
import { askAboutDate, askAboutOutcomes } from '@/src/modules/dates/askAboutDate'
import { DateField } from '@/src/modules/dates/DateField'
import { HearingDateField } from '@/src/modules/dates/HearingDateField'
import { ActionButton } from '@/src/modules/kit/ActionButton'
import { Panel } from '@/src/modules/kit/Panel'
import { Row } from '@/src/modules/kit/Row'
import { TextField } from '@/src/modules/kit/TextField'
import { ListField } from '@/src/modules/lists/field/ListField'
import { useSave } from '@/src/modules/sync/useSave'
import { caseOf, hearingOf, type TypedField, typedFields } from './typedFields'

/** Changes what was typed in a refused edit, and sends it again. */
export function ChangeEditPanel({ edit, onClose }: { edit: Edit; onClose: () => void }): ReactNode {
    const { t } = useTranslation()
    const diary = useDiary()
    const { save, errors, setErrors, busy } = useSave()
    const [changes, setChanges] = useState<Record<string, unknown>>({})
    const [unread, setUnread] = useState<Record<string, string | null>>({})
    const [inferred, setInferred] = useState(false)
    const matter = caseOf(edit, diary.rows)
    const hearing = hearingOf(edit, diary.rows)
    const heardOn = (edit.input.heardOn ?? edit.input.date ?? hearing?.date) as string | undefined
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
        if (name === 'date' || name === 'nextDate') {
            const pick = (date: string | null, withoutYear: boolean): void => {
                setInferred(withoutYear)
                onChange(date)
            }
            const around = name === 'date' ? { hearing } : { after: heardOn }
            const place = { caseId: matter?.id, courtId: matter?.courtId, ...around }
            return (
                <HearingDateField key={name} {...field} {...place} value={text} onChange={pick} onProblem={onProblem} />
            )
        }
        return (
            <DateField
                key={name}
                {...field}
                value={text}
                past={name !== 'dueOn'}
                onChange={onChange}
                onProblem={onProblem}
            />
        )
    }
    const askAboutDates = async (): Promise<{ moveHearingId?: string } | null> => {
        const { date, nextDate } = changes as Record<string, string | null | undefined>
        if (nextDate) {
            const moves = await askAboutOutcomes(diary, hearing ? [hearing] : [], { date: nextDate, inferred })
            const [moveHearingId] = moves?.values() ?? []
            return moves && (moveHearingId ? { moveHearingId } : {})
        }
        const agreed = date ? await askAboutDate(diary, { date, inferred, caseId: matter?.id, hearing }) : {}
        return agreed && (agreed.move ? { moveHearingId: agreed.move.id } : {})
    }
    const send = async (): Promise<void> => {
        const problems = Object.entries(unread).filter((entry): entry is [string, string] => entry[1] !== null)
        if (problems.length > 0) return setErrors(Object.fromEntries(problems))
        const answers = await askAboutDates()
        if (answers && (await save(() => diary.retry(edit.id, { ...changes, ...answers })))) onClose()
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
