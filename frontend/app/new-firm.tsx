export { NewFirmScreen as default } from '@/src/modules/account/NewFirmScreen'
