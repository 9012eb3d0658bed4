import { execFileSync } from 'node:child_process'
import { randomBytes } from 'node:crypto'
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { expect, onTestFinished, test } from 'vitest'
import { ecourtsCase, myCases, read, sheetXml, workbookOfXml } from './files'

const MB = 1024 ** 2
const HEADER = 'Case No,Court\n'
const many = (length, make) => Array.from({ length }, (_, at) => make(at))

/** A workbook whose directory says that its sheet unpacks to this size. */
function claiming(bytes) {
    const file = Buffer.from(workbookOfXml({ Cases: sheetXml([[randomBytes(MB / 2).toString('hex')]]) }))
    file.writeUInt32LE(bytes, file.lastIndexOf('PK\x01\x02') + 24)
    return file
}

const oneCellAt = (column, row) =>
    workbookOfXml({ Cases: `<sheetData><row r="${row}"><c r="${column}${row}"><v>1</v></c></row></sheetData>` })

test('a file past a limit is refused, in a process with a heap of 128 MB', { timeout: 120_000 }, () => {
    const folder = mkdtempSync(join(tmpdir(), 'case-files-'))
    onTestFinished(() => rmSync(folder, { recursive: true }))
    const files = [
        [Buffer.alloc(30 * MB + 1, 'a'), /over 30 MB/],
        [HEADER + '1/20,A\n'.repeat(4 * MB), /over 20,000 rows/],
        [HEADER + `1/20,${'A'.repeat(200)}\n`.repeat(140_000), /over 20,000 rows/],
        [`${HEADER}${','.repeat(29 * MB)}A`, /Line 2 is too long/],
        [`${HEADER}${','.repeat(256)}A`, /Row 2 has over 256 columns/],
        [myCases(...many(20_001, ecourtsCase)), /over 20,000 rows/],
        [claiming(300 * MB), /unpacks to over 300 MB/],
        [workbookOfXml({ Cases: sheetXml(many(60_000, (at) => [at])) }), /over 20,000 rows/],
        [oneCellAt('XFD', 9), /Row 9 has over 256 columns/],
        [oneCellAt('GZ', 1_000_000), /Row 1000000 lies far below/],
    ]
    const paths = files.map(([content], at) => {
        writeFileSync(join(folder, `${at}`), content)
        return join(folder, `${at}`)
    })
    const flags = ['--max-old-space-size=128', '--import=tsx', join(import.meta.dirname, 'limitsProcess.ts')]
    const lines = execFileSync(process.execPath, [...flags, ...paths], { encoding: 'utf8' })
        .trim()
        .split('\n')
    // Buffers lie outside the heap, so the whole process is bounded too.
    expect(Number(lines.pop())).toBeLessThan(400)
    expect(lines).toEqual(files.map(([, message]) => expect.stringMatching(message)))
})

test('a spreadsheet’s million empty rows are not counted', async () => {
    expect((await read(`${HEADER}OS 1/20,CJM\r\n${',\r\n'.repeat(MB)}`)).rows).toHaveLength(1)
})
