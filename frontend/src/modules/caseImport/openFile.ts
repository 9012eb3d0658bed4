import type { ColumnChoices, Layout } from '@advocate-diary/domain/caseImport/columns/layout'
import { invalid } from '@advocate-diary/domain/refusal'
import type { Diary } from '@/src/data/diary'
import { i18n } from '@/src/locales/i18n'
import { rememberedColumns } from './rememberedColumns'

export interface OpenFile {
    name: string
    /** The sheets that have rows, each with what was last chosen for its headings. */
    sheets: { layout: Layout; remembered: ColumnChoices }[]
    likeliest: number
    tools: typeof import('@/src/data/largeTools')
}

/** Reads a file's bytes, or pasted cells. Rejects with a `Refusal` that says what is wrong with them. */
export async function openFile(diary: Diary, name: string, source: Uint8Array | string): Promise<OpenFile> {
    const [tools, remembered] = await Promise.all([import('@/src/data/largeTools'), rememberedColumns(diary)])
    const read = typeof source === 'string' ? tools.readPastedCases(source) : await tools.readCaseFile(source)
    const layouts = read.map(tools.layoutOf).filter(({ body }) => body.length > 0)
    if (layouts.length === 0) throw invalid('file', i18n.t('caseImport.empty'))
    const sheets = layouts.map((layout) => ({ layout, remembered: remembered.get(layout.signature) ?? {} }))
    return { name, sheets, likeliest: tools.likeliestSheet(layouts), tools }
}
