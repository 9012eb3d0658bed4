import { type Row, SAMPLE_ROWS } from '../../csv/row'
import { fileRows, NO_SEPARATOR, pastedRows } from '../../csv/table'
import { textOf, withPlainBreaks } from '../../csv/text'
import { LIMITS } from '../../limits'
import type { ListDraft } from '../../model'
import { invalid, type Refusal } from '../../refusal'
import { labelKey } from '../../text/labelKey'
import { aliasesIn } from '../listCsv'
import { halvesOfLines, mostHaveCodes, splitCode } from './codes'
import type { Role } from './headings'
import { type ImportColumn, type ImportOptions, type Layout, layoutOf } from './layout'
import { draftKey } from './preview'
import { separatorOf } from './table'

export type ImportDraft = Required<ListDraft> & { archived: boolean; complex?: string }

export interface ReadOptions extends ImportOptions {
    /** Only courts have complexes. It gives the complex of the lines that name none, or null. */
    courtsIn?: string | null
}

/** What was read, and the settings that were used, so that the preview can offer to change them. */
export interface ImportReading extends Required<ImportOptions> {
    /** Each label once, as first spelled. */
    drafts: ImportDraft[]
    /** Lines that repeat an earlier label. */
    repeats: number
    /** Lines with no letter or digit where the label should be. */
    skippedLines: number[]
    columns: ImportColumn[]
    /** `column` is only a guess, so ask. */
    unclear: boolean
    canSplitCodes: boolean
}

/** A choice of column, for a file whose commas belong to its labels. */
export const WHOLE_LINE = -1

const LONGEST = {
    label: LIMITS.label,
    code: LIMITS.label,
    group: LIMITS.label,
    complex: LIMITS.label,
    note: LIMITS.title,
} as const

const LIST_MARK = /^(\(?\d{1,3}[.)]+(?!\d)|\(?([a-z]|[ivx]+)\)(?=\s)|[•·▪◦‣●○■➢✓\uf0b7]|[*–—-](?=\s))\s*(?=\S)/

function refused(code: string, message: string): Refusal {
    return invalid('file', message, code)
}

function tooLarge(): Refusal {
    return refused('too_large', `This is over ${LIMITS.importBytes / 1024 ** 2} MB. Add it in smaller parts.`)
}

/** A line's label, without the number or bullet that a document's list puts before it. `1st ADJ` has neither. */
function labelIn({ cells }: Row, places: Layout['places']): string {
    const text = cells[places.label]?.replaceAll('\n', ' ') ?? ''
    // Only an exported list has the column Archived, and it must come back unchanged.
    return places.archived === undefined ? text.replace(LIST_MARK, '') : text
}

function draftOf(row: Row, places: Layout['places'], courtsIn: ReadOptions['courtsIn']): ImportDraft {
    const cell = (role: Role): string => row.cells[places[role] ?? -1] ?? ''
    const complex = courtsIn !== undefined && (labelKey(cell('complex')) ? cell('complex') : courtsIn)
    return {
        label: labelIn(row, places),
        code: cell('code') || null,
        note: [cell('judge'), cell('note')].filter(Boolean).join('; ') || null,
        group: cell('group') || null,
        aliases: aliasesIn(cell('aliases')).filter(labelKey),
        archived: /^(yes|y|true|1|x|archived)$/i.test(cell('archived')),
        ...(complex ? { complex } : {}),
    }
}

function checkLimits(draft: ImportDraft, line: number, place: number): void {
    for (const field of ['label', 'code', 'group', 'complex', 'note'] as const) {
        if ((draft[field]?.length ?? 0) > LONGEST[field]) {
            throw refused('too_long', `Line ${line}: keep the ${field} to ${LONGEST[field]} characters or fewer.`)
        }
    }
    if (draft.aliases.length > LIMITS.aliases || draft.aliases.some((alias) => alias.length > LIMITS.label)) {
        throw refused(
            'too_long',
            `Line ${line}: keep to ${LIMITS.aliases} aliases of up to ${LIMITS.label} characters.`,
        )
    }
    if (place > LIMITS.listItems) {
        throw refused(
            'too_many',
            `Line ${line} is past the ${LIMITS.listItems.toLocaleString('en')} items that a list holds.`,
        )
    }
}

/** A row wider than its header has an unquoted separator in some cell, which would shift the rest. */
function checkWidths({ header, body }: Layout): void {
    const wide = header && body.find(({ cells }) => cells.slice(header.cells.length).some(Boolean))
    if (wide) {
        throw refused(
            'extra_cells',
            `Line ${wide.line} has more cells than the header. Put quotation marks around a cell that holds a comma or semicolon.`,
        )
    }
}

function readingOf(rows: Row[], options: ReadOptions): ImportReading {
    const layout = layoutOf(rows, options)
    checkWidths(layout)
    const { header, body, columns, places, unclear } = layout
    const labels = body.slice(0, SAMPLE_ROWS).map((row) => labelIn(row, places))
    const canSplitCodes = places.code === undefined && labels.some(splitCode)
    const splitCodes = canSplitCodes && (options.splitCodes ?? mostHaveCodes(labels))
    const halves = halvesOfLines(splitCodes ? body.map((row) => labelIn(row, places)) : [])
    const drafts = new Map<string, ImportDraft>()
    const skippedLines: number[] = []
    for (const row of body) {
        const whole = draftOf(row, places, options.courtsIn)
        const draft = { ...whole, ...halves.get(whole.label) }
        const key = labelKey(draft.label) && draftKey(draft)
        if (!key) skippedLines.push(row.line)
        if (!key || drafts.has(key)) continue
        checkLimits(draft, row.line, drafts.size + 1)
        drafts.set(key, draft)
    }
    const repeats = body.length - skippedLines.length - drafts.size
    const settings = { column: places.label, header: Boolean(header), splitCodes }
    return { drafts: [...drafts.values()], repeats, skippedLines, columns, unclear, canSplitCodes, ...settings }
}

/** Reads lines of `Name`, `CODE - Name` or spreadsheet cells. Input past a limit throws a Refusal. */
export function readPastedList(text: string, options: ReadOptions = {}): ImportReading {
    if (text.length > LIMITS.importBytes) throw tooLarge()
    return readingOf(pastedRows(withPlainBreaks(text)), options)
}

/** Reads a CSV or text file. One that cannot be read, or is past a limit, throws a Refusal that says why. */
export function readListFile(bytes: Uint8Array, options: ReadOptions = {}): ImportReading {
    if (bytes.length > LIMITS.importBytes) throw tooLarge()
    const text = withPlainBreaks(textOf(bytes))
    const separator = separatorOf(text)
    if (separator === NO_SEPARATOR) return readingOf(fileRows(text, separator), { ...options, column: 0 })
    const rows = fileRows(text, separator)
    const { header, columns } = layoutOf(rows, options)
    if (header || separator !== ',') return readingOf(rows, options)
    const wholeLine = { index: WHOLE_LINE, heading: null, example: rows[0]?.cells.join(',') ?? '' }
    const choices = { columns: [...columns, wholeLine], unclear: true }
    if (options.column !== WHOLE_LINE) return { ...readingOf(rows, options), ...choices }
    const lines = rows.map(({ line, cells }) => ({ line, cells: [cells.filter(Boolean).join(', ')] }))
    return { ...readingOf(lines, { ...options, column: 0 }), ...choices, column: WHOLE_LINE }
}
