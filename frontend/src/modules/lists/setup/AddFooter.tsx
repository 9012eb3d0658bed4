import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ActionButton } from '../../kit/ActionButton'
import { Banner } from '../../kit/Banner'
import { useCanEdit } from '../../sync/useCanEdit'
import type { Adding } from './useAddDrafts'

type Props = Adding & {
    count: number
    /** How many items get their blanks filled. */
    filled?: number
    disabled?: boolean
    onPress: () => void
}

export function AddFooter({ kind, count, filled = 0, busy, error, disabled = count === 0, onPress }: Props): ReactNode {
    const { t } = useTranslation()
    const canEdit = useCanEdit()
    const otherwise = filled > 0 ? t('listField.fill', { count: filled }) : t('listField.addNothing')
    return (
        <>
            {!!error && <Banner tone="error" message={error} />}
            <ActionButton
                label={count > 0 ? t(`listField.addCount.${kind}`, { count }) : otherwise}
                busy={busy}
                disabled={disabled || !canEdit}
                onPress={onPress}
            />
        </>
    )
}
