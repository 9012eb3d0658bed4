import { type ImportPreview, previewImport } from '@advocate-diary/domain/lists/import/preview'
import type { ImportDraft, ImportReading, ReadOptions } from '@advocate-diary/domain/lists/import/read'
import type { ListItem, ListKind } from '@advocate-diary/domain/model'
import { Refusal } from '@advocate-diary/domain/refusal'
import { useEffect, useMemo, useState } from 'react'
import type { Diary } from '@/src/data/diary'
import { useRows } from '@/src/data/hooks/useDiary'
import { i18n } from '@/src/locales/i18n'
import { LISTS } from '../field/prepared'

/** Pasted text, or a file's bytes. */
type Source = string | Uint8Array

interface Job {
    source: Source
    options: ReadOptions
    items: readonly ListItem[]
    complexes: readonly ListItem[]
}

interface Findings {
    reading?: ImportReading
    preview?: ImportPreview<ImportDraft>
    problem?: string
    /** From 0 to 1 while the work goes on. */
    progress?: number
}

const TYPING_PAUSE_MS = 120
const SLICE_MS = 10

function pause(milliseconds = 0): Promise<void> {
    return new Promise((resolve) => setTimeout(resolve, milliseconds))
}

function wholeList({ rows }: Diary, kind: ListKind): ListItem[] {
    return [...rows.listOf(kind)]
}

/** Works in slices that let the screen paint, until it is done or `report` answers false. */
async function work(
    { source, options, items, complexes }: Job,
    report: (findings: Findings) => boolean,
): Promise<void> {
    const [{ readListFile, readPastedList }] = await Promise.all([
        import('@/src/data/largeTools'),
        pause(typeof source === 'string' ? TYPING_PAUSE_MS : 0),
    ])
    if (!report({ progress: 0 })) return
    const reading = typeof source === 'string' ? readPastedList(source, options) : readListFile(source, options)
    const steps = previewImport(reading.drafts, items, complexes)
    let progress = 0
    while (report({ reading, progress })) {
        await pause()
        const until = performance.now() + SLICE_MS
        let step = steps.next()
        while (!step.done && performance.now() < until) step = steps.next()
        if (step.done) return void report({ reading, preview: step.value })
        progress = step.value
    }
}

/** The last reading and preview stay while newer ones are made; `progress` then says that they are out of date. */
export function useImportPreview(kind: ListKind, source: Source | null, options: ReadOptions): Findings {
    const items = useRows(LISTS, wholeList, kind)
    const complexes = useRows(LISTS, wholeList, 'complex')
    const job = useMemo(
        () => (source === null ? null : { source, options, items, complexes }),
        [source, options, items, complexes],
    )
    const [found, setFound] = useState<Findings & { job?: Job }>({})
    useEffect(() => {
        if (!job) return
        let wanted = true
        const report = (findings: Findings): boolean => {
            const going = findings.progress !== undefined
            if (wanted) setFound(({ reading, preview }) => ({ ...(going && { reading, preview }), ...findings, job }))
            return wanted
        }
        work(job, report).catch((error: unknown) =>
            report({ problem: error instanceof Refusal ? error.message : i18n.t('listField.notLoaded') }),
        )
        return () => {
            wanted = false
        }
    }, [job])
    if (!job) return {}
    return found.job === job ? found : { reading: found.reading, preview: found.preview, progress: 0 }
}
