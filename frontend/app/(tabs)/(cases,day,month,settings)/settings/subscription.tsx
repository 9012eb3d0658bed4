export { SubscriptionScreen as default } from '@/src/modules/account/SubscriptionScreen'
