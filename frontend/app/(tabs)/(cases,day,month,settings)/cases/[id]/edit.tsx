export { CaseEditScreen as default } from '@/src/modules/cases/form/CaseEditScreen'
