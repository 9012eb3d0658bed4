export { CaseDetailScreen as default } from '@/src/modules/cases/detail/CaseDetailScreen'
