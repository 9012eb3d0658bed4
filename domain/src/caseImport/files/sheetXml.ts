import { FILE_LIMITS, MOST_ROWS, refused, tooManyRows, tooWide } from './limits'

// What the workbook library does not tell: how far a sheet reaches before it is read, and which cells are merged.

/** Counted from 0. */
export type Merge = { column: number; firstRow: number; lastRow: number }

const ADDRESS_OR_VALUE = /\br="([A-Z]*)(\d+)"|<(?:\w+:)?(?:v>[^<]|is>)/g
const MERGE = /mergeCell ref="([A-Z]+)(\d+):[A-Z]+(\d+)"/g
const LAST_ROW = 2 ** 20

function columnOf(letters: string): number {
    let column = 0
    for (const letter of letters) column = column * 26 + letter.charCodeAt(0) - 64
    return column
}

/** The library fills every gap, so one far cell would cost a whole grid of memory. */
export function checkExtent(xml: string): void {
    let [letters, row, rows, lastRow, width] = ['', 0, 0, 0, 0]
    for (const [, at, digits] of xml.matchAll(ADDRESS_OR_VALUE)) {
        if (at !== undefined) {
            letters = at
            row = Number(digits)
        } else {
            if (row > lastRow && ++rows > MOST_ROWS) throw tooManyRows()
            lastRow = Math.max(lastRow, row)
            width = Math.max(width, columnOf(letters))
            if (width > FILE_LIMITS.columns) throw tooWide(row)
        }
        if (row > LAST_ROW || lastRow * width > MOST_ROWS * FILE_LIMITS.columns) {
            throw refused('too_many', `Row ${row} lies far below the cases. Delete that row and try again.`)
        }
    }
}

function attributeOf(tag: string | undefined, name: string): string | undefined {
    return tag?.match(new RegExp(`[ :]${name}="([^"]*)"`))?.[1]
}

/** For each sheet in order, the cells that are merged over several rows. */
export function mergesOf(xmlAt: (path: string) => string): Merge[][] {
    const links = xmlAt('xl/_rels/workbook.xml.rels').match(/Relationship [^<>]*/g) ?? []
    const paths = new Map(links.map((link) => [attributeOf(link, 'Id'), attributeOf(link, 'Target')]))
    return (xmlAt('xl/workbook.xml').match(/[<:]sheet [^<>]*/g) ?? []).map((sheet) => {
        const path = paths.get(attributeOf(sheet, 'id'))?.replace(/^(\/xl\/)?/, 'xl/') ?? ''
        return Array.from(xmlAt(path).matchAll(MERGE), ([, letters = '', first, last]) => ({
            column: columnOf(letters) - 1,
            firstRow: Number(first) - 1,
            lastRow: Number(last) - 1,
        }))
    })
}
