import { LIMITS } from '@advocate-diary/domain/limits'
import type { ImportOptions } from '@advocate-diary/domain/lists/import/layout'
import type { ListKind } from '@advocate-diary/domain/model'
import { type ReactNode, useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { pickFile } from '@/src/platform/pickFile'
import { ActionButton } from '../../kit/ActionButton'
import { Banner } from '../../kit/Banner'
import { Panel } from '../../kit/Panel'
import { ProgressBar } from '../../kit/ProgressBar'
import { TextField } from '../../kit/TextField'
import { ComplexField } from '../field/ComplexField'
import { useLabel } from '../useLabel'
import { AddFooter } from './AddFooter'
import { chosenDrafts, NO_CHOICES } from './importChoices'
import { PreviewSections } from './PreviewSections'
import { ReadingOptions } from './ReadingOptions'
import { useAddDrafts } from './useAddDrafts'
import { useImportPreview } from './useImportPreview'

type PickedFile = Awaited<ReturnType<typeof pickFile>>

export function AddManyPanel({ kind, onClose }: { kind: ListKind; onClose: () => void }): ReactNode {
    const { t } = useTranslation()
    const [text, setText] = useState('')
    const [file, setFile] = useState<PickedFile>(null)
    const [unreadable, setUnreadable] = useState(false)
    const [options, setOptions] = useState<ImportOptions>({})
    const [choices, setChoices] = useState(NO_CHOICES)
    const [complexId, setComplexId] = useState<string | null>(null)
    const complex = useLabel(complexId) || null
    const readAs = useMemo(
        () => (kind === 'court' ? { ...options, courtsIn: complex } : options),
        [kind, options, complex],
    )
    const { add, ...adding } = useAddDrafts(kind, onClose)
    const source = file?.bytes ?? (text.trim() ? text : null)
    const { reading, preview, problem, progress } = useImportPreview(kind, source, readAs)
    const ready = reading && preview && progress === undefined
    const { drafts, fits } = ready ? chosenDrafts(reading.drafts, preview, choices) : { drafts: [], fits: true }
    const fillings = ready ? preview.existing.filter(({ fills }) => Object.keys(fills).length > 0) : []

    const startWith = (next: PickedFile): void => {
        setFile(next)
        setUnreadable(false)
        setOptions({})
        setChoices(NO_CHOICES)
    }
    const type = (next: string): void => {
        setText(next)
        // Settings chosen for one paste say nothing about a wholly different one.
        if (next.split('\n', 1)[0] !== text.split('\n', 1)[0]) startWith(null)
    }
    // One byte past the limit is enough for the reader to refuse the file.
    const chooseFile = (): void =>
        void pickFile(LIMITS.importBytes + 1).then(
            (picked) => picked && startWith(picked),
            () => setUnreadable(true),
        )

    const footer = (
        <>
            {progress !== undefined && <ProgressBar label={t('listField.comparing')} value={progress} total={1} />}
            {!fits && <Banner tone="error" message={t('listField.noRoom', { room: preview?.room })} />}
            <AddFooter
                {...adding}
                count={drafts.length}
                filled={fillings.length}
                disabled={drafts.length + fillings.length === 0 || !fits}
                onPress={() => add(drafts, fillings)}
            />
        </>
    )
    return (
        <Panel title={t('listField.addMany')} dirty={text.trim() !== ''} onClose={onClose} footer={footer}>
            {file ? (
                <Banner
                    message={file.name}
                    action={{ label: t('listField.removeFile'), onPress: () => startWith(null) }}
                />
            ) : (
                <TextField
                    multiline
                    label={t('listField.lines')}
                    hint={t('listField.linesHint')}
                    value={text}
                    autoCorrect={false}
                    spellCheck={false}
                    onChangeText={type}
                    style={styles.lines}
                />
            )}
            {source === null && (
                <ActionButton kind="plain" icon="file-text-o" label={t('listField.chooseFile')} onPress={chooseFile} />
            )}
            {kind === 'court' && <ComplexField value={complexId} onChange={setComplexId} />}
            {unreadable && <Banner tone="error" message={t('listField.fileUnreadable')} />}
            {!!problem && <Banner tone="error" message={problem} />}
            {reading && (
                <ReadingOptions
                    reading={reading}
                    options={options}
                    onChange={(changed) => setOptions({ ...options, ...changed })}
                />
            )}
            {preview && <PreviewSections preview={preview} choices={choices} onChange={setChoices} />}
        </Panel>
    )
}

const styles = StyleSheet.create({ lines: { height: 132 } })
