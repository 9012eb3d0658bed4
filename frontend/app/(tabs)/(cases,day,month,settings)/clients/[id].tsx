export { ClientScreen as default } from '@/src/modules/clients/ClientScreen'
