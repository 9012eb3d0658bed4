import { daysBetween } from '@advocate-diary/domain/dates/days'
import { shortDate } from '@advocate-diary/domain/dates/display'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import type { Diary } from '@/src/data/diary'
import { useDiaryValue, useRows } from '@/src/data/hooks/useDiary'
import { useToday } from '@/src/data/hooks/useToday'
import { Banner } from '../kit/Banner'
import { Invitations } from './Invitations'
import { colleaguesOf } from './members'
import { sharedCasesOf } from './sharedCases'

const NOTICE_DAYS = 7

/** Whether a restore keeps any case from a colleague who is meant to see it. */
function holdsBackCases(diary: Diary): boolean {
    return (
        diary.member.sharingPaused &&
        colleaguesOf(diary).some(({ status }) => status === 'active') &&
        sharedCasesOf(diary, diary.userId).length > 0
    )
}

export function PausedSharing(): ReactNode {
    const { t } = useTranslation()
    if (!useRows(['members', 'cases'], holdsBackCases)) return null
    const action = { label: t('firm.resume'), onPress: () => router.push('/settings/resume-sharing') }
    return <Banner tone="warning" message={t('firm.paused')} action={action} />
}

function EndingTrial(): ReactNode {
    const { t } = useTranslation()
    const today = useToday()
    const { state, trialEndsAt } = useDiaryValue((_state, diary) => diary.entitlement)
    const left = daysBetween(today, trialEndsAt)
    if (state !== 'trial' || left > NOTICE_DAYS) return null
    const message = t(left === 0 ? 'firm.trialEndsToday' : 'firm.trialEnds', { day: shortDate(trialEndsAt, today) })
    const action = { label: t('sync.plans'), onPress: () => router.push('/settings/subscription') }
    return <Banner tone="warning" message={message} action={action} />
}

/** What the user has to decide about their firm: sharing after a restore, the end of the trial, and invitations. */
export function FirmNotices(): ReactNode {
    return (
        <>
            <PausedSharing />
            <EndingTrial />
            <Invitations />
        </>
    )
}
