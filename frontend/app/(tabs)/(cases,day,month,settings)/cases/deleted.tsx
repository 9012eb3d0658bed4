export { DeletedCasesScreen as default } from '@/src/modules/cases/DeletedCasesScreen'
