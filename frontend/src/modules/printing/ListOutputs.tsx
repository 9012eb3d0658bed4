import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { space } from '@/src/constants/metrics'
import { useDiary } from '@/src/data/hooks/useDiary'
import { useShownOwner } from '@/src/modules/firm/WholeFirm'
import { ActionButton } from '@/src/modules/kit/ActionButton'
import { AppText } from '@/src/modules/kit/AppText'
import { notify } from '@/src/modules/kit/notify'
import { printPage, sharePdf } from '@/src/platform/printer'
import { shareFile } from '@/src/platform/shareFile'
import { joinFacts } from '../kit/facts'
import { headingFor, type PageHeading } from './headingFor'
import { hearingsIn, type ListedDay, type Period } from './hearingList'
import { listPage } from './listPage'
import { listSheet } from './listSheet'

/** About 200 pages. Laying out many more stalls a phone. */
const MOST_PRINTED = 5000

type Output = 'print' | 'pdf' | 'csv'

async function send(output: Output, days: ListedDay[], heading: PageHeading): Promise<void> {
    if (output === 'print') return printPage(listPage(days, heading))
    if (output === 'pdf') return sharePdf?.(`${heading.title}.pdf`, listPage(days, heading))
    const { writeCsv } = await import('@/src/data/largeTools')
    await shareFile(`${heading.title}.csv`, 'text/csv', writeCsv(...listSheet(days, heading)))
}

/** What the chosen period holds, and the ways to take it out. */
export function ListOutputs({ period, days }: { period: Period | null; days: ListedDay[] }): ReactNode {
    const { t } = useTranslation()
    const diary = useDiary()
    const ownerId = useShownOwner()
    const [sending, setSending] = useState<Output | null>(null)
    const count = hearingsIn(days)
    const due = days.flatMap(({ deadlines }) => deadlines).length
    const tooLong = count > MOST_PRINTED
    const summary = (): string => {
        if (!period) return t('printing.noPeriod')
        if (days.length === 0) return t(period.courtId || period.complexId ? 'printing.noneInCourt' : 'printing.none')
        if (tooLong) return t('printing.tooLong', { count, most: MOST_PRINTED })
        return joinFacts(
            t('hearings.count', { count }),
            due > 0 && t('deadlines.count', { count: due }),
            t('printing.days', { count: days.length }),
        )
    }
    const action = (output: Output) => ({
        label: t(`printing.${output}`),
        busy: sending === output,
        disabled: output === 'csv' ? count === 0 : days.length === 0 || tooLong,
        onPress(): void {
            if (!period || sending) return
            setSending(output)
            send(output, days, headingFor(diary, period, ownerId))
                .catch(() => notify(t('printing.failed'), { tone: 'error' }))
                .finally(() => setSending(null))
        },
    })
    return (
        <>
            <AppText role="status" variant="label" centred tone={days.length === 0 || tooLong ? 'warning' : 'text'}>
                {summary()}
            </AppText>
            <ActionButton {...action('print')} icon="print" />
            <View style={styles.files}>
                {sharePdf && <ActionButton {...action('pdf')} kind="plain" style={styles.file} />}
                <ActionButton {...action('csv')} kind="plain" style={styles.file} />
            </View>
        </>
    )
}

const styles = StyleSheet.create({ files: { flexDirection: 'row', gap: space.sm }, file: { flex: 1 } })
