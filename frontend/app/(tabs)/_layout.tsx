export { TabsFrame as default } from '@/src/modules/shell/TabsFrame'
