import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { session } from '@/src/data/device'
import { agreesTo } from '../kit/ask'
import { Row } from '../kit/Row'
import { clearTraces } from '../reminders/clearTraces'
import { useSave } from '../sync/useSave'

export function SignOutRow(): ReactNode {
    const { t } = useTranslation()
    const { save } = useSave()
    const signOut = async (): Promise<void> => {
        const { rows, edits: count } = session.unsynced
        const losses = [rows && t('account.signOutLacking'), count && t('account.signOutWaiting', { count })]
        const message = losses.filter(Boolean).join(' ') || t('account.signOutMessage')
        if (!(await agreesTo(t('account.signOut'), { title: t('account.signOutTitle'), message }))) return
        await save(() => session.signOut().then(clearTraces))
    }
    return <Row label={t('account.signOut')} tone="error" onPress={signOut} />
}
