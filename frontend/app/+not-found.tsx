export { MissingScreen as default } from '@/src/modules/shell/MissingScreen'
