import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDiary } from '@/src/data/hooks/useDiary'
import { useToday } from '@/src/data/hooks/useToday'
import { shareFile } from '@/src/platform/shareFile'
import { ProgressBar } from '../kit/ProgressBar'
import { Row } from '../kit/Row'
import { useSave } from '../sync/useSave'

export function ExportRow(): ReactNode {
    const { t } = useTranslation()
    const diary = useDiary()
    const today = useToday()
    const { save, busy } = useSave()
    const [progress, setProgress] = useState(0)
    const exportAll = async (): Promise<void> => {
        setProgress(0)
        const { buildExport } = await import('./buildExport')
        await shareFile(`advocate-diary-${today}.zip`, 'application/zip', await buildExport(diary, setProgress))
    }
    return (
        <Row
            label={t('export.all')}
            detail={t(busy ? 'export.working' : 'export.what')}
            disabled={busy}
            onPress={() => save(exportAll)}
        >
            {busy && <ProgressBar label={t('export.working')} value={progress} total={1} />}
        </Row>
    )
}
