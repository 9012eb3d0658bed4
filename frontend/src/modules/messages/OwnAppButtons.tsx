import { logOpenedMessage } from '@advocate-diary/domain/operations/messages/logOpenedMessage'
import { Refusal } from '@advocate-diary/domain/refusal'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { space } from '@/src/constants/metrics'
import { useDiary } from '@/src/data/hooks/useDiary'
import { isApple, openInApp, openShareSheet } from '@/src/platform/ownApps'
import { shareText } from '@/src/platform/shareText'
import { ActionButton } from '../kit/ActionButton'
import { notify } from '../kit/notify'
import { useSave } from '../sync/useSave'
import type { Outgoing } from './sending'

type Props = {
    draft: Omit<Outgoing, 'id'>
    to: string | null
    disabled: boolean
    /** Throws if the text should not go as it is. */
    check: () => void
    onOpened: () => void
}

function linkTo(to: string, { channel, body }: Props['draft'], subject: string): string {
    if (channel === 'sms') return `sms:${to}${isApple ? '&' : '?'}body=${encodeURIComponent(body)}`
    const mailbox = to.split('@').map(encodeURIComponent).join('@')
    return `mailto:${mailbox}?subject=${encodeURIComponent(subject)}&body=${encodeURIComponent(body.replace(/\r?\n/g, '\r\n'))}`
}

/** Hands the text to the device's own SMS app, mail app or share sheet. None of them needs the server. */
export function OwnAppButtons({ draft, to, disabled, check, onOpened }: Props): ReactNode {
    const { t } = useTranslation()
    const diary = useDiary()
    const [id] = useState(() => diary.newId())
    const { save, busy } = useSave()
    const log = async (recipient: string): Promise<void> => {
        await diary.perform(logOpenedMessage, { ...draft, id, to: recipient })
        onOpened()
        notify(t('messages.viaDevice'), { tone: 'info' })
    }
    const open = async (address: string): Promise<void> => {
        check()
        await openInApp(linkTo(address, draft, diary.rows.get('cases', draft.caseId)?.caseNumber ?? '')).catch(() => {
            throw new Refusal(0, 'no_app', t(`messages.noApp.${draft.channel}`))
        })
        await log(address)
    }
    const share = async (): Promise<void> => {
        check()
        if (!openShareSheet) await shareText(draft.body).then(() => notify(t('messages.copied')))
        else if (await openShareSheet(draft.body)) await log('')
    }
    return (
        <View style={styles.buttons}>
            <ActionButton
                kind="plain"
                label={t(`messages.open.${draft.channel}`)}
                disabled={disabled || busy || !to}
                style={styles.button}
                onPress={() => to && save(() => open(to))}
            />
            <ActionButton
                kind="plain"
                label={t(openShareSheet ? 'messages.share' : 'messages.copy')}
                disabled={disabled || busy}
                style={styles.button}
                onPress={() => save(share)}
            />
        </View>
    )
}

const styles = StyleSheet.create({
    buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
    button: { flexGrow: 1 },
})
