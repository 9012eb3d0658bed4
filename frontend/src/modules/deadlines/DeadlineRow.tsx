import { shortDate } from '@advocate-diary/domain/dates/display'
import type { Deadline } from '@advocate-diary/domain/deadlines'
import { updateDeadline } from '@advocate-diary/domain/operations/deadlines/updateDeadline'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import type { Tone } from '@/src/constants/palette'
import { useDiary } from '@/src/data/hooks/useDiary'
import { useToday } from '@/src/data/hooks/useToday'
import { i18n } from '@/src/locales/i18n'
import { joinFacts } from '../kit/facts'
import { Row } from '../kit/Row'
import { RowMark } from '../kit/RowMark'
import { Tappable } from '../kit/Tappable'
import { useCanEdit } from '../sync/useCanEdit'
import { useSave } from '../sync/useSave'

/** When a deadline is due, in words and in colour. */
export function dueOf({ dueOn, done }: Deadline, today: string): { text: string; tone?: Tone } {
    const date = shortDate(dueOn, today)
    if (done) return { text: i18n.t('deadlines.wasDue', { date }), tone: 'secondary' }
    if (dueOn < today) return { text: i18n.t('deadlines.overdue', { date }), tone: 'error' }
    return dueOn === today
        ? { text: i18n.t('deadlines.dueToday'), tone: 'warning' }
        : { text: i18n.t('deadlines.due', { date }) }
}

/** `about` follows the date: the deadline's case, where the page does not say it. */
type Props = { deadline: Deadline; about?: string; onPress?: () => void }

export function DeadlineRow({ deadline, about, onPress }: Props): ReactNode {
    const { t } = useTranslation()
    const diary = useDiary()
    const today = useToday()
    const canEdit = useCanEdit(deadline.ownerId)
    const { save } = useSave()
    const { id, text, done } = deadline
    const due = dueOf(deadline, today)
    const toggle = (): unknown =>
        save(
            () => diary.perform(updateDeadline, { id, done: !done }),
            t(done ? 'deadlines.unticked' : 'deadlines.ticked'),
        )
    return (
        <Row
            icon="flag-o"
            label={text}
            tone={due.tone}
            detail={joinFacts(due.text, about)}
            onPress={onPress}
            trailing={
                <Tappable
                    role="checkbox"
                    name={t('deadlines.tick', { text })}
                    checked={done}
                    disabled={!canEdit}
                    style={styles.tick}
                    onPress={toggle}
                >
                    <RowMark mark="checkbox" checked={done} />
                </Tappable>
            }
        />
    )
}

const styles = StyleSheet.create({ tick: { alignItems: 'center' } })
