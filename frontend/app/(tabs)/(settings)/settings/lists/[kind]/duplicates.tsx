export { DuplicatesScreen as default } from '@/src/modules/lists/manage/DuplicatesScreen'
