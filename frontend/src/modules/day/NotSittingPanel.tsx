import { isScheduled } from '@advocate-diary/domain/caseRules'
import type { CourtDay } from '@advocate-diary/domain/dayList'
import { adjournHearings } from '@advocate-diary/domain/operations/hearings/adjournHearings'
import { nextHearingIdFor } from '@advocate-diary/domain/operations/hearings/nextHearing'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useDiary } from '@/src/data/hooks/useDiary'
import { HearingDateField } from '@/src/modules/dates/HearingDateField'
import { ActionButton } from '@/src/modules/kit/ActionButton'
import { Panel } from '@/src/modules/kit/Panel'
import { PanelRows } from '@/src/modules/kit/PanelRows'
import { Pill, PillRow } from '@/src/modules/kit/Pill'
import { Row } from '@/src/modules/kit/Row'
import { Segments } from '@/src/modules/kit/Segments'
import { TextField } from '@/src/modules/kit/TextField'
import { useTicks } from '@/src/modules/kit/useTicks'
import { useSave } from '@/src/modules/sync/useSave'

const REASONS = ['leave', 'strike', 'holiday'] as const
const REACHES = ['court', 'day'] as const

type Props = { date: string; day: CourtDay[]; courtId: string | undefined; onClose: () => void }

/** Adjourns a court's unrecorded hearings, or the whole day's, in one operation. */
export function NotSittingPanel({ date, day, courtId, onClose }: Props): ReactNode {
    const { t } = useTranslation()
    const diary = useDiary()
    const { save, errors, setErrors, busy } = useSave()
    const [reach, setReach] = useState<(typeof REACHES)[number]>('court')
    const [next, setNext] = useState<{ date: string | null; awaited: boolean }>({ date: null, awaited: false })
    const [problem, setProblem] = useState<string | null>(null)
    const [reason, setReason] = useState('')
    const { ticked: leftOut, toggle } = useTicks()
    const courts = day.filter(({ court }) => reach === 'day' || court?.id === courtId)
    const waiting = courts
        .flatMap(({ entries }) => entries)
        .filter(({ hearing }) => isScheduled(hearing) && hearing.ownerId === diary.userId)
    const chosen = waiting.filter(({ hearing }) => !leftOut.has(hearing.id))

    const adjourn = async (): Promise<void> => {
        const nextDate = next.date
        if (!nextDate && !next.awaited) return setErrors({ nextDate: problem ?? t('hearings.chooseAdjournment') })
        const hearings = chosen.map(({ hearing, matter }) => ({
            id: hearing.id,
            heardCourtId: matter.courtId,
            heardStageId: matter.stageId,
            nextHearingId: nextDate ? nextHearingIdFor(hearing, nextDate, diary.rows) : undefined,
        }))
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
            title={t('hearings.notSitting')}
            subtitle={reach === 'court' ? courts[0]?.court?.label : t('hearings.reach.day')}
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
                label={t('hearings.nextDate')}
                open
                after={date}
                courtId={courtId}
                value={next.date}
                error={errors.nextDate}
                onChange={(chosenDate) => setNext({ date: chosenDate, awaited: next.awaited && !chosenDate })}
                onProblem={setProblem}
                onSubmit={adjourn}
            />
            <PanelRows>
                <Row
                    label={t('hearings.awaited')}
                    mark="checkbox"
                    checked={next.awaited}
                    onPress={() => setNext({ date: null, awaited: !next.awaited })}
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
