import type { ColumnChoices } from '@advocate-diary/domain/caseImport/columns/layout'
import type { Answers, Preview } from '@advocate-diary/domain/caseImport/preview'
import { type ReactNode, useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDiary, useDiaryValue } from '@/src/data/hooks/useDiary'
import { useToday } from '@/src/data/hooks/useToday'
import { ActionButton } from '../../kit/ActionButton'
import { AppText } from '../../kit/AppText'
import { askToDiscard } from '../../kit/ask'
import { Banner } from '../../kit/Banner'
import { ChoicePicker } from '../../kit/ChoicePicker'
import { Page } from '../../kit/Page'
import { ProgressBar } from '../../kit/ProgressBar'
import { useLeaveGuard } from '../../kit/useLeaveGuard'
import { useCanEdit } from '../../sync/useCanEdit'
import { useSave } from '../../sync/useSave'
import { type PastImport, saveImport } from '../imports'
import type { OpenFile } from '../openFile'
import { rememberColumns } from '../rememberedColumns'
import { useWork, withProgress } from '../useWork'
import { Columns } from './Columns'
import { Differences } from './Differences'
import { Doubts } from './Doubts'
import { LabelChanges } from './LabelChanges'
import { Counts, PlannedCases } from './PlannedCases'
import { usePreview } from './usePreview'

type Props = { file: OpenFile; sheet: number; onSheet: (sheet: number) => void; onClose: (done?: PastImport) => void }

/** Why there is nothing to import, if so. */
function idleReason({ cases, entries }: Preview): 'noCases' | 'nothingNew' | undefined {
    if (cases.length === 0) return 'noCases'
    return Object.values(entries).every(({ length }) => length === 0) ? 'nothingNew' : undefined
}

export function SheetPreview({ file, sheet, onSheet, onClose }: Props): ReactNode {
    const { t } = useTranslation()
    const diary = useDiary()
    const today = useToday()
    const canEdit = useCanEdit()
    const saving = useWork()
    const loading = useDiaryValue((state) => state.loading)
    const visibility = useDiaryValue(() => diary.settings.defaultVisibility)
    const { save, busy } = useSave()
    const { name, sheets, tools } = file
    const { layout: guessed, remembered } = sheets[sheet] as OpenFile['sheets'][number]
    const [choices, setChoices] = useState(remembered)
    const [answers, setAnswers] = useState<Answers>({})
    const layout = useMemo(
        () => tools.settleColumns(guessed, choices, diary.firm.countryCode),
        [tools, guessed, choices, diary],
    )
    const { preview, problem, progress } = usePreview(tools, layout, answers, today)
    useLeaveGuard(Boolean(answers.mends) && !busy)

    const choose = (next: ColumnChoices): void => {
        setChoices(next)
        void rememberColumns(diary, layout.signature, next)
    }
    const run = ({ entries }: Preview): Promise<unknown> =>
        save(async () =>
            onClose(await withProgress((onProgress) => saveImport(diary, entries, { name, today }, onProgress))),
        )
    const cancel = async (): Promise<void> => {
        if (!answers.mends || (await askToDiscard())) onClose()
    }

    const asking = layout.columns.some(({ dates }) => dates?.from === 'mixed')
    const obstacle = (loading && 'loading') || (asking && 'orderNeeded') || (preview && idleReason(preview))
    const note = obstacle ?? (preview?.entries.added.length ? visibility : undefined)
    const share = saving ?? progress
    const footer = (
        <>
            {share !== undefined && (
                <ProgressBar label={t(busy ? 'caseImport.saving' : 'caseImport.reading')} value={share} total={1} />
            )}
            {!!note && (
                <AppText role="status" variant="caption" tone="secondary" centred>
                    {t(`caseImport.note.${note}`)}
                </AppText>
            )}
            <ActionButton
                label={t('caseImport.import')}
                busy={busy}
                disabled={!preview || !!obstacle || !canEdit || share !== undefined}
                onPress={() => preview && run(preview)}
            />
        </>
    )
    return (
        <Page
            title={t('caseImport.title')}
            subtitle={name}
            back="/cases"
            action={{ label: t('kit.cancel'), disabled: busy, onPress: cancel }}
            footer={footer}
        >
            {!!problem && <Banner tone="error" message={problem} />}
            {preview && <Counts cases={preview.cases} />}
            {sheets.length > 1 && (
                <ChoicePicker
                    label={t('caseImport.sheet')}
                    hint={t('caseImport.sheetHow')}
                    choices={sheets.map((each, at) => ({ id: String(at), label: each.layout.sheet.name }))}
                    value={String(sheet)}
                    onChange={(id) => onSheet(Number(id))}
                />
            )}
            {!layout.sheet.fixed && (
                <Columns cases={preview?.cases} columns={layout.columns} choices={choices} onChange={choose} />
            )}
            {preview && (
                <>
                    <Differences cases={preview.cases} answers={answers} onChange={setAnswers} />
                    <Doubts cases={preview.cases} answers={answers} onChange={setAnswers} />
                    <LabelChanges preview={preview} answers={answers} onChange={setAnswers} />
                    <PlannedCases preview={preview} />
                </>
            )}
        </Page>
    )
}
