export { PrintScreen as default } from '@/src/modules/printing/PrintScreen'
