export { DevicesScreen as default } from '@/src/modules/preferences/DevicesScreen'
