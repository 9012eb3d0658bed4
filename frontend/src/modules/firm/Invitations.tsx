import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { session } from '@/src/data/device'
import { unsentOf } from '@/src/data/edits/editQueue'
import { useSessionState } from '@/src/data/hooks/useDiary'
import { ask } from '../kit/ask'
import { Banner } from '../kit/Banner'
import { useSave } from '../sync/useSave'

/** The invitations that wait for this user. Nobody joins a firm unasked. */
export function Invitations(): ReactNode {
    const { t } = useTranslation()
    const { account, diary } = useSessionState()
    const { save, busy } = useSave()
    const join = async (id: string, firm: string): Promise<void> => {
        await diary?.sync()
        const waiting = unsentOf(diary?.state.get().edits).length > 0
        const message = t(waiting ? 'firm.joinWaiting' : account?.firm ? 'firm.joinLeaving' : 'firm.joinMessage')
        if (
            !(await ask({
                title: t('firm.joinTitle', { firm }),
                message,
                choices: [{ id: 'join', label: t('firm.joinFirm') }],
            }))
        )
            return
        await session.acceptInvitation(id)
        router.replace('/')
    }
    return account?.invitations.map(({ id, firmName: firm }) => (
        <Banner
            key={id}
            message={t('firm.invited', { firm })}
            action={{ label: t('firm.join'), disabled: busy, onPress: () => save(() => join(id, firm)) }}
        />
    ))
}
