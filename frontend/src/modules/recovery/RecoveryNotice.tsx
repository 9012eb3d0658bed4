import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { session } from '@/src/data/device'
import { useDiary, useDiaryValue } from '@/src/data/hooks/useDiary'
import { ExportRow } from '../export/ExportRow'
import { Banner } from '../kit/Banner'
import { Group } from '../kit/Group'
import { notify } from '../kit/notify'
import { Row } from '../kit/Row'
import { useSave } from '../sync/useSave'

/** Shows while this device holds rows that the server lacks, with the way to put them back and a way to save them. */
export function RecoveryNotice(): ReactNode {
    const { t } = useTranslation()
    const diary = useDiary()
    const lacks = useDiaryValue((state) => state.serverLacks)
    const { save, busy } = useSave()
    if (!lacks) return null
    if (lacks === 'unsent') return <Banner message={t('sync.lacks.unsent')} />
    const putBack = async (): Promise<void> => {
        await session.putBack(diary)
        if (!session.state.get().diary?.state.get().serverLacks) notify(t('sync.putBackDone'))
    }
    const ownsFirm = lacks === 'no_firm' && diary.member.role === 'owner'
    const plans = { label: t('sync.plans'), onPress: () => router.push('/settings/subscription') }
    const action = ownsFirm ? { label: t('sync.putBack'), busy, onPress: () => save(putBack) } : undefined
    return (
        <>
            <Banner
                tone="warning"
                message={t(ownsFirm ? 'sync.lacks.ownFirm' : `sync.lacks.${lacks}`, { firm: diary.firm.name })}
                action={lacks === 'expired' ? plans : action}
            />
            <Group>
                <ExportRow />
                {!ownsFirm && (lacks === 'no_firm' || lacks === 'removed') && (
                    <Row label={t('sync.ownFirm')} mark="chevron" onPress={() => router.push('/new-firm')} />
                )}
            </Group>
        </>
    )
}
