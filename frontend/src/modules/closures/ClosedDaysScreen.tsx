import { compareText } from '@advocate-diary/domain/text/naturalOrder'
import { router } from 'expo-router'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import type { Diary } from '@/src/data/diary'
import { useDiary, useRows } from '@/src/data/hooks/useDiary'
import { useToday } from '@/src/data/hooks/useToday'
import { ActionButton } from '../kit/ActionButton'
import { joinFacts } from '../kit/facts'
import { Group } from '../kit/Group'
import { Page } from '../kit/Page'
import { Panel } from '../kit/Panel'
import { Row } from '../kit/Row'
import { labelOf } from '../lists/listItems'
import { useCanEdit } from '../sync/useCanEdit'
import { AffectedHearings } from './AffectedHearings'
import { DaysOffPanel } from './DaysOffPanel'
import { completed, type DaysOff, daysText, newDaysOff, SORTS, storedDaysOff } from './daysOff'
import { hearingsWithin, WITHIN_ROWS } from './hearingsWithin'

type Line = { days: DaysOff; past: boolean; label: string; detail: string; hearings: number }

/** Weekly ones first, and then by date. */
function linesOf(diary: Diary, today: string): Line[] {
    const { rows } = diary
    const orderOf = ({ startsOn, weekday, id }: DaysOff): string => `${startsOn ?? ''} ${weekday} ${id}`
    return [...rows.all('closures'), ...rows.all('leaves')]
        .filter(({ deletedAt }) => !deletedAt)
        .map(storedDaysOff)
        .sort((a, b) => compareText(orderOf(a), orderOf(b)))
        .map((days) => ({
            days,
            past: days.endsOn !== null && days.endsOn < today,
            label: days.reason ?? daysText(days),
            detail: joinFacts(days.reason && daysText(days), labelOf(rows, days.complexId)),
            hearings: hearingsWithin(diary, days, today).length,
        }))
}

export function ClosedDaysScreen(): ReactNode {
    const { t } = useTranslation()
    const diary = useDiary()
    const today = useToday()
    const canEdit = useCanEdit()
    const lines = useRows(WITHIN_ROWS, linesOf, today)
    const [editing, setEditing] = useState<DaysOff>()
    const [saved, setSaved] = useState<DaysOff>()
    const [withPast, setWithPast] = useState(false)

    const close = (): void => {
        setEditing(undefined)
        setSaved(undefined)
    }
    const showHearings = (days: DaysOff): void => {
        close()
        if (hearingsWithin(diary, days, today).length > 0) setSaved(completed(days))
    }
    const openCase = (caseId: string): void => {
        close()
        router.push(`/cases/${caseId}`)
    }
    return (
        <Page title={t('closures.title')} back="/settings">
            {SORTS.map((sort) => (
                <Group key={sort} heading={t(`closures.heading.${sort}`)} footnote={t(`closures.note.${sort}`)}>
                    {lines
                        .filter(({ days, past }) => days.sort === sort && (withPast || !past))
                        .map(({ days, label, detail, hearings }) => (
                            <Row
                                key={days.id}
                                label={label}
                                detail={joinFacts(detail, hearings > 0 && t('closures.hearings', { count: hearings }))}
                                mark="chevron"
                                onPress={() => setEditing(days)}
                            />
                        ))}
                    <Row
                        icon="plus"
                        tone="accent"
                        label={t(`closures.add.${sort}`)}
                        disabled={!canEdit}
                        onPress={() => setEditing(newDaysOff(diary.newId(), sort))}
                    />
                </Group>
            ))}
            {lines.some(({ past }) => past) && (
                <Group>
                    <Row
                        mark="switch"
                        label={t('closures.showPast')}
                        checked={withPast}
                        onPress={() => setWithPast(!withPast)}
                    />
                </Group>
            )}
            {editing && <DaysOffPanel initial={editing} onSaved={showHearings} onOpenCase={openCase} onClose={close} />}
            {saved && (
                <Panel
                    title={saved.reason?.trim() || daysText(saved)}
                    subtitle={t('closures.withinNote')}
                    onClose={close}
                    footer={<ActionButton label={t('kit.done')} onPress={close} />}
                >
                    <AffectedHearings days={saved} onOpen={openCase} />
                </Panel>
            )}
        </Page>
    )
}
