import type { SignedInDevice } from '@advocate-diary/domain/serverFacts'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useDiary } from '@/src/data/hooks/useDiary'
import { useToday } from '@/src/data/hooks/useToday'
import { agreesTo } from '../kit/ask'
import { EmptyLine } from '../kit/EmptyLine'
import { Group } from '../kit/Group'
import { Page } from '../kit/Page'
import { Row } from '../kit/Row'
import { Spinner } from '../kit/Spinner'
import { useSave } from '../sync/useSave'
import { momentText } from './momentText'
import { useServerFact } from './useServerFact'

export function DevicesScreen(): ReactNode {
    const { t } = useTranslation()
    const { api } = useDiary()
    const today = useToday()
    const { save, busy } = useSave()
    const { value, refresh } = useServerFact<{ items: SignedInDevice[] }>('/devices')
    const signOut = async (id: string, name: string): Promise<void> => {
        const question = { title: t('preferences.signOutTitle', { name }), message: t('preferences.signOutMessage') }
        if (!(await agreesTo(t('preferences.signOut'), question))) return
        await save(() => api.call('DELETE', `/devices/${id}`).finally(refresh), t('preferences.signedOut'))
    }
    return (
        <Page title={t('preferences.devices')} back="/settings">
            {value === undefined && <Spinner />}
            {value === null && (
                <EmptyLine
                    message={t('preferences.devicesOffline')}
                    action={{ label: t('preferences.tryAgain'), onPress: refresh }}
                />
            )}
            {value && (
                <Group footnote={t('preferences.devicesNote')}>
                    {value.items.map(({ id, name, lastSyncAt, current }) => {
                        const label = name || t('preferences.unnamedDevice')
                        return (
                            <Row
                                key={id}
                                label={label}
                                detail={t('preferences.lastSync', { when: momentText(lastSyncAt, today) })}
                                value={t(current ? 'preferences.thisDevice' : 'preferences.signOut')}
                                disabled={busy}
                                onPress={current ? undefined : () => signOut(id, label)}
                            />
                        )
                    })}
                </Group>
            )}
        </Page>
    )
}
