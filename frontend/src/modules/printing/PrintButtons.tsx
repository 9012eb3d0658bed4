import type { CourtDay } from '@advocate-diary/domain/dayList'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useDiary } from '@/src/data/hooks/useDiary'
import { useShownOwner } from '@/src/modules/firm/WholeFirm'
import { IconButton } from '@/src/modules/kit/IconButton'
import { notify } from '@/src/modules/kit/notify'
import { printPage } from '@/src/platform/printer'
import { headingFor } from './headingFor'
import { listPage } from './listPage'

/** Prints the day that is on screen in one tap. */
export function PrintDayButton({ date, day }: { date: string; day: CourtDay[] }): ReactNode {
    const { t } = useTranslation()
    const diary = useDiary()
    const ownerId = useShownOwner()
    const print = (): void => {
        const html = listPage([{ date, courts: day }], headingFor(diary, { from: date, to: date }, ownerId))
        printPage(html).catch(() => notify(t('printing.failed'), { tone: 'error' }))
    }
    return day.length > 0 && <IconButton icon="print" name={t('printing.printDay')} onPress={print} />
}

export function ExportListButton({ date }: { date: string }): ReactNode {
    const { t } = useTranslation()
    const open = (): void => router.push({ pathname: '/print', params: { date } })
    return <IconButton icon="share-square-o" name={t('printing.open')} onPress={open} />
}
