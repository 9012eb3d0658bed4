import { strFromU8, type Unzipped, unzipSync, zipSync } from 'fflate'
import readXlsxFile from 'read-excel-file/universal'
import { withPlainBreaks } from '../../csv/text'
import { Refusal } from '../../refusal'
import { FILE_LIMITS, refused, unpacksTooLarge } from './limits'
import type { CaseSheet } from './sheet'
import { checkExtent, type Merge, mergesOf } from './sheetXml'

const NEEDED = /^xl\/.*\.(xml|rels)$/
const HALF_MINUTE_MS = 30_000

function unpacked(bytes: Uint8Array): Unzipped {
    let size = 0
    unzipSync(bytes, {
        filter({ originalSize }) {
            size += originalSize
            return false
        },
    })
    if (size > FILE_LIMITS.unpackedBytes) throw unpacksTooLarge()
    return unzipSync(bytes, { filter: ({ name }) => NEEDED.test(name) })
}

function cellText(value: unknown): string {
    if (!(value instanceof Date)) return withPlainBreaks(String(value ?? '')).trim()
    // A date cell has no zone, and the library gives it as UTC, at times a millisecond short.
    const instant = new Date(value.getTime() + HALF_MINUTE_MS).toJSON() ?? '#'
    return instant.slice(0, 16).replace('T00:00', '').replace('T', ' ')
}

/** A cell that is merged over several rows speaks for each of them. */
function sheetOf(name: string, data: unknown[][], merges: readonly Merge[] = []): CaseSheet {
    const rows = data.map((values) => (values.some((value) => value !== null) ? values.map(cellText) : undefined))
    for (const { column, firstRow, lastRow } of merges) {
        const text = rows[firstRow]?.[column]
        if (text) for (const cells of rows.slice(firstRow + 1, lastRow + 1)) cells?.splice(column, 1, text)
    }
    return { name, rows: rows.flatMap((cells, at) => (cells ? { line: at + 1, cells } : [])) }
}

async function read(bytes: Uint8Array): Promise<CaseSheet[] | undefined> {
    const files = unpacked(bytes)
    if (!files['xl/workbook.xml']) return undefined
    const xmlAt = (path: string): string => strFromU8(files[path] ?? new Uint8Array())
    for (const path in files) if (path.includes('worksheets/')) checkExtent(xmlAt(path))
    // Given a packed file, the library starts a web worker: phones have none, and the page's policy forbids it.
    const sheets = await readXlsxFile(zipSync(files, { level: 0 }))
    const merges = mergesOf(xmlAt)
    return sheets.map(({ sheet, data }, at) => sheetOf(sheet, data, merges[at]))
}

/** The sheets of an `.xlsx` workbook. Undefined for any other zip file. */
export function workbookSheets(bytes: Uint8Array): Promise<CaseSheet[] | undefined> {
    return read(bytes).catch((error: unknown) => {
        if (error instanceof Refusal) throw error
        throw refused('damaged', 'This workbook is cut short or damaged. Open it, and save it again as .xlsx.')
    })
}
