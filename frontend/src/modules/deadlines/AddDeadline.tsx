import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ActionButton } from '../kit/ActionButton'
import { DeadlineFields } from './DeadlineFields'
import type { DeadlineDraft } from './useDeadlineDraft'

/** A deadline inside another form: one button, which unfolds its fields. */
export function AddDeadline({ draft }: { draft: DeadlineDraft }): ReactNode {
    const { t } = useTranslation()
    const [open, setOpen] = useState(draft.dirty)
    if (!open)
        return <ActionButton kind="plain" icon="flag-o" label={t('deadlines.add')} onPress={() => setOpen(true)} />
    const fold = (): void => {
        draft.set('text', '')
        draft.set('dueOn', '')
        draft.setProblem(null)
        setOpen(false)
    }
    return (
        <>
            <DeadlineFields draft={draft} />
            <ActionButton kind="text" label={t('deadlines.remove')} onPress={fold} />
        </>
    )
}
