import { isRecorded } from '@advocate-diary/domain/caseRules'
import type { Case, Hearing } from '@advocate-diary/domain/model'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useDiary } from '@/src/data/hooks/useDiary'
import { OutcomePanel } from '../../hearings/OutcomePanel'
import { Group } from '../../kit/Group'
import { Row } from '../../kit/Row'
import { useCanEdit } from '../../sync/useCanEdit'
import { HearingPanel } from './HearingPanel'
import { TimelineRow } from './TimelineRow'

const FIRST_ROWS = 6

type Open = { panel: 'hearing'; id?: string } | { panel: 'outcome'; id: string }

/** The case's hearings, latest first. */
export function Timeline({ matter, hearings }: { matter: Case; hearings: readonly Hearing[] }): ReactNode {
    const { t } = useTranslation()
    const own = useDiary().userId === matter.ownerId
    const canEdit = useCanEdit(matter.ownerId)
    const [all, setAll] = useState(false)
    const [open, setOpen] = useState<Open | null>(null)
    const close = (): void => setOpen(null)
    const canAdd = own && matter.status === 'open'
    const shown = (all ? [...hearings] : hearings.slice(-FIRST_ROWS)).reverse()
    return (
        <View>
            <Group heading={t('cases.hearings')}>
                {canAdd && (
                    <Row
                        icon="plus"
                        tone="accent"
                        label={t('cases.addHearing')}
                        disabled={!canEdit}
                        onPress={() => setOpen({ panel: 'hearing' })}
                    />
                )}
                {!canAdd && hearings.length === 0 && <Row tone="secondary" label={t('cases.noHearings')} />}
                {shown.map((hearing) => (
                    <TimelineRow
                        key={hearing.id}
                        matter={matter}
                        hearing={hearing}
                        editable={canEdit}
                        onEdit={() => setOpen({ panel: isRecorded(hearing) ? 'outcome' : 'hearing', id: hearing.id })}
                        onRecord={() => setOpen({ panel: 'outcome', id: hearing.id })}
                    />
                ))}
                {hearings.length > FIRST_ROWS && (
                    <Row
                        tone="accent"
                        label={all ? t('cases.showFewer') : t('cases.showAll', { count: hearings.length })}
                        onPress={() => setAll(!all)}
                    />
                )}
            </Group>
            {open?.panel === 'outcome' && <OutcomePanel hearingId={open.id} onClose={close} />}
            {open?.panel === 'hearing' && (
                <HearingPanel matter={matter} hearings={hearings} hearingId={open.id} onClose={close} />
            )}
        </View>
    )
}
