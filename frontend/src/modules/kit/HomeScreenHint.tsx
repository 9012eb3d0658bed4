import { type ReactNode, useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { keepDeviceChoice, readDeviceChoice } from '@/src/data/choices/deviceChoices'
import { mayBeEvicted } from '@/src/platform/eviction'
import { Banner } from './Banner'

const SUGGESTED = 'suggestedHomeScreen'

/** Shows once on a device. Safari clears a site's storage after seven days of disuse, unless it is on the home screen. */
export function HomeScreenHint(): ReactNode {
    const { t } = useTranslation()
    const [shown, setShown] = useState(false)
    useEffect(() => {
        if (!mayBeEvicted) return
        void readDeviceChoice(SUGGESTED).then((suggested) => {
            if (suggested) return
            keepDeviceChoice(SUGGESTED, 'yes')
            setShown(true)
        })
    }, [])
    return (
        shown && (
            <Banner message={t('kit.homeScreen')} action={{ label: t('kit.gotIt'), onPress: () => setShown(false) }} />
        )
    )
}
