import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Linking } from 'react-native'
import { spokenFacts } from '../kit/facts'
import { notify } from '../kit/notify'
import { Row } from '../kit/Row'
import { useSpacedPhone } from './useSpacedPhone'

/** `detail` says whose phone it is. */
export function CallRow({ phone, detail }: { phone: string; detail?: string }): ReactNode {
    const { t } = useTranslation()
    const shown = useSpacedPhone()(phone) ?? phone
    const call = (): Promise<unknown> =>
        Linking.openURL(`tel:${phone.replace(/[^\d+]/g, '')}`).catch(() =>
            notify(t('cases.cannotCall'), { tone: 'error' }),
        )
    return (
        <Row
            icon="phone"
            tone="accent"
            label={shown}
            detail={detail}
            name={spokenFacts(t('cases.call', { phone: shown }), detail)}
            onPress={call}
        />
    )
}
