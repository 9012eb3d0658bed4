export { TabStack as default } from '@/src/modules/shell/TabStack'
