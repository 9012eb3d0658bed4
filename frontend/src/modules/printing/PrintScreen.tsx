import { addDays, addMonths } from '@advocate-diary/domain/dates/days'
import { type ReactNode, useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import type { Diary } from '@/src/data/diary'
import { useDiaryValue, useRows } from '@/src/data/hooks/useDiary'
import { DateField } from '@/src/modules/dates/DateField'
import { DAY_ROWS } from '@/src/modules/dates/dayRows'
import { useAskedDate } from '@/src/modules/dates/useAskedDate'
import { useShownOwner, WholeFirmSwitch } from '@/src/modules/firm/WholeFirm'
import { Banner } from '@/src/modules/kit/Banner'
import { Group } from '@/src/modules/kit/Group'
import { Page } from '@/src/modules/kit/Page'
import { Segments } from '@/src/modules/kit/Segments'
import { itemsOf } from '@/src/modules/lists/listItems'
import { LoadingProgress } from '@/src/modules/sync/LoadingProgress'
import { type ListedDay, listedDays, type Period } from './hearingList'
import { ListOutputs } from './ListOutputs'
import { PlaceFilter } from './PlaceFilter'

const WIDEST = 560

function usualPeriods(today: string): { id: string; from: string; to: string }[] {
    const first = `${today.slice(0, 7)}-01`
    return [
        { id: 'today', from: today, to: today },
        { id: 'tomorrow', from: addDays(today, 1), to: addDays(today, 1) },
        { id: 'week', from: today, to: addDays(today, 6) },
        { id: 'month', from: first, to: addDays(addMonths(first, 1), -1) },
    ]
}

function daysOf({ rows }: Diary, period: Period | null, ownerId: string | null): ListedDay[] {
    return period ? listedDays(rows, period, ownerId) : []
}

export function PrintScreen(): ReactNode {
    const { t } = useTranslation()
    const { today, date: start } = useAskedDate()
    const [{ from, to }, setRange] = useState<Record<'from' | 'to', string | null>>({ from: start, to: start })
    const [courtId, setCourtId] = useState<string>()
    const [complexId, setComplexId] = useState<string>()
    const hasComplexes = useDiaryValue((_, { rows }) => itemsOf(rows, 'complex').length > 0)
    const loading = useDiaryValue((state) => state.loading !== null)
    const periods = usualPeriods(today)
    const reversed = !!from && !!to && from > to
    const period = useMemo(
        () => (from && to && from <= to ? { from, to, courtId, complexId } : null),
        [from, to, courtId, complexId],
    )
    const days = useRows([...DAY_ROWS, 'deadlines'], daysOf, period, useShownOwner())
    return (
        <Page
            title={t('printing.title')}
            back="/"
            maxWidth={WIDEST}
            footer={<ListOutputs period={period} days={days} />}
        >
            {loading && <Banner tone="warning" message={t('printing.loading')} />}
            <LoadingProgress />
            <WholeFirmSwitch />
            <Segments
                label={t('printing.period')}
                choices={periods.map(({ id }) => ({ id, label: t(`printing.period.${id}`) }))}
                value={periods.find((usual) => usual.from === from && usual.to === to)?.id ?? null}
                onChange={(chosen) => setRange((range) => periods.find(({ id }) => id === chosen) ?? range)}
            />
            <Group padded>
                <DateField
                    label={t('printing.from')}
                    value={from}
                    near
                    onChange={(date) => setRange({ from: date, to })}
                />
                <DateField
                    label={t('printing.to')}
                    value={to}
                    from={from ?? undefined}
                    error={reversed ? t('printing.reversed') : undefined}
                    onChange={(date) => setRange({ from, to: date })}
                />
                {hasComplexes && <PlaceFilter kind="complex" value={complexId} onChange={setComplexId} />}
                <PlaceFilter kind="court" value={courtId} onChange={setCourtId} />
            </Group>
        </Page>
    )
}
