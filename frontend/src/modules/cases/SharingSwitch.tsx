import type { Visibility } from '@advocate-diary/domain/model'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Group } from '../kit/Group'
import { Row } from '../kit/Row'

type Props = { value: Visibility; onChange: (visibility: Visibility) => void; disabled?: boolean }

export function SharingSwitch({ value, onChange, disabled }: Props): ReactNode {
    const { t } = useTranslation()
    const shared = value === 'firm'
    return (
        <Group footnote={t('cases.sharingNote')}>
            <Row
                label={t('cases.share')}
                name={t('cases.share')}
                detail={t(shared ? 'cases.shared' : 'cases.private')}
                mark="switch"
                checked={shared}
                disabled={disabled}
                onPress={() => onChange(shared ? 'private' : 'firm')}
            />
        </Group>
    )
}
