export { ImportScreen as default } from '@/src/modules/caseImport/ImportScreen'
