export { FirmScreen as default } from '@/src/modules/firm/FirmScreen'
