import { isScheduled, isShared } from '@advocate-diary/domain/caseRules'
import { longDate } from '@advocate-diary/domain/dates/display'
import { type CourtDay, type DayEntry, dayList } from '@advocate-diary/domain/dayList'
import { shelvedBy } from '@advocate-diary/domain/lists/shelves'
import type { Case } from '@advocate-diary/domain/model'
import { assignHearings } from '@advocate-diary/domain/operations/hearings/assignHearings'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import type { Diary } from '@/src/data/diary'
import { useDiary, useRows } from '@/src/data/hooks/useDiary'
import { i18n } from '@/src/locales/i18n'
import { colleaguesOf } from '@/src/modules/firm/members'
import { ActionButton } from '@/src/modules/kit/ActionButton'
import { ask } from '@/src/modules/kit/ask'
import { ChoicePicker } from '@/src/modules/kit/ChoicePicker'
import { joinFacts } from '@/src/modules/kit/facts'
import { Panel } from '@/src/modules/kit/Panel'
import { PanelRows } from '@/src/modules/kit/PanelRows'
import { Row } from '@/src/modules/kit/Row'
import { useTicks } from '@/src/modules/kit/useTicks'
import { shortLabelOf } from '@/src/modules/lists/listItems'
import { useSave } from '@/src/modules/sync/useSave'
import { attendingFact, colleagueName } from './attendingFact'

/** The user's own hearings that are still to be heard that day, under their courts. */
function toAttendOn({ rows, userId }: Diary, date: string): CourtDay[] {
    const isOwn = ({ hearing }: DayEntry): boolean =>
        hearing.ownerId === userId && isScheduled(hearing) && !hearing.tentative
    return dayList(rows, date, userId)
        .map((court) => ({ ...court, entries: court.entries.filter(isOwn) }))
        .filter(({ entries }) => entries.length > 0)
}

async function agreesToShare(cases: readonly Case[], name: string): Promise<boolean> {
    const answer = await ask({
        title: i18n.t('colleagues.shareTitle', { count: cases.length }),
        message: i18n.t('colleagues.shareMessage', {
            name,
            cases: cases.map(({ caseNumber }) => caseNumber).join(', '),
        }),
        choices: [{ id: 'share', label: i18n.t('colleagues.share') }],
    })
    return answer !== null
}

type Props = {
    date: string
    /** Those ticked at first. */
    hearingIds?: readonly string[]
    onClose: () => void
}

/** Names who attends a day's hearings: one by one, a court at a time or a complex at a time. */
export function AttendingPanel({ date, hearingIds, onClose }: Props): ReactNode {
    const { t } = useTranslation()
    const diary = useDiary()
    const { save, errors, busy } = useSave()
    const [day] = useState(date)
    const courts = useRows(['hearings', 'cases', 'listItems'], toAttendOn, day)
    const colleagues = useRows(['members'], colleaguesOf)
    const [attendingId, setAttendingId] = useState(colleagues[0]?.userId ?? diary.userId)
    const { ticked, tickOnly } = useTicks(hearingIds)
    const chosen = courts.flatMap(({ entries }) => entries).filter(({ hearing }) => ticked.has(hearing.id))
    const asked = courts.filter(({ entries }) => entries.some(({ hearing }) => hearingIds?.includes(hearing.id)))
    const askedFirst = [...new Set([...asked, ...courts])]

    const assign = async (): Promise<void> => {
        const myself = attendingId === diary.userId
        const name = colleagueName(diary, attendingId)
        const unshared = myself ? [] : [...new Set(chosen.map(({ matter }) => matter))].filter((one) => !isShared(one))
        if (unshared.length > 0 && !(await agreesToShare(unshared, name))) return
        const input = {
            attendingId,
            hearingIds: chosen.map(({ hearing }) => hearing.id),
            shareCaseIds: unshared.map(({ id }) => id),
        }
        const done = t(myself ? 'colleagues.assignedSelf' : 'colleagues.assigned', { name, count: chosen.length })
        if (await save(() => diary.perform(assignHearings, input), done)) onClose()
    }
    const tickable = (entries: readonly DayEntry[]): { mark: 'checkbox'; checked: boolean; onPress: () => void } => {
        const ids = entries.map(({ hearing }) => hearing.id)
        const checked = ids.every((id) => ticked.has(id))
        const others = [...ticked].filter((id) => !ids.includes(id))
        return { mark: 'checkbox', checked, onPress: () => tickOnly(checked ? others : [...others, ...ids]) }
    }
    const placeRow = (place: CourtDay['court'], entries: readonly DayEntry[]): ReactNode =>
        place && (
            <Row
                key={place.id}
                tone="accent"
                label={t('colleagues.allOf', { place: place.label })}
                {...tickable(entries)}
            />
        )
    const hearingRow = (entry: DayEntry): ReactNode => (
        <Row
            key={entry.hearing.id}
            label={joinFacts(entry.matter.caseNumber, shortLabelOf(diary.rows, entry.court?.id))}
            detail={joinFacts(attendingFact(diary, entry.hearing), entry.matter.title)}
            {...tickable([entry])}
        />
    )
    return (
        <Panel
            title={t('colleagues.whoAttends')}
            subtitle={longDate(day)}
            onClose={onClose}
            footer={
                <ActionButton
                    label={t('colleagues.assign', { count: chosen.length })}
                    disabled={chosen.length === 0}
                    busy={busy}
                    onPress={assign}
                />
            }
        >
            <ChoicePicker
                label={t('colleagues.colleague')}
                error={errors.attendingId}
                choices={[
                    ...colleagues.map(({ userId, displayName }) => ({ id: userId ?? '', label: displayName })),
                    { id: diary.userId, label: t('colleagues.myself') },
                ]}
                value={attendingId}
                onChange={setAttendingId}
            />
            {[...shelvedBy(askedFirst, ({ complex }) => complex)].map(([complex, inComplex]) => (
                <PanelRows key={complex?.id ?? ''}>
                    {inComplex.length > 1 &&
                        placeRow(
                            complex,
                            inComplex.flatMap(({ entries }) => entries),
                        )}
                    {inComplex.flatMap(({ court, entries }) => [
                        entries.length > 1 && placeRow(court, entries),
                        ...entries.map(hearingRow),
                    ])}
                </PanelRows>
            ))}
        </Panel>
    )
}
