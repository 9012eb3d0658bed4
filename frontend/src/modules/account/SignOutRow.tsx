import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { session } from '@/src/data/device'
import { unsentOf } from '@/src/data/edits/editQueue'
import { notifier } from '@/src/platform/notifier'
import { forgetSharedFiles } from '@/src/platform/shareFile'
import { agreesTo } from '../kit/ask'
import { Row } from '../kit/Row'
import { reconcileReminders } from '../reminders/reconcile'
import { useSave } from '../sync/useSave'

export function SignOutRow(): ReactNode {
    const { t } = useTranslation()
    const { save } = useSave()
    const signOut = async (): Promise<void> => {
        const count = unsentOf(session.state.get().diary?.state.get().edits).length
        const message = count > 0 ? t('account.signOutWaiting', { count }) : t('account.signOutMessage')
        if (!(await agreesTo(t('account.signOut'), { title: t('account.signOutTitle'), message }))) return
        await save(async () => {
            forgetSharedFiles()
            await session.signOut()
            await reconcileReminders(null, notifier)
        })
    }
    return <Row label={t('account.signOut')} tone="error" onPress={signOut} />
}
