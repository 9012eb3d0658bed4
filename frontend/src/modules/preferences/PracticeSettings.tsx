import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useSettings } from '@/src/modules/sync/useSettings'
import { Group } from '../kit/Group'
import { Row } from '../kit/Row'

export function PracticeSettings(): ReactNode {
    const { t } = useTranslation()
    const { settings, change, disabled } = useSettings()
    const shared = settings.defaultVisibility === 'firm'
    return (
        <Group heading={t('preferences.cases')}>
            <Row
                label={t('preferences.fees')}
                detail={t('preferences.feesNote')}
                mark="switch"
                checked={settings.feeModule}
                disabled={disabled}
                onPress={() => change({ feeModule: !settings.feeModule })}
            />
            <Row
                label={t('preferences.share')}
                detail={t(shared ? 'preferences.shareOn' : 'preferences.shareOff')}
                mark="switch"
                checked={shared}
                disabled={disabled}
                onPress={() => change({ defaultVisibility: shared ? 'private' : 'firm' })}
            />
        </Group>
    )
}
