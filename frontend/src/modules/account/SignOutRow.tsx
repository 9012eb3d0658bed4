import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { session } from '@/src/data/device'
import { notifier } from '@/src/platform/notifier'
import { forgetSharedFiles } from '@/src/platform/shareFile'
import { ask } from '../kit/ask'
import { Row } from '../kit/Row'
import { reconcileReminders } from '../reminders/reconcile'
import { useSave } from '../sync/useSave'

export function SignOutRow(): ReactNode {
    const { t } = useTranslation()
    const { save } = useSave()
    const signOut = async (): Promise<void> => {
        const edits = session.state.get().diary?.state.get().edits ?? []
        const count = edits.filter(({ acknowledged }) => !acknowledged).length
        const message = count > 0 ? t('account.signOutWaiting', { count }) : t('account.signOutMessage')
        const choices = [{ id: 'out', label: t('account.signOut'), danger: true }]
        if (!(await ask({ title: t('account.signOutTitle'), message, choices }))) return
        await save(async () => {
            forgetSharedFiles()
            await session.signOut()
            await reconcileReminders(null, notifier)
        })
    }
    return <Row label={t('account.signOut')} tone="error" onPress={signOut} />
}
