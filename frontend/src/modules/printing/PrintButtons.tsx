import { localDate } from '@advocate-diary/domain/dates/days'
import type { CourtDay } from '@advocate-diary/domain/dayList'
import { deadlinesOfDay } from '@advocate-diary/domain/deadlines'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Platform } from 'react-native'
import { useDiary } from '@/src/data/hooks/useDiary'
import { PlainIconButton } from '@/src/modules/dates/plain/PlainIconButton'
import { useShownOwner } from '@/src/modules/firm/WholeFirm'
import { notify } from '@/src/modules/kit/notify'
import { printPage } from '@/src/platform/printer'
import { shareText } from '@/src/platform/shareText'
import { headingFor, type PageHeading } from './headingFor'
import { listPage } from './listPage'
import { listText } from './listText'

const SHARE = Platform.OS === 'web' ? 'printing.copyDay' : 'printing.shareDay'

/** Share and print the day that is on screen, each in one tap. */
export function DayOutputButtons({ date, day }: { date: string; day: CourtDay[] }): ReactNode {
    const { t } = useTranslation()
    const diary = useDiary()
    const ownerId = useShownOwner()
    if (day.length === 0) return null
    const heading = (): PageHeading => headingFor(diary, { from: date, to: date }, ownerId)
    const fail = (): void => notify(t('printing.failed'), { tone: 'error' })
    const share = (): void => {
        shareText(listText(date, day, heading())).then((how) => how === 'copied' && notify(t('printing.copied')), fail)
    }
    const print = (): void => {
        const deadlines = deadlinesOfDay(diary.rows, date, localDate(Date.now()), ownerId)
        printPage(listPage([{ date, courts: day, deadlines }], heading())).catch(fail)
    }
    return (
        <>
            <PlainIconButton icon="share-alt" name={t(SHARE)} onPress={share} />
            <PlainIconButton icon="print" name={t('printing.printDay')} onPress={print} />
        </>
    )
}

export function ExportListButton({ date }: { date: string }): ReactNode {
    const { t } = useTranslation()
    const open = (): void => router.push({ pathname: '/print', params: { date } })
    return <PlainIconButton icon="download" name={t('printing.open')} onPress={open} />
}
