import { fillCases } from './fillCases'
import { importCases } from './importCases'
import { undoImport } from './undoImport'

export const importOperations = [fillCases, importCases, undoImport]
