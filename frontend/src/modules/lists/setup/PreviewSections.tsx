import { draftKey, type Existing, type ImportPreview } from '@advocate-diary/domain/lists/import/preview'
import type { ImportDraft } from '@advocate-diary/domain/lists/import/read'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { joinFacts } from '../../kit/facts'
import { Row } from '../../kit/Row'
import { toggled } from '../../kit/useTicks'
import { ExistingRow } from './ExistingRow'
import { type ImportChoices, restorableIn } from './importChoices'
import { PreviewSection } from './PreviewSection'

type Props = { preview: ImportPreview<ImportDraft>; choices: ImportChoices; onChange: (choices: ImportChoices) => void }

function bringsNews({ fills, differs }: Existing<ImportDraft>): boolean {
    return Object.keys(fills).length + differs.length > 0
}

export function PreviewSections({ preview, choices, onChange }: Props): ReactNode {
    const { t } = useTranslation()
    const { fresh, similar, existing } = preview
    const restorable = restorableIn(preview).length
    const allTicked = similar.every(({ draft }) => choices.similar.has(draftKey(draft)))
    const tickAll = (): void =>
        onChange({ ...choices, similar: new Set(allTicked ? [] : similar.map(({ draft }) => draftKey(draft))) })
    const tick = (key: string): void => onChange({ ...choices, similar: toggled(choices.similar, key) })
    return (
        <>
            <PreviewSection
                heading={t('listField.fresh', { total: fresh.length })}
                entries={fresh}
                rowOf={(draft) => (
                    <Row
                        key={draftKey(draft)}
                        label={draft.label}
                        detail={joinFacts(
                            draft.code,
                            draft.complex,
                            draft.note,
                            draft.archived && t('listField.archived'),
                        )}
                    />
                )}
            />
            <PreviewSection
                heading={t('listField.similar', { total: similar.length })}
                entries={similar}
                control={
                    <Row
                        mark="switch"
                        label={t('listField.addSimilar')}
                        detail={t('listField.similarNote')}
                        checked={allTicked}
                        onPress={tickAll}
                    />
                }
                rowOf={({ draft, items }) => (
                    <Row
                        key={draftKey(draft)}
                        mark="checkbox"
                        label={draft.label}
                        detail={joinFacts(draft.complex, t('listField.like', { label: items[0]?.label }))}
                        checked={choices.similar.has(draftKey(draft))}
                        onPress={() => tick(draftKey(draft))}
                    />
                )}
            />
            <PreviewSection
                heading={t('listField.existing', { total: existing.length })}
                entries={[...existing.filter(bringsNews), ...existing.filter((found) => !bringsNews(found))]}
                control={
                    restorable > 0 && (
                        <Row
                            mark="switch"
                            label={t('listField.restoreArchived', { count: restorable })}
                            checked={choices.restore}
                            onPress={() => onChange({ ...choices, restore: !choices.restore })}
                        />
                    )
                }
                rowOf={(found) => <ExistingRow key={draftKey(found.draft)} {...found} />}
            />
        </>
    )
}
