export { ClosedDaysScreen as default } from '@/src/modules/closures/ClosedDaysScreen'
