import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useRows } from '@/src/data/hooks/useDiary'
import { useToday } from '@/src/data/hooks/useToday'
import { IconButton } from '../kit/IconButton'
import { countIncomplete, ENTRY_ROWS } from './entries'

export function IncompleteButton(): ReactNode {
    const { t } = useTranslation()
    const count = useRows(ENTRY_ROWS, countIncomplete, useToday())
    return (
        <IconButton icon="inbox" name={t('incomplete.name')} badge={count} onPress={() => router.push('/incomplete')} />
    )
}
