export { MissingScreen as default } from '@/src/modules/kit/MissingScreen'
