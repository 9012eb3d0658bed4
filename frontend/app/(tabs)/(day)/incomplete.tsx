export { IncompleteScreen as default } from '@/src/modules/incomplete/IncompleteScreen'
