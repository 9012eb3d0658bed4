import { type LooseEnds, looseEndsOf } from '@advocate-diary/domain/hearings/listed'
import { LIMITS } from '@advocate-diary/domain/limits'
import { router } from 'expo-router'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import type { Diary } from '@/src/data/diary'
import { stuckEdits } from '@/src/data/edits/editQueue'
import { useDiaryValue, useRows } from '@/src/data/hooks/useDiary'
import { useToday } from '@/src/data/hooks/useToday'
import { ClashCard } from '@/src/modules/clashes/ClashCard'
import { openClashes } from '@/src/modules/clashes/sides'
import { ReportList } from '@/src/modules/colleagues/ReportList'
import { UnattendedList } from '@/src/modules/colleagues/UnattendedList'
import { ActionButton } from '@/src/modules/kit/ActionButton'
import { EmptyLine } from '@/src/modules/kit/EmptyLine'
import { Group } from '@/src/modules/kit/Group'
import { Page } from '@/src/modules/kit/Page'
import { Row } from '@/src/modules/kit/Row'
import { StuckEdit } from './StuckEdit'

const WATCHED = ['cases', 'hearings', 'clashes', 'reports'] as const

function looseEnds({ rows, userId }: Diary, today: string): LooseEnds {
    return looseEndsOf(rows, userId, today)
}

/** All that waits for the user's word: colleagues' reports, clashes, hearings handed back, and refused edits. */
export function AttentionScreen(): ReactNode {
    const { t } = useTranslation()
    const edits = stuckEdits(useDiaryValue((state) => state.edits))
    const { reports, unattended, unrecorded } = useRows(WATCHED, looseEnds, useToday())
    const clashes = useRows(WATCHED, openClashes)
    const [shown, setShown] = useState<number>(LIMITS.page)
    const isEmpty = [reports, clashes, unattended, edits].every(({ length }) => length === 0)
    return (
        <Page title={t('sync.attention')} back="/">
            {isEmpty && <EmptyLine message={t('sync.attentionEmpty')} />}
            {unrecorded.length > 0 && (
                <Group>
                    <Row
                        label={t('hearings.loose.unrecorded', { count: unrecorded.length })}
                        mark="chevron"
                        onPress={() => router.push('/incomplete')}
                    />
                </Group>
            )}
            <ReportList reports={reports} />
            {clashes.slice(0, shown).map((sides) => (
                <ClashCard key={sides.clash.id} sides={sides} />
            ))}
            {clashes.length > shown && (
                <ActionButton
                    kind="plain"
                    label={t('clashes.more', { count: clashes.length - shown })}
                    onPress={() => setShown(shown + LIMITS.page)}
                />
            )}
            <UnattendedList hearings={unattended} />
            {edits.map((edit) => (
                <StuckEdit key={edit.id} edit={edit} />
            ))}
        </Page>
    )
}
