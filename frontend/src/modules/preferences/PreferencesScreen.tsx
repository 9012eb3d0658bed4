import { activeItems } from '@advocate-diary/domain/lists/choices'
import { CASE_LISTS } from '@advocate-diary/domain/model'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import type { Diary } from '@/src/data/diary'
import { useDiaryValue, useRows } from '@/src/data/hooks/useDiary'
import { SignOutRow } from '../account/SignOutRow'
import { ExportRow } from '../export/ExportRow'
import { Invitations } from '../firm/Invitations'
import { useAppearance } from '../kit/appearance'
import { Group } from '../kit/Group'
import { Page } from '../kit/Page'
import { Row } from '../kit/Row'
import { Segments } from '../kit/Segments'
import { ReminderSettings } from '../reminders/ReminderSettings'
import { LastBackupRow } from './LastBackupRow'
import { PracticeSettings } from './PracticeSettings'

const LOOKS = ['system', 'light', 'dark'] as const

function listSizes({ rows }: Diary): number[] {
    return CASE_LISTS.map((kind) => activeItems(rows.listOf(kind)).length)
}

export function PreferencesScreen(): ReactNode {
    const { t } = useTranslation()
    const { choice, setChoice } = useAppearance()
    const sizes = useRows(['listItems'], listSizes)
    const email = useDiaryValue((_state, diary) => diary.member.email)
    const plan = useDiaryValue((_state, diary) => diary.entitlement.state)
    const ownsFirm = useDiaryValue((_state, diary) => diary.member.role === 'owner')
    return (
        <Page title={t('preferences.title')}>
            <Invitations />
            <Group heading={t('preferences.lists')}>
                {CASE_LISTS.map((kind, at) => (
                    <Row
                        key={kind}
                        label={t(`preferences.list.${kind}`)}
                        value={String(sizes[at])}
                        mark="chevron"
                        onPress={() => router.push(`/settings/lists/${kind}`)}
                    />
                ))}
                <Row label={t('closures.title')} mark="chevron" onPress={() => router.push('/settings/closed-days')} />
            </Group>
            <ReminderSettings />
            <PracticeSettings />
            <Group padded heading={t('preferences.appearance')}>
                <Segments
                    label={t('preferences.appearance')}
                    choices={LOOKS.map((id) => ({ id, label: t(`preferences.look.${id}`) }))}
                    value={choice}
                    onChange={setChoice}
                />
            </Group>
            <Group heading={t('preferences.account')} footnote={email}>
                <Row
                    label={t('account.subscription')}
                    value={t(`account.state.${plan}`)}
                    mark="chevron"
                    onPress={() => router.push('/settings/subscription')}
                />
                <Row label={t('firm.title')} mark="chevron" onPress={() => router.push('/settings/firm')} />
                <Row label={t('preferences.devices')} mark="chevron" onPress={() => router.push('/settings/devices')} />
                {ownsFirm && <LastBackupRow />}
                <ExportRow />
                <SignOutRow />
            </Group>
        </Page>
    )
}
