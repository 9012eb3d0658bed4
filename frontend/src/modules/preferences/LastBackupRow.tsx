import { addDays } from '@advocate-diary/domain/dates/days'
import type { LastBackup } from '@advocate-diary/domain/serverFacts'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useToday } from '@/src/data/hooks/useToday'
import { Row } from '../kit/Row'
import { momentText } from './momentText'
import { useServerFact } from './useServerFact'

export function LastBackupRow(): ReactNode {
    const { t } = useTranslation()
    const today = useToday()
    const { value } = useServerFact<LastBackup>('/backups/latest')
    const label = t('preferences.lastBackup')
    if (!value) return <Row label={label} value={value === null ? t('preferences.needsConnection') : null} />
    const { madeAt } = value
    const overdue = !madeAt || madeAt < addDays(today, -2)
    return (
        <Row
            label={label}
            value={madeAt ? momentText(madeAt, today) : t('preferences.noBackup')}
            detail={overdue ? t('preferences.backupOverdue') : null}
            tone={overdue ? 'warning' : undefined}
        />
    )
}
