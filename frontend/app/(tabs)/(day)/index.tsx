export { TodayScreen as default } from '@/src/modules/day/TodayScreen'
