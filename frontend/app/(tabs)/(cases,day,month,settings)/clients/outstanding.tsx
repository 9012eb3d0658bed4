export { OutstandingScreen as default } from '@/src/modules/clients/OutstandingScreen'
