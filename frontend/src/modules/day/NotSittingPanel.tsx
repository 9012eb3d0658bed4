import { isScheduled } from '@advocate-diary/domain/caseRules'
import { adjournHearings } from '@advocate-diary/domain/operations/hearings/adjournHearings'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useDiary } from '@/src/data/hooks/useDiary'
import { askAboutOutcomes } from '@/src/modules/dates/askAboutDate'
import { HearingDateField } from '@/src/modules/dates/HearingDateField'
import { courtName } from '@/src/modules/hearings/listWords'
import { ActionButton } from '@/src/modules/kit/ActionButton'
import { Panel } from '@/src/modules/kit/Panel'
import { PanelRows } from '@/src/modules/kit/PanelRows'
import { Pill, PillRow } from '@/src/modules/kit/Pill'
import { Row } from '@/src/modules/kit/Row'
import { Segments } from '@/src/modules/kit/Segments'
import { TextField } from '@/src/modules/kit/TextField'
import { useTicks } from '@/src/modules/kit/useTicks'
import { useSave } from '@/src/modules/sync/useSave'
import { useDays } from './useDays'

const REASONS = ['leave', 'strike', 'holiday'] as const
const REACHES = ['court', 'day'] as const

type Props = { date: string; courtId: string | undefined; onClose: () => void }

/** Adjourns a court's unrecorded hearings, or the whole day's, in one operation. */
export function NotSittingPanel({ date, courtId, onClose }: Props): ReactNode {
    const { t } = useTranslation()
    const diary = useDiary()
    const day = useDays()(date)
    const { save, errors, setErrors, busy } = useSave()
    const [reach, setReach] = useState<(typeof REACHES)[number]>('court')
    const [next, setNext] = useState<{ date: string | null; inferred?: boolean; awaited: boolean }>({
        date: null,
        awaited: false,
    })
    const [problem, setProblem] = useState<string | null>(null)
    // Ticking Date awaited starts the date afresh, with any half-typed text gone.
    const [awaitedTaps, setAwaitedTaps] = useState(0)
    const [reason, setReason] = useState('')
    const { ticked: leftOut, toggle } = useTicks()
    const courts = day.filter(({ court }) => reach === 'day' || court?.id === courtId)
    const waiting = courts
        .flatMap(({ entries }) => entries)
        .filter(({ hearing }) => isScheduled(hearing) && !hearing.tentative && hearing.ownerId === diary.userId)
    const chosen = waiting.filter(({ hearing }) => !leftOut.has(hearing.id))

    const adjourn = async (): Promise<void> => {
        const nextDate = next.date
        if (problem || (!nextDate && !next.awaited))
            return setErrors({ nextDate: problem ?? t('hearings.chooseAdjournment') })
        const heard = chosen.map(({ hearing }) => hearing)
        const moves = await askAboutOutcomes(
            diary,
            heard,
            nextDate ? { date: nextDate, inferred: next.inferred } : null,
        )
        if (!moves) return
        const hearings = heard.map(({ id }) => ({ id, moveHearingId: moves.get(id) }))
        const work = (): Promise<unknown> =>
            diary.perform(adjournHearings, { date, hearings, nextDate, outcome: reason || undefined })
        if (await save(work, t('hearings.adjournedCount', { count: hearings.length }))) onClose()
    }
    const footer = (
        <ActionButton
            label={t('hearings.adjournCount', { count: chosen.length })}
            disabled={chosen.length === 0}
            busy={busy}
            onPress={adjourn}
        />
    )
    return (
        <Panel
            tall
            title={t('hearings.notSitting')}
            subtitle={reach === 'court' ? courtName(diary.rows, courts[0]?.court, 'full') : t('hearings.reach.day')}
            dirty={reason !== ''}
            faultAtTop={errors.nextDate ? errors : undefined}
            onClose={onClose}
            footer={footer}
        >
            {day.length > 1 && (
                <Segments
                    label={t('hearings.reach')}
                    choices={REACHES.map((id) => ({ id, label: t(`hearings.reach.${id}`) }))}
                    value={reach}
                    onChange={setReach}
                />
            )}
            <HearingDateField
                key={awaitedTaps}
                label={t('hearings.nextDate')}
                open
                after={date}
                courtId={courtId}
                value={next.date}
                error={errors.nextDate}
                onChange={(chosenDate, inferred) =>
                    setNext({ date: chosenDate, inferred, awaited: next.awaited && !chosenDate })
                }
                onProblem={setProblem}
                onSubmit={adjourn}
            />
            <PanelRows>
                <Row
                    label={t('hearings.awaited')}
                    mark="checkbox"
                    checked={next.awaited}
                    onPress={() => {
                        setAwaitedTaps(awaitedTaps + 1)
                        setNext({ date: null, awaited: !next.awaited })
                    }}
                />
            </PanelRows>
            <View>
                <TextField
                    label={t('hearings.reason')}
                    value={reason}
                    error={errors.outcome}
                    onChangeText={setReason}
                />
                <PillRow>
                    {REASONS.map((id) => t(`hearings.reason.${id}`)).map((label) => (
                        <Pill key={label} label={label} selected={label === reason} onPress={() => setReason(label)} />
                    ))}
                </PillRow>
            </View>
            <PanelRows heading={t('hearings.toAdjourn')}>
                {waiting.map(({ hearing, matter }) => (
                    <Row
                        key={hearing.id}
                        label={matter.caseNumber}
                        detail={matter.title}
                        mark="checkbox"
                        checked={!leftOut.has(hearing.id)}
                        onPress={() => toggle(hearing.id)}
                    />
                ))}
            </PanelRows>
        </Panel>
    )
}
