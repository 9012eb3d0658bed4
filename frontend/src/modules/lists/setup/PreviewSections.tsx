import type { ImportPreview } from '@advocate-diary/domain/lists/import/preview'
import type { ImportDraft } from '@advocate-diary/domain/lists/import/read'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { joinFacts } from '../../kit/facts'
import { Row } from '../../kit/Row'
import { toggled } from '../../kit/useTicks'
import { type ImportChoices, restorableIn } from './importChoices'
import { PreviewSection } from './PreviewSection'

type Props = { preview: ImportPreview<ImportDraft>; choices: ImportChoices; onChange: (choices: ImportChoices) => void }

export function PreviewSections({ preview, choices, onChange }: Props): ReactNode {
    const { t } = useTranslation()
    const { fresh, similar, existing } = preview
    const restorable = restorableIn(preview).length
    const allTicked = similar.every(({ draft }) => choices.similar.has(draft.label))
    const tickAll = (): void =>
        onChange({ ...choices, similar: new Set(allTicked ? [] : similar.map(({ draft }) => draft.label)) })
    const tick = (label: string): void => onChange({ ...choices, similar: toggled(choices.similar, label) })
    return (
        <>
            <PreviewSection
                heading={t('listField.fresh', { total: fresh.length })}
                entries={fresh}
                rowOf={({ label, code, note, archived }) => (
                    <Row
                        key={label}
                        label={label}
                        detail={joinFacts(code, note, archived && t('listField.archived'))}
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
                rowOf={({ draft: { label }, items }) => (
                    <Row
                        key={label}
                        mark="checkbox"
                        label={label}
                        detail={t('listField.like', { label: items[0]?.label })}
                        checked={choices.similar.has(label)}
                        onPress={() => tick(label)}
                    />
                )}
            />
            <PreviewSection
                heading={t('listField.existing', { total: existing.length })}
                entries={existing}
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
                rowOf={({ draft: { label }, item }) => (
                    <Row
                        key={label}
                        label={label}
                        detail={item.label === label ? null : t('listField.listedAs', { label: item.label })}
                        value={item.archived ? t('listField.archived') : null}
                    />
                )}
            />
        </>
    )
}
