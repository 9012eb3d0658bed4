// Load this file with `import()`, and reach the CSV, workbook and phone-number libraries through it alone: the web
// build moves whatever two lazy files share into the first screen's bundle.

export { layoutOf, likeliestSheet, settleColumns } from '@advocate-diary/domain/caseImport/columns/layout'
export { readCaseFile, readPastedCases } from '@advocate-diary/domain/caseImport/files/readFile'
export { previewCases, STEPS_PER_ROW } from '@advocate-diary/domain/caseImport/preview'
export { writeCsv } from '@advocate-diary/domain/csv/write'
export { EXPORT_FILE_COUNT, exportFiles } from '@advocate-diary/domain/exportFiles'
export { readListFile, readPastedList } from '@advocate-diary/domain/lists/import/read'
export { listCsv } from '@advocate-diary/domain/lists/listCsv'
export { readTypedPhone, spacedPhone } from '@advocate-diary/domain/phones'
