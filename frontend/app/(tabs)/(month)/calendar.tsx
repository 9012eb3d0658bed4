export { MonthScreen as default } from '@/src/modules/calendar/MonthScreen'
