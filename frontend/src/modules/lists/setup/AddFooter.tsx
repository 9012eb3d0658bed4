import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ActionButton } from '../../kit/ActionButton'
import { Banner } from '../../kit/Banner'
import { useCanEdit } from '../../sync/useCanEdit'
import type { Adding } from './useAddDrafts'

type Props = Adding & { count: number; disabled?: boolean; onPress: () => void }

export function AddFooter({ kind, count, busy, error, disabled = count === 0, onPress }: Props): ReactNode {
    const { t } = useTranslation()
    const canEdit = useCanEdit()
    return (
        <>
            {!!error && <Banner tone="error" message={error} />}
            <ActionButton
                label={t(count > 0 ? `listField.addCount.${kind}` : 'listField.addNothing', { count })}
                busy={busy}
                disabled={disabled || !canEdit}
                onPress={onPress}
            />
        </>
    )
}
