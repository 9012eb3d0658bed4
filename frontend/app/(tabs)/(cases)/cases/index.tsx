export { AllCasesScreen as default } from '@/src/modules/cases/list/AllCasesScreen'
