export { BareTab as default } from '@/src/modules/shell/BareTab'
