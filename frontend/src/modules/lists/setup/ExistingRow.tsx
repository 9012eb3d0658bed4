import type { Existing, PlacedDraft } from '@advocate-diary/domain/lists/import/preview'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { AppText } from '../../kit/AppText'
import { joinFacts } from '../../kit/facts'
import { Row } from '../../kit/Row'
import { useLabel } from '../useLabel'

/** A line whose item exists, with the blanks that it fills and what it gives differently. */
export function ExistingRow({ draft, item, fills, differs }: Existing<PlacedDraft>): ReactNode {
    const { t } = useTranslation()
    const complex = useLabel(item.complexId)
    return (
        <Row
            label={draft.label}
            detail={joinFacts(item.label !== draft.label && t('listField.listedAs', { label: item.label }), complex)}
            value={item.archived ? t('listField.archived') : null}
        >
            {Object.entries(fills).map(([field, value]) => (
                <AppText key={field} variant="detail" tone="accent">
                    {t('listField.fills', { field: t(`lists.${field}`), value: [value].flat().join(', ') })}
                </AppText>
            ))}
            {differs.map((field) => (
                <AppText key={field} variant="detail" tone="warning">
                    {t('listField.differs', { field: t(`lists.${field}`), kept: item[field], given: draft[field] })}
                </AppText>
            ))}
        </Row>
    )
}
