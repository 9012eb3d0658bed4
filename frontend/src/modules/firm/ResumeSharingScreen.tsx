import type { Case } from '@advocate-diary/domain/model'
import { Redirect } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useDiary, useDiaryValue, useRows } from '@/src/data/hooks/useDiary'
import { AppText } from '../kit/AppText'
import { Banner } from '../kit/Banner'
import { Group } from '../kit/Group'
import { useSave } from '../sync/useSave'
import { CaseTicks } from './CaseTicks'
import { MemberRow } from './MemberRow'
import { membersOf } from './members'
import { sharedCasesOf } from './sharedCases'

/** After a restore, shows who would see which cases before any is shared again. */
export function ResumeSharingScreen(): ReactNode {
    const { t } = useTranslation()
    const diary = useDiary()
    const { save, busy } = useSave()
    const paused = useDiaryValue(() => diary.member.sharingPaused)
    // A case that is not shown here turns private, so all of them must have arrived.
    const whole = useDiaryValue(({ loading, serverLacks }) => !loading && (serverLacks ?? 'refused') === 'refused')
    const cases = useRows(['cases'], sharedCasesOf, diary.userId)
    const readers = useRows(['members'], membersOf).filter(
        ({ status, userId }) => status !== 'removed' && userId !== diary.userId,
    )
    if (!paused) return <Redirect href="/settings/firm" />
    const resume = (ticked: Case[]): Promise<boolean> =>
        save(() => diary.writeNow('/sharing/resume', { caseIds: ticked.map(({ id }) => id) }), t('firm.resumed'))
    return (
        <CaseTicks
            title={t('firm.resume')}
            cases={cases}
            actionFor={(ticked) => ({ label: t('firm.resume'), busy, disabled: !whole, onPress: () => resume(ticked) })}
        >
            {!whole && <Banner message={t('firm.resumeWaits')} />}
            <AppText>{t('firm.resumeLead')}</AppText>
            {readers.length > 0 && (
                <Group heading={t('firm.readers')}>
                    {readers.map((member) => (
                        <MemberRow key={member.id} member={member} />
                    ))}
                </Group>
            )}
        </CaseTicks>
    )
}
