export { ClientsScreen as default } from '@/src/modules/clients/ClientsScreen'
