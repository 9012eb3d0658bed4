export { TodayScreen as default } from '@/src/modules/hearings/TodayScreen'
