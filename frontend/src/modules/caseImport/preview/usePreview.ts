import type { Layout } from '@advocate-diary/domain/caseImport/columns/layout'
import type { Answers, Preview } from '@advocate-diary/domain/caseImport/preview'
import { Refusal } from '@advocate-diary/domain/refusal'
import { useEffect, useMemo, useState } from 'react'
import { useDiary, useDiaryValue } from '@/src/data/hooks/useDiary'
import { i18n } from '@/src/locales/i18n'
import { targetOf } from '../imports'
import type { OpenFile } from '../openFile'
import { pause, useWork } from '../useWork'

interface Findings {
    preview?: Preview
    problem?: string
    /** From 0 to 1 while the preview is out of date. */
    progress?: number
}

const TYPING_PAUSE_MS = 150
const SLICE_MS = 25
const READ = ['cases', 'hearings', 'clashes', 'clients', 'listItems', 'settings'] as const

/** Plans the import in slices that let the screen answer, and again whenever an answer or the diary changes. */
export function usePreview(tools: OpenFile['tools'], layout: Layout, answers: Answers, today: string): Findings {
    const diary = useDiary()
    const version = useDiaryValue(() => diary.rows.version(READ))
    // Until old cases have loaded, their rows would pass for new ones.
    const loading = useDiaryValue((state) => state.loading)
    const held = useWork() !== null || loading !== null
    const job = useMemo(() => ({ layout, answers, today, version, held }), [layout, answers, today, version, held])
    const [found, setFound] = useState<Findings & { job?: typeof job }>({})
    useEffect(() => {
        let wanted = !job.held
        const work = async (): Promise<void> => {
            await pause(job.answers.mends ? TYPING_PAUSE_MS : 0)
            const steps = tools.previewCases(job.layout, targetOf(diary, job.today), job.answers)
            for (let done = 0; wanted; await pause()) {
                const until = performance.now() + SLICE_MS
                let step = steps.next()
                for (; !step.done && performance.now() < until; done++) step = steps.next()
                if (step.done) return setFound({ job, preview: step.value })
                const progress = done / (tools.STEPS_PER_ROW * job.layout.body.length)
                setFound(({ preview }) => ({ job, preview, progress }))
            }
        }
        work().catch((error: unknown) =>
            setFound({ job, problem: error instanceof Refusal ? error.message : i18n.t('caseImport.unreadable') }),
        )
        return () => {
            wanted = false
        }
    }, [diary, tools, job])
    return found.job === job ? found : { preview: found.preview, progress: 0 }
}
