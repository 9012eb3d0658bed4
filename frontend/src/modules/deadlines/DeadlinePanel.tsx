import { shortDate } from '@advocate-diary/domain/dates/display'
import { deleteDeadline } from '@advocate-diary/domain/operations/deadlines/deleteDeadline'
import { updateDeadline } from '@advocate-diary/domain/operations/deadlines/updateDeadline'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDiary, useDiaryValue } from '@/src/data/hooks/useDiary'
import { useToday } from '@/src/data/hooks/useToday'
import { ActionButton } from '../kit/ActionButton'
import { agreesTo } from '../kit/ask'
import { FormPanel } from '../kit/FormPanel'
import { performOrRestore } from '../sync/restoring'
import { useSave } from '../sync/useSave'
import { DeadlineFields } from './DeadlineFields'
import { useDeadlineDraft } from './useDeadlineDraft'

type Props = { caseId: string; deadlineId?: string; onClose: () => void }

/** Adds a deadline, or changes or deletes one. */
export function DeadlinePanel({ caseId, deadlineId: id, onClose }: Props): ReactNode {
    const { t } = useTranslation()
    const diary = useDiary()
    const stored = useDiaryValue(() => (id ? diary.rows.get('deadlines', id) : undefined))
    const [openedOn] = useState(useToday())
    const draft = useDeadlineDraft(openedOn, stored)
    const { save, busy } = useSave()
    const write = async (): Promise<unknown> => {
        await draft.check()
        return id
            ? performOrRestore(diary, updateDeadline, { ...draft.changes, id })
            : draft.saveAfter(undefined, caseId)
    }
    const onPress = async (): Promise<void> => {
        if (!draft.dirty || (await save(write, t('deadlines.saved', { date: shortDate(draft.values.dueOn) }))))
            onClose()
    }
    const remove = async (id: string): Promise<void> => {
        const question = { title: t('deadlines.deleteTitle'), message: t('deadlines.deleteMessage') }
        const agreed = await agreesTo(t('deadlines.delete'), question)
        if (agreed && (await save(() => diary.perform(deleteDeadline, { id })))) onClose()
    }
    return (
        <FormPanel
            title={t(id ? 'deadlines.edit' : 'deadlines.add')}
            dirty={draft.dirty}
            submit={{ label: t('deadlines.save'), disabled: !id && !draft.dirty, onPress }}
            {...{ busy, onClose }}
        >
            <DeadlineFields draft={draft} onSubmit={onPress} />
            {!!id && <ActionButton kind="danger" label={t('deadlines.delete')} onPress={() => remove(id)} />}
        </FormPanel>
    )
}
