import type { Gap } from '@advocate-diary/domain/caseRules'
import { addDays } from '@advocate-diary/domain/dates/days'
import type { Case } from '@advocate-diary/domain/model'
import { updateCase } from '@advocate-diary/domain/operations/cases/updateCase'
import { createHearing } from '@advocate-diary/domain/operations/hearings/createHearing'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDiary } from '@/src/data/hooks/useDiary'
import { useToday } from '@/src/data/hooks/useToday'
import { DateField } from '@/src/modules/dates/DateField'
import { ClientField } from '../clients/ClientField'
import { ActionButton } from '../kit/ActionButton'
import { TextField } from '../kit/TextField'
import { ListField } from '../lists/field/ListField'
import { useSave } from '../sync/useSave'

/** The field that fills one gap of a case. A choice saves at once; typing saves on Enter or Save. */
export function GapEditor({ matter, gap }: { matter: Case; gap: Gap }): ReactNode {
    const { t } = useTranslation()
    const diary = useDiary()
    const yesterday = addDays(useToday(), -1)
    const { save, errors, setErrors, busy } = useSave()
    const [typed, setTyped] = useState<string | null>(null)
    const [problem, setProblem] = useState<string | null>(null)
    const label = t(`incomplete.gap.${gap}`)
    const error = Object.values(errors)[0]
    const fill = async (value: string | null): Promise<void> => {
        if (!value?.trim()) return setErrors(problem ? { problem } : {})
        const { id, caseNumber } = matter
        const write = (): Promise<unknown> =>
            gap === 'nextHearing'
                ? diary.perform(createHearing, { id: diary.newId(), caseId: id, date: value })
                : diary.perform(updateCase, { id, [gap]: value })
        await save(write, t('incomplete.saved', { caseNumber, label }))
    }
    if (gap === 'clientId') return <ClientField value={null} error={error} onChange={fill} />
    if (gap === 'caseTypeId')
        return (
            <ListField
                kind="caseType"
                {...{ label, error }}
                value={null}
                caseNumber={matter.caseNumber}
                onChange={fill}
            />
        )
    if (gap === 'stageId')
        return (
            <ListField kind="stage" {...{ label, error }} value={null} caseTypeId={matter.caseTypeId} onChange={fill} />
        )
    const submit = (): Promise<void> => fill(typed)
    return (
        <>
            {gap === 'nextHearing' ? (
                <DateField
                    {...{ label, error }}
                    value={typed}
                    after={yesterday}
                    onChange={setTyped}
                    onProblem={setProblem}
                    onSubmit={submit}
                />
            ) : (
                <TextField
                    {...{ label, error }}
                    value={typed ?? ''}
                    autoCapitalize="words"
                    onChangeText={setTyped}
                    onSubmitEditing={submit}
                />
            )}
            {!!typed && (
                <ActionButton
                    label={t('incomplete.save')}
                    name={`${t('incomplete.save')} ${label}`}
                    busy={busy}
                    onPress={submit}
                />
            )}
        </>
    )
}
