export { SubscriptionScreen as default } from '@/src/modules/firm/SubscriptionScreen'
