export { ReorderScreen as default } from '@/src/modules/lists/manage/ReorderScreen'
