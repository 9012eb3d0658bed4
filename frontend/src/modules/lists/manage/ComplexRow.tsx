import { memo, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { joinFacts, spokenFacts } from '../../kit/facts'
import { IconButton } from '../../kit/IconButton'
import { Row } from '../../kit/Row'
import type { CourtGroup } from './courtGroups'

type Props = { group: CourtGroup; unfolded: boolean; onFold: (id: string) => void; onEdit: (id: string) => void }

/** A complex among the courts. It folds and unfolds its courts. */
export const ComplexRow = memo(function ComplexRow({ group, unfolded, onFold, onEdit }: Props): ReactNode {
    const { t } = useTranslation()
    const { id, complex, courts, openCases } = group
    const label = complex?.label ?? t('lists.noComplex')
    const facts = joinFacts(
        complex?.archived && t('lists.archived'),
        t('lists.courts', { count: courts.length }),
        openCases > 0 ? t('lists.cases.open', { count: openCases }) : t('lists.noOpenCases'),
    )
    return (
        <Row
            icon={unfolded ? 'caret-down' : 'caret-right'}
            label={label}
            detail={facts}
            name={spokenFacts(label, facts, t(unfolded ? 'lists.hideCourts' : 'lists.showCourts'))}
            highlighted={unfolded}
            onPress={() => onFold(id)}
            trailing={
                complex && (
                    <IconButton
                        icon="pencil"
                        tone="secondary"
                        name={t('lists.editNamed', { label })}
                        onPress={() => onEdit(id)}
                    />
                )
            }
        />
    )
})
