import type { Preview } from '@advocate-diary/domain/caseImport/preview'
import { shelvedBy } from '@advocate-diary/domain/lists/shelves'
import { memo, type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { joinFacts } from '../../kit/facts'
import { Group } from '../../kit/Group'
import { Panel } from '../../kit/Panel'
import { Row } from '../../kit/Row'
import { toggled } from '../../kit/useTicks'
import type { Asking } from './asking'
import { LongGroup } from './LongGroup'

/** What the firm's lists gain, and which labels are taken as one. */
export const LabelChanges = memo(function LabelChanges({
    preview,
    answers,
    onChange,
}: Asking & { preview: Preview }): ReactNode {
    const { t } = useTranslation()
    const [open, setOpen] = useState(false)
    const { apart = new Set<string>() } = answers
    const lists = [...shelvedBy(preview.newLabels, ({ kind }) => kind)].map(([kind, items]) => ({
        heading: t(`caseImport.labels.${kind}`, { count: items.length }),
        items,
    }))
    return (
        <>
            <LongGroup
                heading={t('caseImport.alike')}
                footnote={t('caseImport.alikeHow')}
                items={preview.alike}
                row={({ key, kind, label, into }) => (
                    <Row
                        key={key}
                        mark="checkbox"
                        label={label}
                        detail={t(`caseImport.sameAs.${kind}`, { into })}
                        checked={!apart.has(key)}
                        onPress={() => onChange({ ...answers, apart: toggled(apart, key) })}
                    />
                )}
            />
            {lists.length > 0 && (
                <Group>
                    <Row
                        label={t('caseImport.newLabels')}
                        detail={joinFacts(...lists.map(({ heading }) => heading))}
                        mark="chevron"
                        onPress={() => setOpen(true)}
                    />
                </Group>
            )}
            {open && (
                <Panel title={t('caseImport.newLabels')} onClose={() => setOpen(false)}>
                    {lists.map((list) => (
                        <LongGroup
                            key={list.heading}
                            {...list}
                            row={({ id, label }) => <Row key={id} label={label} />}
                        />
                    ))}
                </Panel>
            )}
        </>
    )
})
