import type { Fields } from '@advocate-diary/domain/model'
import { updateSettings } from '@advocate-diary/domain/operations/settings/updateSettings'
import { useState } from 'react'
import { useDiary, useDiaryValue } from '@/src/data/hooks/useDiary'
import { useCanEdit } from './useCanEdit'
import { reportFailure } from './useSave'

type Values = Fields<'settings'>

interface SettingsForm {
    settings: Values
    change(fields: Partial<Values>): void
    disabled: boolean
}

/** Settings save as they are changed. A change shows while it is being stored, so a typed time keeps its digits. */
export function useSettings(): SettingsForm {
    const diary = useDiary()
    const stored = useDiaryValue(() => diary.settings)
    const [storing, setStoring] = useState<Partial<Values>>()
    const change = (fields: Partial<Values>): void => {
        setStoring(fields)
        diary
            .perform(updateSettings, fields)
            .catch(reportFailure)
            .finally(() => setStoring((latest) => (latest === fields ? undefined : latest)))
    }
    return { settings: { ...stored, ...storing }, change, disabled: !useCanEdit() }
}
