export { ListScreen as default } from '@/src/modules/lists/manage/ListScreen'
